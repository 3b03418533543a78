export * from './device-clock';
export * from './endpoint';
export * from './fields';
export * from './paging';
export * from './problems';
export * from './validation';

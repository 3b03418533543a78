export * from './colleague';
export * from './company';
export * from './endpoints';
export * from './invite';
export * from './partnership';

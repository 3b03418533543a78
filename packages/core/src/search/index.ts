export * from './endpoints';
export * from './filter';

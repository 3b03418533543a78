export * from './counts';
export * from './endpoints';
export * from './filter';
export * from './search-text';

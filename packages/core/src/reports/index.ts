export * from './endpoints';
export * from './period';

export * from './endpoints';
export * from './place';

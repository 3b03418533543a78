export * from './access';
export * from './endpoints';
export * from './user';

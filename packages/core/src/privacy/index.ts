export * from './confirmation';
export * from './endpoints';

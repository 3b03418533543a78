export * from './endpoints';
export * from './notice';
export * from './notification-types';

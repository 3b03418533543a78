export * from './endpoints';
export * from './notice';
export * from './notification';
export * from './notification-types';
export * from './wording';

export * from './endpoints';
export * from './position-event';

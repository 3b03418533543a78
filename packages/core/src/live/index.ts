export * from './endpoints';
export * from './live-event';

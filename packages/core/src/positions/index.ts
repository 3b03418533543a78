export * from './endpoints';
export * from './position-event';
export * from './position-ping';
export * from './track';
export * from './tracked-trip';

export * from './container-number';
export * from './fold-text';
export * from './geo';
export * from './local-time';
export * from './reading';
export * from './time-zone';

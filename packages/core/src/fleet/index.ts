export * from './duty';
export * from './endpoints';
export * from './vehicle';

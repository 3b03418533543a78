export * from './endpoints';
export * from './sheet-format';

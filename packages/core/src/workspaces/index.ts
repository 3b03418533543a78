export * from './colleague';
export * from './endpoints';
export * from './partnership';

export * from './attention';
export * from './board-entry';
export * from './board-row';
export * from './endpoints';

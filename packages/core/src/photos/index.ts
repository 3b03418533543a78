export * from './endpoints';
export * from './photo';
export * from './photo-rules';

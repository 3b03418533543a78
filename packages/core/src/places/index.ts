export * from './endpoints';
export * from './place';
export * from './typed-site';

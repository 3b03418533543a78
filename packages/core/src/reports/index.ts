export * from './endpoints';
export * from './period';
export * from './report';

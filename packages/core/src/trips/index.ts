export * from './agenda';
export * from './endpoints';
export * from './navigation-links';

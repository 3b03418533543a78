export * from './agenda';
export * from './endpoints';
export * from './navigation-links';
export * from './phone-link';
export * from './site-position';
export * from './trip';

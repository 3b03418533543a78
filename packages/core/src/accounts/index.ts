export * from './access';
export * from './endpoints';
export * from './profile';
export * from './sign-in';
export * from './user';

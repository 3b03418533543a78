export * from './endpoints';
export * from './fuel-stop';

export * from './endpoints';
export { headingOf, IMPORT_FIELDS, missingAmong, type ImportField } from './import-fields';
export * from './preview';
export * from './remarks';
export * from './sheet';

export * from './i18n/translations';
export * from './values';

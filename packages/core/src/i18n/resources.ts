import type { Resource, ResourceKey } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { pl } from './locales/pl';

/** The languages that are available synchronously: on the server and on phones, all of them. */
export const BUNDLED_RESOURCES: Resource = {
  en: { translation: en },
  de: { translation: de },
  pl: { translation: pl },
};

export const RESOURCE_LOADERS: Record<string, () => Promise<ResourceKey>> = {};

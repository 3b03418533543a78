import type { Resource, ResourceKey } from 'i18next';
import { en } from './locales/en';

export const BUNDLED_RESOURCES: Resource = { en: { translation: en } };

/** A browser downloads each of these languages when `changeLanguage` first selects it. */
export const RESOURCE_LOADERS: Record<string, () => Promise<ResourceKey>> = {
  de: async () => (await import('./locales/de')).de,
  pl: async () => (await import('./locales/pl')).pl,
};

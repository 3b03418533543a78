import { memoize, once } from 'es-toolkit';
import { createInstance, type i18n, type ParseKeys, type TFunction } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import type { en } from './locales/en';
import { BUNDLED_RESOURCES, RESOURCE_LOADERS } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'de', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  pl: 'Polski',
};

export type TextKey = ParseKeys;
export type Translate = TFunction;

/** Something to say, kept unworded until the reader's language is known. */
export interface Phrase {
  key: TextKey;
  values?: Record<string, string | number>;
}

export function say(t: Translate, { key, values }: Phrase): string {
  return t(key, { ...values });
}

// All instances are clones of this one, so a language that one loads is available to the others.
const getRootInstance = once((): i18n => {
  const backend = resourcesToBackend(async (language: string) => RESOURCE_LOADERS[language]?.());
  const instance = createInstance().use(backend);
  void instance.init({
    lng: FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: BUNDLED_RESOURCES,
    partialBundledLanguages: true,
    initAsync: false,
    // Texts end up in React and in plain-text mail, where entities would show as typed.
    interpolation: { escapeValue: false },
  });
  return instance;
});

export function createTranslations(language: Language): i18n {
  return getRootInstance().cloneInstance({ lng: language });
}

export const translatorFor: (language: Language) => Translate = memoize((language: Language) =>
  createTranslations(language).getFixedT(language),
);

import { memoize } from 'es-toolkit';
import { createInstance, type i18n, type ParseKeys, type TFunction } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { pl } from './locales/pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'de', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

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

export function createTranslations(language: Language): i18n {
  const translations = createInstance();
  void translations.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de }, pl: { translation: pl } },
    initAsync: false,
    // Texts end up in React and in plain-text mail, where entities would show as typed.
    interpolation: { escapeValue: false },
  });
  return translations;
}

export const translatorFor: (language: Language) => Translate = memoize((language: Language) =>
  createTranslations(language).getFixedT(language),
);

import {
  FALLBACK_LANGUAGE,
  formatsFor,
  LANGUAGES,
  type Formats,
  type Language,
} from '@wayload/core';
import { getLocales, useCalendars } from 'expo-localization';
import { createContext, use } from 'react';

/** The first of the device's languages that Wayload speaks. */
export function deviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((language) => language === languageCode),
    )[0] ?? 'en'
  );
}

// Cheaper to read than `useTranslation`, which copies the i18n instance for each caller.
export const ReaderLanguage = createContext<Language>(FALLBACK_LANGUAGE);

export function useLanguage(): Language {
  return use(ReaderLanguage);
}

export const ReaderTimeZone = createContext('UTC');

export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}

export function useFormats(): Formats {
  return formatsFor(useLanguage(), use(ReaderTimeZone));
}

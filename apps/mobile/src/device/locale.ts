import { formatsFor, LANGUAGES, type Formats, type Language } from '@wayload/core';
import { getLocales, useCalendars } from 'expo-localization';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

/** The first of the device's languages that Wayload speaks. */
export function deviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) =>
      LANGUAGES.filter((language) => language === languageCode),
    )[0] ?? 'en'
  );
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export const ReaderTimeZone = createContext('UTC');

export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}

export function useFormats(): Formats {
  return formatsFor(useLanguage(), use(ReaderTimeZone));
}

import { createTranslations, FALLBACK_LANGUAGE, type Language } from '@wayload/core';
import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api';
import { deviceLanguage } from '../device/locale';
import { useDocumentLanguage } from './use-document-language';

interface AppTranslations {
  translations: i18n;
  /** The language on screen, which a visitor may also change through `translations`. */
  currentLanguage: Language;
  /** True while a language is being fetched. A language that fails to load falls back to English. */
  isLoading: boolean;
}

/** Starts in the device's language, then follows the signed-in user's. */
export function useAppTranslations(): AppTranslations {
  const userLanguage = useSession((state) => state.session?.user.language);
  const [translations] = useState(() => createTranslations(FALLBACK_LANGUAGE));
  const [loadedLanguage, setLoadedLanguage] = useState<Language>();

  // Signing out keeps the last user's language.
  const [language, setLanguage] = useState(deviceLanguage);
  if (userLanguage && userLanguage !== language) setLanguage(userLanguage);

  useEffect(() => {
    void translations.changeLanguage(language).then(() => setLoadedLanguage(language));
  }, [language, userLanguage, translations]);

  const currentLanguage = useTranslation(undefined, { i18n: translations, useSuspense: false }).i18n
    .language as Language;
  useDocumentLanguage(currentLanguage);

  return { translations, currentLanguage, isLoading: loadedLanguage !== language };
}

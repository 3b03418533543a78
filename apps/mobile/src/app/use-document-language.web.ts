import { useEffect } from 'react';

/** Screen readers choose their voice by the document's `lang`. */
export function useDocumentLanguage(language: string | undefined): void {
  useEffect(() => {
    if (language) document.documentElement.lang = language;
  }, [language]);
}

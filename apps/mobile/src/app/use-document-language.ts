/** Only the browser has a document. */
export function useDocumentLanguage(_language: string | undefined): void {}

import type { Phrase } from '../i18n/translations';

/** What typed text means, or why it can't be taken and what to type instead. */
export type Reading<T> = { value: T } | { flaw: Phrase };

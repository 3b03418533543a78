import { compact } from 'es-toolkit';

/** Joins the non-empty `parts` of a caption with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

import * as z from 'zod';
import { because } from '../api/validation';
import { foldText } from '../values/fold-text';

/** The same in every language. */
export const DELETION_WORD = 'DELETE';

export interface TypedConfirmation {
  confirmation: string;
}

/** Guards a step that cannot be undone. It tests intent, so case and accents don't count. */
export function confirmationSchema(
  phrase: string,
): z.ZodType<TypedConfirmation, TypedConfirmation> {
  const flaw = because({ key: 'privacy.flaws.notConfirmed', values: { phrase } });
  return z.object({
    confirmation: z.string().refine((typed) => foldText(typed) === foldText(phrase), flaw),
  });
}

import * as z from 'zod';
import { emailField } from '../api/fields';
import { because } from '../api/validation';
import { userSchema } from './user';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MINUTES = 10;

/** People paste a code with spaces around it, or type it in two groups. */
export const digitsIn = (typed: string): string => typed.replace(/\D/g, '');

export const codeRequestSchema = z.object({ email: emailField });

export const codeEntrySchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite(digitsIn)
    .refine((code) => code.length === CODE_DIGITS, because({ key: 'signIn.flaws.sixDigits' })),
});

export const signInLinkSchema = z.object({ token: z.string().min(1).max(100) });

export const newSessionSchema = z.object({ token: z.string(), user: userSchema });

export type CodeEntry = z.output<typeof codeEntrySchema>;
export type NewSession = z.output<typeof newSessionSchema>;

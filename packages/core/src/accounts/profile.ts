import * as z from 'zod';
import { requiredText } from '../api/fields';
import { because } from '../api/validation';
import { LANGUAGES } from '../i18n/translations';
import { digitsIn } from './sign-in';
import { notifyPrefsSchema } from './user';

// A number copied from a phone's contacts comes wrapped in invisible direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_NUMBER = /^\(?\+?[\d\s()./\u2010-\u2015-]+$/;

const isDiallable = (typed: string): boolean =>
  PHONE_NUMBER.test(typed) && digitsIn(typed).length >= 5;

const phoneField = z
  .string()
  .overwrite((typed) => typed.replace(DIRECTION_MARKS, '').trim())
  .max(40)
  .refine((typed) => !typed || isDiallable(typed), because({ key: 'profile.flaws.phone' }))
  .nullable()
  .transform((typed) => typed || null);

export const personalDetailsSchema = z.object({ name: requiredText, phone: phoneField });

/** What is left out stays as it is, and so does each toggle that `notifyPrefs` doesn't name. */
export const profileChangeSchema = personalDetailsSchema
  .extend({
    language: z.enum(LANGUAGES),
    notifyPrefs: notifyPrefsSchema,
    pushToken: z
      .string()
      .regex(/^[ -~]{1,4096}$/)
      .nullable(),
  })
  .partial();

export type ProfileChange = z.output<typeof profileChangeSchema>;

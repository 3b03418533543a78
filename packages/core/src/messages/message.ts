import * as z from 'zod';
import { idField, instantField, noteField } from '../api/fields';
import { because } from '../api/validation';
import type { Translate } from '../i18n/translations';

/** What a driver says with one tap. They are stored by name, and each reader gets their language. */
export const READY_PHRASES = [
  'at_gate',
  'waiting_for_ramp',
  'in_traffic',
  'on_break',
  'call_me',
  'understood',
] as const;

export const newMessageSchema = z
  .object({
    /** Chosen by an app that must recognise its message even if the answer is lost. */
    id: idField.optional(),
    text: noteField,
    phrase: z.enum(READY_PHRASES).nullable().default(null),
    at: instantField.nullish(),
  })
  .refine(({ text, phrase }) => (text === '') !== (phrase === null), {
    ...because({ key: 'messages.textOrPhrase' }),
    path: ['text'],
  });

export const messageSchema = z.object({
  id: z.guid(),
  shipmentId: z.guid(),
  senderId: z.guid(),
  /** Null once the sender has deleted their account. */
  senderName: z.string().nullable(),
  /** The company that the sender wrote for. */
  companyName: z.string(),
  byDriver: z.boolean(),
  text: z.string(),
  phrase: z.enum(READY_PHRASES).nullable(),
  /** When it was written. A thread is in the order of arrival. */
  at: z.iso.datetime(),
  /** By whoever asks. Their own messages always are. */
  read: z.boolean(),
});

export type ReadyPhrase = (typeof READY_PHRASES)[number];
export type NewMessage = z.output<typeof newMessageSchema>;
export type Message = z.output<typeof messageSchema>;

export function textOfMessage(
  { text, phrase }: Pick<Message, 'text' | 'phrase'>,
  t: Translate,
): string {
  return phrase ? t(`messages.phrase.${phrase}`) : text;
}

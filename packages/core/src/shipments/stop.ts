import * as z from 'zod';
import { instantField, noteField, optionalText } from '../api/fields';
import { MINUTE_MS } from '../values/instant';
import { stopTermsSchema } from './booking';

export const HANDOVER_OUTCOMES = ['complete', 'partial', 'refused'] as const;

/** The outcomes that need attention, the worst first. */
export const STOP_EXCEPTIONS = ['not_carried_out', 'refused', 'partial'] as const;

export const MAX_SIGNATURE_LENGTH = 20_000;

/** The space in which the points of a signature lie. */
export const SIGNATURE_BOX = { width: 600, height: 240 } as const;

export const proofSchema = z.object({
  outcome: z.enum(HANDOVER_OUTCOMES).default('complete'),
  signerName: optionalText,
  /** An SVG path of moves and lines, so that it draws sharply on a screen and on paper. */
  signature: z
    .string()
    .max(MAX_SIGNATURE_LENGTH)
    .regex(/^M\d{1,4} \d{1,4}([ML]\d{1,4} \d{1,4})*$/)
    .nullable()
    .default(null),
  remarks: noteField,
});

export const stopEventSchema = z.object({
  type: z.enum(['arrived', 'done']),
  at: instantField.optional(),
  proof: proofSchema.optional(),
  /** The truck's position. It corrects the saved place of a stop with an approximate pin. */
  position: z
    .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
    .optional(),
});

export const stopSchema = stopTermsSchema.extend({
  id: z.guid(),
  shipmentId: z.guid(),
  seq: z.int(),
  timeZone: z.string(),
  status: z.enum(['pending', 'arrived', 'done']),
  arrivedAt: z.iso.datetime().nullable(),
  doneAt: z.iso.datetime().nullable(),
  eta: z.iso.datetime().nullable(),
  outcome: z.enum([...HANDOVER_OUTCOMES, 'not_carried_out']).nullable(),
  proof: proofSchema.omit({ outcome: true }).nullable(),
  photoUrls: z.array(z.string()),
});

export type Stop = z.output<typeof stopSchema>;
export type StopEvent = z.output<typeof stopEventSchema>;
export type Proof = z.output<typeof proofSchema>;
export type StopException = (typeof STOP_EXCEPTIONS)[number];

/** Where the truck stands, or else where it goes next. */
export function currentStopOf(stops: readonly Stop[]): Stop | undefined {
  return (
    stops.find((stop) => stop.status === 'arrived') ??
    stops.find((stop) => stop.status === 'pending')
  );
}

export function exceptionOf(stops: readonly Stop[]): StopException | null {
  return STOP_EXCEPTIONS.find((outcome) => stops.some((stop) => stop.outcome === outcome)) ?? null;
}

export function townOf({ town, address }: Pick<Stop, 'town' | 'address'>): string {
  return town ?? address;
}

export function siteNameOf(stop: Pick<Stop, 'siteName' | 'town' | 'address'>): string {
  return stop.siteName ?? townOf(stop);
}

export function isCarriedOut({ status, outcome }: Stop): boolean {
  return status === 'done' && outcome !== 'not_carried_out';
}

/** A signature makes a finished stop's outcome, signer and remarks final. */
export function canAmendProof(stop: Stop): boolean {
  return isCarriedOut(stop) && !stop.proof?.signature;
}

/** Finishing this stop delivers the load. */
export function isLastOpen(stop: Stop, stops: readonly Stop[]): boolean {
  return stops.every(({ id, status }) => id === stop.id || status === 'done');
}

/** A proof that says nothing is left out, so that a real one can still follow. */
export function proofUnlessBlank(proof: Proof): Proof | undefined {
  const { outcome, signerName, signature, remarks } = proof;
  return outcome !== 'complete' || signerName || signature || remarks ? proof : undefined;
}

/**
 * From the later of arrival and the window's start, until the stop is done or else until now.
 * Null if no arrival was recorded: finishing a stop without one sets both to the same instant.
 */
export function minutesWaitedAt(
  { arrivedAt, doneAt, windowFrom }: Pick<Stop, 'arrivedAt' | 'doneAt' | 'windowFrom'>,
  now: string,
): number | null {
  if (!arrivedAt || arrivedAt === doneAt) return null;
  const since = Math.max(Date.parse(arrivedAt), Date.parse(windowFrom));
  return Math.max(0, Math.round((Date.parse(doneAt ?? now) - since) / MINUTE_MS));
}

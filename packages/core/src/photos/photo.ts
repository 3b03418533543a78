import { compact } from 'es-toolkit';
import * as z from 'zod';
import { idField } from '../api/fields';
import { because } from '../api/validation';

export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
export const MAX_PHOTO_MEGAPIXELS = 50;

/** The longer side in pixels. It gives an A4 form 219 dpi, which keeps six-point print legible. */
export const PHOTO_EDGE = 2560;

export const MAX_PHOTOS = { issue: 5, fuelStop: 1, stop: 5 } as const;

/** What a photo belongs to: an issue, a fuel stop as its receipt, or a stop as proof. */
export const photoTargetSchema = z
  .object({ issueId: idField, fuelStopId: idField, stopId: idField })
  .partial()
  .refine((ids) => compact(Object.values(ids)).length === 1, {
    ...because({ key: 'photos.oneTarget' }),
    path: ['issueId'],
  });

export const photoSchema = z.object({ id: z.guid(), url: z.string() });

export type PhotoTarget = z.output<typeof photoTargetSchema>;
export type Photo = z.output<typeof photoSchema>;

/** A photo's address is relative to the server, and needs the bearer token like any other. */
export const PHOTO_URL_PREFIX = '/api/photos/';

export function photoWithId(id: string): Photo {
  return { id, url: PHOTO_URL_PREFIX + id };
}

export function photoIdIn(url: string): string {
  return url.slice(PHOTO_URL_PREFIX.length);
}

import { compact } from 'es-toolkit';
import * as z from 'zod';
import { idField } from '../api/fields';
import { because } from '../api/validation';

export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
export const MAX_PHOTO_MEGAPIXELS = 50;

/** The longer side in pixels. It gives an A4 form 219 dpi, which keeps six-point print legible. */
const PHOTO_EDGE = 2560;
export const PHOTO_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

export function shrunkSizeOf({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_EDGE / Math.max(width, height));
  const shrunk = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: shrunk(width), height: shrunk(height) };
}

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

export const isUploaded = (uri: string): boolean => uri.startsWith(PHOTO_URL_PREFIX);
export const thumbnailUrlOf = (url: string): string => `${url}/thumbnail`;

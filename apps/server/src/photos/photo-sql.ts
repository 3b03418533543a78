import { PHOTO_URL_PREFIX } from '@wayload/core';

/** An array of the addresses of a record's photos, in the order that they were added. */
export function photoUrlsOf(idColumn: string): string {
  return `array(
    select '${PHOTO_URL_PREFIX}' || p.id from photos p where p.subject_id = ${idColumn} order by p.serial
  )`;
}

/** The addresses of the photos taken at `stops`. */
export const STOP_PHOTO_URLS = photoUrlsOf('stops.id');

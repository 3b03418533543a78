import type { Ping } from '@wayload/core';

export type Fix = Omit<Ping, 'at'>;

interface Reading {
  latitude: number;
  longitude: number;
  /** Metres a second. Unknown, it is negative on iOS and null in a browser. */
  speed: number | null;
}

export function fixOf({ latitude, longitude, speed }: Reading): Fix {
  const speedKmh = speed !== null && speed >= 0 ? Math.round(speed * 3.6) : null;
  return { lat: latitude, lng: longitude, speedKmh };
}

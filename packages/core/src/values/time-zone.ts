import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from './geo';

/** The IANA zone at a position. Its table is large, so nothing else shares this module. */
export function timeZoneAt({ lat, lng }: Coordinates): string {
  return lookUpTimeZone(lat, lng);
}

import type { Language } from '../i18n/translations';
import { parseCoordinatePair } from './coordinate-pair';
import { decimalDigitsOf } from './decimal-digits';
import { isNullIsland, type Coordinates } from './geo';
import { isLink, readMapLink } from './map-link';
import type { Reading } from './reading';

const LONGEST_TEXT = 4000;
const EUROPE = { south: 35, north: 72, west: -11, east: 45 };

/** East in German (Ost), but west in French, Spanish, Italian and Portuguese. */
const HEMISPHERE_O = /(?<![a-z])o(?![a-z])/i;

/** Text that surrounds a position copied from an e-mail. */
const LEADING_LABEL = /^(gps|coordinates|position|koordinaten|współrzędne|pozycja):?\s*/i;
const TRAILING_PUNCTUATION = /[.,;]$/;
const ENCLOSED = /^[<"„“](.*)[>"“”]$/s;

/** Reads coordinates or a map link. The language only settles what the hemisphere "O" means. */
export function readPosition(text: string, language?: Language): Reading<Coordinates> {
  const typed = text.trim();
  if (!typed) return { flaw: { key: 'format.position.blank' } };
  if (typed.length > LONGEST_TEXT) return { flaw: { key: 'format.position.unreadable' } };

  const stripped = stripSurroundingText(typed);
  const reading = isLink(stripped) ? readMapLink(stripped) : readCoordinates(stripped, language);
  if ('flaw' in reading) return reading;

  const { value } = reading;
  if (Math.abs(value.lat) > 90) return { flaw: { key: 'format.position.latitude' } };
  if (Math.abs(value.lng) > 180) return { flaw: { key: 'format.position.longitude' } };
  return isNullIsland(value) ? { flaw: { key: 'format.position.zero' } } : reading;
}

/** "52.4512, 16.8430" in every language, which `readPosition` reads back exactly. */
export function writePosition({ lat, lng }: Coordinates): string {
  return [lat, lng]
    .map(decimalDigitsOf)
    .map(({ whole, fraction }) => `${whole}.${fraction.padEnd(4, '0')}`)
    .join(', ');
}

/** Outside Europe as given, and inside it the other way round. So is Dubai: warn, never block. */
export function looksSwapped({ lat, lng }: Coordinates): boolean {
  return !isInEurope({ lat, lng }) && isInEurope({ lat: lng, lng: lat });
}

function stripSurroundingText(text: string): string {
  return text.replace(LEADING_LABEL, '').replace(TRAILING_PUNCTUATION, '').replace(ENCLOSED, '$1');
}

function readCoordinates(text: string, language: Language | undefined): Reading<Coordinates> {
  const value = parseCoordinatePair(text.replace(HEMISPHERE_O, 'E'));
  if (!value) return { flaw: { key: 'format.position.unreadable' } };
  return HEMISPHERE_O.test(text) && language !== 'de'
    ? { flaw: { key: 'format.position.eastOrWest' } }
    : { value };
}

function isInEurope({ lat, lng }: Coordinates): boolean {
  return lat >= EUROPE.south && lat <= EUROPE.north && lng >= EUROPE.west && lng <= EUROPE.east;
}

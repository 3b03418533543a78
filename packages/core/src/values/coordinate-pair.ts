import { compact, isEqual, uniqWith } from 'es-toolkit';
import type { Coordinates } from './geo';

interface Angle {
  degrees: number;
  /** Known when a hemisphere was typed. */
  axis?: keyof Coordinates;
}

/** Room for any two numbers written out in full. */
const LONGEST_PAIR = 700;
/** The usual form, "52.4512, 16.8430", which has only one possible split. */
const DECIMAL_PAIR = /^(\d{1,3}\.\d+), ?(-?)(\d{1,3}\.\d+)$/;
const LONE_NUMBER = /^[NSEW]? ?[+-]?\d+,\d+°? ?[NSEW]?$/;
const PLACES_TO_SPLIT = /[ ,;/]+|(?=[NSEW])|(?<=[NSEW])/g;
const HEMISPHERE_SIGN_SIZE = /^([NSEW]?) ?([+-]?)(\d.*?) ?([NSEW]?)$/;
const DEGREES_MINUTES_SECONDS = /^([\d.]+)(?:°|[°: ]([\d.]+)(?:'|[': ]([\d.]+)"?)?)?$/;

/** Two angles, decimal or in degrees, minutes and seconds. Their range is not checked. */
export function parseCoordinatePair(typed: string): Coordinates | undefined {
  if (typed.length > LONGEST_PAIR) return undefined;
  const [, lat, lngSign, lng] = DECIMAL_PAIR.exec(typed) ?? [];
  // Subtracting from 0 parses "-0.0" as 0, where negation would give -0.
  if (lat && lng) return { lat: Number(lat), lng: lngSign ? 0 - Number(lng) : Number(lng) };

  const text = normalizeNotation(typed);
  if (LONE_NUMBER.test(text)) return undefined;

  // Commas and spaces stand both inside angles and between them, so try every split.
  const pairs = [...text.matchAll(PLACES_TO_SPLIT)].map(({ index, 0: separator }) => {
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index + separator.length));
    return first && second && pairOf(first, second);
  });
  const meanings = uniqWith(compact(pairs), isEqual);
  return meanings.length === 1 ? meanings[0] : undefined;
}

function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(/\bLAT(ITUDE)?\b[:=]?/, 'N')
    .replace(/\b(LNG|LON|LONG|LONGITUDE)\b[:=]?/, 'E')
    .replace(/[\u2212–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .trim();
}

function parseAngle(text: string): Angle | undefined {
  const [, before, sign, size = '', after] = HEMISPHERE_SIGN_SIZE.exec(text) ?? [];
  const parts = compact(
    DEGREES_MINUTES_SECONDS.exec(size.replace(/,/g, '.').replace(/ ?([°'"]) ?/g, '$1')) ?? [],
  ).slice(1);
  const [whole = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  const hemisphere = before || after;

  const isSexagesimal =
    minutes < 60 && seconds <= 60 && parts.slice(0, -1).every((part) => !part.includes('.'));
  const isRowOfNumbers = parts.length > 1 && !hemisphere && !size.includes('°');
  if (Number.isNaN(whole) || !isSexagesimal || isRowOfNumbers || (before && after))
    return undefined;

  const degrees = whole + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const angle = { degrees: isNegative ? 0 - degrees : degrees };
  return hemisphere ? { ...angle, axis: 'NS'.includes(hemisphere) ? 'lat' : 'lng' } : angle;
}

function pairOf(first: Angle, second: Angle): Coordinates | undefined {
  if (first.axis && first.axis === second.axis) return undefined;
  return first.axis === 'lng' || second.axis === 'lat'
    ? { lat: second.degrees, lng: first.degrees }
    : { lat: first.degrees, lng: second.degrees };
}

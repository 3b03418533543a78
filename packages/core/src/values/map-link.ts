import { attempt } from 'es-toolkit';
import { parseCoordinatePair } from './coordinate-pair';
import { isNullIsland, type Coordinates } from './geo';
import type { Reading } from './reading';

const LINK = /\bgeo:|:\/\/|[a-z]\.[a-z]{2,6}[/?]/i;
const SHORT_LINK =
  /\b(goo\.gl|g\.co|share\.google|maps\.apple(\.com)?\/p|her\.is|(osm|openstreetmap)\.org\/go)\//i;
/** Other maps use the same parameter names with the longitude first. */
const KNOWN_MAP = /\b(geo:|google\.[a-z]|apple\.com|here\.com|(osm|openstreetmap)\.org)/i;
const ROUTE = /\/(dir|directions|r)[/?]|[?&](daddr|destination|route)=/;

// Each pattern captures a position, whole or as latitude and longitude. The first to fit wins.
const PINNED_PLACE = [
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/s, // Google lists earlier searches first and the open place last
  /^(?=.*[?&]mlat=([^&#]+))(?=.*[?&]mlon=([^&#]+))/s, // OpenStreetMap
  /[?&]coordinate=([^&#]+)/, // Apple
  /[?&](?:q|query)=(?:loc:)?([^&#(]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/, // Google
  /\/l\/(-?[\d.]+),(-?[\d.]+)/, // HERE
  /\bgeo:(-?[\d.]+), ?(-?[\d.]+)/i,
];
const VIEWPORT = [
  /[?&](?:ll|center|map)=(-?[\d.]+), ?(-?[\d.]+)/,
  /\/@(-?[\d.]+),(-?[\d.]+)/, // Google
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/, // OpenStreetMap
  /[?&]lat=(-?[\d.]+)&lon=(-?[\d.]+)/,
];
const DESTINATION = [
  /[?&](?:daddr|destination)=([^&#]+)/,
  /[?&]route=[^&#;]*;([^&#]+)/, // OpenStreetMap
  /\/(-?[\d.]+), ?(-?[\d.]+)(?:,[^/?]*)?\/?(?:$|[?@]|data=)/, // the path's last waypoint
];

export function isLink(text: string): boolean {
  return LINK.test(text);
}

/** Reads the position out of the link's own text. The link is never opened. */
export function readMapLink(text: string): Reading<Coordinates> {
  if (SHORT_LINK.test(text)) return { flaw: { key: 'format.position.shortLink' } };
  if (!KNOWN_MAP.test(text)) return { flaw: { key: 'format.position.emptyLink' } };

  // A route's viewport is some field halfway, so only its destination will do.
  const isRoute = ROUTE.test(text);
  const link = decode(text);
  const value = (isRoute ? DESTINATION : [...PINNED_PLACE, ...VIEWPORT])
    .map((pattern) => parseCoordinatePair(pattern.exec(link)?.slice(1).join(', ') ?? ''))
    .find((position) => position && !isNullIsland(position));

  if (value) return { value };
  return { flaw: { key: isRoute ? 'format.position.routeLink' : 'format.position.emptyLink' } };
}

function decode(link: string): string {
  // Run by run, so that a link cut off inside one escape still gives up the rest.
  return link
    .replace(/\+/g, ' ')
    .replace(/(%[\da-f]{2})+/gi, (escapes) => attempt(() => decodeURIComponent(escapes))[1] ?? '?');
}

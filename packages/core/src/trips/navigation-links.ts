import type { Coordinates } from '../values/geo';

export const NAVIGATION_APPS = ['sygic', 'here'] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export const PHONE_SYSTEMS = ['ios', 'android'] as const;
export type PhoneSystem = (typeof PHONE_SYSTEMS)[number];

interface Listing {
  schemes: string[];
  storeIds: Record<PhoneSystem, string>;
  routeLink: (lat: string, lng: string) => string;
}

const LISTINGS: Record<NavigationApp, Listing> = {
  sygic: {
    schemes: ['com.sygic.aura'],
    storeIds: { ios: '992127700', android: 'com.sygic.truck' },
    // Sygic takes the longitude first.
    routeLink: (lat, lng) => `com.sygic.aura://coordinate|${lng}|${lat}|drive`,
  },
  here: {
    // Releases of HERE WeGo differ in the schemes that they answer to.
    schemes: ['here-route', 'here-location', 'here.directions', 'wego'],
    storeIds: { ios: '955837609', android: 'com.here.app.maps' },
    routeLink: (lat, lng) => `https://share.here.com/r/mylocation/${lat},${lng}?m=tr`,
  },
};

/** To about 10 cm, with a decimal point in every language. */
const degrees = (value: number): string => String(Number(value.toFixed(6)));

export function routeLinkOf(app: NavigationApp, { lat, lng }: Coordinates, system: string): string {
  const link = LISTINGS[app].routeLink(degrees(lat), degrees(lng));
  // Sygic documents bare pipes, which only Android lets through.
  return system === 'android' ? link : encodeURI(link);
}

/** The app is installed if the phone can open any of these. The native config declares each. */
export function probeLinksOf(app: NavigationApp): string[] {
  return LISTINGS[app].schemes.map((scheme) => `${scheme}://`);
}

export function storeLinkOf(app: NavigationApp, system: PhoneSystem): string {
  const id = LISTINGS[app].storeIds[system];
  return system === 'ios'
    ? `https://apps.apple.com/app/id${id}`
    : `https://play.google.com/store/apps/details?id=${id}`;
}

/** As any navigation app's search field takes it. */
export function pastableCoordinatesOf({ lat, lng }: Coordinates): string {
  return `${degrees(lat)}, ${degrees(lng)}`;
}

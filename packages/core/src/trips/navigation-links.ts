import type { Coordinates } from '../values/geo';

export const NAVIGATION_APPS = ['sygic', 'here'] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];
export type AppStore = 'apple' | 'google';

interface Listing {
  schemes: string[];
  storeIds: Record<AppStore, string>;
  routeLink: (lat: string, lng: string) => string;
}

const LISTINGS: Record<NavigationApp, Listing> = {
  sygic: {
    schemes: ['com.sygic.aura'],
    storeIds: { apple: '992127700', google: 'com.sygic.truck' },
    // Sygic takes the longitude first.
    routeLink: (lat, lng) => `com.sygic.aura://coordinate%7C${lng}%7C${lat}%7Cdrive`,
  },
  here: {
    // Releases of HERE WeGo differ in the schemes that they answer to.
    schemes: ['here-route', 'here-location', 'here.directions', 'wego'],
    storeIds: { apple: '955837609', google: 'com.here.app.maps' },
    routeLink: (lat, lng) => `https://share.here.com/r/mylocation/${lat},${lng}?m=tr`,
  },
};

/** With a decimal point in every language, and never as 1e-7. */
const degrees = (value: number): string => String(Number(value.toFixed(6)));

export function routeLinkOf(app: NavigationApp, { lat, lng }: Coordinates): string {
  return LISTINGS[app].routeLink(degrees(lat), degrees(lng));
}

/** The app is installed if the phone can open any of these. The native config declares each. */
export function probeLinksOf(app: NavigationApp): string[] {
  return LISTINGS[app].schemes.map((scheme) => `${scheme}://`);
}

export function storeLinkOf(app: NavigationApp, store: AppStore): string {
  const id = LISTINGS[app].storeIds[store];
  return store === 'apple'
    ? `https://apps.apple.com/app/id${id}`
    : `https://play.google.com/store/apps/details?id=${id}`;
}

/** As any navigation app's search field takes it. */
export function pastableCoordinatesOf({ lat, lng }: Coordinates): string {
  return `${degrees(lat)}, ${degrees(lng)}`;
}

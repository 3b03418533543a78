import { hash } from 'node:crypto';
import { placeIdentityOf, placeSearchTextOf, type Site } from '@wayload/core';
import { uniqBy } from 'es-toolkit';
import { asColumns } from '../platform/database';

/** A suggestion lapses once the place has an exact position. */
export const PLACE_COLUMNS = `
  id, site_name as "siteName", address, town, lat, lng, approximate,
  contact_name as "contactName", contact_phone as "contactPhone",
  case when approximate then suggested_position end as "suggestedPosition"`;

/** The columns that `asPlaceRows` fills. */
export const SITE_COLUMNS = `
  key, site_name, address, town, lat, lng, approximate, contact_name, contact_phone, search_text`;

export function keyOf(site: Pick<Site, 'siteName' | 'address'>): string {
  return hash('sha256', placeIdentityOf(site), 'base64url');
}

export function asPlaceRows(sites: readonly Site[]): string {
  const rows = sites.map((site) => ({
    ...site,
    key: keyOf(site),
    searchText: placeSearchTextOf(site),
  }));
  return asColumns(uniqBy(rows, ({ key }) => key));
}

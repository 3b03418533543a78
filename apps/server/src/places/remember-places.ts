import { siteSchema, type Site } from '@wayload/core';
import { differenceWith, isEqual, pick } from 'es-toolkit';
import type { MemberContext } from '../platform/context';
import { asPlaceRows, SITE_COLUMNS } from './place-sql';

// Places with nothing to learn are left out first, since `on conflict` would lock them and so queue
// all bookings from one depot. The rest are locked in key order, which rules out a deadlock.
const REMEMBER = `
  with learnt as (
    insert into places (workspace_id, ${SITE_COLUMNS})
    select $1, ${SITE_COLUMNS} from json_populate_recordset(null::places, $2) booked
    where not coalesce((
      select edited or (booked.approximate and not approximate)
          or (search_text, lat, lng, approximate, contact_phone) is not distinct from
             (booked.search_text, booked.lat, booked.lng, booked.approximate, booked.contact_phone)
      from places where workspace_id = $1 and key = booked.key
    ), false)
    order by key
    on conflict (workspace_id, key) do update set
      town = excluded.town, lat = excluded.lat, lng = excluded.lng,
      approximate = excluded.approximate, contact_name = excluded.contact_name,
      contact_phone = excluded.contact_phone, search_text = excluded.search_text
    where not places.edited
    returning workspace_id
  )
  select announce(array[workspace_id], '{"topic": "places"}') from learnt limit 1`;

/** A place follows its latest booking until someone edits it. A pin never replaces an exact position. */
export async function rememberPlaces(
  { db, viewer }: MemberContext,
  stops: readonly Site[],
): Promise<void> {
  await db.rows(REMEMBER, [viewer.workspaceId, asPlaceRows(stops)]);
}

const SITE_FIELDS = siteSchema.keyof().options;

/** The sites in `after` that are new or edited. An unchanged one may be older than its place. */
export function findChangedSites(before: readonly Site[], after: readonly Site[]): Site[] {
  return differenceWith(after, before, (site, previousSite) =>
    isEqual(pick(site, SITE_FIELDS), pick(previousSite, SITE_FIELDS)),
  );
}

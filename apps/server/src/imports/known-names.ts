import { STOP_KINDS, type Place } from '@wayload/core';
import {
  placeNameIn,
  placesByName,
  type LoadRow,
  type NamedCarrier,
  type PlacesByName,
} from '@wayload/core/booking';
import { uniq } from 'es-toolkit';
import { PLACE_COLUMNS } from '../places/place-sql';
import type { MemberContext } from '../platform/context';

const MAX_PLACES = 20_000;

/** The viewer's own company and its active partners. */
export function carriersOf({ db, viewer }: MemberContext): Promise<NamedCarrier[]> {
  return db.rows(
    `select id, name from workspaces
     where id = any($1::uuid || array(
       select case when workspace_a = $1 then workspace_b else workspace_a end from partnerships
       where status = 'active' and (workspace_a = $1 or workspace_b = $1)
     ))`,
    [viewer.workspaceId],
  );
}

/** The saved places that these rows may mean. A place's search text starts with its name. */
export async function placesNamedIn(
  { db, viewer }: MemberContext,
  rows: readonly LoadRow[],
): Promise<PlacesByName> {
  const firstWords = rows.flatMap((row) =>
    STOP_KINDS.flatMap((kind) => placeNameIn(row, kind).split(/[ \0]/, 1)),
  );
  const places = await db.rows<Place>(
    `select ${PLACE_COLUMNS} from places
     where workspace_id = $1 and split_part(search_text, ' ', 1) in (select unnest($2::text[]))
     limit $3`,
    [viewer.workspaceId, uniq(firstWords), MAX_PLACES],
  );
  return placesByName(places);
}

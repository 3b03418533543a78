import { foldText, found, type Page, type PageQuery, type Place, type Site } from '@wayload/core';
import { announce } from '../platform/announce';
import { mapConstraintViolation } from '../platform/constraint-violation';
import type { MemberContext } from '../platform/context';
import { pageBounds, toPage, type Numbered } from '../platform/paging';
import { asPlaceRows, PLACE_COLUMNS, SITE_COLUMNS } from './place-sql';

export async function listPlaces(
  { db, viewer }: MemberContext,
  query: PageQuery & { q: string | null },
): Promise<Page<Place>> {
  const words = foldText(query.q ?? '')
    .replace(/[\\%_]/g, '\\$&')
    .split(' ');
  const rows = await db.rows<Numbered<Place>>(
    `select serial, ${PLACE_COLUMNS} from places
     where workspace_id = $1 and serial < $2 and search_text like all($4)
     order by serial desc limit $3`,
    [viewer.workspaceId, ...pageBounds(query), words.map((word) => `%${word}%`)],
  );
  return toPage(rows, query);
}

export async function readPlace({ db, viewer }: MemberContext, id: string): Promise<Place> {
  return found(
    await db.row<Place>(`select ${PLACE_COLUMNS} from places where workspace_id = $1 and id = $2`, [
      viewer.workspaceId,
      id,
    ]),
  );
}

export function addPlace(context: MemberContext, site: Site): Promise<Place> {
  return changePlace(
    context,
    `insert into places (workspace_id, edited, ${SITE_COLUMNS})
     select $1, true, ${SITE_COLUMNS} from json_populate_recordset(null::places, $2)`,
    [asPlaceRows([site])],
  );
}

export function editPlace(context: MemberContext, id: string, site: Site): Promise<Place> {
  return changePlace(
    context,
    `update places set edited = true,
       (${SITE_COLUMNS}) = (select ${SITE_COLUMNS} from json_populate_recordset(null::places, $3))
     where workspace_id = $1 and id = $2`,
    [id, asPlaceRows([site])],
  );
}

export function deletePlace(context: MemberContext, id: string): Promise<Place> {
  return changePlace(context, 'delete from places where workspace_id = $1 and id = $2', [id]);
}

export function dismissSuggestedPosition(context: MemberContext, id: string): Promise<Place> {
  return changePlace(
    context,
    'update places set suggested_position = null where workspace_id = $1 and id = $2',
    [id],
  );
}

/** Runs a statement on one place, with the caller's workspace as `$1`, and tells their colleagues. */
async function changePlace(
  { db, viewer }: MemberContext,
  statement: string,
  values: unknown[],
): Promise<Place> {
  const [place] = await Promise.all([
    db.row<Place>(`${statement} returning ${PLACE_COLUMNS}`, [viewer.workspaceId, ...values]),
    announce(db, { audiences: [viewer.workspaceId], event: { topic: 'places' } }),
  ]).catch(mapConstraintViolation('one_place_per_site', 'address', { key: 'places.duplicate' }));
  return found(place);
}

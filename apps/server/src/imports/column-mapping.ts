import type { ImportColumn } from '@wayload/core';
import type { ColumnMapping } from '@wayload/core/booking';
import { uniqBy } from 'es-toolkit';
import type { MemberContext } from '../platform/context';

type MappedColumn = Pick<ImportColumn, 'key' | 'field'>;

const MAX_REMEMBERED = 5000;

export async function readMapping({ db, viewer }: MemberContext): Promise<ColumnMapping> {
  const columns = await db.rows<MappedColumn>(
    'select key, field from import_columns where workspace_id = $1 limit $2',
    [viewer.workspaceId, MAX_REMEMBERED],
  );
  return new Map(columns.map(({ key, field }) => [key, field]));
}

export async function rememberMapping(
  { db, viewer }: MemberContext,
  columns: MappedColumn[],
): Promise<void> {
  await db.rows(
    `insert into import_columns (workspace_id, key, field)
     select $1, key, field from json_populate_recordset(null::import_columns, $2) order by key
     on conflict (workspace_id, key) do update set field = excluded.field`,
    [viewer.workspaceId, JSON.stringify(uniqBy(columns, ({ key }) => key))],
  );
}

import { searchTextOf, type Shipment } from '@wayload/core';
import { chunk, union } from 'es-toolkit';
import { announce, type Announcement } from '../platform/announce';
import type { Database } from '../platform/database';
import type { Job } from '../platform/jobs';
import { SHIPMENT_COLUMNS, SHIPMENT_JOINS } from '../shipments/shipment-sql';

const BATCH_SIZE = 200;

/** Rebuilds `search_text`, which contains both companies' names, after a workspace is renamed. */
export const reindexShipments: Job<{ workspaceId: string }> = {
  name: 'reindex_shipments',
  async run({ db }, { workspaceId }) {
    const rows = await db.rows<{ id: string; partnerId: string }>(
      'select id, partner_id as "partnerId" from visible_shipments where audience = $1 order by serial desc',
      [workspaceId],
    );
    const shipmentIds = rows.map(({ id }) => id);
    for (const batch of chunk(shipmentIds, BATCH_SIZE)) {
      await db.transaction((transaction) => updateSearchText(transaction, batch));
    }

    // Open boards hold the name and the search text. One event per workspace keeps each NOTIFY small.
    const partnerIds = rows.map(({ partnerId }) => partnerId);
    const announcements = union([workspaceId], partnerIds).map((id): Announcement => ({
      audiences: [id],
      event: { topic: 'shipments' },
    }));
    await announce(db, ...announcements);
  },
};

async function updateSearchText(db: Database, shipmentIds: string[]): Promise<void> {
  // Locking before the read prevents overwriting the search text of a concurrent amendment.
  await db.rows('select from shipments where id = any($1) order by id for no key update', [
    shipmentIds,
  ]);
  const shipments = await db.rows<Shipment>(
    `select ${SHIPMENT_COLUMNS} from shipments s ${SHIPMENT_JOINS} where s.id = any($1)`,
    [shipmentIds],
  );
  await db.rows(
    `update shipments set search_text = rebuilt.search_text
     from unnest($1::uuid[], $2::text[]) rebuilt (id, search_text)
     where shipments.id = rebuilt.id and shipments.search_text <> rebuilt.search_text`,
    [shipments.map(({ id }) => id), shipments.map(searchTextOf)],
  );
}

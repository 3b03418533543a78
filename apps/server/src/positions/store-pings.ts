import type { Transaction } from '../platform/database';
import type { ProcessedReport } from './ping-report';

const STORE_PINGS = `
  insert into pings (shipment_id, driver_id, at, lat, lng, speed_kmh)
  select id, driver, ping.*
  from json_to_recordset($1) as report (id uuid, driver uuid, kept json),
       json_to_recordset(kept) as ping (at timestamptz, lat float8, lng float8, "speedKmh" float8)
  on conflict do nothing`;

export function storePings(db: Transaction, results: ProcessedReport[]): void {
  const rows = results.map(({ report, kept }) => ({
    id: report.shipmentId,
    driver: report.driver?.id,
    kept,
  }));
  db.runAtCommit(STORE_PINGS, [JSON.stringify(rows)]);
}

const DELETE_PING = 'delete from pings where shipment_id = $1 and at = $2';

export function deleteRetractedPings(db: Transaction, results: ProcessedReport[]): void {
  for (const { report, retracted } of results) {
    if (retracted) db.runAtCommit(DELETE_PING, [report.shipmentId, retracted.at]);
  }
}

const SHIPMENT_COLUMNS = `type, status, version, owner_workspace_id, carrier_workspace_id, driver_id,
  vehicle_plate, shipper, consignee, cargo, notes, created_by, created_at, updated_at, weight_kg,
  pickup_day, digest, search_text`;

/** Inserts `count` copies of a road shipment's row, without stops or timeline. Returns their ids. */
export async function copyShipment(db, shipmentId: string, count: number): Promise<string[]> {
  const rows = await db.rows(
    `insert into shipments (id, ref, ${SHIPMENT_COLUMNS})
     select gen_random_uuid(), ref || '-' || copy_number, ${SHIPMENT_COLUMNS}
     from shipments, generate_series(1, $2) copy_number where id = $1 returning id`,
    [shipmentId, count],
  );
  return rows.map(({ id }) => id);
}

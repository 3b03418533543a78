-- One narrow row for each started trip, so that a position never rewrites its shipment.
create table tracks (
  shipment_id uuid primary key references shipments,
  lat double precision,
  lng double precision,
  position_at timestamptz,
  eta timestamptz,
  stop_etas jsonb not null default '{}'
) with (fillfactor = 70);

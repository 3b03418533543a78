-- A plate however it is spaced.
create function plate_key(plate text) returns text language sql immutable parallel safe
  return translate(plate, ' .-', '');

-- No index covers tracker_heard_at, which keeps its updates heap-only.
create table vehicles (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  workspace_id uuid not null references workspaces on delete cascade,
  plate text not null check (plate_key(plate) <> ''),
  trailer_plate text,
  tracker_secret_hash text unique,
  tracker_heard_at timestamptz,
  -- The row stays, so that removing a truck doesn't rewrite years of its trips.
  removed_at timestamptz,
  unique (id, workspace_id),
  check (removed_at is null or tracker_secret_hash is null)
) with (fillfactor = 80);

create unique index one_vehicle_per_plate on vehicles (workspace_id, plate_key(plate))
  where removed_at is null;
create index on vehicles (workspace_id, serial) where removed_at is null;

alter table shipments
  add foreign key (vehicle_id, carrier_workspace_id) references vehicles (id, workspace_id);

create index on shipments (vehicle_id, status) where vehicle_id is not null;
create index on shipments (plate_key(vehicle_plate), carrier_workspace_id)
  where vehicle_plate is not null and status in ('assigned', 'in_transit');

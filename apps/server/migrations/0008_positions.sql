-- One row for each started trip, so that a position neither reads nor rewrites its shipment.
-- No index covers a column that a position changes, which keeps those updates heap-only.
create table tracks (
  shipment_id uuid primary key references shipments,
  lat double precision,
  lng double precision,
  position_at timestamptz,
  eta timestamptz,
  stop_etas jsonb not null default '{}',
  doubted jsonb,
  forecast jsonb,
  -- Derived from the shipment whenever that changes.
  trip jsonb not null default '{}'
) with (fillfactor = 70);

create index on tracks using gin ((trip -> 'shifts') jsonb_path_ops);

-- Written only under their track's lock, so a foreign key would check each row for nothing.
create table pings (
  shipment_id uuid not null,
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  speed_kmh double precision,
  -- Null when the truck's own tracker sent it.
  driver_id uuid,
  primary key (shipment_id, at)
);

create index on pings (at);

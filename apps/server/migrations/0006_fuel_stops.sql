create table fuel_stops (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  shipment_id uuid not null references shipments,
  driver_id uuid not null references users,
  litres double precision not null check (litres between 1 and 1500),
  odometer_km integer check (odometer_km >= 0),
  lat double precision check (lat between -90 and 90),
  lng double precision check (lng between -180 and 180),
  at timestamptz not null,
  recorded_at timestamptz not null default now(),
  check ((lat is null) = (lng is null))
);

create index on fuel_stops (shipment_id, serial);
create index on fuel_stops (driver_id, serial);

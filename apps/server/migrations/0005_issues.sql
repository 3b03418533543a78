create table issues (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  shipment_id uuid not null references shipments,
  reporter_id uuid not null references users,
  category text not null check (
    category in ('delay', 'damage', 'shortage', 'vehicle_breakdown', 'access_refused', 'other')
  ),
  description text not null,
  status text not null default 'open' check (status in ('open', 'acknowledged', 'resolved')),
  at timestamptz not null,
  recorded_at timestamptz not null default now(),
  acknowledged_by uuid references users,
  acknowledged_note text,
  acknowledged_at timestamptz,
  resolved_by uuid references users,
  resolved_note text,
  resolved_at timestamptz,
  check (num_nulls(acknowledged_by, acknowledged_note, acknowledged_at) in (0, 3)),
  check (num_nulls(resolved_by, resolved_note, resolved_at) in (0, 3))
);

create index on issues (shipment_id, serial);
create index on issues (reporter_id, serial);
create index on issues (acknowledged_by, serial) where acknowledged_by is not null;
create index on issues (resolved_by, serial) where resolved_by is not null;

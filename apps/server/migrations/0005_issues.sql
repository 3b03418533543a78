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
  at timestamptz not null
);

create index on issues (shipment_id);

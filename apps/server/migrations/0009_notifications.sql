create table followers (
  shipment_id uuid not null references shipments,
  user_id uuid not null references users,
  primary key (shipment_id, user_id)
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  shipment_id uuid not null references shipments,
  notice jsonb not null,
  read boolean not null default false,
  at timestamptz not null
);

create index on notifications (user_id, serial);

create domain shipment_status as text check (
  value in ('requested', 'accepted', 'rejected', 'assigned', 'in_transit', 'delivered', 'cancelled')
);

create table shipments (
  id uuid primary key,
  serial bigint generated always as identity,
  ref text not null unique,
  type text not null check (type in ('road', 'container')),
  status shipment_status not null,
  version integer not null check (version > 0),
  owner_workspace_id uuid not null references workspaces,
  carrier_workspace_id uuid not null references workspaces,
  -- Null for an own fleet, so that a company that has both sides sees the shipment once.
  hired_carrier_id uuid generated always as (nullif(carrier_workspace_id, owner_workspace_id)) stored,
  driver_id uuid references users,
  vehicle_id uuid,
  vehicle_plate text,
  customer_ref text,
  shipper jsonb not null,
  consignee jsonb not null,
  cargo jsonb not null check (jsonb_array_length(cargo) between 1 and 100),
  container jsonb,
  notes text not null,
  created_by uuid not null references users,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  -- Derived from the rest on every save, for lists, search and reports.
  weight_kg double precision not null check (weight_kg between 0 and 44000),
  pickup_day date not null,
  digest json not null,
  search_text text not null,
  check ((type = 'container') = (container is not null)),
  check (status <> 'assigned' or driver_id is not null),
  check (status not in ('requested', 'accepted', 'rejected') or driver_id is null)
);

-- Lists and counts read these without visiting the table.
create index on shipments (owner_workspace_id, status, serial) include (id, pickup_day);
create index on shipments (hired_carrier_id, status, serial) include (id, pickup_day);
create index on shipments (driver_id, status, serial) where driver_id is not null;

-- For the partner filter.
create index on shipments (owner_workspace_id, carrier_workspace_id, status, serial) include (id, pickup_day);
create index on shipments (hired_carrier_id, owner_workspace_id, status, serial) include (id, pickup_day);

-- The WHERE leaves out no row. It keeps queries without a date from choosing these by a tie.
create index on shipments (owner_workspace_id, status, pickup_day desc) include (serial, id)
  where pickup_day is not null;
create index on shipments (hired_carrier_id, status, pickup_day desc) include (serial, id)
  where pickup_day is not null;

-- One key per character: the up to five characters that start there. A longer search term is looked
-- up by its five-character substrings, and a shorter one as a key prefix, which pg_trgm cannot do.
-- Not marked parallel safe, because starting workers takes longer than the index lookup.
create function extract_search_keys(search_text text) returns tsvector
language plpgsql immutable cost 10000 as $$
begin
  return array_to_tsvector(array(
    select substr(word, generate_series(1, length(word)), 5) from string_to_table(search_text, ' ') word
  ));
end $$;

-- Covers only closed shipments, so that the many writes to an open one do not maintain it.
-- Every search reads the whole pending list, so it is kept short.
create index shipments_search on shipments using gin (
  owner_workspace_id, hired_carrier_id, driver_id, extract_search_keys(search_text)
) with (gin_pending_list_limit = 256) where status in ('rejected', 'delivered', 'cancelled');

-- The visibility rule: a shipment appears once for each audience that may see it. The branches
-- have no WHERE, which lets PostgreSQL merge their index scans in order and stop at the LIMIT.
-- A migration that adds a column to shipments must create this view again.
create view visible_shipments (audience, audience_workspace_id, partner_id) as
  select owner_workspace_id, owner_workspace_id, carrier_workspace_id, * from shipments
  union all
  select hired_carrier_id, hired_carrier_id, owner_workspace_id, * from shipments
  union all
  select driver_id, carrier_workspace_id, owner_workspace_id, * from shipments;

create table stops (
  id uuid primary key,
  shipment_id uuid not null references shipments,
  seq smallint not null check (seq between 1 and 50),
  kind text not null check (kind in ('pickup', 'delivery')),
  site_name text,
  address text not null check (address <> ''),
  town text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  approximate boolean not null,
  contact_name text,
  contact_phone text,
  gate_ref text,
  window_from timestamptz not null,
  window_to timestamptz not null,
  time_zone text not null,
  status text not null check (status in ('pending', 'arrived', 'done')),
  arrived_at timestamptz,
  done_at timestamptz,
  outcome text check (outcome in ('complete', 'partial', 'refused', 'not_carried_out')),
  proof jsonb,
  unique (shipment_id, seq) deferrable,
  check (window_from < window_to),
  check ((status = 'done') = (done_at is not null and outcome is not null))
);

create table amendments (
  id uuid primary key,
  serial bigint generated always as identity,
  shipment_id uuid not null references shipments,
  user_id uuid not null references users,
  changes json not null,
  at timestamptz not null
);

create index on amendments (shipment_id);

create table timeline_entries (
  shipment_id uuid not null references shipments,
  serial bigint generated always as identity,
  type text not null check (type in (
    'booked', 'accepted', 'rejected', 'cancelled', 'amended', 'assigned', 'released',
    'started', 'arrived', 'done', 'proof_added', 'delivered', 'abandoned'
  )),
  status shipment_status not null,
  user_id uuid not null references users,
  at timestamptz not null,
  recorded_at timestamptz not null,
  stop_id uuid,
  amendment_id uuid references amendments,
  driver_id uuid references users,
  vehicle_plate text,
  trailer_plate text,
  reason text,
  primary key (shipment_id, serial)
);

-- A counter row would make all bookings queue for one lock. So references come from one
-- sequence, less where it stood when their year began.
create sequence reference_numbers minvalue 0;
select setval('reference_numbers', 0);

create table reference_years (
  year text primary key,
  began_after bigint not null
);

create function next_reference(booked_at timestamptz) returns text language plpgsql as $$
declare
  yy constant text := to_char(booked_at at time zone 'UTC', 'YY');
  number text;
begin
  insert into reference_years select yy, last_value from reference_numbers on conflict do nothing;
  select nextval('reference_numbers') - began_after into number from reference_years where year = yy;
  return format('SH-%s-%s', yy, lpad(number, greatest(5, length(number)), '0'));
end $$;

create table places (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  workspace_id uuid not null references workspaces on delete cascade,
  -- A hash of the name and address, which together can be too long for an index.
  key text not null,
  site_name text,
  address text not null,
  town text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  approximate boolean not null,
  contact_name text,
  contact_phone text,
  search_text text not null,
  -- Someone saved it by hand, so bookings no longer change it.
  edited boolean not null default false,
  suggested_position jsonb,
  constraint one_place_per_site unique (workspace_id, key)
);

create index on places (workspace_id, serial);

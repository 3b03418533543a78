create table photos (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  issue_id uuid references issues,
  fuel_stop_id uuid unique references fuel_stops,
  stop_id uuid references stops,
  subject_id uuid generated always as (coalesce(issue_id, fuel_stop_id, stop_id)) stored,
  added_by uuid not null references users,
  added_at timestamptz not null,
  image bytea not null,
  thumbnail bytea not null,
  check (num_nonnulls(issue_id, fuel_stop_id, stop_id) = 1)
);

-- JPEG is compressed already.
alter table photos alter image set storage external, alter thumbnail set storage external;

create index on photos (subject_id, serial);
create index on photos (added_by, serial);
-- For the foreign key's check when an amendment drops a stop.
create index on photos (stop_id) where stop_id is not null;

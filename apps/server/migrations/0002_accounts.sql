create table workspaces (
  id uuid primary key default gen_random_uuid(),
  name text not null check (name <> ''),
  kind text not null check (kind in ('shipper', 'carrier', 'forwarder')),
  address text,
  created_at timestamptz not null default now()
);

create domain member_role as text check (value in ('admin', 'booker', 'dispatcher', 'driver'));

create table users (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  email text unique,
  name text not null default '',
  phone text,
  language text not null default 'en' check (language in ('en', 'de', 'pl')),
  workspace_id uuid references workspaces,
  role member_role,
  push_token text,
  -- The session of the device that the push token belongs to.
  push_session_hash text,
  notify_prefs jsonb not null default '{}',
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  check ((workspace_id is null) = (role is null)),
  check ((email is null) = (deleted_at is not null))
);

create index on users (workspace_id, role);
create index on users (workspace_id, serial);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);

create index on sessions (user_id);

-- One row for each sign-in mail. Wrong tries take its code away, and leave its link.
create table sign_in_codes (
  link_hash text primary key,
  email text not null,
  code_hash text,
  expires_at timestamptz not null
);

create index on sign_in_codes (email);

-- A limited deed has one row for each allowance that it counts against.
create table allowance_uses (
  deed_id uuid not null,
  allowance_hash text not null,
  address_hash text,
  expires_at timestamptz not null,
  primary key (deed_id, allowance_hash)
);

create index on allowance_uses (allowance_hash, expires_at);
create index on allowance_uses (address_hash) where address_hash is not null;

create table idempotency_keys (
  user_id uuid not null,
  key text not null,
  request_hash text not null,
  record_id uuid,
  created_at timestamptz not null,
  primary key (user_id, key)
);

create index on idempotency_keys using brin (created_at);

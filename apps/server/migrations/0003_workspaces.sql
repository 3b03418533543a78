create table invites (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  workspace_id uuid not null references workspaces,
  email text not null,
  role member_role not null,
  sent_at timestamptz not null,
  unique (email, workspace_id)
);

create index on invites (workspace_id, serial);

create table partnerships (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  workspace_a uuid not null references workspaces,
  workspace_b uuid references workspaces,
  status text not null check (status in ('pending', 'active', 'ended')),
  -- Whoever has this address, now or later, gives their workspace the right to answer.
  email text check (email is null or status = 'pending'),
  unique (email, workspace_a),
  check (workspace_a <> workspace_b),
  check (status <> 'active' or workspace_b is not null)
);

create index on partnerships (workspace_a);
create index on partnerships (workspace_b);

create unique index one_active_partnership
  on partnerships (least(workspace_a, workspace_b), greatest(workspace_a, workspace_b))
  where status = 'active';

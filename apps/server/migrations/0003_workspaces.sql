create table partnerships (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  workspace_a uuid not null references workspaces,
  workspace_b uuid references workspaces,
  status text not null check (status in ('pending', 'active', 'ended')),
  check (workspace_a <> workspace_b),
  check (status <> 'active' or workspace_b is not null)
);

create index on partnerships (workspace_a);
create index on partnerships (workspace_b);

create unique index one_active_partnership
  on partnerships (least(workspace_a, workspace_b), greatest(workspace_a, workspace_b))
  where status = 'active';

create table followers (
  shipment_id uuid not null references shipments,
  user_id uuid not null references users,
  -- False for someone who asked not to be told, not even as the admin of last resort.
  following boolean not null default true,
  primary key (shipment_id, user_id)
);

create index on followers (user_id, shipment_id);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  -- As whom they were told. They can read it only while they are still that.
  workspace_id uuid not null,
  as_driver boolean not null,
  shipment_id uuid not null references shipments,
  digest json not null,
  notice jsonb not null,
  read boolean not null default false,
  awaits_mail boolean not null,
  at timestamptz not null
);

create index on notifications (user_id, serial);
create index on notifications (user_id) where not read;
create index on notifications (user_id, at) where awaits_mail and not read;
create index on notifications using brin (at);

-- Otherwise the planner treats the two as independent, expects one row, and sorts a whole inbox.
create statistics notifications_reader (dependencies) on user_id, workspace_id from notifications;

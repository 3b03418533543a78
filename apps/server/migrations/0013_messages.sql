create table messages (
  id uuid primary key,
  serial bigint generated always as identity,
  shipment_id uuid not null references shipments,
  sender_id uuid not null references users,
  -- As whom they wrote, which stays true when they leave the company or the trip.
  workspace_id uuid not null references workspaces,
  by_driver boolean not null,
  text text not null,
  phrase text,
  at timestamptz not null,
  recorded_at timestamptz not null,
  check ((text = '') <> (phrase is null))
);

create index on messages (shipment_id, serial);

create table thread_readers (
  user_id uuid not null references users,
  shipment_id uuid not null references shipments,
  -- The serial of the last message that they have read.
  read_through bigint not null,
  primary key (user_id, shipment_id)
);

-- However long a chat, each person has one notification of it.
create unique index on notifications (shipment_id, user_id) where notice ->> 'type' = 'message';

-- What a workspace has said that a heading means. Without a field, the column is left out.
create table import_columns (
  workspace_id uuid not null references workspaces on delete cascade,
  key text not null,
  field text,
  primary key (workspace_id, key)
);

create table imported_loads (
  workspace_id uuid not null references workspaces on delete cascade,
  -- A hash of the load's content, and its number among identical loads in one file.
  key text not null,
  -- Like key, but hashed from the unparsed cells, so it is independent of the column mapping.
  source_key text,
  shipment_id uuid not null unique references shipments on delete cascade,
  customer_ref text,
  primary key (workspace_id, key)
);

create index on imported_loads (workspace_id, customer_ref) where customer_ref is not null;
create index on imported_loads (workspace_id, source_key);

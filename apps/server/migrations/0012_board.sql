-- Denormalises the shipment's owner and carrier, which are immutable. The partial index then finds
-- a workspace's unresolved issues without scanning its closed shipments or other tenants' issues.
alter table issues add column workspace_ids uuid[] not null default '{}';

create function set_issue_workspace_ids() returns trigger language plpgsql as $$
begin
  select array[owner_workspace_id, carrier_workspace_id] into new.workspace_ids
  from shipments where id = new.shipment_id;
  return new;
end $$;

create trigger set_workspace_ids before insert on issues
  for each row execute function set_issue_workspace_ids();

create index on issues using gin (workspace_ids) with (fastupdate = off) where status <> 'resolved';

create extension if not exists btree_gin;

-- Spells an instant inside JSON as JavaScript's toISOString does.
create function iso(instant timestamptz) returns text language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Reaches every server process when the transaction commits, and none if it rolls back.
create function announce(audiences uuid[], event json) returns void language sql
return pg_notify('live_events', json_build_object('audiences', audiences, 'event', event)::text);

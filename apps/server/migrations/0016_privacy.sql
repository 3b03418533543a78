-- These find one person's rows, to hand them over or to erase them.
create index on timeline_entries (user_id, serial);
create index on timeline_entries (driver_id, serial) where driver_id is not null;
create index on messages (sender_id, serial);
create index on users (deleted_at) where deleted_at is not null;

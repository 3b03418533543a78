create index on stops (shipment_id) where outcome = 'not_carried_out';

create index on fuel_stops (at, serial);

-- Tells which truck a driver had at a fuel stop.
create index on timeline_entries (shipment_id, driver_id) include (at, serial, vehicle_plate)
  where type = 'assigned';

/** The open trips that workspace `$1` carries, each as a `Duty`. More conditions on `s` may follow. */
export const dutiesIn = (shipments: string): string => `
  select s.id, s.ref, s.status, s.driver_id as "driverId", s.vehicle_id as "vehicleId",
         s.vehicle_plate as "vehiclePlate", s.digest,
         (select iso(eta) from tracks where shipment_id = s.id) as eta
  from ${shipments} s
  where s.carrier_workspace_id = $1 and s.status in ('assigned', 'in_transit')`;

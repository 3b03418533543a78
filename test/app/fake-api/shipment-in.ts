import { aBooking } from '../../freight';

/** Books a shipment between the fake's two companies and takes it as far as `status`. */
export function shipmentIn(
  api,
  status: 'requested' | 'accepted' | 'assigned' | 'in_transit' | 'delivered',
  terms = {},
) {
  const { dispatcher, driver } = api.carrier;
  let shipment = api.as(api.shipper.booker, 'bookShipment', {
    input: aBooking(api.carrier.id, terms),
  });
  const steps = [
    [dispatcher, 'acceptShipment'],
    [dispatcher, 'assignDriver', { driverId: driver.id, vehiclePlate: 'PO 4471K' }],
    [driver, 'startTrip'],
    ...shipment.stops.map((stop) => [driver, 'recordStopEvent', { type: 'done' }, stop.id]),
  ];

  for (const [who, name, input, stopId] of steps) {
    if (shipment.status === status) break;
    shipment = api.as(who, name, {
      params: { id: shipment.id, stopId },
      input: { version: shipment.version, ...input },
    });
  }
  return shipment;
}

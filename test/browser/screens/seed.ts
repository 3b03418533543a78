import { aContainer, aDelivery, aPickup, dayAt, FRANKFURT, LODZ, ROTTERDAM } from '../../freight';
import { pastStop, pastTrip } from '../../past-trips';
import { aPicture, asUpload } from '../../photos';
import { ok } from '../../world';
import { newAddress } from '../steps/sign-in';

const SIGNATURE = 'M60 180L110 60L150 170L210 90L260 160L420 120';
const POSITION_NEAR_COLOGNE = { lat: 50.95, lng: 7.05 };

/** Creates the viewers and the records that the catalogue refers to. All viewers read `language`. */
export async function seedScreens(world, language) {
  const { shipper, carrier, outsider, shipment } = await world.partners();
  const emptyCompany = await world.company('Odra Cargo', 'carrier');
  const viewers = {
    booker: shipper.booker,
    carrierAdmin: carrier.admin,
    driver: carrier.driver,
    newAdmin: emptyCompany.admin,
    newDriver: emptyCompany.driver,
    newcomer: await world.person('Ilse Neumann'),
  };
  for (const viewer of Object.values(viewers)) await ok(viewer.patch('/me', { language }));

  await ok(carrier.driver.patch('/me', { phone: '+48 601 234 567' }));
  await ok(carrier.dispatcher.patch('/me', { phone: '+48 61 852 41 70' }));
  await carrier.hire('driver', 'Przemysław Wierzchosławski-Brzęczyk');
  await ok(carrier.admin.post('/vehicles', { plate: 'PO 4471K', trailerPlate: 'PO 8812T' }));
  await ok(carrier.admin.post('/invites', { email: viewers.newcomer.email, role: 'dispatcher' }));
  await ok(outsider.admin.post('/partnerships', { email: carrier.admin.email }));

  const shipments = {
    delivered: await seedDeliveredTrip(shipper, carrier),
    cancelled: await shipment('cancelled'),
    requested: await shipment('requested', { container: aContainer(), customerRef: 'PO-88213' }),
    accepted: await shipment('accepted'),
    assigned: await shipment('assigned', { stops: buildStopsForNextWeek() }),
    running: await seedRunningTrip(
      carrier,
      await shipment('in_transit', { notes: 'Keep at 4 °C' }),
    ),
  };
  return { viewers, shipments, shipper, carrier, unknownEmail: newAddress('visitor') };
}

function buildStopsForNextWeek() {
  const buildWindow = (day) => ({ windowFrom: dayAt(day, '07:00'), windowTo: dayAt(day, '11:00') });
  return [
    aPickup(buildWindow(7)),
    aDelivery(buildWindow(8)),
    aDelivery({ ...LODZ, siteName: 'Centrum Dystrybucyjne Łódź-Olechów', ...buildWindow(10) }),
  ];
}

function seedDeliveredTrip(shipper, carrier) {
  const [pickupDay, deliveryDay] = [-3, -2].map((day) => dayAt(day, '00:00').slice(0, 10));
  return pastTrip(shipper, carrier, {
    stops: [
      pastStop('pickup', ROTTERDAM, pickupDay, '08:10', '09:25'),
      pastStop('delivery', FRANKFURT, deliveryDay, '10:40', '11:30'),
    ],
    fuelStops: [{ litres: 412, odometerKm: 384_120 }],
    issues: ['delay'],
  });
}

/** Gives `trip` a signed pickup, a position, an issue with a photo and a message thread. */
async function seedRunningTrip({ driver, dispatcher }, trip) {
  const path = `/shipments/${trip.id}`;
  const proof = { outcome: 'complete', signerName: 'J. van Dijk', signature: SIGNATURE };
  await ok(driver.post(`${path}/stops/${trip.stops[0].id}/events`, { type: 'done', proof }));

  const pings = [{ ...POSITION_NEAR_COLOGNE, at: new Date().toISOString() }];
  await ok(driver.post(`${path}/pings`, { pings }));

  const damage = { shipmentId: trip.id, category: 'damage', description: 'Two pallets are wet' };
  const issue = await ok(driver.post('/issues', damage));
  const photo = asUpload(await aPicture().jpeg().toBuffer());
  await ok(driver.post(`/photos?issueId=${issue.id}`, photo));

  await ok(driver.post(`${path}/messages`, { text: 'Loaded, leaving Rotterdam now' }));
  await ok(dispatcher.post(`${path}/messages`, { text: 'Use gate 4 in Frankfurt' }));
  return trip;
}

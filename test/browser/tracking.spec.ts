import { ROTTERDAM } from '../freight';
import { expect, PHONE, test } from './fixtures';

test('the office sees the driver’s phone move on the bundled map, with every other host blocked', async ({
  open,
  world,
  stack,
}) => {
  const { shipper, carrier, shipment } = await world.partners();
  const { id } = await shipment('in_transit');
  const office = await open(shipper.booker, 'about:blank', { ...PHONE, serviceWorkers: 'block' });
  const blocked = [];
  await office.context().route(
    ({ origin }) => origin !== stack.url,
    (route) => {
      blocked.push(route.request().url());
      return route.abort();
    },
  );
  await office.goto(`/shipments/${id}`);

  const card = office.getByRole('group', { name: 'Tracking' });
  const map = card.getByTestId('map-drawing');
  const trucks = async () => JSON.parse(await map.getAttribute('data-trucks'));
  await expect(map).toHaveAttribute('data-towns', /Köln|Düsseldorf|Essen|Dortmund/);
  await expect(card).toContainText('No position yet');

  const { lat, lng } = ROTTERDAM;
  const phone = await open(carrier.driver, 'about:blank', {
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng },
  });
  await phone.clock.install();
  await phone.goto(`/trips/${id}`);
  await expect.poll(trucks).toMatchObject([{ id, lat, lng }]);
  await expect(card).toContainText('Updated');

  await phone.context().setGeolocation({ latitude: 51.87, longitude: 4.46 });
  await expect(async () => {
    await phone.clock.fastForward('01:00');
    await expect.poll(trucks, { timeout: 3000 }).toMatchObject([{ id, lat: 51.87, lng: 4.46 }]);
  }).toPass();
  await expect(card).toContainText('about 2 km');
  expect(blocked).toEqual([]);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const addVehicle = (api, plate) =>
  api.as(api.carrier.dispatcher, 'addVehicle', { input: { plate } });

test('a plate is added once, and its tracker address is shown once and can be revoked', async () => {
  const api = fakeApi();
  addVehicle(api, 'PO 4471K');
  await openApp(api, api.carrier.dispatcher, { path: '/fleet' });

  await press('Add vehicle');
  fireEvent.changeText(await screen.findByLabelText('Vehicle plate'), 'po4471k');
  await press('Save');
  await screen.findByText('Your fleet already has a vehicle with this plate');
  fireEvent.changeText(screen.getByLabelText('Vehicle plate'), 'po 9020c');
  await press('Save');

  await press('Set up tracker, PO 9020C');
  await press('Create address');
  await screen.findByText(/^https:.*\/api\/trackers\//);
  await press('Done');
  await press('Not heard yet, PO 9020C');
  expect(screen.queryByText(/api\/trackers/)).toBeNull();
  await press('Revoke');
  await press('Revoke address');
  expect(await screen.findByRole('button', { name: 'Create address' })).toBeOnTheScreen();
});

test('a vehicle that the dispatcher chose stays when the driver changes', async () => {
  const api = fakeApi();
  const spare = addVehicle(api, 'PO 9020C');
  shipmentIn(api, 'assigned');
  const { id } = shipmentIn(api, 'accepted');
  await openApp(api, api.carrier.dispatcher, { path: `/shipments/${id}/assign` });

  fireEvent.changeText(await screen.findByLabelText('Vehicle plate'), 'po-4471-k');
  await screen.findByText('This vehicle has another trip at that time');
  await press('PO 9020C');
  fireEvent.press(screen.getByRole('radio', { name: /Piotr Kowalski/ }));
  await screen.findByText('This driver has another trip at that time');
  await press('Assign');

  await screen.findByText('Driver assigned');
  expect(api.callsTo('assignDriver')).toMatchObject([
    { input: { vehicleId: spare.id, vehiclePlate: 'PO 9020C' } },
  ]);
});

test('the tracker’s hint for a running trip names the handover action', async () => {
  const api = fakeApi();
  shipmentIn(api, 'in_transit');
  addVehicle(api, 'PO 4471K');
  await openApp(api, api.carrier.dispatcher, { path: '/fleet' });
  await press('Set up tracker, PO 4471K');

  expect(await screen.findByText(/typed plate.*"Hand over trip"/)).toBeOnTheScreen();
});

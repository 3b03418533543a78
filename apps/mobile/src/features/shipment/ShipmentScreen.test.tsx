import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function amend(api, shipment, terms) {
  api.as(api.shipper.booker, 'amendShipment', {
    params: { id: shipment.id },
    input: { ...shipment, ...terms },
  });
}

test('nobody accepts terms that they have not seen', async () => {
  const api = fakeApi();
  const shipment = shipmentIn(api, 'requested');
  await openApp(api, api.carrier.dispatcher, { path: `/shipments/${shipment.id}` });
  await screen.findByText('Booked by Bram Jansen');

  amend(api, shipment, { customerRef: 'PO 88213' });
  await press('Accept');
  await screen.findByText('Changed by someone else — reload');

  await press('Reload');
  await screen.findByLabelText('Customer reference: was none, now PO 88213');
  await press('Accept');
  expect(await screen.findByRole('button', { name: 'Assign driver' })).toBeOnTheScreen();
});

test('a refusal and a timeout each say so, and keep the typed reason', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'requested');
  await openApp(api, api.carrier.dispatcher, { path: `/shipments/${id}` });
  await press('Reject');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'No truck free');

  api.failNext('rejectShipment', 403);
  await press('Reject booking');
  await screen.findByText("Your role doesn't allow this.");
  api.failNext('rejectShipment', 'timeout');
  await press('Reject booking');
  await screen.findByText(/took too long to answer/);
  await press('Reject booking');

  await screen.findByText('Rejected · Dorota Zielińska');
  expect(api.shipments[0].timeline.at(-1).reason).toBe('No truck free');
});

test('a cold start offline shows the list and the shipments that were opened', async () => {
  const api = fakeApi();
  shipmentIn(api, 'assigned', { notes: 'Ring twice' });
  const { booker } = api.shipper;
  const { close } = await openApp(api, booker);
  await press(/Rotterdam → Frankfurt/);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`wayload.cache.${booker.id}`)).toContain('Ring twice'),
  );
  close();

  api.reachable = false;
  await openApp(api, booker);
  await screen.findByText('Offline');
  await press(/Rotterdam → Frankfurt/);
  expect(await screen.findByText('Ring twice')).toBeOnTheScreen();
});

test('the history names the dispatcher who recorded a stop for the driver', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'in_transit');
  await openApp(api, api.carrier.dispatcher, { path: `/shipments/${id}` });
  await press('Record loading');
  await press('Record for the driver');
  await screen.findByRole('button', { name: 'Record unloading' });

  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  expect(
    await screen.findByText('Dorota Zielińska, for the driver Piotr Kowalski'),
  ).toBeOnTheScreen();
});

test('a trip that a dispatcher ended shows their name', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'in_transit');
  await openApp(api, api.carrier.dispatcher, { path: `/shipments/${id}` });
  await press('More actions');
  await press(/End trip/);
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Cooling failed');
  await press('End trip');

  expect(await screen.findByText('Trip ended early · Dorota Zielińska')).toBeOnTheScreen();
});

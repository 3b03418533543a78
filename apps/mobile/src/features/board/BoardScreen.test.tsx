import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';

const openBoard = (api, user) => openApp(api, user, { path: '/board' });
const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));
const getRowIds = () =>
  screen.getAllByTestId(/^board-row-/).map(({ props }) => props.testID.replace('board-row-', ''));

/** Waits for the row's press guard to expire before pressing. */
async function pressAccept({ id, ref }) {
  const action = await screen.findByTestId(`board-action-${id}`);
  await waitFor(() => expect(action).not.toHaveStyle({ pointerEvents: 'box-only' }));
  await pressButton(`Accept ${ref}`);
}

test('accepting an outdated version is refused, and Reload shows the amendment', async () => {
  const api = fakeApi();
  const shipment = shipmentIn(api, 'requested');
  await openBoard(api, api.carrier.dispatcher);
  await findButton(`Accept ${shipment.ref}`);

  api.as(api.shipper.booker, 'amendShipment', {
    params: { id: shipment.id },
    input: { ...shipment, cargo: [{ ...shipment.cargo[0], weightKg: 21_000 }] },
  });
  await pressAccept(shipment);

  expect(await screen.findByText('Changed by someone else — reload')).toBeOnTheScreen();
  await pressButton('Reload');
  expect(await screen.findByText('Cargo amended')).toBeOnTheScreen();
});

test('the row order is frozen during a touch, until Sort again is pressed', async () => {
  const api = fakeApi();
  const [first, second] = [shipmentIn(api, 'requested'), shipmentIn(api, 'requested')];
  await openBoard(api, api.carrier.dispatcher);
  fireEvent(await screen.findByTestId('board-list-container'), 'touchStart');

  await pressAccept(first);
  await findButton(`Assign ${first.ref}`);
  expect(getRowIds()).toEqual([first.id, second.id]);

  await pressButton('Sort again');
  expect(getRowIds()).toEqual([second.id, first.id]);
});

test('a counter filters the list', async () => {
  const api = fakeApi();
  shipmentIn(api, 'requested');
  const accepted = shipmentIn(api, 'accepted');
  await openBoard(api, api.carrier.dispatcher);

  await pressButton(/Need a driver/);
  expect(getRowIds()).toEqual([accepted.id]);
});

test('a shipper sees which carrier a request waits for, and no Accept button', async () => {
  const api = fakeApi();
  shipmentIn(api, 'requested');
  await openBoard(api, api.shipper.booker);

  expect(await screen.findByText('Waiting for Warta Trans')).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).toBeNull();
});

test('a position event marks a row as late without a refetch', async () => {
  const api = fakeApi();
  const { id, stops } = shipmentIn(api, 'in_transit');
  const { device } = await openBoard(api, api.shipper.booker);
  await screen.findByText('On time');

  const eta = new Date(Date.parse(stops[1].windowTo) + 40 * 60_000).toISOString();
  const position = { lat: 50.8, lng: 7.1, at: new Date().toISOString() };
  const stopEtas = { [stops[1].id]: eta };
  act(() => device.eventStream.emit({ topic: 'position', id, position, eta, stopEtas }));

  expect(await screen.findByText('40 min late')).toBeOnTheScreen();
  expect(api.callsTo('getBoard')).toHaveLength(1);
});

test('a row counts its unread messages', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'in_transit');
  api.as(api.carrier.driver, 'sendMessage', { params: { id }, input: { text: 'Gate is closed' } });
  await openBoard(api, api.carrier.dispatcher);

  expect(await screen.findByText('1 new message')).toBeOnTheScreen();
});

test('Open on a row with an issue shows the Issues tab', async () => {
  const api = fakeApi();
  const { id, ref } = shipmentIn(api, 'in_transit');
  const input = { shipmentId: id, category: 'vehicle_breakdown', description: 'Gearbox' };
  api.as(api.carrier.driver, 'reportIssue', { input });
  await openBoard(api, api.carrier.dispatcher);

  await pressButton(`Open ${ref}`);
  expect(await screen.findByRole('tab', { name: /Issues/ })).toBeSelected();
});

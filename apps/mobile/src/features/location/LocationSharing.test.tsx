import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fakeDevice, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { fakeLocator } from '@wayload/test/app/stand-ins/locator';
import { aDelivery, aPickup, dayAt, LODZ, ROTTERDAM } from '@wayload/test/freight';
import { forgetSession } from '../../api';

beforeEach(() => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
  });
});
afterEach(() => jest.useRealTimers());

async function openTrip(api, { id }, phone) {
  const locator = fakeLocator(phone);
  await openApp(api, api.carrier.driver, {
    path: `/trips/${id}`,
    device: { ...fakeDevice(), locator },
  });
  return locator;
}

/** A minute passes, with a fix every five seconds. */
async function spendMinuteAt(locator, fix) {
  await act(async () => {
    for (let seconds = 0; seconds < 60; seconds += 5) {
      locator.moveTo(fix);
      jest.advanceTimersByTime(5000);
    }
  });
}

const expectTrails = (api, lengths) =>
  waitFor(() =>
    expect(
      api.shipments.map(
        ({ id }) => api.as(api.carrier.dispatcher, 'listPings', { params: { id } }).items.length,
      ),
    ).toEqual(lengths),
  );

test('three trips share one stream, a position a minute, in front only and until sign-out', async () => {
  const api = fakeApi();
  const trips = ['in_transit', 'in_transit', 'assigned', 'delivered'].map((status) =>
    shipmentIn(api, status),
  );
  const locator = await openTrip(api, trips[2], { state: 'granted', position: LODZ });
  await expectTrails(api, [1, 1, 0, 0]);

  await spendMinuteAt(locator, LODZ);
  await expectTrails(api, [2, 2, 0, 0]);

  fireEvent.press(screen.getByRole('button', { name: /Start trip/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Start now' }));
  await screen.findByText(/shared with Warta Trans and Maasdal Foods until delivery/);
  focusManager.setFocused(false);
  await waitFor(() => expect(locator.watchers.size).toBe(0));
  focusManager.setFocused(true);
  await expectTrails(api, [3, 3, 1, 0]);

  await forgetSession('signedOut');
  await waitFor(() => expect(locator.watchers.size).toBe(0));
  expect(locator.mostWatchers).toBe(1);
});

test('a driver who refused confirms stops by hand, and can change their mind', async () => {
  const api = fakeApi();
  const phone = { state: 'blocked', answer: 'blocked', position: LODZ };
  const locator = await openTrip(api, shipmentIn(api, 'in_transit'), phone);
  await screen.findByText(/confirm each stop by hand/);
  expect(screen.getByRole('button', { name: 'Arrived' })).toBeEnabled();

  fireEvent.press(screen.getByRole('button', { name: 'Allow location' }));
  await waitFor(() => expect(locator.openSettings).toHaveBeenCalled());
  expect(locator.mostWatchers).toBe(0);

  focusManager.setFocused(false);
  locator.state = 'granted';
  focusManager.setFocused(true);
  await expectTrails(api, [1]);
});

test('passing a stop at speed prompts nothing, and parking there with jitter prompts once', async () => {
  const api = fakeApi();
  const near = (metres, speedKmh) => ({
    lat: ROTTERDAM.lat + metres / 111_195,
    lng: ROTTERDAM.lng,
    speedKmh,
  });
  const locator = await openTrip(api, shipmentIn(api, 'in_transit'), {
    state: 'granted',
    position: near(-1200, 80),
  });
  await expectTrails(api, [1]);
  for (const metres of [150, 1500]) await spendMinuteAt(locator, near(metres, 80));
  expect(screen.queryByText('Arrived?')).toBeNull();

  for (const metres of [150, 50]) await spendMinuteAt(locator, near(metres, 0));
  fireEvent.press(await screen.findByRole('button', { name: 'Not yet' }));

  for (const metres of [250, 900, 150, 50]) await spendMinuteAt(locator, near(metres, 0));
  expect(screen.queryByText('Arrived?')).toBeNull();
  expect(api.shipments[0].stops[0].status).toBe('pending');
});

test('a yes to the prompt records the arrival', async () => {
  const api = fakeApi();
  const locator = await openTrip(api, shipmentIn(api, 'in_transit'), {
    state: 'granted',
    position: ROTTERDAM,
  });
  await expectTrails(api, [1]);
  await spendMinuteAt(locator, ROTTERDAM);
  await screen.findByText('Arrived?');
  fireEvent.press(screen.getByRole('button', { name: 'Yes, I’m here' }));

  await waitFor(() => expect(api.shipments[0].stops[0].status).toBe('arrived'));
});

const GATE = { lat: 51.88012, lng: 4.45021 };

test.each([
  [0, GATE],
  [60, undefined],
])('an arrival at a pin at %d km/h sends the position %j', async (speedKmh, expected) => {
  const api = fakeApi();
  const stops = [aPickup({ approximate: true }), aDelivery()];
  await openTrip(api, shipmentIn(api, 'in_transit', { stops }), {
    state: 'granted',
    position: { ...GATE, speedKmh },
  });
  await expectTrails(api, [1]);
  fireEvent.press(screen.getByRole('button', { name: 'Arrived' }));

  await waitFor(() => expect(api.callsTo('recordStopEvent')).toHaveLength(1));
  expect(api.callsTo('recordStopEvent')[0].input.position).toEqual(expected);
});

test('Navigate sends a position before the next minute is up', async () => {
  const api = fakeApi();
  const locator = await openTrip(api, shipmentIn(api, 'in_transit'), {
    state: 'granted',
    position: LODZ,
  });
  await expectTrails(api, [1]);
  jest.advanceTimersByTime(20_000);
  locator.moveTo(LODZ);
  fireEvent.press(screen.getByRole('button', { name: 'Navigate' }));

  await expectTrails(api, [2]);
});

test('a fuel stop keeps its position when the camera puts the app in the background', async () => {
  const api = fakeApi();
  const locator = await openTrip(api, shipmentIn(api, 'in_transit'), {
    state: 'granted',
    position: LODZ,
  });
  await expectTrails(api, [1]);
  fireEvent.press(screen.getByRole('button', { name: 'Fuel stop' }));
  fireEvent.changeText(await screen.findByLabelText('Litres'), '300');

  focusManager.setFocused(false);
  await waitFor(() => expect(locator.watchers.size).toBe(0));
  locator.position = null;
  focusManager.setFocused(true);
  await waitFor(() => expect(locator.watchers.size).toBe(1));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm fuel stop' }));

  await waitFor(() => expect(api.fuelStops).toMatchObject([{ lat: LODZ.lat, lng: LODZ.lng }]));
});

test('Start trip asks for location permission, and the trip runs if it is denied', async () => {
  const api = fakeApi();
  const pickupToday = aPickup({ windowFrom: dayAt(-1, '08:00'), windowTo: dayAt(1, '16:00') });
  const trip = shipmentIn(api, 'assigned', { stops: [pickupToday, aDelivery()] });
  const locator = await openTrip(api, trip, { state: 'askable', answer: 'blocked' });
  const startButton = await screen.findByRole('button', { name: /Start trip/ });
  expect(locator.state).toBe('askable');

  fireEvent.press(startButton);

  await waitFor(() =>
    expect([locator.state, api.shipments[0].status]).toEqual(['blocked', 'in_transit']),
  );
  expect(await screen.findByText(/confirm each stop by hand/)).toBeOnTheScreen();
});

test('delivery stops the location stream', async () => {
  const api = fakeApi();
  const trip = shipmentIn(api, 'in_transit');
  api.as(api.carrier.driver, 'recordStopEvent', {
    params: { id: trip.id, stopId: trip.stops[0].id },
    input: { type: 'done' },
  });
  api.as(api.carrier.driver, 'recordStopEvent', {
    params: { id: trip.id, stopId: trip.stops[1].id },
    input: { type: 'arrived' },
  });
  const locator = await openTrip(api, trip, { state: 'granted', position: LODZ });
  await waitFor(() => expect(locator.watchers.size).toBe(1));

  fireEvent.press(await screen.findByText('Unloaded'));
  fireEvent.press(await screen.findByText('Confirm delivery'));

  await waitFor(() => expect(locator.watchers.size).toBe(0));
});

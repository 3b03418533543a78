import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { aContainer, aDelivery, aPickup, dayAt, ROTTERDAM } from '@wayload/test/freight';
import { setStringAsync } from 'expo-clipboard';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const tap = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function driving(status, { terms = {}, language = 'en' } = {}) {
  const api = fakeApi();
  const driver = Object.assign(api.carrier.driver, { language });
  const trip = shipmentIn(api, status, terms);
  const path = `/trips/${trip.id}`;
  let app = await openApp(api, driver, { path });
  const cacheKey = `wayload.cache.${driver.id}`;

  return {
    api,
    trip,
    launcher: app.device.appLauncher,
    async readStoredCache(expectedText = 'listTrips') {
      await waitFor(async () =>
        expect(await AsyncStorage.getItem(cacheKey)).toContain(expectedText),
      );
      return AsyncStorage.getItem(cacheKey);
    },
    async restartOffline(cache) {
      app.close();
      api.reachable = false;
      await AsyncStorage.setItem(cacheKey, cache);
      app = await openApp(api, driver, { path, device: app.device });
    },
    reconnect() {
      api.reachable = true;
      onlineManager.setOnline(true);
    },
  };
}

test('Trips offers a retry if the queue cannot be read at launch', async () => {
  const api = fakeApi();
  const trip = shipmentIn(api, 'assigned');
  const outboxKey = `wayload.outbox.${api.carrier.driver.id}.1`;
  await AsyncStorage.setItem(outboxKey, '{}');
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementation((keys) =>
    keys.includes(outboxKey) ? Promise.reject(new Error('database is locked')) : multiGet(keys),
  );
  await openApp(api, api.carrier.driver);
  const retryButton = await screen
    .findByText('Retry')
    .finally(() => AsyncStorage.multiGet.mockImplementation(multiGet));

  fireEvent.press(retryButton);
  expect(await screen.findByText(new RegExp(trip.ref))).toBeOnTheScreen();
});

describe('acceptance check 8: Navigation handoff', () => {
  const terms = { stops: [aPickup({ lat: 38.72, lng: -9.14 }), aDelivery()] };

  test('HERE opens with the stop’s coordinates, and is offered first the next time', async () => {
    const { launcher } = await driving('in_transit', { terms });
    launcher.installed.push('here-route');
    await tap('Navigate');
    await tap('HERE');

    await waitFor(() => expect(screen.queryByText('Navigate with')).toBeFalsy());
    expect(launcher.opened).toEqual(['https://share.here.com/r/mylocation/38.72,-9.14?m=tr']);
    await tap('Navigate');
    expect((await screen.findAllByText(/^(HERE|Sygic)$/))[0]).toHaveTextContent('HERE');
  });

  test('an app that isn’t installed gets its store link, and the address to copy', async () => {
    const { launcher } = await driving('in_transit', { terms });
    await tap('Navigate');
    for (const app of ['HERE', 'Sygic']) {
      await tap(app);
      await screen.findByText(new RegExp(`^${app} .* isn't installed`));
      await tap(Platform.select({ ios: 'App Store', android: 'Google Play' }));
    }

    expect(screen.getByRole('button', { name: 'Copy address' })).toBeOnTheScreen();
    expect(launcher.opened).toEqual(
      Platform.select({
        ios: ['https://apps.apple.com/app/id955837609', 'https://apps.apple.com/app/id992127700'],
        android: [
          'https://play.google.com/store/apps/details?id=com.here.app.maps',
          'https://play.google.com/store/apps/details?id=com.sygic.truck',
        ],
      }),
    );
  });

  test('Sygic gets the longitude first, with decimal points in Polish too', async () => {
    const { launcher } = await driving('in_transit', { terms, language: 'pl' });
    launcher.installed.push('com.sygic.aura');
    await tap('Nawiguj');
    await tap('Sygic');

    const link = Platform.select({
      ios: 'com.sygic.aura://coordinate%7C-9.14%7C38.72%7Cdrive',
      android: 'com.sygic.aura://coordinate|-9.14|38.72|drive',
    });
    await waitFor(() => expect(launcher.opened).toEqual([link]));
  });
});

test('a double tap on Arrived doesn’t complete the stop, and an older cache doesn’t undo it', async () => {
  const { api, readStoredCache, restartOffline } = await driving('in_transit');
  const cacheBeforeArriving = await readStoredCache();
  const arrived = await screen.findByRole('button', { name: 'Arrived' });

  const stoppedClock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
  fireEvent.press(arrived);
  fireEvent.press(arrived);
  expect(await screen.findByRole('button', { name: 'Loaded' })).toBeDisabled();
  stoppedClock.mockRestore();
  await waitFor(() => expect(api.callsTo('recordStopEvent')).toHaveLength(1));

  await restartOffline(cacheBeforeArriving);
  expect(await screen.findByRole('button', { name: 'Loaded' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/pending sync/)).toHaveLength(0);
});

test('a load cancelled while its driver was offline says so at first contact, and keeps the event', async () => {
  const stops = [
    aPickup({ windowFrom: dayAt(2, '01:00'), windowTo: dayAt(2, '02:00') }),
    aDelivery(),
  ];
  const { api, trip, readStoredCache, restartOffline, reconnect } = await driving('assigned', {
    terms: { stops },
  });
  await restartOffline(await readStoredCache());
  await tap('Start trip');
  await tap('Start now');
  await screen.findByText(`Offline · Start of trip ${trip.ref} pending sync`);
  api.as(api.shipper.booker, 'cancelShipment', {
    params: { id: trip.id },
    input: { version: trip.version, reason: 'Order withdrawn' },
  });
  reconnect();

  expect(await screen.findByText('This trip was cancelled')).toBeOnTheScreen();
  expect(await screen.findByText('1 item not sent')).toBeOnTheScreen();
  expect(api.shipments[0].issues).toMatchObject([
    { description: expect.stringMatching(/Europe\/Amsterdam.*\n.* \d\d:\d\d · Start of trip/) },
  ]);
});

test('offline, a driver reads the stored thread and answers with a ready phrase', async () => {
  const { api, trip, readStoredCache, restartOffline, reconnect } = await driving('in_transit');
  const question = { params: { id: trip.id }, input: { text: 'Where are you?' } };
  api.as(api.shipper.booker, 'sendMessage', question);
  await tap(/^Messages/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'On the A3');
  await tap('Send');

  await restartOffline(await readStoredCache('Where are you?'));
  await tap(/^Messages/);
  await screen.findByText('Where are you?');
  await tap('At the gate');
  await screen.findByText('pending sync');
  reconnect();

  await waitFor(() => expect(screen.queryAllByText(/pending sync/)).toHaveLength(0));
  expect(api.messages).toMatchObject([
    { phrase: 'at_gate' },
    { text: 'On the A3' },
    question.input,
  ]);
});

test('a signature draft survives a restart, and is sent with the next tap on Loaded', async () => {
  const { api, readStoredCache, restartOffline, reconnect } = await driving('in_transit');
  await tap('Arrived');
  await tap('Add signature or photos');
  fireEvent.press(await screen.findByRole('radio', { name: /Partial/ }));
  await tap('Take signature');

  const surface = await screen.findByRole('img', { name: 'Sign here' });
  fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(surface, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 520, locationX: 10, locationY: 20 },
  });
  fireEvent(surface, 'responderMove', {
    nativeEvent: { changedTouches: [{ pageX: 70.3, pageY: 900 }] },
  });
  fireEvent(surface, 'responderRelease');

  await restartOffline(await readStoredCache());
  await screen.findByRole('button', { name: 'Review proof' });
  await tap('Loaded');
  await screen.findByText('Stop 2 of 2');
  reconnect();
  await waitFor(() =>
    expect(api.shipments[0].stops[0]).toMatchObject({
      outcome: 'partial',
      proof: { signature: 'M20 40L20 40L101 240' },
    }),
  );
});

describe('a synced record stays visible when the following refetch gets no response', () => {
  async function openTripWithStalledReads() {
    const { api } = await driving('in_transit');
    await screen.findByRole('button', { name: 'Arrived' });
    for (const name of ['listTrips', 'listFuelStops'])
      api.handlers[name] = () => new Promise(() => {});
    return api;
  }

  async function submitWithPhoto(api, submitLabel) {
    await tap('Camera');
    await screen.findByLabelText('Photo 1 of 1');
    await tap(submitLabel);
    await waitFor(() => expect(api.callsTo('uploadPhoto')).toHaveLength(1));
    await screen.findByRole('button', { name: 'Arrived' });
    await waitFor(() => expect(screen.queryAllByText(/pending sync/).length).toBe(0));
  }

  test('a fuel stop with its receipt', async () => {
    const api = await openTripWithStalledReads();
    await tap('Fuel stop');
    fireEvent.changeText(await screen.findByLabelText('Litres'), '300');
    await submitWithPhoto(api, 'Confirm fuel stop');

    expect(screen.getByText('300 L')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('an issue with its photo', async () => {
    const api = await openTripWithStalledReads();
    await tap('Report issue');
    fireEvent.press(await screen.findByRole('radio', { name: 'Damage' }));
    await submitWithPhoto(api, 'Send report');

    expect(screen.getByText('Damage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });
});

test('offline, the fuel stop form names its trip', async () => {
  const { trip, readStoredCache, restartOffline } = await driving('in_transit');
  await restartOffline(await readStoredCache());
  await tap('Fuel stop');
  await screen.findByLabelText('Litres');

  expect(screen.getByText(trip.ref)).toBeOnTheScreen();
});

test('Trips lists running, overdue, today’s, coming and ended trips in that order', async () => {
  const api = fakeApi();
  const createTerms = (firstDay, lastDay) => ({
    stops: [
      aPickup({ windowFrom: dayAt(firstDay, '08:00'), windowTo: dayAt(lastDay, '16:00') }),
      aDelivery(),
    ],
  });
  const ended = shipmentIn(api, 'delivered');
  const upcoming = shipmentIn(api, 'assigned', createTerms(2, 2));
  const today = shipmentIn(api, 'assigned', createTerms(-1, 1));
  const overdue = shipmentIn(api, 'assigned', createTerms(-2, -2));
  const running = shipmentIn(api, 'in_transit');
  const expectedIds = [running, overdue, today, upcoming, ended].map(
    ({ id }) => `trips-card-${id}`,
  );
  await openApp(api, api.carrier.driver);

  const cards = await screen.findAllByTestId(/^trips-card-/);
  expect(cards.map(({ props }) => props.testID)).toEqual(expectedIds);
});

test('a running trip keeps the screen awake', async () => {
  useKeepAwake.mockClear();
  await driving('in_transit');
  await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
});

test('Navigate warns that a pin is approximate', async () => {
  await driving('in_transit', { terms: { stops: [aPickup({ approximate: true }), aDelivery()] } });
  await tap('Navigate');
  expect(await screen.findByText(/^This stop's pin is approximate/)).toBeOnTheScreen();
});

test('Copy address puts the stop’s address on the clipboard', async () => {
  await driving('in_transit');
  await tap('Navigate');
  await tap('Sygic');
  await tap('Copy address');

  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenLastCalledWith(ROTTERDAM.address);
});

test('a delivered container trip shows its return depot', async () => {
  await driving('delivered', {
    terms: { container: aContainer({ returnDepot: 'Waalhaven Depot' }) },
  });
  await screen.findByText(/^Finished/);
  expect(screen.getAllByText('Waalhaven Depot')[0]).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { aDelivery, aPickup, dayAt } from '@wayload/test/freight';
import { Platform } from 'react-native';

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
    async storedCache() {
      await waitFor(async () =>
        expect(await AsyncStorage.getItem(cacheKey)).toContain('listTrips'),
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
  const { api, storedCache, restartOffline } = await driving('in_transit');
  const cacheBeforeArriving = await storedCache();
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
  const { api, trip, storedCache, restartOffline, reconnect } = await driving('assigned', {
    terms: { stops },
  });
  await restartOffline(await storedCache());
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

import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { localPushGateway } from '@wayload/dev-app/local-push-gateway';
import { fakeApi, fakeDevice, openApp, shipmentIn } from '@wayload/test/app/open-app';
import * as Notifications from 'expo-notifications';
import { deviceEventStream } from '../../device/event-stream';
import { deviceNotifier } from '../../device/notifier';

// The real notifier runs here, on the system's side as the setup mocks it.
const alerts = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

async function openAsDispatcher({ allowsAlerts = true, register = async () => 'token-1' } = {}) {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: allowsAlerts });

  const api = fakeApi();
  const { dispatcher } = api.carrier;
  const pushGateway = { register, onMessage: jest.fn(() => () => {}) };
  const device = { ...fakeDevice(), notifier: deviceNotifier, pushGateway };
  await openApp(api, dispatcher, { path: '/notifications', device });
  await screen.findByText('No notifications yet');

  return {
    api,
    stream: device.eventStream,
    push: pushGateway.onMessage.mock.calls[0][0],
    book: () => api.notify(dispatcher, shipmentIn(api, 'requested')),
  };
}

test('news by both stream and gateway alerts once, and a tap opens the shipment', async () => {
  const { api, stream, push, book } = await openAsDispatcher();
  await waitFor(() =>
    expect(api.callsTo('updateMe')).toMatchObject([{ input: { pushToken: 'token-1' } }]),
  );
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  const first = book();
  stream.emit({ topic: 'notifications', id: first.id });
  await waitFor(() => expect(alerts()).toHaveLength(1));
  push({ notificationId: first.id });
  const second = book();
  push({ notificationId: second.id });
  await waitFor(() =>
    expect(alerts().map(({ identifier }) => identifier)).toEqual([first.id, second.id]),
  );

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  tap({ notification: { request: alerts()[0] } });
  await screen.findByRole('heading', { name: 'SH-27-00001' });
  await waitFor(() => expect([first.read, second.read]).toEqual([true, false]));
});

test('with permission denied and registration failing, the list fills on reconnecting', async () => {
  const { stream, book } = await openAsDispatcher({
    allowsAlerts: false,
    register: () => Promise.reject(new Error('No push service')),
  });

  book();
  stream.open();

  await screen.findByRole('button', { name: /^Unread, New request, SH-27-00001/ });
  await screen.findByText('1 unread');
  fireEvent.press(screen.getByRole('button', { name: 'Mark all read' }));
  await screen.findByRole('button', { name: /^New request/ });
  expect(alerts()).toEqual([]);
});

test('a burst of bookings costs two refreshes and makes one alert', async () => {
  const { api, stream, book } = await openAsDispatcher();
  api.calls.length = 0;

  for (const { id } of Array.from({ length: 100 }, book))
    stream.emit({ topic: 'notifications', id });

  await screen.findByText('100 unread');
  await waitFor(() => expect(api.callsTo('countUnreadNotifications')).toHaveLength(2));
  await waitFor(() =>
    expect(alerts()).toMatchObject([{ content: { title: 'Several new notifications' } }]),
  );
});

test('the stream is let go in the background, and opened again in front', async () => {
  const { stream } = await openAsDispatcher();

  focusManager.setFocused(false);
  await waitFor(() => expect(stream.listeners.size).toBe(0));
  focusManager.setFocused(true);
  await waitFor(() => expect(stream.listeners.size).toBe(1));
});

test('the local push gateway delivers a notification that the server announces', async () => {
  const api = fakeApi();
  const { dispatcher } = api.carrier;
  const gatewayStream = fakeDevice().eventStream;
  jest.spyOn(deviceEventStream, 'listen').mockImplementation(gatewayStream.listen);
  const device = { ...fakeDevice(), pushGateway: localPushGateway('https://wayload.example') };
  await openApp(api, dispatcher, { path: '/notifications', device });
  await screen.findByText('No notifications yet');
  await waitFor(() => expect(dispatcher.pushToken).toBe(`local-push-token-${dispatcher.id}`));

  const { id } = api.notify(dispatcher, shipmentIn(api, 'requested'));
  gatewayStream.emit({ topic: 'notifications', id });

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { deviceLocator } from './locator';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

test.each([
  ['granted', { granted: true }, true],
  ['askable', { granted: true }, false],
  ['askable', { granted: false, canAskAgain: true }, true],
  ['blocked', { granted: false, canAskAgain: false }, true],
])('location is %s with %j, when its switch is %s', async (expected, answer, isSwitchedOn) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);

  expect(await deviceLocator.permission()).toBe(expected);
});

test('a watch reports km/h, skips what iOS had cached, and ends even while it is starting', async () => {
  const speeds = [];
  await new Promise((remove) => {
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const stop = deviceLocator.watch(({ speedKmh }) => speeds.push(speedKmh));
    const [, onReading] = Location.watchPositionAsync.mock.lastCall;
    onReading({ coords: { speed: 0 }, timestamp: Date.now() - 3_600_000 });
    onReading({ coords: { speed: -1 }, timestamp: Date.now() });
    onReading({ coords: { speed: 22.2 }, timestamp: Date.now() });
    stop();
  });

  expect(speeds).toEqual(Platform.OS === 'ios' ? [null, 80] : [0, null, 80]);
});

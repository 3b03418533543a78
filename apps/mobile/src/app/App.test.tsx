import { fireEvent, screen, within } from '@testing-library/react-native';
import { fakeApi, openApp } from '@wayload/test/app/open-app';
import { noop } from 'es-toolkit';
import { parseHttpsOrigin } from './api-origin';

test.each([
  ['booker', ['Shipments', 'Board', 'Notifications', 'Workspace', 'Profile']],
  ['driver', ['Trips', 'Notifications', 'Profile']],
])('a %s gets the tabs of their job', async (role, tabs) => {
  const api = fakeApi();
  await openApp(api, api.carrier[role]);

  const bar = await screen.findByLabelText('Main navigation');
  expect(
    within(bar)
      .getAllByRole('tab')
      .map((tab) => tab.props.accessibilityLabel),
  ).toEqual(tabs);
});

describe('a screen that throws while rendering', () => {
  let consoleError;
  beforeEach(() => void (consoleError = jest.spyOn(console, 'error').mockImplementation(noop)));
  afterEach(() => consoleError.mockRestore());

  /** Opens the app on a shipment list that is malformed until the crash screen appears. */
  async function openCrashedApp() {
    const api = fakeApi();
    const { listShipments } = api.handlers;
    api.handlers.listShipments = () => ({ items: [{ id: 'malformed' }], nextCursor: null });
    const app = await openApp(api, api.shipper.booker);
    await screen.findByText('Something went wrong');
    api.handlers.listShipments = listShipments;
    return app;
  }

  test('is reported', async () => {
    const { onCrash } = await openCrashedApp();
    expect(onCrash).toHaveBeenCalledWith(expect.any(Error), expect.anything());
  });

  test('offers a button that restarts the app', async () => {
    await openCrashedApp();
    fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
    expect(await screen.findByLabelText('Main navigation')).toBeOnTheScreen();
  });
});

test.each([
  [' https://wayload.example:8443/api/ ', 'https://wayload.example:8443'],
  ['http://wayload.example', undefined],
  ['wayload.example', undefined],
  [undefined, undefined],
])('the https origin of the API URL %p is %p', (url, expected) => {
  expect(parseHttpsOrigin(url)).toBe(expected);
});

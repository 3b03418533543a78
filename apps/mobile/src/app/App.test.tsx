import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { noop } from 'es-toolkit';
import { parseHttpsOrigin } from './api-origin';
import { memberLinks, visitorLinks } from './links';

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

describe('every route', () => {
  const listRoutes = ({ screens }) =>
    Object.entries(screens).flatMap(([name, link]) =>
      link.screens ? listRoutes(link) : { name, path: link.path ?? link },
    );
  const memberRoutes = listRoutes(memberLinks.config);
  const visitorRoutes = listRoutes(visitorLinks.config);
  const findScreens = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation).map(
      ({ props }) => props,
    );

  /** An admin who drives the shipment has access to every member route. */
  function openAsMember(path) {
    const api = fakeApi();
    const { id } = shipmentIn(api, 'in_transit');
    const user = Object.assign(api.carrier.driver, { role: 'admin' });
    return openApp(api, user, { path: `/${path.replace(':id', id)}` });
  }

  const openAsVisitor = (path) =>
    openApp(fakeApi(), undefined, { path: `/${path.replace(':token', 'abc')}` });

  async function expectRendered(name) {
    await waitFor(() => {
      const focusedScreens = findScreens().filter(({ navigation }) => navigation.isFocused());
      expect(focusedScreens.map(({ route }) => route.name)).toContain(name);
      expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0);
    });
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryByText('Retry')).toBeNull();

    // A browser shows a string outside `Text`, and React Native does not.
    const bareStrings = screen.UNSAFE_root.findAll(
      ({ type }) => typeof type === 'string' && type !== 'Text',
    ).flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
    expect(bareStrings).toEqual([]);
  }

  describe.each([
    ['member', memberRoutes, openAsMember],
    ['visitor', visitorRoutes, openAsVisitor],
  ])('of a %s', (_user, routes, openPath) => {
    test('is in the linking config, from which the cases below come', async () => {
      await openPath(routes[0].path);
      await expectRendered(routes[0].name);

      const names = new Set(
        findScreens().flatMap(({ navigation }) => navigation.getState().routeNames),
      );
      names.delete('Sections');
      expect(names).toEqual(new Set(routes.map(({ name }) => name)));
    });

    test.each(routes)('renders: $name', async ({ name, path }) => {
      await openPath(path);
      await expectRendered(name);
    });
  });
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

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { aContainer, aDelivery, aPickup, FRANKFURT, LODZ, ROTTERDAM } from '@wayload/test/freight';
import { BackHandler, Platform } from 'react-native';
import { FreightMap } from '../../ui/map';

const type = async (label, text, scope = screen) =>
  fireEvent.changeText(await scope.findByLabelText(label), text);
const part = async (name) => within(await screen.findByLabelText(name));

async function press(words, scope = screen) {
  await waitFor(() => expect(scope.getByText(words)).toBeEnabled());
  fireEvent.press(scope.getByText(words));
}

async function pick(field, wallClock) {
  const date = new Date(`${wallClock}Z`);
  fireEvent.press(field);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    return press('Done');
  }
  for (const mode of ['date', 'time']) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.mode).toBe(mode);
    act(() => dialog.onValueChange({}, date));
  }
}

test("Android's Back returns to the previous step", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const api = fakeApi();
  await openApp(api, api.shipper.dispatcher, { path: '/book/road' });
  await type('Name', 'Mainmarkt', await part('Consignee'));
  await press('Continue');
  await part('Stop 1');

  const [, handleBack] = addListener.mock.lastCall;
  act(() => void handleBack());

  expect(await screen.findByDisplayValue('Mainmarkt')).toBeOnTheScreen();
});

test("a dispatcher books the own fleet from saved places, with the phone's pickers", async () => {
  const api = fakeApi();
  const { dispatcher } = api.shipper;
  for (const input of [ROTTERDAM, FRANKFURT]) api.as(dispatcher, 'addPlace', { input });
  await openApp(api, dispatcher, { path: '/book/road' });

  await type('Name', 'Mainmarkt', await part('Consignee'));
  expect(screen.queryByText('Warta Trans')).toBeNull();
  await press('Continue');
  for (const [index, { town, siteName }] of [ROTTERDAM, FRANKFURT].entries()) {
    const stop = await part(`Stop ${index + 1}`);
    await type('Address', town, stop);
    await press(siteName, stop);
    await pick(stop.getByLabelText('From: Choose'), `2031-07-0${index + 1}T08:00`);
  }
  await press('Continue');
  await type('Description', 'Cheese');
  await type('Pieces', '24');
  await type('Weight', '18 400,5');
  await press('Continue');
  await press('Book shipment');

  await screen.findByText('Booking sent');
  expect(api.shipments).toMatchObject([
    {
      carrierWorkspaceId: api.shipper.id,
      stops: [
        {
          ...ROTTERDAM,
          windowFrom: '2031-07-01T06:00:00.000Z',
          windowTo: '2031-07-01T08:00:00.000Z',
        },
        FRANKFURT,
      ],
      cargo: [{ weightKg: 18_400.5 }],
    },
  ]);
});

test('a 403, a timeout and a 422 each show where they belong, and lose nothing', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'requested');
  await openApp(api, api.shipper.booker, { path: `/book/road?copyOf=${id}` });

  api.failNext('bookShipment', 403);
  await press('Book shipment');
  await screen.findByText("Your role doesn't allow this.");

  api.failNext('bookShipment', 'timeout');
  await press('Book shipment');
  await screen.findByText(/took too long to answer/);

  api.failNext('bookShipment', 422, 'stops.1.lat');
  await press('Book shipment');
  await (await part('Stop 2')).findByText('Not a valid value');

  await press('Continue');
  await press('Book shipment');
  await screen.findByText('Booking sent');
  const [first, ...retries] = api.callsTo('bookShipment');
  expect(first.timeout).toBe(15_000);
  expect(retries).toEqual([first, first, first]);
});

test('reordering stops warns of releasing the driver, and outlasts a 409', async () => {
  const api = fakeApi();
  const stops = [aPickup(), aDelivery(), aDelivery({ siteName: 'Osthafen' })];
  const shipment = shipmentIn(api, 'assigned', { stops, container: aContainer() });
  await openApp(api, api.shipper.booker, { path: `/shipments/${shipment.id}/amend` });

  await press('Osthafen');
  fireEvent.press(await screen.findByLabelText('Move up'));
  await press('Continue');
  await screen.findByText('Saving takes Piotr Kowalski off this trip');

  api.as(api.shipper.admin, 'amendShipment', {
    params: shipment,
    input: { ...shipment, notes: 'Ring first' },
  });
  await press('Save changes');
  await screen.findByText('Changed by someone else — reload');
  await press('Reload');
  await (await part('Changed by Anouk de Vries')).findByText('Ring first');
  await press('Save changes');

  await screen.findByText('Amendment saved');
  expect(api.shipments).toMatchObject([
    {
      status: 'accepted',
      notes: 'Ring first',
      stops: [0, 2, 1].map((was) => ({ id: shipment.stops[was].id })),
    },
  ]);
});

async function openAmendment(terms = {}) {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'requested', terms);
  api.as(api.shipper.booker, 'addPlace', { input: LODZ });
  await openApp(api, api.shipper.booker, { path: `/shipments/${id}/amend` });
  return api;
}

async function saveAmendment() {
  await press('Continue');
  await press('Save changes');
  await screen.findByText('Amendment saved');
}

test('an edited address warns that the position is unchanged', async () => {
  await openAmendment();

  await press(FRANKFURT.siteName);
  await type('Address', 'Kai 7, Radom');

  expect(await screen.findByText(/still that of the previous address/)).toBeVisible();
});

test('a saved place replaces an edited address together with its position', async () => {
  const api = await openAmendment();

  await press(FRANKFURT.siteName);
  await type('Address', 'lodz');
  await press(LODZ.town);
  await saveAmendment();

  expect(api.shipments[0].stops[1]).toMatchObject({ ...LODZ, siteName: null });
});

test("moving a window's start to another day moves its end", async () => {
  const api = await openAmendment();

  await press(FRANKFURT.siteName);
  await pick(await screen.findByLabelText(/^From:/), '2031-07-01T08:00');
  await saveAmendment();

  expect(api.shipments[0].stops[1].windowTo).toBe('2031-07-01T10:00:00.000Z');
});

test('removing a filled cargo line asks for confirmation', async () => {
  const cargo = ['Cheese', 'Butter'].map((description) => ({
    description,
    pieces: 1,
    weightKg: 90,
  }));
  await openAmendment({ cargo });

  fireEvent.press(await screen.findByLabelText('Edit: Cargo'));
  fireEvent.press((await part('Cargo line 2')).getByLabelText('Remove cargo line'));

  expect(await screen.findByText('Remove this cargo line?')).toBeOnTheScreen();
});

test('a consignee picked from the saved places fills in the blank delivery', async () => {
  const api = fakeApi();
  api.as(api.shipper.dispatcher, 'addPlace', { input: FRANKFURT });
  await openApp(api, api.shipper.dispatcher, { path: '/book/road' });

  await type('Name', 'mainm', await part('Consignee'));
  await press(FRANKFURT.siteName);
  await press('Continue');

  expect((await part('Stop 2')).getByLabelText('Position')).toHaveDisplayValue('50.1034, 8.6566');
});

test('the copy of a rejected load opens at the choice of carrier', async () => {
  const api = fakeApi();
  const { id, version } = shipmentIn(api, 'requested');
  api.as(api.carrier.dispatcher, 'rejectShipment', {
    params: { id },
    input: { version, reason: 'No truck' },
  });

  await openApp(api, api.shipper.booker, { path: `/book/road?copyOf=${id}` });

  expect(await screen.findByText('Own fleet')).toBeVisible();
});

test('a container booking saves every container field', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'delivered', { container: aContainer() });
  await openApp(api, api.shipper.booker, { path: `/book/container?copyOf=${id}` });

  await press('Reefer');
  await type('Container number', 'abcu 123456-0');
  await type(/^Seal number/, 'DE100200');
  await type('Gross weight', '24 000');
  await type('Terminal', 'Noordkade');
  await type('Release reference', 'REL-1');
  await type('Empty-return depot', 'Waalhaven Depot');
  await press('Continue');
  await press('Book shipment');

  await screen.findByText('Booking sent');
  expect(api.shipments.find((shipment) => shipment.id !== id).container).toMatchObject({
    containerType: 'reefer',
    containerNo: 'ABCU1234560',
    sealNo: 'DE100200',
    grossKg: 24_000,
    terminal: 'Noordkade',
    releaseRef: 'REL-1',
    returnDepot: 'Waalhaven Depot',
  });
});

test('carriers and forwarders are listed before other partners', async () => {
  const api = fakeApi();
  const items = [
    { id: 'partner-1', name: 'Alpen Foods', kind: 'shipper' },
    { id: 'partner-2', name: 'Warta Trans', kind: 'carrier' },
    { id: 'partner-3', name: 'Rheinbrücke', kind: 'forwarder' },
  ].map((partner) => ({ id: partner.id, status: 'active', partner }));
  api.handlers.listPartnerships = () => ({ items, nextCursor: null });
  await openApp(api, api.shipper.booker, { path: '/book/road' });

  const labels = await screen.findAllByText(/^(Alpen Foods|Warta Trans|Rheinbrücke)$/);
  expect(labels.map(({ props }) => props.children)).toEqual([
    'Rheinbrücke',
    'Warta Trans',
    'Alpen Foods',
  ]);
});

test('an admin invites a partner from the booking form', async () => {
  const api = fakeApi();
  api.handlers.invitePartner = ({ input }) => ({
    id: 'partnership-1',
    status: 'pending',
    ...input,
  });
  await openApp(api, api.shipper.admin, { path: '/book/road' });

  await press('Invite a partner');
  await type('E-mail address', 'anke@rheinbruecke.example');
  await press('Send invitation');

  await screen.findByText('anke@rheinbruecke.example is invited');
  expect(api.callsTo('invitePartner')).toMatchObject([
    { input: { email: 'anke@rheinbruecke.example' } },
  ]);
});

test('a past window shows a warning and can still be saved', async () => {
  const api = await openAmendment();
  await press(ROTTERDAM.siteName);

  await pick((await part('Stop 1')).getByLabelText(/^From:/), '2020-07-01T08:00');
  await screen.findByText('This window has already passed');
  await saveAmendment();

  expect(api.shipments[0].stops[0].windowFrom).toBe('2020-07-01T06:00:00.000Z');
});

test('a position picked on the map is saved as approximate', async () => {
  const api = await openAmendment();
  await press(ROTTERDAM.siteName);

  fireEvent.press((await part('Stop 1')).getByRole('button', { name: 'Pick on map' }));
  await screen.findByText('Zoom in, then tap the place');
  fireEvent(screen.UNSAFE_getByType(FreightMap), 'pick', { lat: 51.9, lng: 4.5 });
  await press('Use this pin');
  await saveAmendment();

  expect(api.shipments[0].stops[0]).toMatchObject({ lat: 51.9, lng: 4.5, approximate: true });
});

test('New booking opens the container form', async () => {
  const api = fakeApi();
  await openApp(api, api.shipper.booker);
  await press('New booking');
  await press('Container');
  expect(await screen.findByLabelText('Container number')).toBeOnTheScreen();
});

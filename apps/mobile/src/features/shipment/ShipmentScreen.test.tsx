import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS, MAX_NOTE_LENGTH } from '@wayload/core';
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

test('the covered list refetches only when it is shown again', async () => {
  const api = fakeApi();
  shipmentIn(api, 'requested');
  await openApp(api, api.carrier.dispatcher, { path: '/shipments' });
  await press(/Rotterdam → Frankfurt/);
  await screen.findByRole('button', { name: 'Accept' });
  const callCount = api.callsTo('listShipments').length;

  await press('Accept');
  await screen.findByRole('button', { name: 'Assign driver' });
  expect(api.callsTo('listShipments')).toHaveLength(callCount);

  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Accepted 1' })).toBeOnTheScreen();
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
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

test.each([
  ['without a network', { reachable: false }],
  ['while the API answers 503', { isDatabaseUp: false }],
])('a cold start %s shows the cached list and shipment', async (_, outage) => {
  const api = fakeApi();
  shipmentIn(api, 'assigned', { notes: 'Ring twice' });
  const { booker } = api.shipper;
  const { close } = await openApp(api, booker);
  await press(/Rotterdam → Frankfurt/);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`wayload.cache.${booker.id}`)).toContain('"getShipment"'),
  );
  close();

  Object.assign(api, outage);
  await openApp(api, booker);
  await screen.findByText('Offline');
  await press(/Rotterdam → Frankfurt/);
  expect(await screen.findByText('Ring twice')).toBeOnTheScreen();
});

test('the tracking card does not show an abandoned trip as on time', async () => {
  const api = fakeApi();
  const { dispatcher } = api.carrier;
  const { id, stops } = shipmentIn(api, 'in_transit');
  const recordEvent = (stop, type) =>
    api.as(dispatcher, 'recordStopEvent', { params: { id, stopId: stop.id }, input: { type } });
  recordEvent(stops[0], 'done');
  const { version } = recordEvent(stops[1], 'arrived');
  api.as(dispatcher, 'abandonTrip', { params: { id }, input: { version, reason: 'Gate closed' } });

  await openApp(api, dispatcher, { path: `/shipments/${id}` });

  const card = await screen.findByLabelText('Tracking');
  expect(card).toHaveTextContent(/Planned route/);
  expect(card).not.toHaveTextContent(/On time/);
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

describe('messages', () => {
  function createThread() {
    const api = fakeApi();
    const { id } = shipmentIn(api, 'in_transit');
    api.as(api.carrier.driver, 'sendMessage', { params: { id }, input: { phrase: 'at_gate' } });
    return { api, path: `/shipments/${id}?tab=messages` };
  }

  test('the office’s list marks a shipment with unread messages', async () => {
    const { api } = createThread();
    await openApp(api, api.shipper.booker);

    expect(await screen.findByText('1 new message')).toBeOnTheScreen();
  });

  test('opening a thread marks it as read', async () => {
    const { api, path } = createThread();
    await openApp(api, api.shipper.booker, { path });

    await waitFor(() => expect(api.messages[0].readers).toContain(api.shipper.booker.id));
  });

  test('a ready phrase is shown in the reader’s language', async () => {
    const { api, path } = createThread();
    api.shipper.booker.language = 'de';
    await openApp(api, api.shipper.booker, { path });

    expect(await screen.findByText('Stehe am Tor')).toBeOnTheScreen();
  });

  test('a message above the length limit stays in the input, with an error', async () => {
    const { api, path } = createThread();
    const text = 'a'.repeat(MAX_NOTE_LENGTH + 1);
    await openApp(api, api.shipper.booker, { path });
    fireEvent.changeText(await screen.findByLabelText('Message'), text);
    await press('Send');

    expect(await screen.findByText(/4,?000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });
});

describe('proof', () => {
  const FIRST_TOUCH = { identifier: 1, pageX: 10, pageY: 20, locationX: 10, locationY: 20 };

  function createLoadedTrip(proof) {
    const api = fakeApi();
    const { id, stops } = shipmentIn(api, 'in_transit');
    api.as(api.carrier.driver, 'recordStopEvent', {
      params: { id, stopId: stops[0].id },
      input: { type: 'done', proof },
    });
    return { api, id };
  }

  async function addLateSignature(touchMoves) {
    await press('Add proof');
    await press('Take signature');
    const surface = await screen.findByRole('img', { name: 'Sign here' });
    fireEvent(surface, 'responderGrant', { nativeEvent: FIRST_TOUCH });
    for (const touch of touchMoves)
      fireEvent(surface, 'responderMove', { nativeEvent: { ...touch, changedTouches: [touch] } });
    fireEvent(surface, 'responderRelease');
    await press('Done');
    await press('Save');
  }

  test('the booker sees a stop’s exception, remarks, signer and signature', async () => {
    const { api, id } = createLoadedTrip({
      outcome: 'partial',
      remarks: 'Two pallets short',
      signerName: 'J. Visser',
      signature: 'M1 2L30 40',
    });
    await openApp(api, api.shipper.booker, { path: `/shipments/${id}` });

    expect(await screen.findByLabelText('Proof of pickup')).toHaveTextContent(
      /Two pallets short.*J. Visser/,
    );
    expect(screen.getByRole('img', { name: 'Signature' })).toBeOnTheScreen();
    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  test('a driver adds a signature to a stop that was recorded as partial', async () => {
    const { api, id } = createLoadedTrip({ outcome: 'partial' });
    await openApp(api, api.carrier.driver, { path: `/trips/${id}` });
    await addLateSignature([]);

    await waitFor(() =>
      expect(api.callsTo('recordStopEvent').at(-1)?.input.proof).toMatchObject({
        outcome: 'partial',
        signature: 'M10 20L10 20',
      }),
    );
  });

  test('photos added to a signed stop are uploaded without another stop event', async () => {
    const { api, id } = createLoadedTrip({ outcome: 'partial', signature: 'M1 2L30 40' });
    await openApp(api, api.carrier.driver, { path: `/trips/${id}` });
    await press('Add photos');
    await press('Camera');
    fireEvent.press(
      await screen.findByRole('button', { name: 'Save', disabled: false, busy: false }),
    );

    await waitFor(() => expect(api.shipments[0].stops[0].photoUrls).toHaveLength(1));
    expect(api.callsTo('recordStopEvent')).toEqual([]);
  });

  test('a second touch on the signature pad draws nothing', async () => {
    const { api, id } = createLoadedTrip(undefined);
    await openApp(api, api.carrier.driver, { path: `/trips/${id}` });
    await addLateSignature([
      { identifier: 2, pageX: 500, pageY: 200 },
      { identifier: 1, pageX: 30, pageY: 40 },
    ]);

    await waitFor(() =>
      expect(api.shipments[0].stops[0].proof?.signature).toBe('M10 20L10 20L30 40'),
    );
  });
});

async function openBrokenDownTrip() {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'in_transit');
  const input = { shipmentId: id, category: 'vehicle_breakdown', description: 'Gearbox' };
  api.as(api.carrier.driver, 'reportIssue', { input });
  for (const stop of api.shipments[0].stops) stop.eta = stop.windowTo;
  await openApp(api, api.carrier.dispatcher, { path: `/shipments/${id}` });
}

test('during a breakdown, an ETA within the window shows as at risk', async () => {
  await openBrokenDownTrip();

  const trackingCard = await screen.findByLabelText('Tracking');
  expect(trackingCard).toHaveTextContent(/At risk/);
  expect(trackingCard).not.toHaveTextContent(/On time/);
});

test('the overview links to an unresolved breakdown', async () => {
  await openBrokenDownTrip();
  await screen.findByText('Breakdown reported');

  await press('View');
  expect(await screen.findByText('Gearbox')).toBeOnTheScreen();
});

test('a handover warns until the broken-down vehicle is replaced', async () => {
  await openBrokenDownTrip();
  await press('Hand over trip');
  await screen.findByText(/has broken down/);

  fireEvent.changeText(screen.getByLabelText('Vehicle plate'), 'PO 9002M');
  await waitFor(() => expect(screen.queryByText(/has broken down/)).toBeNull());
});

test('a booker cancels an assigned shipment with a reason', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'assigned');
  await openApp(api, api.shipper.booker, { path: `/shipments/${id}` });

  await press('More actions');
  await press('Cancel shipment');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Order withdrawn');
  await press('Cancel shipment');

  await screen.findByText('Cancelled · Bram Jansen');
  expect(api.shipments[0].timeline.at(-1)).toMatchObject({
    type: 'cancelled',
    reason: 'Order withdrawn',
  });
});

test('a status tab lists only the shipments in that status', async () => {
  const api = fakeApi();
  const requested = shipmentIn(api, 'requested');
  const delivered = shipmentIn(api, 'delivered');
  await openApp(api, api.shipper.booker);
  await screen.findByText(new RegExp(requested.ref));

  fireEvent.press(screen.getByRole('tab', { name: /^Delivered/ }));

  await screen.findByText(new RegExp(delivered.ref));
  expect(screen.queryByText(new RegExp(requested.ref))).toBeNull();
});

test('the list shows a spinner until a slow response arrives', async () => {
  const api = fakeApi();
  const { ref } = shipmentIn(api, 'requested');
  const page = api.as(api.shipper.booker, 'listShipments');
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  api.handlers.listShipments = () => response;
  await openApp(api, api.shipper.booker);
  await screen.findByText('New booking');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  resolveResponse(page);

  await screen.findByText(new RegExp(ref));
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('an ETA that has passed shows as overdue, with the age of the position', async () => {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'in_transit');
  const getTimeHoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS).toISOString();
  const [shipment] = api.shipments;
  shipment.position = { lat: 51.4, lng: 5.5, speedKmh: null, at: getTimeHoursAgo(3) };
  shipment.stops[0].eta = getTimeHoursAgo(1);
  await openApp(api, api.shipper.booker, { path: `/shipments/${id}` });

  expect(await screen.findByLabelText('Tracking')).toHaveTextContent(/Last seen 3\sh ago.*Overdue/);
});

import { at, pingAt } from '@wayload/test/straight-road';
import { createQueryClient, queryKeyOf } from '../../api';
import { cachePosition } from './cache-position';

const id = 'trip';
const DETAIL = queryKeyOf('getShipment', { params: { id } });
const TRAIL = queryKeyOf('listPings', { params: { id }, input: {} });
const LIST = [...queryKeyOf('listShipments', { input: { q: 'cheese' } }), 'pages'];

function cacheOf(status) {
  const client = createQueryClient();
  const summary = { id, status, eta: at('12:00') };
  const position = pingAt(0, '10:00');
  client.setQueryData(DETAIL, { ...summary, position, stops: [{ id: 'last', eta: summary.eta }] });
  client.setQueryData(TRAIL, { items: [position] });
  client.setQueryData(LIST, { pages: [{ items: [{ id: 'other' }] }, { items: [summary] }] });
  return client;
}

const eventOf = (position, eta) => ({
  topic: 'position',
  id,
  position,
  eta,
  stopEtas: { last: eta },
});

test('a position moves the truck, the trail and the ETAs, and leaves a stale copy stale', async () => {
  const client = cacheOf('in_transit');
  await client.invalidateQueries();
  const [position, eta] = [pingAt(1, '10:20'), at('12:19')];
  cachePosition(client, eventOf(position, eta));

  expect(client.getQueryState(DETAIL)).toMatchObject({
    isInvalidated: true,
    data: { position, eta, stops: [{ eta }] },
  });
  expect(client.getQueryData(TRAIL).items).toMatchObject([pingAt(0, '10:00'), position]);
  expect(client.getQueryData(LIST).pages[1].items).toMatchObject([{ eta }]);
});

test.each([
  ['an overtaken position leaves the shipment', 'in_transit', '09:59', '12:30', DETAIL],
  ['an overtaken position leaves the trail', 'in_transit', '09:59', '12:30', TRAIL],
  ['an unchanged ETA leaves the list', 'in_transit', '10:01', '12:00', LIST],
  ['a position after delivery leaves the shipment', 'delivered', '10:01', '12:30', DETAIL],
  ['a position after delivery leaves the list', 'delivered', '10:01', '12:30', LIST],
])('%s untouched', (_, status, clock, eta, key) => {
  const client = cacheOf(status);
  const before = client.getQueryData(key);
  cachePosition(client, eventOf(pingAt(1, clock), at(eta)));

  expect(client.getQueryData(key)).toBe(before);
});

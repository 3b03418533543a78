import { describe, expect, test } from 'vitest';
import { getConcerns } from './attention';
import { applyPositionEvent } from './board-entry';
import { buildBoardRows, filterBoardRows } from './board-row';

const toInstant = (time) => `2027-01-07T${time}:00.000Z`;
const NOON = toInstant('12:00');
const createPosition = (time) => ({ lat: 50.8, lng: 7.1, at: toInstant(time) });
const createStop = (eta, windowTo, id = 'frankfurt') => ({
  id,
  eta: toInstant(eta),
  windowTo: toInstant(windowTo),
});

const requested = {
  id: 'cheese',
  ref: 'SH-27-00142',
  status: 'requested',
  ownerWorkspaceId: 'maasdal',
  carrierWorkspaceId: 'warta',
  driverId: null,
  driverPhone: null,
  pickupFrom: toInstant('14:00'),
  pickupTo: toInstant('16:00'),
  searchText: 'sh2700142 rotterdam lodz',
  startedAt: null,
  position: null,
  pendingStops: [],
  amendedPaths: [],
  openIssues: [],
};
const accepted = { ...requested, status: 'accepted' };
const assigned = {
  ...requested,
  status: 'assigned',
  driverId: 'piotr',
  driverPhone: '+48 601 234 567',
};
const running = {
  ...assigned,
  status: 'in_transit',
  pickupFrom: toInstant('06:00'),
  pickupTo: toInstant('08:00'),
  startedAt: toInstant('06:00'),
  position: createPosition('11:59'),
  pendingStops: [createStop('15:00', '16:00')],
};
const late = { ...running, pendingStops: [createStop('16:40', '16:00')] };
const silent = { ...running, position: createPosition('11:29') };
const delivered = { ...running, status: 'delivered', position: null, pendingStops: [] };
const damaged = { ...delivered, openIssues: ['damage', 'delay'] };
const amended = (...amendedPaths) => ({ ...accepted, amendedPaths });

// prettier-ignore
test.each([
  ['a new request',                       requested,                                                    ['to_accept']],
  ['an accepted load',                    accepted,                                                     ['needs_driver']],
  ['an assigned load',                    assigned,                                                     []],
  ['a trip on time',                      running,                                                      []],
  ['a trip whose driver left',            { ...running, driverId: null },                               ['needs_driver']],
  ['a new window',                        amended('stops.1.windowTo', 'notes'),                         ['needs_driver', 'amended window']],
  ['a new address',                       amended('stops.1.address', 'stops.1.windowTo'),               ['needs_driver', 'amended route']],
  ['a heavier container',                 amended('container.grossKg'),                                 ['needs_driver', 'amended cargo']],
  ['another stop and more cargo',         amended('stops', 'cargo'),                                    ['needs_driver', 'amended load']],
  ['new notes alone',                     amended('notes', 'container.sealNo'),                         ['needs_driver']],
  ['a pickup window that ends now',       { ...assigned, pickupTo: NOON },                              []],
  ['a pickup window that has passed',     { ...assigned, pickupTo: toInstant('11:15') },                       ['late 45']],
  ['a request past its pickup',           { ...requested, pickupTo: toInstant('11:15') },                      ['to_accept', 'late 45']],
  ['an ETA past its window',              late,                                                         ['late 40']],
  ['a late stop before a punctual one',   { ...running, pendingStops: [createStop('13:20', '13:00'), createStop('15:00', '16:00')] }, ['late 20']],
  ['an ETA that has passed',              { ...silent, pendingStops: [createStop('11:45', '11:50')] },          ['late overdue', 'silent']],
  ['a truck at the gate',                 { ...running, pendingStops: [createStop('11:59', '16:00')] },         []],
  ['a position half an hour old',         { ...running, position: createPosition('11:30') },                    []],
  ['an older position',                   silent,                                                       ['silent']],
  ['no position just after the start',    { ...running, position: null, startedAt: toInstant('11:50') },       []],
  ['no position long after the start',    { ...running, position: null },                               ['silent']],
  ['a delivered load',                    delivered,                                                    []],
  ['a delivered load with open issues',   damaged,                                                      ['issue damage 2']],
])('the concerns of %s', (_, entry, expected) => {
  expect(getConcerns(entry, NOON).map((concern) => Object.values(concern).join(' '))).toEqual(expected);
});

describe('a position event', () => {
  const event = { position: createPosition('12:00'), stopEtas: { frankfurt: toInstant('16:25') } };

  test('updates the position and the ETAs', () => {
    expect(getConcerns(applyPositionEvent(silent, event), NOON)).toEqual([
      { kind: 'late', delay: 25 },
    ]);
  });

  test('is ignored if it is older than the current position', () => {
    expect(applyPositionEvent(running, { ...event, position: createPosition('11:58') })).toBe(
      running,
    );
  });

  test('is ignored after delivery', () => {
    expect(applyPositionEvent(damaged, event)).toBe(damaged);
  });
});

describe('rows', () => {
  const dispatcher = { id: 'dorota', role: 'dispatcher', workspaceId: 'warta' };
  const booker = { id: 'bram', role: 'booker', workspaceId: 'maasdal' };
  const entries = [running, silent, damaged, late, accepted, requested];
  const rows = buildBoardRows(entries, dispatcher, NOON);

  test('are sorted by concern priority, each with its next action', () => {
    expect(rows.map(({ concerns, action }) => [concerns[0]?.kind, action])).toEqual([
      ['to_accept', 'accept'],
      ['needs_driver', 'assign'],
      ['late', 'call'],
      ['issue', 'open'],
      ['silent', 'call'],
      [undefined, 'open'],
    ]);
  });

  test('list a breakdown on a running trip first', () => {
    const brokenDown = { ...running, id: 'broken', openIssues: ['delay', 'vehicle_breakdown'] };
    expect(buildBoardRows([requested, brokenDown], dispatcher, NOON)[0].id).toBe('broken');
  });

  test('list a breakdown on a delivered load after requests', () => {
    const repaired = { ...delivered, id: 'repaired', openIssues: ['vehicle_breakdown'] };
    expect(buildBoardRows([repaired, requested], dispatcher, NOON)[1].id).toBe('repaired');
  });

  test('with the same concern are sorted by pickup', () => {
    const sooner = { ...requested, ref: 'SH-27-00150', pickupFrom: toInstant('13:00') };
    expect(buildBoardRows([requested, sooner], dispatcher, NOON)[0].ref).toBe(sooner.ref);
  });

  test.each([
    ['the shipper does not accept', booker, requested],
    ['the shipper does not assign', booker, accepted],
    ["the carrier's booker does not accept", { ...dispatcher, role: 'booker' }, requested],
    ['nobody calls without a number', dispatcher, { ...late, driverPhone: null }],
    ['an owner-driver does not call themselves', { ...dispatcher, id: 'piotr' }, late],
  ])('offer only Open where %s', (_, viewer, entry) => {
    expect(buildBoardRows([entry], viewer, NOON)[0].action).toBe('open');
  });

  test('are filtered by concern and by search together', () => {
    expect(filterBoardRows(rows, 'late', 'Łódź 27-00142')).toEqual([rows[2]]);
    expect(filterBoardRows(rows, 'late', 'Lisbon')).toEqual([]);
    expect(filterBoardRows(rows, null, ' ')).toEqual(rows);
  });
});

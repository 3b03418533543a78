import { aBooking } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { describe, expect, test } from 'vitest';

const server = await testServer();
const { shipper, carrier, outsider, shipment } = await server.partners();

const ROLES = ['admin', 'booker', 'dispatcher', 'driver'];
const staffOf = (side, company) => ROLES.map((role) => [`${side} ${role}`, company[role]]);
const PEOPLE = [
  ...staffOf('owner', shipper),
  ...staffOf('carrier', carrier),
  ...staffOf('outside', outsider),
  ['spare driver', await carrier.hire('driver', 'Marek Lis')],
];

const BOOKERS = ['owner admin', 'owner booker'];
const DISPATCHERS = ['carrier admin', 'carrier dispatcher'];
const DRIVER = ['carrier driver'];
const OFFICES = [...BOOKERS, 'owner dispatcher', ...DISPATCHERS, 'carrier booker'];

const STATUSES = [
  'requested',
  'accepted',
  'rejected',
  'assigned',
  'in_transit',
  'delivered',
  'cancelled',
];
const WITH_DRIVER = ['assigned', 'in_transit', 'delivered', 'cancelled'];

/** Spelt out here, so that it checks the lifecycle table and is not derived from it. */
const ALLOWED = {
  accept: { requested: [DISPATCHERS, 'accepted'] },
  reject: { requested: [DISPATCHERS, 'rejected'] },
  cancel: {
    requested: [BOOKERS, 'cancelled'],
    accepted: [[...BOOKERS, ...DISPATCHERS], 'cancelled'],
    assigned: [[...BOOKERS, ...DISPATCHERS], 'cancelled'],
  },
  amend: {
    requested: [BOOKERS, 'requested'],
    accepted: [BOOKERS, 'accepted'],
    assigned: [BOOKERS, 'accepted'],
  },
  assign: {
    accepted: [DISPATCHERS, 'assigned'],
    assigned: [DISPATCHERS, 'assigned'],
    in_transit: [DISPATCHERS, 'in_transit'],
  },
  start: { assigned: [DRIVER, 'in_transit'] },
  arrive: { in_transit: [[...DRIVER, ...DISPATCHERS], 'in_transit'] },
  abandon: { in_transit: [DISPATCHERS, 'delivered'] },
};

function attempt(action, person, { id, version, stops }) {
  if (action === 'amend') return person.put(`/shipments/${id}`, aBooking(carrier.id, { version }));
  if (action === 'arrive')
    return person.post(`/shipments/${id}/stops/${stops[0].id}/events`, { type: 'arrived' });
  const body = {
    version,
    reason: 'Plans changed',
    driverId: carrier.driver.id,
    vehiclePlate: 'PO 9020C',
  };
  return person.post(`/shipments/${id}/${action}`, body);
}

describe.each(Object.entries(ALLOWED))('%s', (action, moves) => {
  const everAllowed = Object.values(moves).flatMap(([who]) => who);

  test.each(STATUSES)('from %s, tried by every role on both sides and outside', async (status) => {
    const [allowed = [], next] = moves[status] ?? [];
    const onlookers = WITH_DRIVER.includes(status) ? [...OFFICES, ...DRIVER] : OFFICES;
    const untouched = await shipment(status);

    for (const [who, person] of PEOPLE) {
      if (allowed.includes(who)) {
        const answer = await attempt(action, person, await shipment(status));
        expect([answer.status, answer.body.status], who).toEqual([200, next]);
      } else {
        const refusal = !next && everAllowed.includes(who) ? 409 : 403;
        expect((await attempt(action, person, untouched)).status, who).toBe(
          onlookers.includes(who) ? refusal : 404,
        );
      }
    }

    const { body: afterwards } = await carrier.admin.get(`/shipments/${untouched.id}`);
    expect(afterwards).toMatchObject({
      status,
      version: untouched.version,
      timeline: untouched.timeline,
    });
  });
});

test.each(STATUSES)(
  'a %s shipment is seen by both offices and its own driver only',
  async (status) => {
    const { id, ref } = await shipment(status);
    const onlookers = WITH_DRIVER.includes(status) ? [...OFFICES, ...DRIVER] : OFFICES;

    for (const [who, person] of PEOPLE) {
      const detail = await person.get(`/shipments/${id}`);
      const list = await person.get(`/shipments?q=${ref}`);
      expect([detail.status, list.body.items.length], who).toEqual(
        onlookers.includes(who) ? [200, 1] : [404, 0],
      );
    }
  },
);

import { expect, test } from 'vitest';
import { aBooking } from '../../freight';
import { ok } from '../../world';
import { createDeployment } from './deployment';

/** Status → timeline entry → next status. Independent of the lifecycle table that it checks. */
const LEGAL_TRANSITIONS = {
  none: { booked: 'requested' },
  requested: { accepted: 'accepted', amended: 'requested', cancelled: 'cancelled' },
  accepted: { amended: 'accepted', assigned: 'assigned', cancelled: 'cancelled' },
  assigned: {
    amended: 'accepted',
    assigned: 'assigned',
    cancelled: 'cancelled',
    started: 'in_transit',
  },
  in_transit: { assigned: 'in_transit' },
  cancelled: {},
};

/** The five requests, keyed by the timeline entry that each adds, and split over two servers. */
function createActions({ shipper, carrier }, [firstServer, secondServer]) {
  const booker = firstServer.caller(shipper.booker.token);
  const driver = firstServer.caller(carrier.driver.token);
  const admin = secondServer.caller(shipper.admin.token);
  const dispatcher = secondServer.caller(carrier.dispatcher.token);
  const crew = { driverId: carrier.driver.id, vehiclePlate: 'PO 9020C' };
  const cargo = [{ description: 'Butter', pieces: 10, weightKg: 9000 }];

  return Object.entries({
    accepted: (path, version) => dispatcher.post(`${path}/accept`, { version }),
    amended: (path, version) => booker.put(path, aBooking(carrier.id, { version, cargo })),
    assigned: (path, version) => dispatcher.post(`${path}/assign`, { version, ...crew }),
    started: (path) => driver.post(`${path}/start`, {}),
    cancelled: (path, version) => admin.post(`${path}/cancel`, { version, reason: 'Withdrawn' }),
  });
}

function expectLegalHistory({ timeline, status, version }) {
  for (const [index, entry] of timeline.entries()) {
    const previousStatus = timeline[index - 1]?.status ?? 'none';
    expect(entry.status, `${entry.type} from ${previousStatus}`).toBe(
      LEGAL_TRANSITIONS[previousStatus][entry.type],
    );
  }
  expect({ status, version }).toEqual({ status: timeline.at(-1).status, version: timeline.length });
}

test('concurrent accept, amend, assign, start and cancel leave a legal history', async () => {
  const deployment = await createDeployment();
  const servers = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  const companies = await servers[0].partners();
  const actions = createActions(companies, servers);

  /** Blocks all actions on the shipment's row lock, `firstAction` first, and then releases them. */
  async function raceActions({ id, version }, firstAction) {
    const sendAction = async ([type, send]) => ({
      type,
      ...(await send(`/shipments/${id}`, version)),
    });
    const releaseLock = await deployment.acquireLock(
      'select from shipments where id = $1 for update',
      [id],
    );
    const firstResponse = sendAction(firstAction);
    await deployment.waitUntilBlocked(1);
    const otherResponses = actions.filter((action) => action !== firstAction).map(sendAction);
    await deployment.waitUntilBlocked(actions.length);
    await releaseLock();
    return Promise.all([firstResponse, ...otherResponses]);
  }

  for (const initialStatus of ['requested', 'accepted', 'assigned']) {
    for (const firstAction of actions) {
      const before = await companies.shipment(initialStatus);
      const responses = await raceActions(before, firstAction);
      const after = await ok(companies.shipper.booker.get(`/shipments/${before.id}`));

      const acknowledged = responses.filter(({ status }) => status === 200).map(({ type }) => type);
      const recorded = after.timeline.slice(before.timeline.length).map(({ type }) => type);
      expectLegalHistory(after);
      expect(recorded.sort()).toEqual(acknowledged.sort());
      // Every action but the start carries the same version, so at most one of them may apply.
      expect(recorded.filter((type) => type !== 'started').length).toBeLessThanOrEqual(1);
      expect(recorded).not.toEqual([]);
      for (const { status } of responses) expect([200, 404, 409]).toContain(status);
    }
  }
});

import { randomBytes } from 'node:crypto';
import { startSession } from '@wayload/server/accounts/sessions';
import { aBooking, STAFF } from './freight';

/** Returns factories for companies, users and shipments on the server at `url`. */
export function createFixtures({
  url,
  db,
  headers: defaultHeaders = {},
  clock = () => new Date(),
}) {
  /** Calls the API over HTTP, as an outside program would. */
  function caller(token?: string) {
    const send =
      (method) =>
      async (path, body?, headers = {}) => {
        const response = await fetch(`${url}/api${path}`, {
          method,
          headers: {
            ...defaultHeaders,
            ...(token && { Authorization: `Bearer ${token}` }),
            ...headers,
          },
          body: body instanceof FormData ? body : JSON.stringify(body),
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const isJson = response.headers.get('Content-Type')?.includes('json');
        return {
          status: response.status,
          headers: response.headers,
          body: isJson ? JSON.parse(String(bytes)) : bytes,
        };
      };
    return {
      token,
      get: send('GET'),
      post: send('POST'),
      put: send('PUT'),
      patch: send('PATCH'),
      delete: send('DELETE'),
    };
  }

  async function person(name: string, role = null, workspaceId = null) {
    const email = `${role ?? 'newcomer'}.${randomBytes(4).toString('hex')}@example.com`;
    const { id } = await db.one(
      'insert into users (email, name, role, workspace_id) values ($1, $2, $3, $4) returning id',
      [email, name, role, workspaceId],
    );
    const token = await startSession({ db, now: clock().toISOString() }, id);
    return { id, email, name, role, workspaceId, ...caller(token) };
  }

  async function company(name: string, kind: keyof typeof STAFF) {
    const { id } = await db.one(
      'insert into workspaces (name, kind) values ($1, $2) returning id',
      [name, kind],
    );
    const hire = (role, fullName = STAFF[kind][role]) => person(fullName, role, id);
    return {
      id,
      name,
      hire,
      admin: await hire('admin'),
      booker: await hire('booker'),
      dispatcher: await hire('dispatcher'),
      driver: await hire('driver'),
    };
  }

  async function link(one, other) {
    await db.rows(
      `insert into partnerships (workspace_a, workspace_b, status) values ($1, $2, 'active')`,
      [one.id, other.id],
    );
  }

  /** A shipper, its carrier, a company that has nothing to do with either, and their shipments. */
  async function partners() {
    const shipper = await company('Maasdal Foods', 'shipper');
    const carrier = await company('Warta Trans', 'carrier');
    const outsider = await company('Rheinbrücke Spedition', 'forwarder');
    await link(shipper, carrier);

    const { dispatcher, driver } = carrier;
    const act = (who, { id, version }, path, body = {}) =>
      ok(who.post(`/shipments/${id}/${path}`, { version, ...body }));
    const reach = {
      requested: (terms) => ok(shipper.booker.post('/shipments', aBooking(carrier.id, terms))),
      rejected: async (terms) =>
        act(dispatcher, await reach.requested(terms), 'reject', { reason: 'No truck free' }),
      cancelled: async (terms) =>
        act(shipper.booker, await reach.assigned(terms), 'cancel', { reason: 'Order withdrawn' }),
      accepted: async (terms) => act(dispatcher, await reach.requested(terms), 'accept'),
      assigned: async (terms) =>
        act(dispatcher, await reach.accepted(terms), 'assign', {
          driverId: driver.id,
          vehiclePlate: 'PO 4471K',
        }),
      in_transit: async (terms) => act(driver, await reach.assigned(terms), 'start'),
      async delivered(terms) {
        let trip = await reach.in_transit(terms);
        for (const stop of trip.stops)
          trip = await act(driver, trip, `stops/${stop.id}/events`, { type: 'done' });
        return trip;
      },
    };
    const shipment = (status: keyof typeof reach = 'requested', terms = {}) => reach[status](terms);
    return { shipper, carrier, outsider, shipment };
  }

  return { anonymous: caller(), caller, person, company, link, partners };
}

/** The body of an answer that has to be a success. */
export async function ok(answer) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

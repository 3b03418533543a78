import { shipmentSummarySchema, summaryOf } from '@wayload/core';
import { aBooking, aContainer, aDelivery, aPickup, LODZ } from '@wayload/test/freight';
import { testServer } from '@wayload/test/server/test-server';
import { ok } from '@wayload/test/world';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

const server = await testServer();

const refsOf = (shipments) => shipments.map(({ ref }) => ref);
const list = (reader, query = {}) => ok(reader.get(`/shipments?${new URLSearchParams(query)}`));
const found = async (reader, query?) => refsOf((await list(reader, query)).items);
const counts = (reader, query = {}) =>
  ok(reader.get(`/shipment-counts?${new URLSearchParams(query)}`));

async function everyPage(reader, query) {
  const { items, nextCursor: cursor } = await list(reader, query);
  return [...refsOf(items), ...(cursor ? await everyPage(reader, { ...query, cursor }) : [])];
}

// Half past midnight on 11 March in Łódź.
const lodzByNight = {
  stops: [
    aPickup({ ...LODZ, windowFrom: '2025-03-10T23:30:00Z', windowTo: '2025-03-11T02:00:00Z' }),
    aDelivery(),
  ],
};

describe('a few shipments', async () => {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const requested = await shipment('requested', lodzByNight);
  await server.db.rows(`select setval('reference_numbers', 141)`);
  const accepted = await shipment('accepted', { container: aContainer(), customerRef: 'AB/77-9' });
  const assigned = await shipment('assigned', { consignee: { name: 'L’Épicerie' } });
  const ownFleet = await ok(shipper.booker.post('/shipments', aBooking(shipper.id)));
  const all = [ownFleet, assigned, accepted, requested];

  test.each([
    [{}, all],
    [{ status: 'accepted,assigned,accepted' }, [assigned, accepted]],
    [{ q: 'lodz' }, [requested]],
    [{ q: 'ŁÓDŹ → Frankfurt' }, [requested]],
    [{ q: '142' }, [accepted]],
    [{ q: accepted.ref }, [accepted]],
    [{ q: 'po4471k' }, [assigned]],
    [{ q: 'PO 4471K' }, [assigned]],
    [{ q: 'csqu 305438-3' }, [accepted]],
    [{ q: 'ab779' }, [accepted]],
    [{ q: "l'epicerie" }, [assigned]],
    [{ q: 'warta', status: 'requested' }, [requested]],
    [{ q: 'l%z' }, []],
    [{ q: '\\' }, all],
    [{ from: '2025-03-11', to: '2025-03-11' }, [requested]],
    [{ to: '2025-03-10' }, []],
    [{ from: '2025-03-12' }, [ownFleet, assigned, accepted]],
  ])('filters by %o, newest first', async (query, expected) => {
    expect(await found(shipper.booker, query)).toEqual(refsOf(expected));
  });

  test('the partner is the other side, or oneself for the own fleet', async () => {
    const shared = refsOf([assigned, accepted, requested]);
    expect(await found(shipper.booker, { partnerId: carrier.id })).toEqual(shared);
    expect(await found(carrier.dispatcher, { partnerId: shipper.id })).toEqual(shared);
    expect(await found(shipper.booker, { partnerId: shipper.id })).toEqual([ownFleet.ref]);
  });

  test('drivers find only their trips, and outsiders nothing', async () => {
    expect(await found(carrier.driver, { q: 'frankfurt' })).toEqual([assigned.ref]);
    expect(await found(shipper.driver)).toEqual([]);
    expect(await list(outsider.admin, { partnerId: shipper.id })).toEqual({
      items: [],
      nextCursor: null,
    });
    expect(new Set(Object.values(await counts(outsider.admin)))).toEqual(new Set([0]));
  });

  test('an item is the summary that core makes of the shipment', async () => {
    const { items } = await list(shipper.booker, { status: 'accepted' });
    expect(items).toEqual([shipmentSummarySchema.parse(summaryOf(accepted))]);
  });

  test('counts follow the filter', async () => {
    expect(await counts(shipper.booker)).toMatchObject({ requested: 2, accepted: 1, delivered: 0 });
    expect(await counts(shipper.booker, { q: 'lodz' })).toMatchObject({
      requested: 1,
      accepted: 0,
    });
  });

  test.each(['status=lost', 'from=2027-02-30', 'partnerId=7', 'cursor=x', 'limit=201'])(
    'refuses %s at its field',
    async (query) => {
      const { status, body } = await shipper.booker.get(`/shipments?${query}`);
      expect(status).toBe(422);
      expect(Object.keys(body.fields)[0]).toMatch(query.split('=')[0]);
    },
  );
});

test.each(['shipper', 'carrier'])('a renamed %s is found by its new name', async (side) => {
  const partners = await server.partners();
  const { ref } = await partners.shipment();

  await ok(partners[side].admin.put('/workspace', { name: 'Odra Logistik' }));

  await expect.poll(() => found(partners.shipper.booker, { q: 'odra' })).toEqual([ref]);
});

test('a booking made between two pages shifts neither', async () => {
  const { shipper, shipment } = await server.partners();
  const [older, newer] = [await shipment('accepted'), await shipment()];

  const first = await list(shipper.booker, { limit: 1 });
  await shipment();
  const second = await list(shipper.booker, { limit: 1, cursor: first.nextCursor });

  expect(refsOf([...first.items, ...second.items])).toEqual(refsOf([newer, older]));
  expect(second.nextCursor).toBeNull();
});

describe.each(['requested', 'delivered'])('thousands of %s shipments', async (status) => {
  const { shipper, carrier, outsider, shipment } = await server.partners();
  const { booker } = shipper;
  const customerRef = 'A&B|C!<*> 𠮷野家 58213907';
  const oldest = await shipment(status, { ...lodzByNight, customerRef });
  // The first page of "venlo" is filled from the newest rows, and the second needs the index.
  await server.db.rows(
    `insert into shipments (
       id, ref, search_text, pickup_day, type, status, version, owner_workspace_id,
       carrier_workspace_id, driver_id, shipper, consignee, cargo, notes, created_by, created_at,
       updated_at, weight_kg, digest)
     select gen_random_uuid(), status || '-' || n, case when n <= 100 or n > 1000 then 'venlo' else '' end,
       '2026-01-01', type, status, version, owner_workspace_id, carrier_workspace_id, driver_id,
       shipper, consignee, cargo, notes, created_by, created_at, updated_at, weight_kg, digest
     from shipments, generate_series(1, 1200) n where id = $1 order by n`,
    [oldest.id],
  );

  test('paging returns each old and new match once', async () => {
    const expectedNumbers = [...range(1200, 1000, -1), ...range(100, 0, -1)];
    expect(await everyPage(booker, { q: 'venlo', limit: 200 })).toEqual(
      expectedNumbers.map((number) => `${status}-${number}`),
    );
  });

  test.each([
    { q: 'lodz' },
    { q: 'frankfurt' },
    { q: 'z' },
    { q: 'dz frank' },
    { q: '3907' },
    { q: 'a&b|c!<*' },
    { q: '𠮷' },
    { q: '𠮷野家5' },
    { q: '𠮷野家582' },
    { to: '2025-12-31' },
  ])('%o finds the oldest one for each party', async (query) => {
    for (const user of [booker, carrier.admin])
      expect(await found(user, query)).toEqual([oldest.ref]);
    expect((await counts(booker, query))[status]).toBe(1);
  });

  test('every term must match', async () => {
    expect(await found(booker, { q: 'frankfurt qq' })).toEqual([]);
  });

  test('a rare term finds only visible shipments', async () => {
    const driverRefs = oldest.driverId ? [oldest.ref] : [];
    expect(await found(carrier.driver, { q: 'lodz' })).toEqual(driverRefs);
    expect(await found(shipper.driver, { q: 'lodz' })).toEqual([]);
    expect(await found(outsider.admin, { q: 'lodz' })).toEqual([]);
  });

  test('counts stop at 1,000, or at 100 in a search', async () => {
    expect((await counts(booker))[status]).toBe(1000);
    expect((await counts(booker, { q: 'venlo' }))[status]).toBe(100);
  });
});

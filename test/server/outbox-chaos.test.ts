import { isoOf, MINUTE_MS } from '@wayload/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aDelivery, aPickup } from '../freight';
import { ok } from '../world';
import { FATES, createPhone } from './driver-phone';
import { testServer } from './test-server';

// No two requests share a millisecond, so the server's records tell the order that they came in.
let lastTick = 0;
const server = await testServer({
  clock: () => new Date((lastTick = Math.max(lastTick + 1, Date.now()))),
});
const { carrier, shipment } = await server.partners();

const aside = fc.record({
  kind: fc.constantFrom('fuel', 'issue', 'restart', 'signal'),
  hasPhoto: fc.boolean(),
});

const aDay = fc.record({
  deliveries: fc.integer({ min: 1, max: 2 }),
  /** What else happens after each of the trip's events. */
  asides: fc.array(fc.array(aside, { maxLength: 2 }), { minLength: 7, maxLength: 7 }),
  fates: fc
    .array(fc.constantFrom(...Object.keys(FATES), 'delivered', 'replyLost', 'batteryDies'), {
      minLength: 10,
      maxLength: 40,
    })
    // A fifth would set an action aside, as it should.
    .filter((fates) => fates.filter((fate) => fate === 'serverError').length < 5),
});

test('through lost requests, lost replies, 5xx answers and restarts, every action arrives once and in order', async () => {
  const property = fc.asyncProperty(aDay, async ({ deliveries, asides, fates }) => {
    const stops = [aPickup(), ...Array.from({ length: deliveries }, () => aDelivery())];
    const trip = await shipment('assigned', { stops });
    const phone = createPhone(carrier.driver, server);
    const taps = phone.on(trip);
    const batteryDies = (config) => FATES.delivered(config).finally(phone.restart);
    phone.fates = fates.map((fate) => FATES[fate] ?? batteryDies);

    const tapped = [];
    const events = [
      ['started'],
      ...stops.flatMap((_, index) => [
        ['arrived', index],
        ['done', index],
      ]),
    ];
    for (const [step, [type, index]] of events.entries()) {
      const at = isoOf(Date.now() - (60 - step) * MINUTE_MS);
      await (type === 'started' ? taps.start(at) : taps.record(index, type, at));
      tapped.push(`${type} ${at}`);

      for (const { kind, hasPhoto } of asides[step]) {
        if (kind === 'restart') phone.restart();
        else if (kind === 'signal') await phone.sync().then(() => (phone.hasSignal = false));
        else {
          const photos = hasPhoto ? [await phone.takePhoto()] : [];
          const number = tapped.length;
          await (kind === 'fuel'
            ? taps.refuel(number, photos)
            : taps.report(String(number), photos));
          tapped.push(`${kind} ${number} with ${photos.length}`);
        }
      }
    }
    await phone.sync();

    expect(await heardOf(trip)).toEqual(tapped);
    expect(phone.unsent()).toEqual([]);
  });

  await fc.assert(property, { seed: 561, numRuns: 12, endOnFailure: true });
});

/** The driver's actions as the server has them, in the order that it got them. */
async function heardOf({ id }) {
  const { timeline, issues } = await ok(carrier.dispatcher.get(`/shipments/${id}`));
  const fuelStops = await ok(carrier.dispatcher.get(`/fuel-stops?shipmentId=${id}`));
  return [
    ...timeline
      .filter(({ type }) => ['started', 'arrived', 'done'].includes(type))
      .map(({ recordedAt, type, at }) => [recordedAt, `${type} ${at}`]),
    ...fuelStops.items.map(({ recordedAt, litres, receiptUrl }) => [
      recordedAt,
      `fuel ${litres} with ${receiptUrl ? 1 : 0}`,
    ]),
    ...issues.map(({ recordedAt, description, photoUrls }) => [
      recordedAt,
      `issue ${description} with ${photoUrls.length}`,
    ]),
  ]
    .sort()
    .map(([, action]) => action);
}

import { formatsFor, translatorFor } from '@wayload/core';
import { fakeApi } from '@wayload/test/app/fake-api/index';
import { shipmentIn } from '@wayload/test/app/fake-api/shipment-in';
import { aContainer, aDelivery, aPickup, LODZ } from '@wayload/test/freight';
import { changesInWords } from './amendment-words';

const wording = {
  t: translatorFor('en'),
  formats: formatsFor('en', 'Europe/Berlin'),
  now: '2027-01-01T12:00:00.000Z',
};
const monday = { windowFrom: '2027-01-11T07:00:00Z', windowTo: '2027-01-11T11:00:00Z' };

/** What the carrier reads of each amendment, once all of them are made. */
function wordsAfter(terms, ...edits) {
  const api = fakeApi();
  const params = { id: shipmentIn(api, 'requested', terms).id };
  for (const edit of edits) {
    const [shipment] = api.shipments;
    api.as(api.shipper.booker, 'amendShipment', {
      params,
      input: { ...shipment, ...edit(shipment) },
    });
  }
  const seen = api.as(api.carrier.dispatcher, 'getShipment', { params });
  return seen.amendments.map((amendment) =>
    changesInWords(amendment, seen, wording).map(({ label, from, to }) => [label, from, to]),
  );
}

test('an amendment keeps its words after its stop has moved along the route and to another zone', () => {
  const [extended, rerouted] = wordsAfter(
    { stops: [aPickup(), aDelivery(monday)] },
    ({ stops }) => ({ stops: [stops[0], { ...stops[1], windowTo: '2027-01-11T13:00:00Z' }] }),
    ({ stops }) => ({
      stops: [
        stops[0],
        aPickup({ ...LODZ, siteName: null }),
        { ...stops[1], town: 'Lisbon', lat: 38.72, lng: -9.14 },
      ],
    }),
  );

  expect(extended).toEqual([
    ['Delivery Frankfurt · Window', 'Mon 11 Jan, 08:00–12:00', 'Mon 11 Jan, 08:00–14:00'],
  ]);
  expect(rerouted).toContainEqual(['Route', 'Rotterdam → Frankfurt', 'Rotterdam → Łódź → Lisbon']);
  expect(rerouted).toContainEqual(['Pickup Łódź · Address', null, LODZ.address]);
});

test('a withheld release reference is named, and not shown', () => {
  expect(
    wordsAfter({ container: aContainer() }, () => ({
      container: aContainer({ releaseRef: 'PIN-1' }),
    })),
  ).toEqual([[['Release reference', 'Shown after acceptance', 'Shown after acceptance']]]);
});

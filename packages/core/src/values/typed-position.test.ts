import fc from 'fast-check';
import { expect, test } from 'vitest';
import { looksSwapped, readPosition, writePosition } from './typed-position';

const SEEDED = { seed: 4326, numRuns: 500 };
const GOOGLE = 'https://www.google.com/maps';
const near = (lat, lng) => ({
  value: { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) },
});

test.each([
  '38.72, -9.14',
  '38.72,-9.14',
  '38.72\t\u22129.14\n',
  '(38.72, -9.14)',
  '"38.72, -9.14"',
  'GPS: 38.72, -9.14.',
  'Współrzędne 38,72 -9,14,',
  '<https://maps.google.com/?q=38.72,-9.14>',
  '38,72 -9,14',
  '38,72; -9,14',
  '38,72, -9,14',
  '38,72,-9,14',
  '38.72° N, 9.14° W',
  '38.72n9.14w',
  'N 38.72 W 009.14',
  '9.14 W 38.72 N',
  'lng: -9.14, lat: 38.72',
  `38°43'12.0"N 9°08'24.0"W`,
  '38° 43′ 12″ N, 9° 8′ 24″ W',
  "38º43'12,0'' -9º8'24,0''",
  "N 38° 43.2' W 9° 8.4'",
  '38 43 12 N 9 8 24 W',
  'geo:38.72,-9.14,80;u=35',
  'geo:0,0?q=38.72,-9.14(Gate 4)',
  `${GOOGLE}/place/Armaz%C3%A9m/@38.7,-9.2,14z/data=!4m6!3m5!8m2!3d38.72!4d-9.14!16s%2Fg%2F1`,
  `${GOOGLE}/place/Depot/@38.7,-9.2,14z/data=!1m7!8m2!3d41.1!4d-8.6!3m5!8m2!3d38.72!4d-9.14`,
  `${GOOGLE}/place/38%C2%B043'12.0%22N+9%C2%B008'24.0%22W/@38.7,-9.2,14z`,
  `${GOOGLE}/search/38.72,+-9.14?entry=tts`,
  `${GOOGLE}/search/?api=1&query=38.72%2C-9.14&cut=%C3`,
  `${GOOGLE}/@38.72,-9.14,17z`,
  `${GOOGLE}/dir/41.1,-8.6/38.72,-9.14/@40,-9,8z`,
  `${GOOGLE}/dir/?api=1&origin=41.1,-8.6&destination=38.72,-9.14`,
  'Gate 4: maps.google.pl/?ll=38.7,-9.2&q=38.72,-9.14',
  'https://maps.apple.com/?q=Dropped%20Pin&ll=38.72,-9.14',
  'https://maps.apple.com/place?center=38.7,-9.2&coordinate=38.72%2C-9.14',
  'https://share.here.com/l/38.72,-9.14,Gate%204?z=16',
  'https://share.here.com/r/41.1,-8.6,Porto/38.72,-9.14,Lisboa?m=tr',
  'https://wego.here.com/?map=38.72,-9.14,15,normal',
  'https://www.openstreetmap.org/?mlon=-9.14&mlat=38.72#map=12/38.7/-9.2',
  'https://www.openstreetmap.org/#map=17/38.72/-9.14',
])('%j is in Lisbon', (typed) => {
  expect(readPosition(typed)).toEqual(near(38.72, -9.14));
});

test.each([
  [' ', 'blank'],
  ['0, 0', 'zero'],
  ['52.4064', 'unreadable'],
  ['52,16', 'unreadable'],
  ['52,4,16', 'unreadable'],
  ['52 16.9 10', 'unreadable'],
  ['52.4 N 16.9 S', 'unreadable'],
  [`52°61'N 16°55'E`, 'unreadable'],
  ['ul. Magazynowa 12, 60-479 Poznań', 'unreadable'],
  ['116.4, 39.9', 'latitude'],
  ['52.4, 196.9', 'longitude'],
  ['40°25′N 3°42′O', 'eastOrWest'],
  ['https://maps.app.goo.gl/AbC123', 'shortLink'],
  ['https://osm.org/go/0MbEUw', 'shortLink'],
  [`${GOOGLE}/place/Pozna%C5%84`, 'emptyLink'],
  ['geo:0,0?q=Hafenstra%C3%9Fe+40', 'emptyLink'],
  ['https://maps.example.com/?ll=16.9,52.4', 'emptyLink'],
  [`${GOOGLE}/dir/41.1,-8.6/Lisboa/@40,-9,8z`, 'routeLink'],
])('%j is refused as %s', (typed, cause) => {
  expect(readPosition(typed)).toEqual({ flaw: { key: `format.position.${cause}` } });
});

test('O is east to someone who works in German', () => {
  expect(readPosition('52,40640° N, 16,92520° O', 'de')).toEqual(near(52.4064, 16.9252));
});

test('every position that is written reads back exactly', () => {
  const angle = (max) => fc.double({ min: -max, max, noNaN: true }).filter((value) => value !== 0);
  expect(writePosition({ lat: 52.4512, lng: 16.843 })).toBe('52.4512, 16.8430');
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lng) => {
      expect(readPosition(writePosition({ lat, lng }))).toEqual({ value: { lat, lng } });
    }),
    SEEDED,
  );
});

test('either decimal mark with any separator gives the same position', () => {
  const angle = (max) =>
    fc
      .integer({ min: -max * 1e5, max: max * 1e5 })
      .filter(Boolean)
      .map((steps) => steps / 1e5);
  const separators = fc.constantFrom(',', ', ', ' ', ';', ' / ');
  fc.assert(
    fc.property(
      angle(90),
      angle(180),
      fc.constantFrom('.', ','),
      separators,
      (lat, lng, mark, separator) => {
        const typed = [lat, lng]
          .map((value) => value.toFixed(5).replace('.', mark))
          .join(separator);
        expect(readPosition(typed)).toEqual({ value: { lat, lng } });
      },
    ),
    SEEDED,
  );
});

test.each([
  ['Poznań', 52.4064, 16.9252],
  ['Lisbon', 38.72, -9.14],
  ['Oulu', 65.01, 25.47],
])('%s looks swapped only the wrong way round', (_, lat, lng) => {
  expect(looksSwapped({ lat, lng })).toBe(false);
  expect(looksSwapped({ lat: lng, lng: lat })).toBe(true);
});

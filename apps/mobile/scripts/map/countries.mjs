import { maxBy } from 'es-toolkit';
import polylabel from 'polylabel';
import { feature, merge, mesh } from 'topojson-client';
import { point, readDataset, shape, unwrap } from './geometry.mjs';

const LANGUAGES = ['en', 'de', 'pl'];

/** Natural Earth draws who controls an area. The map follows the United Nations instead. */
const PART_OF = {
  Baikonur: 'Kazakhstan',
  Crimea: 'Ukraine',
  'Cyprus U.N. Buffer Zone': 'Cyprus',
  'Hong Kong': 'China',
  Macao: 'China',
  'N. Cyprus': 'Cyprus',
  Somaliland: 'Somalia',
  Taiwan: 'China',
  'USNB Guantanamo Bay': 'Cuba',
};

/** Lines that are, at least in part, no agreed international border. They are drawn dashed. */
const UNSETTLED = [
  ['Kosovo', 'Serbia'],
  ['Israel', 'Palestine', 'Syria'],
  ['Morocco', 'W. Sahara'],
  ['China', 'India', 'Pakistan', 'Siachen Glacier'],
  ['Egypt', 'S. Sudan', 'Sudan'],
  ['North Korea', 'South Korea'],
];

const atlas = readDataset('world-atlas/countries-10m.json');
const nameOf = (area) => area.properties.name;
const stateOf = (area) => PART_OF[nameOf(area)] ?? nameOf(area);

function isCrimea(arcs) {
  const [outline] = feature(atlas, { type: 'Polygon', arcs }).geometry.coordinates;
  return outline.every(([lng, lat]) => lng > 32 && lng < 37 && lat > 44 && lat < 47);
}

function separateCrimea(area) {
  if (nameOf(area) !== 'Russia') return [area];
  return [
    { ...area, arcs: area.arcs.filter((arcs) => !isCrimea(arcs)) },
    { type: 'MultiPolygon', arcs: area.arcs.filter(isCrimea), properties: { name: 'Crimea' } },
  ];
}

const areas = atlas.objects.countries.geometries
  .filter((area) => nameOf(area) !== 'Antarctica')
  .flatMap(separateCrimea);

function isUnsettled(a, b) {
  return UNSETTLED.some((states) => states.includes(stateOf(a)) && states.includes(stateOf(b)));
}

function borderLines(unsettled) {
  const { coordinates } = mesh(
    atlas,
    { type: 'GeometryCollection', geometries: areas },
    (a, b) => stateOf(a) !== stateOf(b) && isUnsettled(a, b) === unsettled,
  );
  return shape('MultiLineString', coordinates.map(unwrap), { unsettled });
}

function translatedNames(numericCode) {
  const { region } = new Intl.Locale(`und-${numericCode}`);
  const nameIn = (language) => new Intl.DisplayNames(language, { type: 'region' }).of(region);
  return Object.fromEntries(LANGUAGES.map((language) => [language, nameIn(language)]));
}

/** A name sits where its country is widest, from the zoom at which it has room there. */
function countryLabel(area) {
  const polygons = merge(atlas, [area]).coordinates;
  const centres = polygons.map(([outline]) => polylabel([unwrap(outline)], 0.1));
  const widest = maxBy(centres, (centre) => centre.distance);
  if (!widest?.distance) return [];
  const minZoom = Math.max(1, Math.round(3.8 - Math.log2(widest.distance)));
  return [point([...widest], { ...translatedNames(area.id), minZoom })];
}

export const land = merge(atlas, areas).coordinates.map((rings) =>
  shape('Polygon', rings.map(unwrap)),
);
export const borders = [borderLines(false), borderLines(true)];
export const countries = areas
  .filter((area) => area.id && stateOf(area) === nameOf(area))
  .flatMap(countryLabel);

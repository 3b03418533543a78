import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import coverage from '../coverage.json';
import type { MapColors } from '../map-tokens';

export type Region = keyof typeof coverage;

/** The style names no glyph server, so labels are drawn with the device's own font. */
const FONT = ['system-ui'];
/** The zoom from which a label shows also ranks it: the larger the place, the lower. */
const RANK: ExpressionSpecification = ['get', 'minZoom'];
const IS_DUE: ExpressionSpecification = ['<=', RANK, ['zoom']];

export function groundLayers(source: Region, colors: MapColors): LayerSpecification[] {
  const from = (layer: string, id = layer) => ({
    id: `${source}-${id}`,
    source,
    'source-layer': layer,
  });
  return [
    {
      ...from('sea'),
      type: 'fill',
      paint: { 'fill-color': colors.water, 'fill-antialias': false },
    },
    { ...from('land'), type: 'fill', paint: { 'fill-color': colors.land } },
    { ...from('lakes'), type: 'fill', paint: { 'fill-color': colors.water } },
    {
      ...from('rivers'),
      type: 'line',
      paint: {
        'line-color': colors.water,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 10, 2.5],
      },
    },
    {
      ...from('borders'),
      type: 'line',
      filter: ['!', ['get', 'unsettled']],
      paint: { 'line-color': colors.border },
    },
    {
      ...from('borders', 'unsettled-borders'),
      type: 'line',
      filter: ['get', 'unsettled'],
      paint: { 'line-color': colors.border, 'line-dasharray': [3, 2] },
    },
  ];
}

/** The world's tiles leave Europe's towns to the closer tiles, as soon as those show. */
function townFilter(source: Region): ExpressionSpecification {
  if (source === 'europe') return IS_DUE;
  return [
    'all',
    IS_DUE,
    ['any', ['<', ['zoom'], coverage.europe.minzoom], ['!', ['get', 'inEurope']]],
  ];
}

export function townLayers(source: Region, colors: MapColors): LayerSpecification[] {
  const towns = { source, 'source-layer': 'towns', filter: townFilter(source) };
  return [
    {
      ...towns,
      id: `${source}-town-dots`,
      type: 'circle',
      paint: { 'circle-color': colors.townDot, 'circle-radius': ['step', RANK, 2.5, 5, 1.75] },
    },
    {
      ...towns,
      id: `${source}-towns`,
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONT,
        'text-size': ['step', RANK, 13, 5, 12, 7, 11],
        'text-padding': 5,
        'symbol-sort-key': RANK,
        // Beside its dot if there is room, or else far enough away to clear a marker on the town.
        'text-variable-anchor-offset': [
          'literal',
          ['bottom', [0, -0.3], 'top', [0, 0.3], 'top', [0, 2], 'bottom', [0, -2]],
        ],
      },
      paint: { 'text-color': colors.town, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
    },
  ];
}

export function countryLayer(language: string, colors: MapColors): LayerSpecification {
  return {
    id: 'countries',
    type: 'symbol',
    source: 'world',
    'source-layer': 'countries',
    maxzoom: 7,
    filter: IS_DUE,
    layout: {
      'text-field': ['coalesce', ['get', language], ['get', 'en']],
      'text-font': FONT,
      'text-size': 10.5,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.12,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'symbol-sort-key': RANK,
    },
    paint: { 'text-color': colors.country, 'text-halo-color': colors.land, 'text-halo-width': 1 },
  };
}

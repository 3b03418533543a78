import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { fonts } from '../../tokens';
import coverage from '../coverage.json';
import type { MapColors } from '../map-tokens';
import { markerId } from './marker-images';

export type Region = keyof typeof coverage;

/** The style names no glyph server, so labels take the page's font or, on phones, the system's. */
const FONT = [fonts.medium, 'system-ui'];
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

export function townLayer(source: Region, colors: MapColors): LayerSpecification {
  return {
    id: `${source}-towns`,
    type: 'symbol',
    source,
    'source-layer': 'towns',
    filter: townFilter(source),
    layout: {
      'icon-image': ['image', markerId({ shape: 'town' })],
      'icon-size': ['step', RANK, 1, 5, 0.7],
      'text-field': ['get', 'name'],
      'text-font': FONT,
      'text-size': ['step', RANK, 12.5, 5, 11.5, 7, 11],
      'text-padding': 6,
      'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
      'text-radial-offset': 0.45,
      'symbol-sort-key': RANK,
    },
    paint: { 'text-color': colors.town, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  };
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

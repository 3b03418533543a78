import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { MapColors } from '../map-tokens';

const IS_SELECTED: ExpressionSpecification = ['get', 'selected'];
const DENSE_TRUCK_COUNT = 60;
/** Below zoom 6, every truck but the selected one is a dot. */
const DENSE_TRUCK_IMAGE: ExpressionSpecification = [
  'step',
  ['zoom'],
  ['case', IS_SELECTED, ['get', 'image'], ['get', 'dotImage']],
  6,
  ['get', 'image'],
];

export function routeLayers(colors: MapColors): LayerSpecification[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: 'onward',
      source: 'onward',
      type: 'line',
      layout,
      paint: { 'line-color': colors.route, 'line-width': 2.5, 'line-dasharray': [1, 2.4] },
    },
    {
      id: 'trail',
      source: 'trail',
      type: 'line',
      layout,
      paint: { 'line-color': colors.route, 'line-width': 4 },
    },
  ];
}

function markers(source: string, layout?: SymbolLayerSpecification['layout']): LayerSpecification {
  return {
    id: source,
    source,
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      'icon-allow-overlap': true,
      'icon-padding': 0,
      'symbol-sort-key': ['get', 'stacking'],
      ...layout,
    },
  };
}

export function createMarkerLayers(truckCount: number): LayerSpecification[] {
  const isDense = truckCount > DENSE_TRUCK_COUNT;
  /** Below zoom 7, the markers of a dense map shrink to reduce overlap. */
  const interpolateTruckSize = (
    size: Record<'dense' | 'normal' | 'selected', number>,
  ): ExpressionSpecification => [
    'interpolate',
    ['linear'],
    ['zoom'],
    2,
    ['case', IS_SELECTED, size.selected, isDense ? size.dense / 3 : size.normal],
    4,
    ['case', IS_SELECTED, size.selected, isDense ? size.dense : size.normal],
    7,
    ['case', IS_SELECTED, size.selected, size.normal],
  ];
  return [
    {
      id: 'truck-halos',
      source: 'trucks',
      type: 'circle',
      paint: {
        'circle-color': ['get', 'color'],
        'circle-opacity': ['case', IS_SELECTED, 0.35, 0.2],
        'circle-radius': interpolateTruckSize({ dense: 0, normal: 21, selected: 28 }),
      },
    },
    markers('stops'),
    markers('trucks', {
      ...(isDense && { 'icon-image': DENSE_TRUCK_IMAGE }),
      'icon-size': interpolateTruckSize({ dense: 0.5, normal: 1, selected: 1.25 }),
    }),
    markers('pin', { 'icon-anchor': 'bottom' }),
  ];
}

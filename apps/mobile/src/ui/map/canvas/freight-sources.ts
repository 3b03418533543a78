import type { Coordinates } from '@wayload/core';
import type { Feature, GeoJsonProperties } from 'geojson';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import type { MapContent, MapStop, MapTruck, TruckTone } from '../map-content';
import { markerColors } from '../map-tokens';
import { markerId } from './marker-images';

/** Where trucks overlap, the one that needs attention lies on top. */
const STACKING: Record<TruckTone | 'selected', number> = {
  moving: 0,
  silent: 1,
  late: 2,
  selected: 3,
};

function source(features: Feature[]): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

function point({ lat, lng }: Coordinates, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties };
}

function line(positions: readonly Coordinates[]): Feature[] {
  if (positions.length < 2) return [];
  const coordinates = positions.map(({ lat, lng }) => [lng, lat]);
  return [{ type: 'Feature', geometry: { type: 'LineString', coordinates }, properties: {} }];
}

function stopPoint(stop: MapStop, index: number): Feature {
  const { kind, number = index + 1, done = false } = stop;
  // Of several stops in one place, the next one to be served lies on top.
  const stacking = done ? 0 : 1 / number;
  return point(stop, { image: markerId({ shape: 'stop', kind, number, done }), stacking });
}

function truckPoint(truck: MapTruck, selected: boolean): Feature {
  const { id, tone, lat, lng } = truck;
  return point(truck, {
    id,
    lat,
    lng,
    selected,
    image: markerId({ shape: 'truck', tone }),
    dotImage: markerId({ shape: 'dot', tone }),
    color: markerColors[tone],
    stacking: STACKING[selected ? 'selected' : tone],
  });
}

export function freightSources(content: MapContent): Record<string, GeoJSONSourceSpecification> {
  const { stops = [], trail = [], onward = [], trucks = [], selectedTruckId, pin } = content;
  return {
    trail: source(line(trail)),
    onward: source(line(onward)),
    stops: source(stops.map(stopPoint)),
    trucks: source(trucks.map((truck) => truckPoint(truck, truck.id === selectedTruckId))),
    pin: source(pin ? [point(pin, { image: markerId({ shape: 'pin' }), stacking: 0 })] : []),
  };
}

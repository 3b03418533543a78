import type { Coordinates } from '@wayload/core';
import { minBy } from 'es-toolkit';
import type { LngLat, MapLibreMap, Point } from 'maplibre-gl';
import { useEffect } from 'react';
import type { MapActions } from '../map-content';
import { drawnTrucks } from './drawn';

/** Widens even the smallest truck marker to a 44-point target. */
const REACH = 15;

function findNearestTruckId(map: MapLibreMap, { x, y }: Point): string | undefined {
  const nearbyTrucks = drawnTrucks(map, [
    [x - REACH, y - REACH],
    [x + REACH, y + REACH],
  ]);
  return minBy(nearbyTrucks, (truck) => Math.hypot(truck.x - x, truck.y - y))?.id;
}

/** Four decimals are about ten metres, which is finer than anyone can point on this map. */
function approximate(position: LngLat): Coordinates {
  const { lat, lng } = position.wrap();
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

export function useMapActions(
  map: MapLibreMap | undefined,
  { onPick, onTruckPress }: MapActions,
): void {
  useEffect(() => {
    if (!map || !onTruckPress) return;
    const click = map.on('click', ({ point }) => {
      const truckId = findNearestTruckId(map, point);
      if (truckId) onTruckPress(truckId);
    });
    const hover = map.on('mousemove', ({ point }) => {
      map.getCanvas().style.cursor =
        !map.isMoving() && findNearestTruckId(map, point) ? 'pointer' : '';
    });
    return () => {
      click.unsubscribe();
      hover.unsubscribe();
    };
  }, [map, onTruckPress]);

  useEffect(() => {
    if (!map || !onPick) return;
    const canvas = map.getCanvas();
    const click = map.on('click', ({ lngLat }) => onPick(approximate(lngLat)));
    const pickCentre = (event: KeyboardEvent): void => {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      onPick(approximate(map.getCenter()));
    };
    canvas.addEventListener('keydown', pickCentre);
    return () => {
      click.unsubscribe();
      canvas.removeEventListener('keydown', pickCentre);
    };
  }, [map, onPick]);
}

import type { MapLibreMap, PointLike } from 'maplibre-gl';
import type { MapTruck } from '../map-content';

/** `x` and `y` are pixels from the map's top left corner. */
type DrawnTruck = Omit<MapTruck, 'tone'> & { x: number; y: number };

export function drawnTrucks(map: MapLibreMap, box?: [PointLike, PointLike]): DrawnTruck[] {
  return map.queryRenderedFeatures(box, { layers: ['trucks'] }).map(({ properties }) => {
    const { id, lat, lng } = properties as MapTruck;
    const { x, y } = map.project({ lat, lng }).round();
    return { id, lat, lng, x, y };
  });
}

function drawnTowns(map: MapLibreMap): string[] {
  const labels = map.queryRenderedFeatures({ layers: ['world-towns', 'europe-towns'] });
  return labels.map(({ properties }) => String(properties.name));
}

/** A canvas is opaque to whatever reads the page, so its frame says what was really drawn. */
export function reflectDrawing(map: MapLibreMap, frame: HTMLElement): void {
  const markBusy = (): void => frame.setAttribute('aria-busy', 'true');
  markBusy();
  map.on('dataloading', markBusy);
  map.on('movestart', markBusy);
  map.on('idle', () => {
    frame.dataset.towns = drawnTowns(map).join(', ');
    frame.dataset.trucks = JSON.stringify(drawnTrucks(map));
    frame.setAttribute('aria-busy', 'false');
  });
}

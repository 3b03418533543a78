import type { MapLibreMap } from 'maplibre-gl';

/** A map that never got its tiles has failed. One that has a picture keeps it, and mends it later. */
export function handleTileErrors(map: MapLibreMap, onFailure: () => void): void {
  let hasPicture = false;
  // Only a new style asks for failed vector tiles again: `refreshTiles` leaves them loading.
  const refetch = (): void => void map.setStyle(map.getStyle(), { diff: false });

  map.on('load', () => (hasPicture = true));
  map.on('error', () => {
    if (hasPicture) window.addEventListener('online', refetch, { once: true });
    else onFailure();
  });
  map.on('remove', () => window.removeEventListener('online', refetch));
}

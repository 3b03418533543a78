export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** (0, 0) is what a receiver without a fix, or an empty cell, turns into. */
export function isNullIsland({ lat, lng }: Coordinates): boolean {
  return lat === 0 && lng === 0;
}

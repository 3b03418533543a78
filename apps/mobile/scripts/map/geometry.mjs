import { createRequire } from 'node:module';

export const readDataset = createRequire(import.meta.url);

export function shape(type, coordinates, properties = {}) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

export const point = (position, properties) => shape('Point', position, properties);

/** Lets a line run on past 180°, where the data jumps to the other edge of the world. */
export function unwrap(line) {
  let previous = line[0][0];
  const continuous = line.map(([lng, lat]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
  const overhangsWest = continuous.some(([lng]) => lng < -180);
  return overhangsWest ? continuous.map(([lng, lat]) => [lng + 360, lat]) : continuous;
}

import { mapValues, pickBy, range } from 'es-toolkit';
import GeoJSONVT from 'geojson-vt';
import vtPbf from 'vt-pbf';

const column = (lng, z) => Math.floor(((lng + 180) / 360) * 2 ** z);
const row = (lat, z) =>
  Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z);

function* addresses({ bounds: [west, south, east, north], minzoom, maxzoom }) {
  for (const z of range(minzoom, maxzoom + 1)) {
    for (const x of range(column(west, z), column(east, z) + 1)) {
      for (const y of range(row(north, z), row(south, z) + 1)) yield { z, x, y };
    }
  }
}

/** Cuts layers of GeoJSON features into the vector tiles that cover a region. */
export function cutTiles(region, layers) {
  const indexes = mapValues(
    layers,
    (features) => new GeoJSONVT({ type: 'FeatureCollection', features }, { tolerance: 4 }),
  );
  return Array.from(addresses(region), ({ z, x, y }) => {
    // The deepest tiles are magnified for every closer view, so they hold all the labels.
    const isDue = ({ tags }) => z === region.maxzoom || (tags?.minZoom ?? 0) <= z;
    const cut = mapValues(indexes, (index) => ({
      features: index.getTile(z, x, y)?.features.filter(isDue) ?? [],
    }));
    const filled = pickBy(cut, (layer) => layer.features.length > 0);
    return { z, x, y, data: vtPbf.fromGeojsonVt(filled, { version: 2 }) };
  });
}

import { mkdirSync, writeFileSync, readFileSync } from 'node:fs';
import { packArchive } from './archive.mjs';
import { borders, countries, land } from './countries.mjs';
import { readDataset } from './geometry.mjs';
import { cutTiles } from './tiles.mjs';
import { europeTowns, worldTowns } from './towns.mjs';
import { lakes, rivers, sea } from './waters.mjs';

const OUTPUT = new URL('../../assets/map/', import.meta.url);
const coverage = readDataset('../../src/ui/map/coverage.json');

const ground = { sea, land, lakes, rivers, borders };
const archive = packArchive(
  [
    ...cutTiles(coverage.world, { ...ground, countries, towns: worldTowns }),
    ...cutTiles(coverage.europe, { ...ground, towns: europeTowns }),
  ],
  { attribution: 'Natural Earth (public domain), GeoNames (CC BY 4.0)' },
);
const worker = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));

const files = {
  'tiles.pmtiles': archive,
  'tiles.inline.json': JSON.stringify(archive.toString('base64')),
  'worker.inline.json': JSON.stringify(readFileSync(worker, 'utf8')),
};

mkdirSync(OUTPUT, { recursive: true });
for (const [name, content] of Object.entries(files)) writeFileSync(new URL(name, OUTPUT), content);
console.log(`Built the map: ${(archive.length / 1e6).toFixed(1)} MB of tiles.`);

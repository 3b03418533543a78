// Writes PMTiles version 3. The pmtiles package only reads the format.
import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';
import { sortBy } from 'es-toolkit';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
const FIRST_READ_BYTES = 16_384;
const CLUSTERED = 1;
const WORLD_BOUNDS = [-180, -85, 180, 85];

const varint = (n) => (n < 0x80 ? [n] : [(n & 0x7f) | 0x80, ...varint(n >>> 7)]);

function directory(entries) {
  const idSteps = entries.map((entry, i) => entry.id - (entries[i - 1]?.id ?? 0));
  const runLengths = entries.map(() => 1);
  const sizes = entries.map((entry) => entry.data.length);
  // An offset is stored plus one, and zero means "straight after the previous tile".
  const offsets = entries.map((_, i) => (i === 0 ? 1 : 0));
  const numbers = [entries.length, ...idSteps, ...runLengths, ...sizes, ...offsets];
  return gzipSync(Buffer.from(numbers.flatMap(varint)));
}

function header(sections, entries) {
  const bytes = Buffer.alloc(HEADER_BYTES);
  bytes.write('PMTiles\x03');
  let end = HEADER_BYTES;
  const extents = sections.flatMap(({ length }) => [(end += length) - length, length]);
  const counts = Array(3).fill(entries.length);
  [...extents, ...counts].forEach((n, i) => bytes.writeBigUInt64LE(BigInt(n), 8 + 8 * i));
  const zooms = [entries[0].z, entries.at(-1).z];
  bytes.set([CLUSTERED, Compression.Gzip, Compression.Gzip, TileType.Mvt, ...zooms], 96);
  WORLD_BOUNDS.forEach((degrees, i) => bytes.writeInt32LE(degrees * 1e7, 102 + 4 * i));
  return bytes;
}

export function packArchive(tiles, metadata) {
  const entries = sortBy(
    tiles.map(({ z, x, y, data }) => ({ id: zxyToTileId(z, x, y), z, data: gzipSync(data) })),
    ['id'],
  );
  const root = directory(entries);
  assert(HEADER_BYTES + root.length <= FIRST_READ_BYTES, 'Too many tiles for one directory.');
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map((entry) => entry.data));
  const sections = [root, gzipSync(JSON.stringify(metadata)), leafDirectories, tileData];
  return Buffer.concat([header(sections, entries), ...sections]);
}

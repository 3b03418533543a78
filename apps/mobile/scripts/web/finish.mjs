// Makes Expo's browser export ready to serve.
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import zopfli from '@gfx/zopfli';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const DIST = path.join(import.meta.dirname, '../../dist');
const SOURCE_MAPS = path.join(import.meta.dirname, '../../.expo/source-maps');

// The two levels above this one take over ten times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const indexHtml = await readFile(path.join(DIST, 'index.html'), 'utf8');

async function exportedFiles(pattern) {
  const names = await readdir(DIST, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => path.join(DIST, name));
}

async function setSourceMapsAside() {
  await rm(SOURCE_MAPS, { recursive: true, force: true });
  await mkdir(SOURCE_MAPS, { recursive: true });
  for (const map of await exportedFiles(/\.map$/))
    await rename(map, path.join(SOURCE_MAPS, path.basename(map)));
}

async function buildServiceWorker() {
  const { manifestEntries } = await getManifest({
    globDirectory: DIST,
    globPatterns: ['**/*'],
    // The map reads its archive in byte ranges, a few kilobytes at a time.
    globIgnores: ['**/*.pmtiles', 'metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  const lazyChunks = manifestEntries
    .map(({ url }) => `/${url}`)
    .filter((url) => url.startsWith('/_expo/') && !indexHtml.includes(url));

  await build({
    entryPoints: [path.join(import.meta.dirname, 'service-worker.mjs')],
    outdir: DIST,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries), LAZY_CHUNKS: JSON.stringify(lazyChunks) },
  });
}

async function compressFile(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, BROTLI));
  // Zopfli's output is 3% smaller but takes seconds, so only the files that the page links get it.
  const gzipped = indexHtml.includes(path.basename(file))
    ? await zopfli.gzipAsync(content, { numiterations: 1 })
    : await promisify(zlib.gzip)(content, { level: 9 });
  await writeFile(`${file}.gz`, gzipped);
}

await setSourceMapsAside();
await buildServiceWorker();
await Promise.all((await exportedFiles(/\.(js|css|ttf|svg|ico)$/)).map(compressFile));

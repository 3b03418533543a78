import { build } from 'esbuild';
import { dependencies } from '../package.json';

await build({
  entryPoints: { main: 'src/main.ts', 'workbook-worker': 'src/imports/workbook-worker.js' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Node keeps the source map in memory, and stack traces need only its positions.
  sourcesContent: false,
  // Core is TypeScript source, which Node cannot load, so it alone goes into the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@wayload/core'),
});

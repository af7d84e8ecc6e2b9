import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

/** Programs, workers and child processes. Each is bundled to `dist/<basename>.js`. */
const ENTRY_POINTS = [
  'src/main.ts',
  'src/migrate.ts',
  'src/importProducts.ts',
  'src/evaluateReceipts.ts',
  // Loaded at run time by path.
  'src/auth/passwordWorker.js',
  'src/ocr/ocrProcess.ts',
  'src/receipts/parserProcess.ts',
  'src/transfer/import/importProcess.ts',
];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ENTRY_POINTS,
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  // Ignores the `paths` of tsconfig.json: dist/ resolves every package from this node_modules.
  tsconfigRaw: {},
  sourcemap: true,
  logLevel: 'info',
});
await cp('src/receipts/naming/model/titles', 'dist/titles', { recursive: true });

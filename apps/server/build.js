import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// Core is TypeScript source, so it goes into the bundle. Libraries are loaded from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  external: Object.keys(dependencies).filter((name) => name !== '@pfs/core'),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
});

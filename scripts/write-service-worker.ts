import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const [exportDir = 'dist'] = process.argv.slice(2);

/** Many megabytes each, so they are kept once used and never fetched ahead. */
const ENGINES = ['**/litert_*.wasm', '**/canvaskit-wasm/**'];

await generateSW({
  swDest: join(exportDir, 'service-worker.js'),
  globDirectory: exportDir,
  globPatterns: ['**/*.{html,ico,css,js,mjs,txt,wasm,ttf,wav}'],
  globIgnores: ENGINES,
  maximumFileSizeToCacheInBytes: 4_000_000,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  runtimeCaching: [
    {
      urlPattern: /\.(wasm|onnx)$/,
      handler: 'CacheFirst',
      options: { cacheName: 'engines', expiration: { maxEntries: 12 } },
    },
  ],
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

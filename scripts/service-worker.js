// Writes the service worker that lets the web build in the given folder run without its host.
const path = require('node:path');
const { generateSW } = require('workbox-build');
const { fail } = require('./lib/run');

const [folder] = process.argv.slice(2);

// A host answers for a missing file with index.html, which must not be kept as a font.
const onlyFonts = {
  cacheWillUpdate: async ({ response }) =>
    response.ok && !response.headers.get('content-type')?.includes('html') ? response : null,
};

generateSW({
  swDest: path.join(folder, 'service-worker.js'),
  globDirectory: folder,
  globPatterns: ['**/*'],
  globIgnores: ['fonts/noto-*', 'metadata.json'],
  maximumFileSizeToCacheInBytes: 20e6,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: 'index.html',
  runtimeCaching: [
    { urlPattern: /\/fonts\/noto-/, handler: 'CacheFirst', options: { cacheName: 'fonts', plugins: [onlyFonts] } },
  ],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
}).then(({ warnings }) => warnings.length > 0 && fail(warnings.join('\n')));

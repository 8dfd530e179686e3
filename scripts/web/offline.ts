/** Writes the service worker that opens the app with no network. */
import path from 'node:path';

import { generateSW } from 'workbox-build';

export async function writeServiceWorker(dist: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(dist, 'sw.js'),
    globDirectory: dist,
    globPatterns: ['*.{html,png,webmanifest}', '_expo/**/*.{js,css}', 'assets/**/fonts/**/*'],
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
    runtimeCaching: [
      { urlPattern: /\/assets\//, handler: 'CacheFirst', options: { cacheName: 'assets' } },
    ],
    navigateFallback: '/index.html',
    // The server draws these itself.
    navigateFallbackDenylist: [/^\/(f|images)\//, /^\/health$/],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}

import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts` (rules, stores, server). Jest runs `*.test.tsx` (screens, phone code).
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,server,dev,scripts,test}/**/*.test.ts'],
    setupFiles: ['test/unit-setup.ts'],
    // Loading the server and the store anew for each file would take longer than their tests.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

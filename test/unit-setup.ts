import { afterAll, vi } from 'vitest';

// The store makes ids with expo-crypto, which loads React Native.
vi.mock('expo-crypto', () => import('node:crypto'));

// The next file runs in the same process.
afterAll(() => void vi.useRealTimers().unstubAllGlobals().unstubAllEnvs());

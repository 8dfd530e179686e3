import { vi } from 'vitest';

// The store makes ids with expo-crypto, which loads React Native.
vi.mock('expo-crypto', () => import('node:crypto'));

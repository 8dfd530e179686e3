// Lets Expo load the TypeScript files that this one imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { identity } from '../plugins/identity';

/** This project only serves code. The native app is built from the configuration in the root. */
export default function appConfig(): ExpoConfig {
  return { ...identity(), plugins: [['expo-router', { sitemap: false }]] };
}

/** What a build and the development project in dev/, whose code it loads, must agree on. */
import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { APP_NAMES } from './words';

export const APP_ID = process.env.APP_ID || 'app.majung';
export const MAP_KEY = process.env.GOOGLE_MAPS_API_KEY;

export function identity(): ExpoConfig {
  const build = Number(process.env.BUILD_NUMBER || 1);
  return {
    name: APP_NAMES.en,
    slug: 'majung',
    scheme: 'majung',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(build),
      appleTeamId: process.env.APPLE_TEAM_ID,
    },
    android: { package: APP_ID, versionCode: build },
    web: { bundler: 'metro', output: 'single' },
    experiments: { reactCompiler: true },
    extra: { hasMapKey: Boolean(MAP_KEY) },
  };
}

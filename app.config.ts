import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Majung',
  slug: 'majung',
  version: '1.0.0',
  scheme: 'majung',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: 'app.majung', infoPlist: { RCTAsyncStorageExcludeFromBackup: false } },
  android: { package: 'app.majung' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }]],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;

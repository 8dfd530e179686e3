// Lets Expo load the TypeScript files that this one imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withPhoneBackup } from './plugins/backup';
import { withPermissions } from './plugins/permissions';
import { withHomeWidgets } from './plugins/widgets';
import { androidWidgetStrings, APP_NAMES, PERMISSION_TEXTS } from './plugins/words';
import { PALETTES } from './src/constants/tokens';
import { LANGUAGES } from './src/lib/words/define';

const { day, night } = PALETTES;
const image = (name: string): string => `./assets/images/${name}.png`;

/** docs/phones.md describes the settings. */
export default function appConfig({ config: base }: { config: Partial<ExpoConfig> }): ExpoConfig {
  const appId = process.env.APP_ID || 'app.majung';
  const build = Number(process.env.BUILD_NUMBER || 1);
  const mapKey = process.env.GOOGLE_MAPS_API_KEY;

  const config: ExpoConfig = {
    ...base,
    name: APP_NAMES.en,
    slug: 'majung',
    scheme: 'majung',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android', 'web'],
    icon: image('icon'),
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        {
          ios: { CFBundleDisplayName: APP_NAMES[language], ...PERMISSION_TEXTS[language] },
          android: { app_name: APP_NAMES[language], ...androidWidgetStrings(language) },
        },
      ])
    ),
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(build),
      appleTeamId: process.env.APPLE_TEAM_ID,
    },
    android: {
      package: appId,
      versionCode: build,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: image('adaptive-foreground'),
        backgroundImage: image('adaptive-background'),
        monochromeImage: image('adaptive-monochrome'),
      },
    },
    web: { bundler: 'metro', output: 'single', favicon: image('favicon') },
    plugins: [
      ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: image('splash'),
          imageWidth: 148,
          backgroundColor: day.page,
          dark: { image: image('splash'), backgroundColor: night.page },
        },
      ],
      ['expo-notifications', { icon: image('notification'), color: day.accent }],
      ['expo-localization', { supportedLocales: [...LANGUAGES], supportsRTL: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { hasMapKey: Boolean(mapKey) },
  };
  return withHomeWidgets(withPhoneBackup(withPermissions(config)), appId);
}

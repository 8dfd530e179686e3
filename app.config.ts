// Lets Expo load the TypeScript files that this one imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

import { withPhoneBackup } from './plugins/backup';
import { APP_ID, identity, MAP_KEY } from './plugins/identity';
import { withServerLinks } from './plugins/links';
import { withPermissions } from './plugins/permissions';
import { withPrivacyManifests } from './plugins/privacy';
import { withScenes } from './plugins/scenes';
import { withHomeWidgets } from './plugins/widgets';
import { androidWidgetStrings, APP_NAMES, PERMISSION_TEXTS } from './plugins/words';
import { PALETTES } from './src/constants/tokens';
import { LANGUAGES } from './src/lib/words/define';

const { day, night } = PALETTES;
const image = (name: string): string => `./assets/images/${name}.png`;

/** docs/phones.md describes the settings. */
export default function appConfig({ config: base }: { config: Partial<ExpoConfig> }): ExpoConfig {
  const shared = identity();
  const config: ExpoConfig = {
    ...base,
    ...shared,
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
    android: {
      ...shared.android,
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: image('adaptive-foreground'),
        backgroundImage: image('adaptive-background'),
        monochromeImage: image('adaptive-monochrome'),
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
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
      ['react-native-maps', { androidGoogleMapsApiKey: MAP_KEY }],
    ],
    experiments: { ...shared.experiments, typedRoutes: true },
  };
  return withPlugins(config, [
    withPermissions,
    withPhoneBackup,
    withScenes,
    withServerLinks,
    withPrivacyManifests,
    [withHomeWidgets, APP_ID],
  ]);
}

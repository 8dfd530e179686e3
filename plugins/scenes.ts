/** Adopts the scene life cycle, without which an app built for iOS 27 stops at launch. */
import { type ConfigPlugin, withAppDelegate, withPlugins } from 'expo/config-plugins';

const ANCHOR = '    reactNativeFactory = factory\n';

// Expo starts the app's JavaScript when a scene connects. iOS connects none when it launches the
// app for a background task, which would then wait until it expired. In a development build the
// launcher decides what starts.
const START_WITHOUT_SCENE = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }
#endif
`;

const withBackgroundStart: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START_WITHOUT_SCENE)) return mod;
    if (!contents.includes(ANCHOR)) throw new Error('AppDelegate.swift sets no reactNativeFactory');
    mod.modResults.contents = contents.replace(ANCHOR, ANCHOR + START_WITHOUT_SCENE);
    return mod;
  });

export const withScenes: ConfigPlugin = (config) =>
  withPlugins(config, [
    withBackgroundStart,
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ]);

/** Asks for what the app uses, and takes out what its libraries would ask for besides. */
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

import { MESSENGERS } from '../src/lib/links/apps';
import { PERMISSION_TEXTS } from './words';

const UNUSED = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // From the Maven libraries under ours: WorkManager, Firebase and the install referrer.
  'android.permission.FOREGROUND_SERVICE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // From ShortcutBadger, under expo-notifications. The app puts no count on its icon.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const withAndroidAccess: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    // From Android 11, saving to the gallery needs no permission.
    for (const { $ } of manifest['uses-permission'] ?? []) {
      if ($['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE')) {
        Object.assign($, { 'android:maxSdkVersion': '29' });
      }
    }
    // An app that is not named here looks uninstalled.
    manifest.queries[0]!.package = Object.values(MESSENGERS).map(({ androidPackage }) => ({
      $: { 'android:name': androidPackage },
    }));
    return mod;
  });

/** Every notification is raised on the phone itself. */
const withoutApplePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutUnusedModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });

const texts = PERMISSION_TEXTS.en;
const faceIDPermission = texts.NSFaceIDUsageDescription;
const microphonePermission = texts.NSMicrophoneUsageDescription;
const photosPermission = texts.NSPhotoLibraryUsageDescription;

/** Apply it before any other plugin: the first one applied is the last to edit a file. */
export const withPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidAccess,
    withoutApplePush,
    withoutUnusedModes,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      { photosPermission, microphonePermission, cameraPermission: texts.NSCameraUsageDescription },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: texts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: texts.NSMotionUsageDescription,
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    // Its own backup rules would leave out everything but shared preferences: see backup.ts.
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    'expo-background-task',
  ]);

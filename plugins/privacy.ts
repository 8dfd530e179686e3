/** Apple's privacy manifests. The app and the widget extension each need their own. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

const EXTENSION = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/** Both link React Native, and they share the widgets' timelines through the app group. */
const API_REASONS = Object.entries({
  NSPrivacyAccessedAPICategoryUserDefaults: ['1C8F.1', 'CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
});

/** What the server keeps for an account, as the privacy policy lists it. */
const COLLECTED = [
  'Name',
  'EmailAddress',
  'UserID',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'GameplayContent',
  'OtherUserContent',
  // Who is linked to whom. The address book is never read.
  'Contacts',
  // Savings choices.
  'OtherFinancialInfo',
  // Likes, saved posts and what has been read.
  'ProductInteraction',
  // Service details and birthdays.
  'OtherDataTypes',
];

const withAppManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: API_REASONS.map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: api,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
});

function extensionManifest(): string {
  const apis = API_REASONS.map(
    ([api, reasons]) => `
    <dict>
      <key>NSPrivacyAccessedAPIType</key><string>${api}</string>
      <key>NSPrivacyAccessedAPITypeReasons</key>
      <array>${reasons.map((reason) => `<string>${reason}</string>`).join('')}</array>
    </dict>`
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
  <key>NSPrivacyTracking</key><false/>
  <key>NSPrivacyAccessedAPITypes</key>
  <array>${apis.join('')}
  </array>
</dict>
</plist>
`;
}

const withExtensionManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    writeFileSync(
      path.join(mod.modRequest.platformProjectRoot, EXTENSION, MANIFEST),
      extensionManifest()
    );
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST,
      groupName: EXTENSION,
      isBuildFile: true,
      project,
      targetUuid: IOSConfig.Target.findNativeTargetByName(project, EXTENSION)[0],
    });
    return mod;
  });

/** Apply it before the widgets' plugin, so that it edits the project after that has. */
export const withPrivacyManifests: ConfigPlugin = (config) =>
  withExtensionManifest(withAppManifest(config));

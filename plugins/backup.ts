/**
 * Lets the phone's own backup carry the saved state to a new phone.
 *
 * Android's rules name all that goes, so secure-store's data, which no other phone could decrypt,
 * stays out. Its cloud backup stops altogether past 25 MB, so photos and recordings go only in a
 * transfer from phone to phone.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** Up from 6, and still within what the cloud backup takes. */
const STORAGE_MB = 24;

const STATE = '<include domain="database" path="RKStorage"/>';
const media = (flags = ''): string => `<include domain="file" path="media"${flags}/>`;

const RULE_FILES = {
  // Android 8 and older reject a rule that has flags.
  'xml/backup_rules.xml': `<full-backup-content>${STATE}</full-backup-content>`,
  'xml-v28/backup_rules.xml': `<full-backup-content>${STATE}${media(' requireFlags="deviceToDeviceTransfer"')}</full-backup-content>`,
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${STATE}</cloud-backup>
  <device-transfer>${STATE}${media()}</device-transfer>
</data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, rules] of Object.entries(RULE_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', String(STORAGE_MB));
    return mod;
  });

const withIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

export const withPhoneBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleFiles, withRulesInManifest, withStorageSize, withIosBackup]);

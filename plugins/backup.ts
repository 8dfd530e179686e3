/**
 * Lets the phone's own backup carry the saved state to a new phone.
 *
 * Android's rules name all that goes, so secure-store's data, which no other phone could decrypt,
 * stays out. Its cloud backup stops altogether past 25 MB, so photos, recordings and letters go
 * only in a transfer from phone to phone. The vault's key goes in a transfer, and in a backup that
 * is encrypted end to end.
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

import { ANDROID_KEY_FILE } from '../src/device/vault/types';

/** Up from 6, and still within what the cloud backup takes. */
const STORAGE_MB = 24;

const STATE = '<include domain="database" path="RKStorage"/>';
const include = (file: string, flag?: string): string =>
  `<include domain="file" path="${file}"${flag ? ` requireFlags="${flag}"` : ''}/>`;
const KEY = include(ANDROID_KEY_FILE);

const RULE_FILES = {
  // Android 8 and older reject a rule that has flags, and encrypt no backup end to end.
  'xml/backup_rules.xml': `<full-backup-content>${STATE}</full-backup-content>`,
  'xml-v28/backup_rules.xml': `<full-backup-content>
  ${STATE}
  ${include(ANDROID_KEY_FILE, 'clientSideEncryption')}
  ${include(ANDROID_KEY_FILE, 'deviceToDeviceTransfer')}
  ${include('media', 'deviceToDeviceTransfer')}
  ${include('letters', 'deviceToDeviceTransfer')}
</full-backup-content>`,
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${STATE}${KEY}</cloud-backup>
  <device-transfer>${STATE}${KEY}${include('media')}${include('letters')}</device-transfer>
</data-extraction-rules>`,
};

const AGENT = 'KeyGuardAgent';

// From Android 12 the rules can demand encryption only of the whole backup, which would leave a
// phone without a screen lock with none. This agent holds back the key alone.
const agentSource = (appId: string): string => `package ${appId}

import android.app.backup.BackupAgent
import android.app.backup.BackupAgentHelper
import android.app.backup.FullBackupDataOutput
import android.os.Build

class ${AGENT} : BackupAgentHelper() {
  override fun onFullBackup(data: FullBackupDataOutput) {
    if (isUnseenByCloud(data)) {
      super.onFullBackup(data)
      return
    }
    for (name in listOf("RKStorage", "RKStorage-journal", "RKStorage-wal")) {
      val file = getDatabasePath(name)
      if (file.exists()) fullBackupFile(file, data)
    }
  }

  private fun isUnseenByCloud(data: FullBackupDataOutput): Boolean {
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.P) return false
    val unseen =
      BackupAgent.FLAG_CLIENT_SIDE_ENCRYPTION_ENABLED or BackupAgent.FLAG_DEVICE_TO_DEVICE_TRANSFER
    return (data.transportFlags and unseen) != 0
  }
}
`;

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      function write(name: string, text: string): void {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/main', name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, text);
      }
      for (const [name, rules] of Object.entries(RULE_FILES)) {
        write(`res/${name}`, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      const appId = mod.android!.package!;
      write(`java/${appId.replaceAll('.', '/')}/${AGENT}.kt`, agentSource(appId));
      return mod;
    },
  ]);

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:backupAgent': `.${AGENT}`,
      'android:fullBackupOnly': 'true',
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

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** docs/phones.md says what each is for. */
const USED = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** What is left once the build has merged the packages' manifests into the app's. */
async function mergedPermissions(appManifest: string): Promise<string[]> {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const files = Object.keys(packages)
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file));
  const tags = [appManifest, ...files].flatMap(
    (file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]*>/g) ?? []
  );
  const nameIn = (tag: string): string => /android:name="(.*?)"/.exec(tag)![1]!;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
}

export async function checkAndroid(folder: string, appId: string, host: string): Promise<void> {
  const resource = (name: string): string =>
    readFileSync(path.join(folder, 'res', `${name.replace('@', '')}.xml`), 'utf8');
  const manifest = path.join(folder, 'AndroidManifest.xml');
  const {
    $: app,
    activity = [],
    receiver = [],
  } = getMainApplicationOrThrow(await readAndroidManifestAsync(manifest));

  const widgets = receiver
    .map((each) => JSON.stringify(each))
    .filter((each) => each.includes('APPWIDGET_UPDATE'));
  assert.equal(widgets.length, 6);
  for (const widget of widgets) {
    const provider = resource(/@xml\/\w+/.exec(widget)![0]);
    assert.match(provider, /updatePeriodMillis="1800000"/);
    const names = (widget + provider).match(/(?<=@string\/)\w+/g) ?? [];
    assert.equal(names.length, 2, 'A widget has a label and a description');
    for (const name of names) {
      assert.match(resource('values/strings'), new RegExp(`name="${name}">\\w`));
      assert.match(resource('values-b+ko/strings'), new RegExp(`name="${name}">"[가-힣]`));
    }
  }

  assert.deepEqual(await mergedPermissions(manifest), USED);
  assert.equal(app['android:usesCleartextTraffic'], undefined);

  assert.equal(app['android:allowBackup'], 'true');
  for (const rules of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    assert.match(resource(app[rules]!), /<include domain="database" path="RKStorage"\/>/);
    assert.doesNotMatch(resource(app[rules]!), /sharedpref/);
  }

  // The vault's key travels, but only where the cloud cannot read it.
  assert.doesNotMatch(resource('xml/backup_rules'), /vault\.key/);
  assert.deepEqual(resource('xml-v28/backup_rules').match(/(?<=vault\.key")[^/]*/g), [
    ' requireFlags="clientSideEncryption"',
    ' requireFlags="deviceToDeviceTransfer"',
  ]);
  assert.equal(resource('xml/data_extraction_rules').match(/vault\.key/g)?.length, 2);
  assert.equal(app['android:fullBackupOnly'], 'true');
  const agent = `java/${(appId + app['android:backupAgent']).replaceAll('.', '/')}.kt`;
  assert.match(
    readFileSync(path.join(folder, agent), 'utf8'),
    /FLAG_CLIENT_SIDE_ENCRYPTION_ENABLED/
  );

  const links = activity
    .flatMap((each) => each['intent-filter'] ?? [])
    .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($).join(' ')));
  assert.deepEqual(
    links,
    ['/join', '/follow', `/f/${'.'.repeat(22)}`].map((link) => `https ${host} ${link}`)
  );
}

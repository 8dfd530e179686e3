import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { galleryWords } from '../../plugins/words';
import { NATIVE_NAMES, WIDGET_STYLES } from '../../src/lib/widgets/styles';

/** The App Store wants a reason for every such API that is linked, whether or not it is called. */
const LINKED = [
  'Camera',
  'FaceID',
  'LocationWhenInUse',
  'Microphone',
  'Motion',
  'PhotoLibraryAdd',
  'PhotoLibrary',
];
/** The development client's. A build phase takes it out of a release. */
const DEBUG_ONLY = 'NSLocalNetworkUsageDescription';

const all = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1]!);
const keysOf = (plist: string): string[] => all(plist, /<key>(.*?)<\/key>/g);

/** The strings under a key of a property list, whether it holds one or an array of them. */
function stringsAt(plist: string, key: string): string[] {
  const value = new RegExp(`<key>${key}</key>\\s*<(array|string)>.*?</\\1>`, 's').exec(plist);
  return all(value?.[0] ?? '', /<string>(.*?)<\/string>/g);
}

type Read = (file: string) => string;

function checkScenes(read: Read): void {
  assert.deepEqual(stringsAt(read('Majung/Info.plist'), 'UISceneDelegateClassName'), [
    'EXExpoAppSceneDelegate',
  ]);
  const delegate = read('Majung/AppDelegate.swift');
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame:/);
  assert.match(
    delegate,
    /connectedScenes\.isEmpty {\s+factory\.rootViewFactory\.initializeReactHost/
  );
}

function checkPrivacyManifest(read: Read, target: string): void {
  const manifest = read(`${target}/PrivacyInfo.xcprivacy`);
  const defaults = manifest.slice(manifest.indexOf('CategoryUserDefaults'));
  assert.deepEqual(stringsAt(defaults, 'NSPrivacyAccessedAPITypeReasons'), ['1C8F.1', 'CA92.1']);

  const project = read('Majung.xcodeproj/project.pbxproj');
  const nativeTarget = all(project, /isa = PBXNativeTarget;(.*?)};/gs).find((each) =>
    new RegExp(`\\bname = "?${target}"?;`).test(each)
  );
  const [phase] = all(nativeTarget ?? '', /(\w+) \/\* Resources \*\//g);
  const [resources] = all(project, new RegExp(`${phase} /\\* Resources \\*/ = {(.*?)};`, 'gs'));
  assert.equal(resources?.match(/PrivacyInfo\.xcprivacy/g)?.length, 1, `${target} bundles one`);
}

export function checkIos(folder: string, appId: string, host: string): void {
  const read: Read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const info = read('Majung/Info.plist');

  checkScenes(read);

  const bundled = all(read('ExpoWidgetsTarget/index.swift'), /(Majung\w+)\(\)/g);
  assert.equal(bundled.length, 6);
  const { strings } = JSON.parse(read('ExpoWidgetsTarget/Localizable.xcstrings'));
  for (const style of WIDGET_STYLES) {
    const source = read(`ExpoWidgetsTarget/${NATIVE_NAMES[style]}.swift`);
    assert.match(source, /\[\.systemSmall, \.systemMedium, \.accessoryRectangular\]/);
    assert.match(source, /"slot": entry\.configuration\.slot\.rawValue/);
    const english = all(source, /\.(?:configurationDisplayName|description)\("(.*)"\)/g);
    assert.deepEqual(
      english.map((text) => strings[text]?.localizations.ko.stringUnit.value),
      Object.values(galleryWords(style, 'ko'))
    );
  }
  assert.match(read('Majung.xcodeproj/project.pbxproj'), /Localizable\.xcstrings in Resources/);

  for (const target of ['Majung', 'ExpoWidgetsTarget']) {
    const groups = 'com.apple.security.application-groups';
    const entitlements = read(`${target}/${target}.entitlements`);
    const domains = 'com.apple.developer.associated-domains';
    const isApp = target === 'Majung';
    assert.deepEqual(keysOf(entitlements).sort(), isApp ? [domains, groups] : [groups]);
    if (isApp) assert.deepEqual(stringsAt(entitlements, domains), [`applinks:${host}`]);
    checkPrivacyManifest(read, target);
    assert.deepEqual(stringsAt(entitlements, groups), [`group.${appId}`]);
    assert.deepEqual(stringsAt(read(`${target}/Info.plist`), 'ExpoWidgetsAppGroupIdentifier'), [
      `group.${appId}`,
    ]);
  }

  const reasons = LINKED.map((what) => `NS${what}UsageDescription`);
  const asked = keysOf(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_ONLY
  );
  assert.deepEqual(asked.sort(), reasons);
  for (const reason of reasons) {
    const texts = (language: string): string =>
      read(`Majung/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.match(texts('ko'), new RegExp(`${reason} = ".*[가-힣].*";`));
    assert.ok(texts('en').includes(`${reason} = "${stringsAt(info, reason)[0]}";`), reason);
  }
  assert.deepEqual(stringsAt(info, 'UIBackgroundModes'), ['processing']);
  assert.match(info, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
}

/** Declares the widgets to both systems, with their names in both languages. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  type ConfigPlugin,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
} from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import {
  FIRST_FORMS,
  NATIVE_NAMES,
  slotName,
  SLOTS,
  WIDGET_STYLES,
} from '../src/lib/widgets/styles';
import { widgetNames } from '../src/locales/widget-names';
import { androidStringName, androidWidgetStrings, galleryWords } from './words';

const IOS_TARGET = 'ExpoWidgetsTarget';
const CATALOGUE = 'Localizable.xcstrings';
/** The shortest period that Android allows. */
const REDRAW_MS = 30 * 60_000;

const android: WithAndroidWidgetsParams = {
  fonts: ['./assets/fonts/IBMPlexMono_600SemiBold.ttf'],
  widgets: WIDGET_STYLES.map((style) => ({
    name: NATIVE_NAMES[style],
    label: `@string/${androidStringName(style, 'label')}`,
    description: galleryWords(style, 'en').description,
    previewImage: `./assets/images/widget-${style}.png`,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: FIRST_FORMS[style] === 'medium' ? 4 : 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: REDRAW_MS,
  })),
};

/** What "Edit Widget" offers. The library fixes the list when the app is built, so it cannot hold names. */
const slot = {
  title: widgetNames.tables.en.slot,
  type: 'enum',
  values: SLOTS.map((number) => ({ name: String(number), value: slotName(number) })),
  default: slotName(1),
};

const ios = (appId: string): object => ({
  bundleIdentifier: `${appId}.widgets`,
  groupIdentifier: `group.${appId}`,
  widgets: WIDGET_STYLES.map((style) => ({
    name: NATIVE_NAMES[style],
    displayName: galleryWords(style, 'en').label,
    description: galleryWords(style, 'en').description,
    ios: {
      supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
      contentMarginsDisabled: true,
      configuration: { title: galleryWords(style, 'en').label, parameters: { slot } },
    },
  })),
});

/** The library marks descriptions untranslatable and declares no labels. `locales` adds Korean. */
const withAndroidNames: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const { resources } = mod.modResults;
    const own = androidWidgetStrings('en');
    resources.string = [
      ...(resources.string ?? []).filter(({ $ }) => !($.name in own)),
      ...Object.entries(own).map(([name, text]) => ({ $: { name }, _: text })),
    ];
    return mod;
  });

function stringCatalogue(): string {
  const { en, ko } = widgetNames.tables;
  const unit = (value?: string): object => ({ stringUnit: { state: 'translated', value } });
  const strings = ['slot', ...WIDGET_STYLES.flatMap((style) => [style, `${style}.about`])].map(
    (key) => [
      en[key],
      { extractionState: 'manual', localizations: { en: unit(en[key]), ko: unit(ko[key]) } },
    ]
  );
  return JSON.stringify({
    sourceLanguage: 'en',
    strings: Object.fromEntries(strings),
    version: '1.0',
  });
}

/** SwiftUI looks the English names up in the extension's own bundle, which has no resources yet. */
const withIosNames: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    writeFileSync(
      path.join(mod.modRequest.platformProjectRoot, IOS_TARGET, CATALOGUE),
      stringCatalogue()
    );
    if (project.hasFile(CATALOGUE)) return mod;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: CATALOGUE,
      groupName: IOS_TARGET,
      isBuildFile: true,
      project,
      targetUuid,
    });
    project.hasFile(CATALOGUE).lastKnownFileType = 'text.json.xcstrings';
    project.addKnownRegion('ko');
    return mod;
  });

// A plugin edits a file after those listed below it have.
export const withHomeWidgets: ConfigPlugin<string> = (config, appId) =>
  withPlugins(config, [
    withIosNames,
    withAndroidNames,
    ['expo-widgets', ios(appId)],
    ['react-native-android-widget', android],
  ]);

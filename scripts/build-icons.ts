/** `npm run icons` cuts Ionicons down to the icons that the source names. Both files are committed. */
import { readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { filesUnder } from './bundles';

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const quoted = new Set(
  filesUnder('src')
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [])
);
const all: Record<string, number> = JSON.parse(
  readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8')
);
// A tab names its filled icon, and shows the outline while it is not in view.
const used = Object.entries(all).filter(
  ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, ''))
);

void subsetFont(
  readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`),
  String.fromCodePoint(...used.map(([, codePoint]) => codePoint))
).then((font) => {
  writeFileSync('assets/fonts/Ionicons.ttf', font);
  writeFileSync(
    'assets/fonts/Ionicons.json',
    `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`
  );
  console.log(`Kept ${used.length} icons`);
});

import path from 'node:path';
import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';

import { PALETTES } from './src/constants/tokens';

const colors = Object.fromEntries(
  Object.keys(PALETTES.day).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`])
);

// In points, so that a larger text setting grows the text and not the gaps, as on a phone.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ])
);

// Together these would set fifty variables on every element of a page.
const UNUSED_PLUGINS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
  'translate',
  'rotate',
  'skew',
  'scale',
];

export default {
  // Absolute, because the project in dev/ uses this file too.
  content: ['app', 'src/components'].map((folder) => path.join(__dirname, folder, '**/*.{ts,tsx}')),
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types export nothing
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(UNUSED_PLUGINS.map((name) => [name, false])),
  theme: { spacing, extend: { colors } },
} satisfies Config;

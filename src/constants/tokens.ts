/** The design tokens. Tailwind, Paper, the router and the drawings all take them from here. */
export { type Palette, PALETTES, type Scheme, type Tone } from '../lib/colour/palettes';

export type Face = 'plain' | 'strong' | 'prose' | 'digits' | 'strongDigits';

interface TextKind {
  face: Face;
  size: number;
  line: number;
  /** How far the reader's text setting may enlarge text that is large already. */
  maxScale?: number;
}

const kinds = {
  title: { face: 'prose', size: 26, line: 34, maxScale: 1.4 },
  heading: { face: 'prose', size: 20, line: 28, maxScale: 1.6 },
  prose: { face: 'prose', size: 17, line: 25 },
  letter: { face: 'prose', size: 17, line: 32 },
  body: { face: 'plain', size: 15, line: 22 },
  strong: { face: 'strong', size: 15, line: 22 },
  label: { face: 'strong', size: 13, line: 18 },
  caption: { face: 'plain', size: 13, line: 18 },
  tiny: { face: 'strong', size: 11, line: 15, maxScale: 1.4 },
  hero: { face: 'strongDigits', size: 52, line: 58, maxScale: 1 },
  figure: { face: 'strongDigits', size: 22, line: 28, maxScale: 1.3 },
  number: { face: 'strongDigits', size: 15, line: 22 },
  digits: { face: 'digits', size: 13, line: 18 },
} satisfies Record<string, TextKind>;

export type TextKindName = keyof typeof kinds;
export const TEXT_KINDS: Record<TextKindName, TextKind> = kinds;

/** The parent version reads larger. */
export const PARENT_TEXT_SCALE = 1.15;

/** From this window width the app has side navigation and two panes. */
export const DESKTOP_WIDTH = 1024;

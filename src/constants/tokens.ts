/** The design tokens. Tailwind, Paper, the router and the drawings all take them from here. */
const day = {
  page: '#EDEADF',
  card: '#FAF8F1',
  sunk: '#DDD9CA',
  rule: '#B3AD98',
  text: '#1A1C16',
  faint: '#575645',
  accent: '#3B4A26',
  leave: '#8A5200',
  visit: '#1F5580',
  love: '#9A2F4A',
  danger: '#9E2A1B',
};

export type Palette = typeof day;
export type Tone = keyof Palette;
export type Scheme = 'day' | 'night';

export const PALETTES: Record<Scheme, Palette> = {
  day,
  night: {
    page: '#14160F',
    card: '#1F2218',
    sunk: '#33372A',
    rule: '#4B503E',
    text: '#EFEDE0',
    faint: '#B2B29C',
    accent: '#B9CE8A',
    leave: '#E6B566',
    visit: '#8FC0E8',
    love: '#F09AB0',
    danger: '#F5A08F',
  },
};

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

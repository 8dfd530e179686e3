/** The calculator's themes. The notebook has no entry: it is the app's own look. */
import type { ThemeId } from '../lib/appearance/schema';
import { type Palette, PALETTES } from './tokens';

export type Stops = readonly [string, string, ...string[]];

export interface Theme {
  palette: Palette;
  /** What the text stands on: a gradient from top to bottom, or the colours of a pattern. */
  ground: Stops;
  /** A gradient behind the scene. */
  sky?: Stops;
}

export type DrawnThemeId = Exclude<ThemeId, 'notebook'>;

/** The share of the square photo, from its top, that no text covers. */
export const PHOTO_WINDOW = 0.5;

/** How opaque the ground is over the photo, at each share of the way down it. */
export const PHOTO_SHADE = {
  at: [0.24, 0.32, 0.39, 0.45, PHOTO_WINDOW, 0.56, 0.85, 1],
  opacity: [0, 0.08, 0.28, 0.54, 0.68, 0.72, 0.8, 1],
} as const;

const { day, night } = PALETTES;

// prettier-ignore
export const THEMES: Record<DrawnThemeId, Theme> = {
  bear: {
    sky: ['#BFE3F0', '#EFF7EC'],
    ground: ['#FBF1D7', '#FBF1D7'],
    palette: { ...day, card: '#FFFAEC', sunk: '#EBDAB2', rule: '#CDB585', text: '#3A2618', faint: '#6A5136', accent: '#8F4A16' },
  },
  blossom: {
    ground: ['#FBD5DF', '#FDE9E4', '#EFE2F7'],
    palette: { ...day, card: '#FFF8FA', sunk: '#F0C4D2', rule: '#DDA6B8', text: '#3A1A27', faint: '#6E4556', accent: '#A82454' },
  },
  dawn: {
    sky: ['#F29A94', '#FFD9A0'],
    ground: ['#6B2D5C', '#43235A', '#251A45'],
    palette: { ...night, card: '#251A45', sunk: '#7A5385', rule: '#74548A', text: '#FFF4EE', faint: '#E6C9DC', accent: '#FFCF94' },
  },
  sea: {
    sky: ['#A9DDF3', '#F1FAFB'],
    ground: ['#11507A', '#0D3A60', '#082742'],
    palette: { ...night, card: '#082742', sunk: '#2F6389', rule: '#3A6C92', text: '#F4FBFF', faint: '#BBD9EC', accent: '#93EBDD', visit: '#B3DAF8' },
  },
  stars: {
    sky: ['#141A45', '#414A94'],
    ground: ['#0C1030', '#161B47'],
    palette: { ...night, card: '#161B47', sunk: '#30376E', rule: '#3D4580', text: '#F3F3FF', faint: '#B4BAE6', accent: '#FFE79A' },
  },
  letter: {
    ground: ['#FFFCF2', '#FFFCF2'],
    palette: { ...day, card: '#FFFCF2', sunk: '#E3E4E6', rule: '#9FB0CC', text: '#1B2F55', faint: '#4C5C7A', accent: '#B92F2B' },
  },
  camo: {
    ground: ['#323C26', '#232A1B', '#434B30', '#453F2E'],
    palette: { ...night, card: '#232A1B', sunk: '#5E6748', rule: '#6B7452', text: '#F7F5E6', faint: '#D5D6BC', accent: '#F1CF63' },
  },
  photo: {
    ground: ['#0E0F0C', '#0E0F0C'],
    palette: { ...night, card: '#171814', sunk: '#6B6C66', rule: '#55564F', text: '#FFFFFF', faint: '#E8E8E2', accent: '#FFFFFF', leave: '#FFE2AE', visit: '#CFE8FC' },
  },
};

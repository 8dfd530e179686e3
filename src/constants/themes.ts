/** Every theme's colours by day and by night. The web page's splash reads this table too. */
import type { ThemeId } from '../lib/appearance/schema';
import { type Palette, PALETTES, type Scheme } from '../lib/colour/palettes';

export interface Theme {
  palette: Palette;
  /** From behind Home's title down to the scene's horizon. */
  sky: readonly [top: string, horizon: string];
}

type Colours = [
  page: string,
  card: string,
  sunk: string,
  rule: string,
  text: string,
  faint: string,
  accent: string,
  ...sky: Theme['sky'],
];

/** The colours of the kinds of date are the notebook's in every theme, so they keep their meaning. */
function inScheme(scheme: Scheme, colours: Colours): Theme {
  const [page, card, sunk, rule, text, faint, accent, ...sky] = colours;
  return { palette: { ...PALETTES[scheme], page, card, sunk, rule, text, faint, accent }, sky };
}

const theme = (day: Colours, night: Colours): Record<Scheme, Theme> => ({
  day: inScheme('day', day),
  night: inScheme('night', night),
});

const skyless = (palette: Palette): Theme => ({ palette, sky: [palette.page, palette.page] });

// prettier-ignore
export const THEMES: Record<ThemeId, Record<Scheme, Theme>> = {
  notebook: { day: skyless(PALETTES.day), night: skyless(PALETTES.night) },
  // page       card       sunk       rule       text       faint      accent     sky        horizon
  bear: theme(
    ['#FBF1D7', '#FFFBF0', '#F0E0B9', '#D3BB8A', '#3A2618', '#6A5136', '#8F4A16', '#C6E6F1', '#EFF7EC'],
    ['#211913', '#2D221A', '#433427', '#5E4A37', '#F8EEDD', '#CDB99C', '#F2BC72', '#18213F', '#39425F'],
  ),
  blossom: theme(
    ['#FCECEE', '#FFFAFA', '#F6DEE3', '#E2B3C0', '#3A1A27', '#6E4556', '#A82454', '#F9D3DE', '#FCECEE'],
    ['#21121A', '#2E1A24', '#462836', '#654051', '#FBECF0', '#D4B0BD', '#F7A3BE', '#3A1B36', '#21121A'],
  ),
  dawn: theme(
    ['#FCEDE2', '#FFF9F4', '#F6DAC8', '#DFB29E', '#361A2E', '#613B4A', '#822457', '#F9BCAC', '#FFDFAC'],
    ['#1D1433', '#291C45', '#3F2C5E', '#5C4580', '#FFF2EC', '#DCC9E6', '#FFC58A', '#2B1C50', '#7E3A68'],
  ),
  sea: theme(
    ['#E6F2F7', '#F9FDFE', '#CDE3EE', '#9CBFD2', '#0E2A40', '#3A566C', '#0F5585', '#B2E0F4', '#F1FAFB'],
    ['#081C2E', '#0F2A42', '#1B3E5C', '#33597A', '#EEF7FD', '#AFCBDF', '#8CE3D6', '#0A1836', '#23486F'],
  ),
  stars: theme(
    ['#ECEBF8', '#FAFAFF', '#DCDBF2', '#B0AFD6', '#1B1D45', '#42446F', '#3B3A94', '#B9BDEE', '#EBD9F0'],
    ['#0C1030', '#161B47', '#283066', '#414A88', '#F3F3FF', '#C0C5EC', '#FFE79A', '#141A45', '#3B448A'],
  ),
  letter: theme(
    ['#F6F1E3', '#FFFDF6', '#E6E2D6', '#A9B5CA', '#1B2F55', '#4A5977', '#B02B27', '#FFFDF6', '#F6F1E3'],
    ['#121A2B', '#1A253B', '#2A3853', '#44557A', '#F5F1E4', '#B3BED4', '#FFB0A3', '#1E2B46', '#121A2B'],
  ),
  camo: theme(
    ['#E7E8D3', '#F6F6E9', '#DBDDC0', '#A6AB83', '#1E2414', '#454B30', '#3D480F', '#C5CBA0', '#C5CBA0'],
    ['#1A2014', '#252D1C', '#38422A', '#566140', '#F7F5E6', '#CED0B4', '#F1CF63', '#323C26', '#323C26'],
  ),
  photo: theme(
    ['#F5F1ED', '#FFFFFF', '#E7E1DB', '#C6BEB6', '#211C19', '#5C544E', '#4A352B', '#F5F1ED', '#F5F1ED'],
    ['#131110', '#1F1C1A', '#34302D', '#504A46', '#F6F3F0', '#BBB4AE', '#F3DFCB', '#131110', '#131110'],
  ),
};

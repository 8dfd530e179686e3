/** The drawings of the digging game. A cell is a square of 40 units. */
import { box, cloud, type Drawing, NONE, oval, pine, repeat, star } from '@/components/art/shapes';
import type { Scheme } from '@/constants/tokens';
import { type Ground, type Layer, WIDTH } from '@/lib/games/ground';

export const CELL = 40;
export const FIELD = CELL * WIDTH;
export const OUTLINE = '#33241A';
export const TUNNEL = '#2E2118';

export const EARTH: Record<Layer['name'], string> = {
  topsoil: '#A67C52',
  clay: '#B9743F',
  grit: '#8F7757',
  shale: '#7C5F5A',
  granite: '#5F666B',
  bedrock: '#474A5C',
};

const gleam = (x: number, y: number): Drawing => ({
  gleam: ['#FFF6D6', star(x, y, 4.5, 4, 0.3), NONE],
});

export const GROUND_ART: Record<Ground, Drawing> = {
  tunnel: {},
  soil: {
    crumbs: [
      '#00000024',
      oval(11, 13, 1.6, 1.1) + oval(28, 21, 2.2, 1.4) + oval(16, 30, 1.3, 1),
      NONE,
    ],
  },
  gravel: {
    dark: ['#A89F8C', oval(27, 13, 5, 4) + oval(12, 28, 5, 3.8), OUTLINE, 1],
    light: ['#CFC6B0', oval(13, 14.5, 6, 4.6) + oval(26.5, 26.5, 6.5, 5), OUTLINE, 1],
    grains: ['#CFC6B0', oval(20, 34, 1.4) + oval(34, 19.5, 1.3) + oval(20, 7, 1.2), NONE],
  },
  rock: {
    face: ['#8F9494', 'M3 16l7-11l15-2l11 8l1.5 17l-8 9H10l-7.5-9z'],
    top: ['#B4B9B6', 'M4.5 16l6.2-9.8l14-1.9l9.5 7l-11 5.2z', NONE],
    side: ['#6F7577', 'M23.5 16.5L35 12l1.4 15.6l-7.4 8.4h-8z', NONE],
    crack: [NONE, 'M9 23l4 2.5l-1 5', '#565C5E', 1.1],
  },
  biscuit: {
    back: ['#E2B56C', 'M17 7.5l15 4q2.5 .8 2 3.2l-2 7.5q-.8 2.4-3.2 1.8l-15-4z'],
    front: [
      '#F8DFA6',
      'M7.5 17l19-3q3-.3 3.5 2.5l1.6 10q.3 3-2.5 3.5l-19 3q-3 .3-3.5-2.5L5 20.5q-.3-3 2.5-3.5z',
    ],
    holes: [OUTLINE, oval(14, 24.2, 1.4) + oval(22.6, 22.8, 1.4), NONE],
  },
  pie: {
    base: ['#55301C', 'M5 23v3c0 10 30 10 30 0v-3z'],
    cream: ['#FFFBF0', 'M5 19v4c0 9 30 9 30 0v-4z'],
    lid: ['#6B3C22', oval(20, 17.5, 15.5, 8.5)],
    shine: [NONE, 'M10 16q2-3.5 8-4', '#B98259', 1.8],
  },
  pickaxe: {
    shaft: ['#E3B273', 'M6 32L26 10l3.5 3.2L9.5 35z'],
    head: ['#8FC0E8', 'M11 6Q25 2 31 8.5T35.5 28Q32 18 26.5 13T11 6z'],
    ...gleam(8, 15),
  },
  casing: {
    brass: ['#F4C84E', 'M10 28l12-15l3-1l3.5-4.5l4.5 3.6l-3.6 4.5l-.4 3l-12 15z'],
    rim: ['#D39B2A', 'M9 26.8l9.5 7.6l-2 2.5L7 29.3z'],
    shine: [NONE, 'M14 27l9-11.2', '#FFF6D6', 1.4],
    ...gleam(10, 11),
  },
  pass: {
    paper: ['#FFFBF0', 'M3.5 12l30-4l3 21l-30 4z'],
    band: ['#4C6030', 'M3.5 12l30-4l.8 5.5l-30 4z'],
    lines: [NONE, 'M9 22l10-1.4M9.7 27l7-1', '#8B866F', 1.4],
    seal: [NONE, oval(27.5, 22, 4.6), '#C43B2A', 1.4],
    star: ['#C43B2A', star(27.5, 22.2, 2.8), NONE],
    ...gleam(34, 6),
  },
};

const SCENES = {
  day: { sky: '#CFE0E3', far: '#A9BFA4', near: '#6F8B55', wall: '#F1EBD8', glass: '#6C93AD' },
  night: { sky: '#1D2738', far: '#2B3B3C', near: '#3A4F33', wall: '#77786B', glass: '#F4C84E' },
};

/** The camp behind the drill field, two cells high. The ground begins at y = 40. */
export function campArt(scheme: Scheme): Drawing {
  const { sky, far, near, wall, glass } = SCENES[scheme];
  const stars = repeat(7, (index) => star(18 + index * 41, -32 + ((index * 7) % 20), 2, 4));
  return {
    sky: [sky, box(0, -CELL * 2, FIELD, CELL * 3)],
    overhead: ['#FAF8F1', scheme === 'day' ? cloud(96, -18) + cloud(214, -12) : stars],
    hills: [far, 'M0 40V6Q30-16 66 4t70 2q36-22 76-2t68-6v42z'],
    pines: [near, pine(218, 40, 30) + pine(240, 40, 42) + pine(263, 40, 34)],
    barracks: [wall, box(12, 16, 72, 24)],
    roof: [near, 'M8 17l7-10h66l7 10z'],
    door: [near, box(43, 24, 10, 16)],
    windows: [glass, [18, 30, 59, 71].map((x) => box(x, 23, 7)).join('')],
    pole: [wall, box(187, -6, 1.6, 46)],
    pennant: ['#C43B2A', 'M188.6-6l17 5.5l-17 5.5z'],
  };
}

export const TURF: Drawing = {
  turf: ['#66823F', `M0 38h${FIELD}v5${repeat(FIELD / 10, () => 'q-5 6-10 0')}z`],
};

/** What sets each stage of the bear apart, on a square of 100 units. */
import { box, type Drawing, NONE, oval, petals, star } from '@/components/art/shapes';
import type { Stage } from '@/lib/appearance/character';
import { type Cloth, FUR, INK } from '@/lib/appearance/uniform';

const WHITE = '#FFFFFF';
const STEEL = '#B9C2C7';
const TONGUE = '#E8746B';
const GOLD = '#F4C84E';

/** A sleeve's path from the shoulder, and where its paw ends up. */
type Arm = readonly [path: string, x: number, y: number];

interface Pose {
  /** Degrees by which the head leans. */
  tilt: number;
  behind?: Drawing;
  /** Eyes, mouth and hat, which lean with the head. */
  head: Drawing;
  arms: readonly Arm[];
  /** Drawn between the sleeves and the paws. */
  held?: Drawing;
  /** Where on the hat the rank goes. */
  badge?: string;
}

const eye = (x: number): string => oval(x, 45, 2.5, 2.9);
const glint = (x: number): string => oval(x + 0.8, 43.9, 0.9);
const OPEN_EYES: Drawing = {
  eyes: [INK, eye(38) + eye(62), NONE],
  glints: [WHITE, glint(38) + glint(62), NONE],
};
const SMILE: Drawing = { mouth: [NONE, 'M45.5 53q2.4 2.8 4.5-.4q2.1 3.2 4.5.4', INK, 1.2] };
const LAUGH: Drawing = { mouth: [TONGUE, 'M46 52.8q4 .8 8 0q-.4 5.4-4 5.4t-4-5.4z', INK, 1.2] };

export const POSES: Record<Stage, (cloth: Cloth) => Pose> = {
  civilian: () => ({
    tilt: -5,
    behind: { backpack: ['#5B8DB8', 'M22 70q0-6 7-6h11v24H27q-5 0-5-5z'] },
    head: {
      ...OPEN_EYES,
      ...SMILE,
      tuft: [FUR, 'M43 23q0-7 6-8q-1 3 .5 5q2-4 7-3q-2 2-1.5 6'],
    },
    arms: [
      ['M37 69Q30 77 38 77', 40, 76],
      ['M63 70Q77 72 81 63', 82, 60],
    ],
    held: { wave: [NONE, 'M88 52q3 3 2.5 7M92 49q4 4.5 3.5 10', INK, 1.1] },
  }),

  recruit: ({ light, dark }) => ({
    tilt: 0,
    head: {
      ...OPEN_EYES,
      mouth: [NONE, 'M46 55q2-2.4 4-2.2q2-.2 4 2.2', INK, 1.2],
      helmet: [light, 'M24 37C23 20 34 11 50 11s27 9 26 26z'],
      blots: [
        dark,
        'M30 28q3-7 9-7q1 4-2 5t-3 4zM56 15q8 1 11 7q-4 2-6-1t-5-2zM63 28q4-3 9-1l1 4z',
        NONE,
      ],
      rim: [dark, 'M19 39q0-3 4-4q27-5 54 0q4 1 4 4t-5 1.5q-26-5-52 0q-5 1.5-5-1.5z'],
      sweat: ['#9ED8F2', 'M84 44q5 7 0 8q-5-1 0-8z', INK, 1],
    },
    arms: [
      ['M37 70Q14 68 21 52', 24, 47],
      ['M63 69Q67 73 67 80', 67, 82],
    ],
    badge: 'translate(43 18) scale(.35)',
  }),

  worker: ({ light, dark }) => ({
    tilt: -4,
    head: {
      ...OPEN_EYES,
      ...LAUGH,
      crown: [light, 'M32 32l2-15q16-6 32 0l2 15z'],
      peak: [dark, 'M29 35q1-6 21-6t21 6q-1 3-6 1.5q-15-3.5-30 0q-5 1.5-6-1.5z'],
      plaster: ['#FFF3DC', 'M27 50l8-1.5l.8 4l-8 1.5z', INK, 0.9],
    },
    arms: [
      ['M37 69Q31 73 30 80', 30, 81],
      ['M63 69Q72 75 80 70', 83, 68],
    ],
    held: {
      shaft: ['#A9713C', box(82, 46, 3.4, 36)],
      grip: [NONE, 'M78.5 39h10.4q0 7-5.2 7t-5.2-7z', INK, 2.2],
      blade: [STEEL, 'M76 80h15.4v8q0 7-7.7 10q-7.7-3-7.7-10z'],
    },
    badge: 'translate(43.5 17) scale(.325)',
  }),

  ace: () => ({
    tilt: -5,
    head: {
      eye: [INK, eye(38), NONE],
      glint: [WHITE, glint(38), NONE],
      wink: [NONE, 'M65 42.5l-5.5 2.8l5.8 1.7', INK, 1.7],
      ...SMILE,
      beret: ['#465A4D', 'M70 31C73 14 58 9 44 13S19 24 20 32q2 6 11 1z'],
      band: ['#20261F', 'M30 32q20-8 40-2.5l.5 3.5q-20-5.5-39.5 2.5z'],
    },
    arms: [
      ['M37 69Q22 74 32 80', 34, 81],
      ['M63 70Q82 75 84 64', 85, 61],
    ],
    held: {
      bar: [STEEL, box(76, 59.5, 18, 3)],
      weights: ['#59636B', box(74, 54, 5, 14) + box(91, 54, 5, 14)],
      sparkles: [GOLD, star(90, 38, 6, 4, 0.35) + star(12, 52, 4, 4, 0.35), NONE],
    },
    badge: 'translate(53 15.5) rotate(4) scale(.3)',
  }),

  oldHand: ({ light, dark }) => ({
    tilt: 8,
    head: {
      eyes: [NONE, 'M34 45q4 3 8 .3M58 45.3q4 2.7 8-.3', INK, 1.7],
      mouth: [TONGUE, oval(50, 55, 2.2, 2.6), INK, 1.2],
      crown: [light, 'M36 26l1-13q14-6 27-2l3 13z'],
      peak: [dark, 'M31 30q0-7 19-8.5t21 4.5q0 3-5 2q-15-3-30 2.5q-4 2-5-.5z'],
    },
    arms: [
      ['M37 69Q29 79 41 80', 43, 80],
      ['M63 69Q70 79 75 77', 76, 77],
    ],
    held: {
      mug: [WHITE, 'M78 69h13v9q0 5-5 5h-3q-5 0-5-5z'],
      stripe: [TONGUE, box(78.7, 73, 11.6, 2.5), NONE],
      steam: [NONE, 'M83.5 65q-2-2.5 0-5t0-4.5M88.5 65q-2-2.5 0-5', INK, 1],
      slippers: ['#2F4F8F', 'M34 98q0-7 7.5-7t7.5 7zM51 98q0-7 7.5-7t7.5 7z'],
      slipperBands: [NONE, 'M37.5 95h8M54.5 95h8', WHITE, 1.4],
      snore: [NONE, 'M88 33h4l-4 5h4M93 21h6l-6 7h6', INK, 1.2],
    },
    badge: 'translate(44.5 11.5) rotate(-4) scale(.29)',
  }),

  free: ({ light, dark }) => ({
    tilt: -4,
    behind: {
      tossedCrown: [light, 'M82 21l6-12q10 0 17 8l-5 10z'],
      tossedPeak: [dark, 'M79 21q1-4 13 0t10 9q-11-7-23-9z'],
      reservist: [GOLD, star(94.5, 16.5, 3.4), NONE],
    },
    head: { eyes: [NONE, 'M34 46q4-5.5 8 0M58 46q4-5.5 8 0', INK, 1.8], ...LAUGH },
    arms: [
      ['M37 70Q24 72 18 65', 16, 63],
      ['M63 70Q80 70 85 57', 86, 54],
    ],
    held: {
      leaves: ['#6FA862', 'M7 49q-9-2-10-9q8 0 10 9zM15 45q1-9 8-11q1 8-8 11z', INK, 1],
      wrap: ['#FFF6E0', 'M1 49l19-5l-2 28z'],
      roses: ['#F2789A', petals(5, 44, 6.5) + petals(16, 42, 6.5, 0.1), NONE],
      daisy: [WHITE, petals(9, 36, 6), NONE],
      centres: [GOLD, oval(5, 44, 1.8) + oval(16, 42, 1.8) + oval(9, 36, 1.8), NONE],
    },
  }),
};

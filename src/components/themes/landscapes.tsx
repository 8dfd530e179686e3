/** The outdoor scenes, each 360 × 100 units. Something in each moves with the share served. */
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import {
  around,
  box,
  cloud,
  type Drawing,
  heart,
  NONE,
  oval,
  pine,
  repeat,
  Shapes,
  star,
} from '@/components/art/shapes';
import type { Character } from '@/lib/appearance/character';
import { chance } from '@/lib/games/chance';

import { Bear } from './bear';
import { INK } from './bear-poses';

export interface SceneProps {
  /** From 0 to 1. */
  share: number;
  character: Character;
  /** The colour that the scene's lower edge runs into. */
  ground: string;
}

const bird = (x: number, y: number): string => `M${x} ${y}q3-3.5 6 0q3-3.5 6 0`;
const scatter = (seed: number, count: number, path: (x: number, y: number) => string): string =>
  repeat(count, (index) =>
    path(
      Math.round(((index + chance(seed, index)) * 360) / count),
      Math.round(5 + chance(-seed, index) * 58)
    )
  );
const confetti = (seed: number): string =>
  scatter(seed, 11, (x, y) => `M${x} ${y}l${(x % 5) - 2} 3`);

const BUILDINGS: Drawing = {
  flagpole: [NONE, 'M17 60V33'],
  flag: ['#F4C84E', 'M17 34q4-2 7 0t7 0v8q-4 2-7 0t-7 0z'],
  barracks: ['#EFE6C8', box(9, 63, 44, 20)],
  barracksRoof: ['#879659', 'M6 63l5-8h40l5 8z'],
  barracksWindows: ['#BFE3F0', box(14, 68, 7, 6) + box(41, 68, 7, 6)],
  gate: ['#5E6E3B', box(26.5, 69, 9, 14)],
  chimney: ['#EFE6C8', box(337, 43, 6, 12)],
  house: ['#FFF9EA', box(312, 59, 36, 24)],
  houseRoof: ['#E8746B', 'M307 61l23-19l23 19z'],
  door: ['#C98A4B', 'M318 83V72a5 5 0 0 1 10 0v11z'],
  window: ['#FBD974', box(333, 67, 9, 8)],
  smoke: ['#F48FA6', heart(343, 33, 5) + heart(350, 22, 3), NONE],
};

/** He walks from the barracks to the house. */
export function BearScene({ share, character, ground }: SceneProps): ReactNode {
  const x = 44 + share * 166;
  return (
    <>
      <Shapes
        of={{
          clouds: ['#FFFFFF', cloud(52, 30) + cloud(262, 24) + cloud(150, 42)],
          farHills: ['#C3DDB0', 'M0 70q45-28 100-4q55-24 120 0q70-30 140-2v36H0z'],
          pines: ['#8DB97E', pine(72, 80, 22) + pine(86, 80, 16) + pine(292, 80, 21)],
          meadow: ['#D9E8B4', 'M0 80q180-9 360 0v20H0z'],
          road: [ground, 'M0 89q180-7 360 0v13H0z'],
          footprints: [
            '#DCC9A0',
            repeat(Math.floor((x + 10) / 11), (step) =>
              oval(16 + step * 11, 93 + (step % 2) * 3.5, 2.6, 1.2)
            ),
          ],
          shadow: ['#E6D8B4', oval(x + 50, 97, 22, 2.6)],
          ...(character.stage === 'free' && {
            pink: [NONE, confetti(1), '#F48FA6', 2.4],
            gold: [NONE, confetti(2), '#F4C84E', 2.4],
            blue: [NONE, confetti(3), '#6FB1E0', 2.4],
          }),
        }}
      />
      <Shapes of={BUILDINGS} stroke={INK} strokeWidth={1.1} />
      <G transform={`translate(${x} -1)`}>
        <Bear {...character} />
      </G>
    </>
  );
}

/** The sun climbs out of the ridges. */
export function DawnScene({ share, ground }: SceneProps): ReactNode {
  const y = 72 - share * 44;
  return (
    <Shapes
      of={{
        outerGlow: ['#FFF2C633', oval(180, y, 46)],
        innerGlow: ['#FFF2C655', oval(180, y, 30)],
        sun: ['#FFF6D6', oval(180, y, 18)],
        birds: [NONE, bird(92, 30) + bird(108, 22) + bird(262, 28), '#7A3560', 1.2],
        far: [
          '#E58A80',
          'M0 58l28-15q5-2 10 1l30 16l30-10q5-1 9 1l52 18q20 4 44-1l44-17q5-2 10 0l22 9l38-21q5-2 10 1l33 18v40H0z',
        ],
        middle: ['#B25673', 'M0 70q22-14 44-6t50 12q20-10 42-4t60 9q36-17 66-8t46-5t52-2v32H0z'],
        near: [ground, 'M0 84q40-9 90 3t130 4t140-9v20H0z'],
        pines: [
          ground,
          pine(22, 85, 26) + pine(38, 85, 18) + pine(318, 88, 20) + pine(336, 87, 29),
        ],
      }}
    />
  );
}

const swell = (y: number, shift: number): string =>
  `M${-shift} ${y}${'q15 8 30 0'.repeat(13)}v16H${-shift}z`;

const SHIP: Drawing = {
  smoke: ['#FFFFFF', oval(-9, -34, 3) + oval(-17, -38, 4.2) + oval(-28, -40, 3)],
  funnel: ['#E2574C', 'M-7-19l-1-10h8l1 10z'],
  mast: [NONE, 'M10-19v-14', '#23405E', 1.2],
  pennant: ['#F4C84E', 'M10-33l-7 2.5l7 2.5z'],
  cabin: ['#FFFFFF', 'M-18-7v-13h31l5 13z', '#23405E', 0.8],
  portholes: ['#3C8DBC', repeat(4, (index) => oval(-12 + index * 7, -14, 1.9))],
  hull: ['#23405E', 'M-28-8h42l18-3l-9 19h-46z'],
};

/** The ship sails to the lighthouse. */
export function SeaScene({ share, ground }: SceneProps): ReactNode {
  return (
    <>
      <Shapes
        of={{
          clouds: ['#FFFFFF', cloud(28, 32) + cloud(118, 22) + cloud(226, 40)],
          gulls: [NONE, bird(84, 38) + bird(212, 14) + bird(228, 20), '#4C7899', 1.2],
          beam: ['#FFF3B099', 'M328 27l-62-13v27z'],
          horizon: ['#7CC4E0', box(0, 66, 360, 16)],
          island: ['#6E8F72', 'M292 80q10-19 34-19t34 8v11z'],
          tower: ['#FFFFFF', 'M319 65l4-33h10l4 33z', '#23405E', 0.8],
          bands: ['#E2574C', 'M322.2 39h11.6l.8 7h-13.2zM320.5 53h15l.8 7h-16.6zM321 23l7-7l7 7z'],
          lamp: ['#FBD974', box(324, 23, 8, 7)],
          gallery: ['#23405E', box(320.5, 30, 15, 2.5)],
          farSwell: ['#4BA3CE', swell(73, 12)],
        }}
      />
      <Shapes of={SHIP} transform={`translate(${50 + share * 214} 79) rotate(-2)`} />
      <Shapes of={{ swell: ['#2A7FB0', swell(82, 0)], nearSwell: [ground, swell(91, 18)] }} />
    </>
  );
}

/** The moon waxes from a sliver to full. */
export function StarsScene({ share, ground }: SceneProps): ReactNode {
  const lit = 0.1 + share * 0.9;
  const [x, y, radius] = [180, 40, 21];
  const [top, bottom] = [0, 0.5].map((turn) => around(x, y, radius, turn).join(' '));
  const edge = `A${Math.abs(2 * lit - 1) * radius} ${radius} 0 0 ${lit > 0.5 ? 1 : 0} ${top}`;
  return (
    <Shapes
      of={{
        dust: ['#AEB9F0', scatter(4, 44, (left, high) => oval(left, high, 0.7))],
        stars: ['#FFF3C4', scatter(9, 9, (left, high) => star(left, high, 3.4, 4, 0.3))],
        halo: ['#FFF3C414', oval(x, y, 32)],
        darkSide: ['#39427F', oval(x, y, radius)],
        moon: ['#FFF0B8', `M${top}A${radius} ${radius} 0 0 1 ${bottom}${edge}z`],
        hills: ['#232B61', 'M0 78q50-22 110-2t130-2t120 0v24H0z'],
        field: [ground, 'M0 86q70-10 160 3t200-3v16H0z'],
        pines: [
          ground,
          pine(286, 96, 30) + pine(304, 96, 40) + pine(324, 94, 27) + pine(16, 86, 20),
        ],
        stilts: [NONE, 'M49 86l4-26M75 86l-4-26M52 64l22 18M72 64L50 82', ground, 2.2],
        post: [ground, 'M49 62V45h-5l18-10l18 10h-5v17z'],
        lamp: ['#FBD974', box(53, 47, 8, 7) + box(63, 47, 8, 7)],
      }}
    />
  );
}

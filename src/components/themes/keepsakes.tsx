/** The scenes made of things, each 360 × 100 units. They fill up with the share served. */
import type { ReactNode } from 'react';

import {
  box,
  type Drawing,
  heart,
  NONE,
  oval,
  petals,
  repeat,
  Shapes,
  star,
} from '@/components/art/shapes';

import type { SceneProps } from './landscapes';

/** Each bud's place and the size of its flower, in the order in which they open. */
// prettier-ignore
const BUDS = [
  [24, 43, 11], [52, 22, 10], [78, 50, 12], [98, 14, 9], [112, 73, 10], [126, 36, 12],
  [146, 80, 8], [160, 54, 11], [182, 22, 11], [204, 47, 12], [216, 12, 8], [232, 72, 10],
  [248, 36, 11], [266, 78, 8], [280, 54, 10], [296, 21, 10], [314, 46, 11], [338, 32, 9],
] as const;

/** The branch comes into flower. */
export function BlossomScene({ share }: SceneProps): ReactNode {
  const count = 1 + Math.floor(share * (BUDS.length - 1));
  const [open, shut] = [BUDS.slice(0, count), BUDS.slice(count)];
  const flowers = (scale: number): string =>
    open.map(([x, y, size]) => petals(x, y, size * scale, x / 37)).join('');
  return (
    <Shapes
      of={{
        bough: ['#7B4B45', 'M0 28q50 14 100 12t100 3q70 6 138-11q-70 20-138 15t-100-1T0 37z'],
        twigs: [
          NONE,
          'M30 39q8-13 22-17q22-1 46-8M70 43q16 24 42 30q16 2 34 7M150 42q12-15 32-20q18-3 34-10M196 45q14 21 36 27q16 2 34 6M262 44q14-17 34-23M258 45l22 9M148 43l12 11M298 41l16 5M240 45l8-9',
          '#7B4B45',
          1.8,
        ],
        buds: ['#E2688C', shut.map(([x, y]) => oval(x, y, 3.2)).join('')],
        edges: ['#EE9BB3', flowers(1.1)],
        flowers: ['#FFFAFB', flowers(1)],
        blush: ['#F9C3D2', flowers(0.55)],
        stamens: ['#D6456F', open.map(([x, y, size]) => star(x, y, size * 0.3)).join('')],
        falling: [
          '#F5AFC3',
          'M44 76q7-5 9 2q-6 4-9-2zM186 84q3-8 9-3q-2 7-9 3zM318 76q8-3 8 4q-7 3-8-4z',
        ],
      }}
    />
  );
}

const RED = '#C23B36';
const BLUE = '#27508F';
const PAPER = '#FFFFFF';
const PRINT = box(4, 4, 36, 46);
const STAMPS: Drawing[] = [
  {
    print: ['#DCE8C4', PRINT],
    stem: [NONE, 'M22 42V26', '#4F7A3A', 2],
    leaves: ['#6FA04F', 'M22 30q-13 1-13-12q13-1 13 12zM22 26q0-13 13-13q1 13-13 13z'],
  },
  {
    print: ['#CFE4F4', PRINT],
    rays: ['#F0A93B', star(22, 27, 15, 10, 0.68)],
    sun: ['#FBD974', oval(22, 27, 8)],
  },
  {
    print: [BLUE, PRINT],
    moon: ['#FFF0B8', 'M23 15a12 12 0 1 0 10 18a11 11 0 0 1-10-18z'],
    star: [PAPER, star(31, 18, 4, 4, 0.35)],
  },
  { print: ['#FADADD', PRINT], heart: [RED, heart(22, 27, 12)] },
];
const TEETH = [
  'h1.5a2 2 0 0 0 4 0',
  'v1.4a2 2 0 0 0 0 4',
  'h-1.5a2 2 0 0 0-4 0',
  'v-1.4a2 2 0 0 0 0-4',
];
const PERFORATED = `M0 0${TEETH.map((tooth, side) => tooth.repeat(side % 2 ? 10 : 8)).join('')}z`;
const airmail = (from: number): string =>
  repeat(9, (index) => `M${from + index * 44} 0h14l-9 9h-14z`);

/** The envelope gains a stamp for each quarter begun. */
export function LetterScene({ share }: SceneProps): ReactNode {
  return (
    <>
      <Shapes of={{ red: [RED, airmail(4)], blue: [BLUE, airmail(26)] }} />
      {STAMPS.map((stamp, index) => {
        const place = `translate(${124 + index * 57} 28)`;
        return share >= index / STAMPS.length ? (
          <Shapes
            key={index}
            transform={`${place} rotate(${index % 2 ? 4 : -3} 22 27)`}
            of={{ paper: [PAPER, PERFORATED, '#B9AE94', 0.8], ...stamp }}
          />
        ) : (
          <Shapes
            key={index}
            transform={place}
            strokeDasharray={[3, 4]}
            of={{ space: [NONE, box(1, 1, 42, 52), '#B9AE94', 1] }}
          />
        );
      })}
      <Shapes
        opacity={0.7}
        transform="rotate(-8 48 58)"
        of={{
          rings: [NONE, oval(48, 58, 28) + oval(48, 58, 23), BLUE, 1.3],
          envelope: [NONE, `${box(35, 49, 26, 18)}M35 49l13 10l13-10`, BLUE, 1.5],
          waves: [
            NONE,
            repeat(4, (line) => `M80 ${58 + line * 7}q7-5 14 0t14 0t14 0t14 0`),
            BLUE,
            1.2,
          ],
        }}
      />
    </>
  );
}

const BEADS = 44;
const TAG: Drawing = {
  plate: [
    '#D5DAD6',
    'M-5-6h10a11 11 0 0 1 11 11v28a11 11 0 0 1-11 11H-5a11 11 0 0 1-11-11V5A11 11 0 0 1-5-6z',
    '#8C958E',
    1.5,
  ],
  hole: ['#232A1B', oval(0, 0, 2.2)],
  emblem: ['#7A847D', star(0, 14, 7)],
  lettering: [NONE, 'M-9 26h18M-9 31h7m4 0h7M-5 36h10', '#7A847D', 1.8],
};

function bead(index: number): string {
  const along = index / (BEADS - 1);
  return oval(4 + along * 352, 6 + 160 * along * (1 - along), 3);
}

/** The beads of the tags' chain turn to gold. */
export function TagsScene({ share }: SceneProps): ReactNode {
  return (
    <>
      <Shapes
        of={{
          steel: ['#8C958E', repeat(BEADS, bead)],
          gold: ['#F1CF63', repeat(Math.max(1, Math.floor(share * BEADS)), bead)],
        }}
      />
      <Shapes of={TAG} transform="translate(182 53) rotate(-38)" />
      <Shapes of={TAG} transform="translate(178 54) rotate(12)" />
      <Shapes of={{ link: [NONE, oval(178.5, 49.5, 2.5, 5), '#F2F0E6', 1.4] }} />
    </>
  );
}

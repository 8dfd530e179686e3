import type { ReactNode } from 'react';

import { NONE, oval, petals, Shapes, star } from '@/components/art/shapes';

import type { SceneProps } from './types';

/** Each bud's place and the size of its flower, in the order in which they open. */
// prettier-ignore
const BUDS = [
  [24, 43, 11], [52, 22, 10], [78, 50, 12], [98, 14, 9], [112, 73, 10], [126, 36, 12],
  [146, 80, 8], [160, 54, 11], [182, 22, 11], [204, 47, 12], [216, 12, 8], [232, 72, 10],
  [248, 36, 11], [266, 78, 8], [280, 54, 10], [296, 21, 10], [314, 46, 11], [338, 32, 9],
] as const;

const OPEN_AT_FIRST = 4;

/** The branch comes into flower. */
export function Scene({ share, pick }: SceneProps): ReactNode {
  const count = OPEN_AT_FIRST + Math.floor(share * (BUDS.length - OPEN_AT_FIRST));
  const [open, shut] = [BUDS.slice(0, count), BUDS.slice(count)];
  const bark = pick('#7B4B45', '#96655F');
  const flowers = (scale: number): string =>
    open.map(([x, y, size]) => petals(x, y, size * scale, x / 37)).join('');
  return (
    <Shapes
      of={{
        bough: [bark, 'M0 28q50 14 100 12t100 3q70 6 138-11q-70 20-138 15t-100-1T0 37z'],
        twigs: [
          NONE,
          'M30 39q8-13 22-17q22-1 46-8M70 43q16 24 42 30q16 2 34 7M150 42q12-15 32-20q18-3 34-10M196 45q14 21 36 27q16 2 34 6M262 44q14-17 34-23M258 45l22 9M148 43l12 11M298 41l16 5M240 45l8-9',
          bark,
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

export const focus = Math.round;

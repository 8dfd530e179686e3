import type { ReactNode } from 'react';

import {
  around,
  box,
  NONE,
  oval,
  pine,
  scatter,
  Shapes,
  star,
  starDust,
} from '@/components/art/shapes';

import type { SceneProps } from './types';

/** The moon waxes from a sliver to full. */
export function Scene({ share, ground, pick }: SceneProps): ReactNode {
  const lit = 0.1 + share * 0.9;
  const [x, y, radius] = [180, 40, 21];
  const [top, bottom] = [0, 0.5].map((turn) => around(x, y, radius, turn).join(' '));
  const edge = `A${Math.abs(2 * lit - 1) * radius} ${radius} 0 0 ${lit > 0.5 ? 1 : 0} ${top}`;
  const silhouette = pick('#54559C', ground);
  return (
    <Shapes
      of={{
        dust: [pick('#FFFFFF', '#AEB9F0'), starDust()],
        stars: [
          pick('#FFFBE6', '#FFF3C4'),
          scatter(9, 9, (left, high) => star(left, high, 3.4, 4, 0.3)),
        ],
        halo: [pick('#FFFFFF40', '#FFF3C414'), oval(x, y, 32)],
        darkSide: [pick('#AFB0E4', '#39427F'), oval(x, y, radius)],
        moon: [pick('#FFF9DC', '#FFF0B8'), `M${top}A${radius} ${radius} 0 0 1 ${bottom}${edge}z`],
        hills: [pick('#A9A8DE', '#232B61'), 'M0 78q50-22 110-2t130-2t120 0v24H0z'],
        field: [ground, 'M0 86q70-10 160 3t200-3v16H0z'],
        pines: [
          silhouette,
          pine(286, 96, 30) + pine(304, 96, 40) + pine(324, 94, 27) + pine(16, 86, 20),
        ],
        stilts: [NONE, 'M49 86l4-26M75 86l-4-26M52 64l22 18M72 64L50 82', silhouette, 2.2],
        post: [silhouette, 'M49 62V45h-5l18-10l18 10h-5v17z'],
        lamp: ['#FBD974', box(53, 47, 8, 7) + box(63, 47, 8, 7)],
      }}
    />
  );
}

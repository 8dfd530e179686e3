import type { ReactNode } from 'react';

import { bird, NONE, oval, pine, Shapes, starDust } from '@/components/art/shapes';

import type { SceneProps } from './types';

/** The sun climbs out of the ridges. */
export function Scene({ share, ground, pick }: SceneProps): ReactNode {
  const y = 70 - share * 26;
  return (
    <Shapes
      of={{
        stars: [pick(NONE, '#E9D3F0'), starDust()],
        outerGlow: [pick('#FFF2C655', '#FF9E7A26'), oval(180, y, 43)],
        innerGlow: [pick('#FFF2C688', '#FFB27A44'), oval(180, y, 30)],
        sun: [pick('#FFFAE6', '#FFD39A'), oval(180, y, 18)],
        birds: [NONE, bird(92, 30) + bird(108, 22) + bird(262, 28), pick('#7A3560', NONE), 1.2],
        far: [
          pick('#E08490', '#5A2C66'),
          'M0 58l28-15q5-2 10 1l30 16l30-10q5-1 9 1l52 18q20 4 44-1l44-17q5-2 10 0l22 9l38-21q5-2 10 1l33 18v40H0z',
        ],
        middle: [
          pick('#F3B4A6', '#3A2054'),
          'M0 70q22-14 44-6t50 12q20-10 42-4t60 9q36-17 66-8t46-5t52-2v32H0z',
        ],
        near: [ground, 'M0 84q40-9 90 3t130 4t140-9v20H0z'],
        pines: [
          pick('#9C4A70', ground),
          pine(22, 85, 26) + pine(38, 85, 18) + pine(318, 88, 20) + pine(336, 87, 29),
        ],
      }}
    />
  );
}

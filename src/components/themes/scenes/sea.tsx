import type { ReactNode } from 'react';

import {
  bird,
  box,
  cloud,
  type Drawing,
  NONE,
  oval,
  repeat,
  Shapes,
  starDust,
} from '@/components/art/shapes';

import type { SceneProps } from './types';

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
export function Scene({ share, ground, pick }: SceneProps): ReactNode {
  return (
    <>
      <Shapes
        of={{
          stars: [pick(NONE, '#CFE4F4'), starDust()],
          clouds: [pick('#FFFFFF', NONE), cloud(28, 32) + cloud(118, 22) + cloud(226, 40)],
          gulls: [NONE, bird(84, 38) + bird(212, 14) + bird(228, 20), pick('#4C7899', NONE), 1.2],
          beam: [pick('#FFF3B099', '#FFF3B055'), 'M328 27l-62-13v27z'],
          horizon: [pick('#7CC4E0', '#1F5580'), box(0, 66, 360, 16)],
          island: [pick('#6E8F72', '#2F4A48'), 'M292 80q10-19 34-19t34 8v11z'],
          tower: ['#FFFFFF', 'M319 65l4-33h10l4 33z', '#23405E', 0.8],
          bands: ['#E2574C', 'M322.2 39h11.6l.8 7h-13.2zM320.5 53h15l.8 7h-16.6zM321 23l7-7l7 7z'],
          lamp: ['#FBD974', box(324, 23, 8, 7)],
          gallery: ['#23405E', box(320.5, 30, 15, 2.5)],
          farSwell: [pick('#3F97C6', '#19486F'), swell(73, 12)],
        }}
      />
      <Shapes of={SHIP} transform={`translate(${50 + share * 214} 79) rotate(-2)`} />
      <Shapes
        of={{
          swell: [pick('#93CBE4', '#113553'), swell(82, 0)],
          nearSwell: [ground, swell(91, 18)],
        }}
      />
    </>
  );
}

export const focus = Math.round;

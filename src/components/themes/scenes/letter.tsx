import type { ReactNode } from 'react';

import {
  box,
  type Drawing,
  heart,
  NONE,
  oval,
  repeat,
  Shapes,
  star,
} from '@/components/art/shapes';

import type { SceneProps } from './types';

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
export function Scene({ share, pick }: SceneProps): ReactNode {
  const ink = pick(BLUE, '#9DB8E6');
  return (
    <>
      <Shapes of={{ red: [RED, airmail(4)], blue: [ink, airmail(26)] }} />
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
          rings: [NONE, oval(48, 58, 28) + oval(48, 58, 23), ink, 1.3],
          envelope: [NONE, `${box(35, 49, 26, 18)}M35 49l13 10l13-10`, ink, 1.5],
          waves: [
            NONE,
            repeat(4, (line) => `M80 ${58 + line * 7}q7-5 14 0t14 0t14 0t14 0`),
            ink,
            1.2,
          ],
        }}
      />
    </>
  );
}

export const focus = (share: number): number => Math.round(share) * 0.93;

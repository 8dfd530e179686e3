import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import {
  box,
  cloud,
  type Drawing,
  heart,
  NONE,
  oval,
  pine,
  repeat,
  scatter,
  Shapes,
  starDust,
} from '@/components/art/shapes';
import { INK } from '@/lib/appearance/uniform';

import { Bear } from '../bear';
import type { SceneProps } from './types';

const confetti = (seed: number): string =>
  scatter(seed, 11, (x, y) => `M${x} ${y}l${(x % 5) - 2} 3`);

const buildings = (pick: SceneProps['pick']): Drawing => ({
  flagpole: [NONE, 'M17 60V33'],
  flag: ['#F4C84E', 'M17 34q4-2 7 0t7 0v8q-4 2-7 0t-7 0z'],
  barracks: [pick('#EFE6C8', '#A79F8C'), box(9, 63, 44, 20)],
  barracksRoof: [pick('#879659', '#5F6B45'), 'M6 63l5-8h40l5 8z'],
  barracksWindows: [pick('#BFE3F0', '#FBD974'), box(14, 68, 7, 6) + box(41, 68, 7, 6)],
  gate: ['#5E6E3B', box(26.5, 69, 9, 14)],
  chimney: [pick('#EFE6C8', '#A79F8C'), box(337, 43, 6, 12)],
  house: [pick('#FFF9EA', '#C9BBA6'), box(312, 59, 36, 24)],
  houseRoof: [pick('#E8746B', '#B45A58'), 'M307 61l23-19l23 19z'],
  door: ['#C98A4B', 'M318 83V72a5 5 0 0 1 10 0v11z'],
  window: ['#FBD974', box(333, 67, 9, 8)],
  smoke: ['#F48FA6', heart(343, 33, 5) + heart(350, 22, 3), NONE],
});

/** He walks from the barracks to the house. */
export function Scene({ share, character, ground, pick }: SceneProps): ReactNode {
  const x = 44 + share * 166;
  return (
    <>
      <Shapes
        of={{
          stars: [pick(NONE, '#F3EBC8'), starDust()],
          moon: [pick(NONE, '#FFF0B8'), 'M62 10a10 10 0 1 0 9 15a9 9 0 0 1-9-15z'],
          clouds: [pick('#FFFFFF', NONE), cloud(52, 30) + cloud(262, 24) + cloud(150, 42)],
          farHills: [pick('#C3DDB0', '#2F4546'), 'M0 70q45-28 100-4q55-24 120 0q70-30 140-2v36H0z'],
          pines: [
            pick('#8DB97E', '#223834'),
            pine(72, 80, 22) + pine(86, 80, 16) + pine(292, 80, 21),
          ],
          meadow: [pick('#D9E8B4', '#37442F'), 'M0 80q180-9 360 0v20H0z'],
          road: [ground, 'M0 89q180-7 360 0v13H0z'],
          footprints: [
            pick('#DCC9A0', '#4A3B2C'),
            repeat(Math.floor((x + 10) / 11), (step) =>
              oval(16 + step * 11, 93 + (step % 2) * 3.5, 2.6, 1.2)
            ),
          ],
          shadow: [pick('#E6D8B4', '#15100C'), oval(x + 50, 97, 22, 2.6)],
          ...(character.stage === 'free' && {
            pink: [NONE, confetti(1), '#F48FA6', 2.4],
            gold: [NONE, confetti(2), '#F4C84E', 2.4],
            blue: [NONE, confetti(3), '#6FB1E0', 2.4],
          }),
        }}
      />
      <Shapes of={buildings(pick)} stroke={INK} strokeWidth={1.1} />
      <G transform={`translate(${x} -1)`}>
        <Bear {...character} />
      </G>
    </>
  );
}

export const focus = Math.round;

export { Bear };

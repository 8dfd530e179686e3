import type { ReactNode } from 'react';

import { box, type Drawing, NONE, oval, repeat, Shapes, star } from '@/components/art/shapes';
import { chance } from '@/lib/games/chance';

import type { SceneProps } from './types';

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

const THREAD = 4;

/** Clusters of small blocks, as on a field uniform. */
function blotches(seed: number): string {
  const roll = (place: number, sides: number): number => Math.floor(chance(seed, place) * sides);
  return repeat(180, (block) => {
    const cluster = -2 - 2 * Math.floor(block / 5);
    const x = roll(cluster, 90) + roll(block * 4, 7) - 4;
    const y = roll(cluster - 1, 23) + roll(block * 4 + 1, 4);
    const [width, height] = [1 + roll(block * 4 + 2, 4), 1 + roll(block * 4 + 3, 2)];
    return box(x * THREAD, y * THREAD, width * THREAD, height * THREAD);
  });
}

/** The cloth's frayed lower edge. */
const hem = (): string =>
  repeat(45, (step) =>
    box(step * 2 * THREAD, 100 - THREAD * Math.ceil(chance(7, step) * 3), 2 * THREAD + 0.5, 14)
  );

/** The beads of the tags' chain turn to gold. */
export function Scene({ share, ground, pick }: SceneProps): ReactNode {
  return (
    <>
      <Shapes
        of={{
          moss: [pick('#A9B381', '#232A1B'), blotches(0)],
          leaf: [pick('#D7DAB8', '#434B30'), blotches(1)],
          earth: [pick('#B9AF88', '#453F2E'), blotches(2)],
          hem: [ground, hem()],
          steel: [pick('#F6F6E9', '#8C958E'), repeat(BEADS, bead)],
          gold: [pick('#9A6F0C', '#F1CF63'), repeat(Math.max(1, Math.floor(share * BEADS)), bead)],
        }}
      />
      <Shapes of={TAG} transform="translate(182 53) rotate(-38)" />
      <Shapes of={TAG} transform="translate(178 54) rotate(12)" />
      <Shapes of={{ link: [NONE, oval(178.5, 49.5, 2.5, 5), '#F2F0E6', 1.4] }} />
    </>
  );
}

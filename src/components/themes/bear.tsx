/** Gomi, the bear who serves alongside the soldier. He fills a square of 100 units. */
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { type Drawing, NONE, oval, Shapes } from '@/components/art/shapes';
import { InsigniaPatch } from '@/components/service/insignia';
import type { Character } from '@/lib/appearance/character';
import { type Cloth, clothOf, CREAM, FUR, INK } from '@/lib/appearance/uniform';

import { POSES } from './bear-poses';

const LINE = 1.5;
const SLEEVE = 7.5;

const HEAD: Drawing = {
  ears: [FUR, oval(27, 25, 8.5) + oval(73, 25, 8.5)],
  innerEars: [CREAM, oval(27, 25, 4.3) + oval(73, 25, 4.3), NONE],
  skull: [FUR, 'M50 21c17 0 28 13 28 27c0 13-12 18-28 18s-28-5-28-18c0-14 11-27 28-27z'],
  cheeks: ['#F0907C', oval(31, 52.5, 4.4, 2.9) + oval(69, 52.5, 4.4, 2.9), NONE],
  muzzle: [CREAM, oval(50, 52.5, 9, 7.2), NONE],
  nose: [INK, 'M47.4 48.3q2.6-1.2 5.2 0q-.6 2.4-2.6 2.4t-2.6-2.4zM50 50v2.6', INK, 1.2],
};

const body = ({ light, dark }: Cloth): Drawing => ({
  legs: [dark, 'M37 84h26l-.5 10h-10.5l-2-5l-2 5H37.5z'],
  boots: ['#5A4636', 'M35 98q0-6 7-6h6v6zM65 98q0-6-7-6h-6v6z'],
  jacket: [light, 'M38 63h24q5 11 4 22q-16 5-32 0q-1-11 4-22z'],
  collar: [dark, 'M40 65l4.5 6.5l5.5-5l5.5 5l4.5-6.5z', INK, 1.1],
  buttons: [INK, oval(50, 75, 0.9) + oval(50, 81, 0.9), NONE],
  pocket: [dark, 'M54.5 76h6v4q-3 2.5-6 0z', NONE],
});

export function Bear(character: Character): ReactNode {
  const { stage, rank } = character;
  const cloth = clothOf(character);
  const { tilt, behind, head, arms, held, badge } = POSES[stage](cloth);
  const sleeves = arms.map(([path]) => path).join('');
  return (
    <G stroke={INK} strokeWidth={LINE}>
      <Shapes of={{ ...behind, ...body(cloth) }} />
      <G transform={`rotate(${tilt} 50 62)`}>
        <Shapes of={{ ...HEAD, ...head }} />
        {rank && badge && (
          <G stroke={NONE} transform={badge}>
            <InsigniaPatch rank={rank} />
          </G>
        )}
      </G>
      <Shapes
        strokeLinecap="butt"
        of={{ sleeveOutlines: [NONE, sleeves, INK, SLEEVE + 2 * LINE] }}
      />
      <Shapes
        of={{
          sleeves: [NONE, sleeves, cloth.light, SLEEVE],
          ...held,
          paws: [FUR, arms.map(([, x, y]) => oval(x, y, 4.8)).join('')],
        }}
      />
    </G>
  );
}

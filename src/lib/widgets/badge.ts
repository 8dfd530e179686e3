/** The patch that Home shows for a rank, in the shapes that a widget has. It is 29 × 25 units. */
import { PATCH_COLOURS } from '../appearance/uniform';
import { mix } from '../colour';
import { type Ladder, placeOf, type Rank } from '../service';
import { oval, slab } from './figures';
import type { Shape } from './scene';

type Outline = Omit<Shape, 'colour'>;

const diamond = (x: number, side: number): Outline => ({
  x,
  y: 0,
  width: side,
  height: side,
  radius: 0.5,
  turn: 45,
});

/** One mark, `place` places from the middle of the row. */
const MARKS: Record<Ladder, (place: number, index: number) => Outline[]> = {
  soldier: (place) => [{ x: 0, y: place * 5.2, width: 21, height: 3.4, radius: 0.6 }],
  nco: (place) =>
    [-1, 1].map((side) => ({
      x: side * 4.4,
      y: place * 5.2,
      width: 12,
      height: 3.4,
      radius: 0.6,
      turn: side * -30,
    })),
  officer: (place) => [diamond(place * 8.2, 5.6)],
  police: (place) => [{ x: place * 6.4, y: 0, width: 5.4, height: 9.5 }],
  // Three oblongs make a hexagon.
  fire: (place) =>
    [30, 90, 150].map((turn) => ({
      x: place * 6.4,
      y: 0,
      width: 3.2,
      height: 5.5,
      radius: 0,
      turn,
    })),
  grade: (place, index) => [
    { x: place * 5.6, y: 4.5 - index * 1.5, width: 3.8, height: 5.5 + index * 3, radius: 0 },
  ],
};

export function badge(rank: Rank): Shape[] {
  const { ladder, rung } = placeOf(rank);
  const { cloth, thread } = PATCH_COLOURS[ladder];
  const marks = Array.from({ length: rung + 1 }, (_, index) =>
    MARKS[ladder](index - rung / 2, index)
  );
  // Darker than on Home, since it is sewn on cloth of its own colour.
  const patch = slab(mix(cloth, '#000000', 0.3), 0, 0, 29, 25, 3);
  return [patch, ...marks.flat().map((mark) => ({ ...mark, colour: thread }))];
}

export function reserveBadge(): Shape[] {
  const { cloth, thread } = PATCH_COLOURS.soldier;
  return [oval(thread, 0, 0, 26), oval(cloth, 0, 0, 20), { ...diamond(0, 9.5), colour: thread }];
}

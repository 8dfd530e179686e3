/** Gomi, in the shapes that a widget has. His hat follows the rank, and his clothes the service. */
import type { Character, Stage } from '../appearance/character';
import { type Cloth, clothOf, CREAM, FUR, INK } from '../appearance/uniform';
import { badge } from './badge';
import { heart, oval, type Place, placed, slab } from './figures';
import type { Shape } from './scene';

const LINE = 1.5;
const PINK = '#E8746B';

const turned = (shape: Shape, turn: number): Shape => ({ ...shape, turn });
const both = (shape: (side: number) => Shape): Shape[] => [shape(-1), shape(1)];

/** A widget has no strokes, so a line around shapes is the same shapes, larger and behind. */
function outlined(...shapes: Shape[]): Shape[] {
  const lines = shapes.map(({ width, height, radius, ...shape }): Shape => ({
    ...shape,
    width: width + 2 * LINE,
    height: height + 2 * LINE,
    radius: radius && radius + LINE,
    colour: INK,
  }));
  return [...lines, ...shapes];
}

const fieldCap = ({ light, dark }: Cloth): Shape[] => [
  ...outlined(slab(light, 0, -34, 36, 20, 7)),
  ...outlined(slab(dark, 0, -24, 44, 5.5, 2.7)),
];

const HATS: Partial<Record<Stage, (cloth: Cloth) => Shape[]>> = {
  recruit: ({ light, dark }) => [
    ...outlined(oval(light, 0, -34, 48, 26), slab(light, 0, -29, 53, 15, 7.5)),
    ...outlined(slab(dark, 0, -23, 62, 5.5, 2.7)),
  ],
  worker: fieldCap,
  ace: () =>
    outlined(turned(oval('#465A4D', -4, -34, 52, 21), -9), slab('#20261F', 0, -25, 42, 5, 2.5)),
  oldHand: fieldCap,
};

function body({ light, dark }: Cloth): Shape[] {
  return [
    ...outlined(...both((side) => slab(dark, side * 7.5, 39, 12, 12, 3))),
    ...outlined(...both((side) => slab('#5A4636', side * 8.5, 45, 14, 5.5, 2.7))),
    ...outlined(slab(light, 0, 25, 32, 26, 8)),
  ];
}

function head(): Shape[] {
  return [
    ...outlined(...both((side) => oval(FUR, side * 24, -28, 17)), oval(FUR, 0, -7, 58, 47)),
    ...both((side) => oval(CREAM, side * 25, -29, 8)),
    ...both((side) => oval('#F0907C', side * 19.5, 0, 9, 6)),
    oval(CREAM, 0, 1, 19, 15),
    // Each half of the smile is what shows of one disc from under another.
    ...both((side) => oval(INK, side * 2.7, 1.4, 6.2)),
    ...both((side) => oval(CREAM, side * 3, 0, 6.4)),
    oval(INK, 0, -2.4, 5.6, 3.8),
    ...both((side) => oval(INK, side * 12.5, -8, 5.2, 6)),
    ...both((side) => oval('#FFFFFF', side * 12.5 + 0.8, -9.1, 1.8)),
  ];
}

/** He waves while he is away, and comes home holding a heart. */
function arms(stage: Stage, { light }: Cloth): { behind: Shape[]; inFront: Shape[] } {
  if (stage === 'free') {
    const paws = outlined(...both((side) => oval(FUR, side * 15, 27, 9)));
    return { behind: [], inFront: [...heart(PINK, { x: 0, y: 27, width: 28 }), ...paws] };
  }
  return {
    behind: outlined(
      turned(slab(light, -17, 25, 8, 18, 4), 25),
      turned(slab(light, 22, 18, 8, 24, 4), 62)
    ),
    inFront: outlined(oval(FUR, -21, 33, 9), oval(FUR, 33, 11, 9.5)),
  };
}

/** Centred on `x` and `y`, and as high as `width`. */
export function bear(character: Character, at: Place): Shape[] {
  const { stage, rank } = character;
  const cloth = clothOf(character);
  const { behind, inFront } = arms(stage, cloth);
  const hat = HATS[stage]?.(cloth) ?? [];
  const patch = rank
    ? placed(badge(rank), { x: stage === 'ace' ? 8 : 0, y: -35.5, width: 46 })
    : [];
  return placed([...behind, ...body(cloth), ...head(), ...hat, ...patch, ...inFront], at);
}

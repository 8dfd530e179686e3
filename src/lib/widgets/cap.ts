/** The discharge cap (전역모). It wears his rank, and the reserve's badge once he is home. */
import { type Hex, mix } from '../colour';
import { placeOf } from '../service';
import type { WidgetContent } from './content';
import { placed } from './figures';
import type { Shape } from './scene';

const GOLD = '#E8C25A';
const SILVER = '#F2F0E6';
const PATCH = '#232C16';
/** Below this width the camouflage would be specks. */
const DETAILED_FROM = 60;

function badge({ rank, home }: WidgetContent): Shape[] {
  const disc = (width: number, colour: Hex): Shape => ({
    x: 0,
    y: 0,
    width,
    height: width,
    colour,
  });
  const diamond = (x: number, width: number, colour: Hex): Shape => ({
    ...disc(width, colour),
    x,
    radius: 0.5,
    turn: 45,
  });
  if (home) return [disc(26, GOLD), disc(20, PATCH), diamond(0, 9.5, GOLD)];
  if (!rank) return [];

  const { ladder, rung } = placeOf(rank);
  const marks = Array.from({ length: rung + 1 }, (_, index) => index - rung / 2).flatMap(
    (place): Shape[] => {
      const bar = {
        x: 0,
        y: place * 5.2,
        width: 21,
        height: 3.4,
        radius: 0.6,
        colour: GOLD as Hex,
      };
      if (ladder === 'officer') return [diamond(place * 8.2, 5.6, SILVER)];
      if (ladder !== 'nco') return [bar];
      return [-1, 1].map((side) => ({ ...bar, x: side * 4.4, width: 12, turn: side * -30 }));
    }
  );
  return [{ x: 0, y: 0, width: 29, height: 25, radius: 3, colour: PATCH }, ...marks];
}

/** Centred on `x` and `y`, and about two thirds as high as it is wide. */
export function cap(
  content: WidgetContent,
  cloth: Hex,
  at: { x: number; y: number; width: number }
): Shape[] {
  const shadow = mix(cloth, '#000000', 0.32);
  const dark = mix(cloth, '#000000', 0.18);
  const light = mix(cloth, '#F5E3AE', 0.22);
  const camouflage: Shape[] = [
    { x: -37, y: -8, width: 19, height: 9, turn: -52, colour: light },
    { x: -36, y: 7, width: 17, height: 8, turn: -8, colour: dark },
    { x: -27, y: 3, width: 11, height: 6, turn: -40, colour: dark },
    { x: -23, y: -19, width: 19, height: 8, turn: -26, colour: dark },
    { x: -3, y: -21, width: 18, height: 7, turn: 18, colour: light },
    { x: -19, y: 14, width: 17, height: 6, turn: 6, colour: light },
  ];
  const peak: Shape[] = [
    { x: 17, y: 20, width: 66, height: 20, turn: 7, colour: shadow },
    { x: 17, y: 17.5, width: 64, height: 18, turn: 7, colour: dark },
  ];
  const crown: Shape[] = [
    { x: -14, y: -29, width: 11, height: 6, colour: shadow },
    { x: -14, y: 15, width: 70, height: 16, colour: shadow },
    { x: -14, y: -4.5, width: 70, height: 49, radius: 24.5, colour: cloth },
    { x: -14, y: 4.5, width: 70, height: 18, radius: 0, colour: cloth },
    { x: -14, y: 13.5, width: 70, height: 14, colour: cloth },
  ];
  return placed(
    [
      ...peak,
      ...crown,
      ...(at.width >= DETAILED_FROM ? camouflage : []),
      ...placed(badge(content), { x: 0, y: -0.5, width: 100 }),
    ],
    at
  );
}

/** The discharge cap (전역모). It wears his rank, and the reserve's badge once he is home. */
import { type Hex, mix } from '../colour';
import { badge, reserveBadge } from './badge';
import type { WidgetContent } from './content';
import { type Place, placed } from './figures';
import type { Shape } from './scene';

/** Below this width the camouflage would be specks. */
const DETAILED_FROM = 60;

function emblem({ rank, home }: WidgetContent): Shape[] {
  if (home) return reserveBadge();
  return rank ? badge(rank) : [];
}

/** Centred on `x` and `y`, and about two thirds as high as it is wide. */
export function cap(content: WidgetContent, cloth: Hex, at: Place): Shape[] {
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
      ...placed(emblem(content), { x: 0, y: -0.5, width: 100 }),
    ],
    at
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/hooks/use-look';
import type { StickerId } from '@/lib/api/cheers';

import { INK, PAPER, STICKER_ART } from './sticker-art';

/** One side of the stamp, heading in the given direction: nine holes in 90 units. */
function side(x: number, y: number): string {
  const step = (length: number): string => `${x * length} ${y * length}`;
  return `l${step(2)}${`l${step(2.5)}a2.5 2.5 0 0 0 ${step(5)}l${step(2.5)}`.repeat(9)}l${step(2)}`;
}
const PERFORATED = `M1 1${side(1, 0)}${side(0, 1)}${side(-1, 0)}${side(0, -1)}Z`;

/** A sticker as a postage stamp. It is decoration: its name stands beside it. */
export function Sticker({ id, size }: { id: StickerId; size: number }): ReactNode {
  const { rule } = usePalette();
  // A newer app may send a sticker that this one lacks.
  const { ground, picture } = STICKER_ART[id] ?? STICKER_ART.letter;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path d={PERFORATED} fill={PAPER} stroke={rule} strokeWidth={0.8} />
        <Rect x={9} y={9} width={78} height={78} fill={ground} />
        <G fill="none" stroke={INK} strokeWidth={2.2} strokeLinecap="round" strokeLinejoin="round">
          {picture}
        </G>
      </Svg>
    </View>
  );
}

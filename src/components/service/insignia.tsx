/** A rank's patch: bars, chevrons, diamonds, buds, hexagons, or the rising steps of a pay grade. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PATCH_COLOURS } from '@/lib/appearance/uniform';
import { type Ladder, placeOf, type Rank } from '@/lib/service';

const WIDTH = 40;
const HEIGHT = 32;

/** The path of one mark, `offset` places from the middle of the row. */
// prettier-ignore
const MARKS: Record<Ladder, (offset: number, index: number) => string> = {
  soldier: (offset) => `M7 ${13.7 + offset * 6.6}h26v4.6H7z`,
  nco: (offset) => `M8 ${9 + offset * 7}l12 9 12-9v5l-12 9-12-9z`,
  officer: (offset) => `M${20 + offset * 11} 7l5 9-5 9-5-9z`,
  police: (offset) => `M${20 + offset * 8.4} 9c5 6 5 13 0 13s-5-7 0-13z`,
  fire: (offset) => `M${20 + offset * 8.4} 11.5l3.7 2.3v4.4l-3.7 2.3-3.7-2.3v-4.4z`,
  grade: (offset, index) => `M${17.5 + offset * 7.5} 25h5v-${7 + index * 4}h-5z`,
};

/** The path of a rank's marks, within 40 by 32 units. */
export function marksOf(rank: Rank): string {
  const { ladder, rung } = placeOf(rank);
  const mark = MARKS[ladder];
  return Array.from({ length: rung + 1 }, (_, index) => mark(index - rung / 2, index)).join('');
}

/** The patch alone, 40 by 32 units, for use inside another drawing. */
export function InsigniaPatch({ rank }: { rank: Rank }): ReactNode {
  const { cloth, thread } = PATCH_COLOURS[placeOf(rank).ladder];
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} rx={1.5} fill={cloth} />
      <Path d={marksOf(rank)} fill={thread} />
    </>
  );
}

/** Decoration, `size` points wide: the rank's name goes beside it. */
export function Insignia({ rank, size = WIDTH }: { rank: Rank; size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <InsigniaPatch rank={rank} />
      </Svg>
    </View>
  );
}

/** The tiles of 2048: a rank's insignia on its own cloth, with its name and worth. */
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { around, repeat, star } from '@/components/art/shapes';
import { marksOf } from '@/components/service/insignia';
import { useLook } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import type { WordKey } from '@/lib/words/define';
import { mergeWords } from '@/locales/merge';

const GOLD = '#FBE08A';
const SILVER = '#F2F0E6';

const across = (count: number, gap: number, mark: (x: number) => string): string =>
  repeat(count, (index) => mark(20 + (index - (count - 1) / 2) * gap));

/** A field officer's mark: nine bamboo leaves around a diamond, which is cut out of them. */
const bamboo = (x: number, r: number): string =>
  `${star(x, 16, r, 9, 0.66)}M${x} ${16 - r / 2}l${-r / 3} ${r / 2} ${r / 3} ${r / 2} ${r / 3} ${-r / 2}z`;

const stars = (count: number, r: number): string =>
  across(count, r * 2, (x) => star(x, 17, r, 5, 0.4));

type Rung = [name: WordKey<typeof mergeWords>, cloth: string, thread: string, marks: string];

export const LADDER: Rung[] = [
  ['private', '#FAF8F1', '#3B4A26', marksOf('private')],
  ['privateFirstClass', '#DCE4B8', '#3B4A26', marksOf('private_first_class')],
  ['corporal', '#A3B873', '#222C14', marksOf('corporal')],
  ['sergeant', '#4C6030', GOLD, marksOf('sergeant')],
  ['staffSergeant', '#EDC56C', '#3F2A00', marksOf('staff_sergeant')],
  ['sergeantFirstClass', '#8A5200', '#FFF1C9', marksOf('sergeant_first_class')],
  ['lieutenant', '#A9CDEA', '#12324C', marksOf('second_lieutenant')],
  ['captain', '#1F5580', SILVER, marksOf('captain')],
  ['major', '#CDB4DC', '#35203F', bamboo(20, 12)],
  ['colonel', '#5C3A6B', SILVER, across(3, 16, (x) => bamboo(x, 7.8))],
  ['brigadier', '#AD2A1C', GOLD, stars(1, 13)],
  ['majorGeneral', '#962038', GOLD, stars(2, 10)],
  ['lieutenantGeneral', '#741520', GOLD, stars(3, 8)],
  ['general', '#4A0F18', GOLD, stars(4, 6.2)],
  ['marshal', '#14160F', GOLD, repeat(5, (index) => star(...around(20, 17, 9.5, index / 5), 5.8))],
];

/** The last rank stands for every level above it too. */
export const rungAt = (level: number): Rung => LADDER[level - 1] ?? LADDER.at(-1)!;

/** Below this many points a tile has room for its insignia alone. */
const SMALLEST_WORDED = 48;

export function RankTile({ level, size }: { level: number; size: number }): ReactNode {
  const t = useWords(mergeWords);
  const { faces } = useLook();
  const [name, backgroundColor, color, marks] = rungAt(level);
  const worded = size >= SMALLEST_WORDED;
  // Lettering is part of the drawing, so it follows the tile's size and not the reader's.
  const lettering = (text: string, fontFamily: string, share: number): ReactNode => (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{ color, fontFamily, fontSize: size * share, lineHeight: size * share * 1.25 }}>
      {text}
    </Text>
  );

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, backgroundColor }}>
      <Svg width={size * 0.86} height={size * 0.46} viewBox="-6 2 52 28">
        <Path d={marks} fill={color} />
      </Svg>
      {worded && lettering(t(name), faces.strong, 0.18)}
      {worded && lettering(String(2 ** level), faces.digits, 0.14)}
    </View>
  );
}

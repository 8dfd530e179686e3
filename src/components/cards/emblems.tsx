/** The small pictures on cards. Each fills 100 × 70 units, and `size` is its width in points. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { FlowerShoes } from '@/components/art/flower-shoes';
import {
  box,
  type Drawing,
  heart,
  NONE,
  oval,
  repeat,
  Shapes,
  star,
} from '@/components/art/shapes';
import { Insignia } from '@/components/service/insignia';
import { useScene } from '@/components/themes/use-scene';
import { useVersion } from '@/hooks/use-words';
import type { Character } from '@/lib/appearance/character';
import { CREAM, INK } from '@/lib/appearance/uniform';
import { chance } from '@/lib/games/chance';
import type { Occasion } from '@/lib/schedule/entry';

import { CARD_UNITS } from './card-text';

const GOLD = '#F4C84E';
const ROSE = '#E8587E';
const PINK = '#F9B8C8';
const BLUE = '#6FB1E0';

const SPARKLES: Drawing = {
  sparkles: [GOLD, star(9, 52, 6, 4, 0.35) + star(86, 14, 5, 4, 0.35), NONE],
};
const candles = (path: (x: number) => string): string =>
  repeat(3, (index) => path(38 + index * 12));

const CAKE: Drawing = {
  plate: ['#FFFFFF', 'M17 62h66q-2 5-9 5H26q-7 0-9-5z'],
  candles: [BLUE, candles((x) => box(x - 1.8, 17, 3.6, 14))],
  flames: [GOLD, candles((x) => `M${x} 4q6 8 0 10q-6-2 0-10z`), NONE],
  sponge: [CREAM, 'M23 62V37q0-6 6-6h42q6 0 6 6v25z'],
  icing: [PINK, `M23 42v-5q0-6 6-6h42q6 0 6 6v5${'q-4.5 7-9 0'.repeat(6)}z`],
  berries: [ROSE, repeat(5, (index) => oval(32 + index * 9, 54, 1.8)), NONE],
};

const HEARTS: Drawing = { behind: [PINK, heart(70, 44, 18)], inFront: [ROSE, heart(42, 37, 27)] };

const MEDAL: Drawing = {
  ribbons: [ROSE, 'M39 42l-9 22l9-2l5 6l6-22zM61 42l9 22l-9-2l-5 6l-6-22z'],
  rosette: [GOLD, star(50, 27, 25, 16, 0.87)],
  face: [CREAM, oval(50, 27, 16)],
  star: [ROSE, star(50, 27.5, 11), NONE],
};

const DRAWINGS: Partial<Record<Occasion['type'], Drawing>> = {
  birthday: CAKE,
  partnerBirthday: CAKE,
  together: HEARTS,
  anniversary: HEARTS,
};

export function Emblem({ occasion, size }: { occasion: Occasion; size: number }): ReactNode {
  const waited = useVersion() === 'partner';
  if (occasion.type === 'promotion')
    return <Insignia rank={occasion.promotion.rank} size={size * 0.66} />;
  if (occasion.type === 'discharge' && waited) return <FlowerShoes size={size} />;
  return (
    <Svg width={size} height={size * 0.7} viewBox="0 0 100 70">
      <Shapes
        of={{ ...(DRAWINGS[occasion.type] ?? MEDAL), ...SPARKLES }}
        stroke={INK}
        strokeWidth={1.1}
      />
    </Svg>
  );
}

/** He stands at the foot of a card whose theme has no scene. */
export function Gomi({ character, size }: { character: Character; size: number }): ReactNode {
  const art = useScene('bear');
  return (
    <View className="self-center">
      <Svg width={size * 1.16} height={size} viewBox="-4 0 116 99">
        {art?.Bear && <art.Bear {...character} />}
      </Svg>
    </View>
  );
}

/** Falls down both sides of a card `height` units high, clear of the words. */
export function Confetti({ height }: { height: number }): ReactNode {
  const pieces = (seed: number): string =>
    repeat(8, (index) => {
      const inset = 8 + chance(seed, index) * 34;
      const y = ((index + (seed - 1) * 0.62 + chance(-seed, index) * 0.4) * height * 0.7) / 8 + 8;
      return `M${index % 2 ? inset : CARD_UNITS - inset} ${y}l${chance(seed, index + 8) * 9 - 4.5} 4.5`;
    });
  const thrown = [ROSE, GOLD, BLUE].map((colour, index) => [
    colour,
    [NONE, pieces(index + 1), colour, 3.2],
  ]);
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_UNITS} ${height}`}>
        <Shapes of={Object.fromEntries(thrown)} />
      </Svg>
    </View>
  );
}

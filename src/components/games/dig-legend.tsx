import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Shapes } from '@/components/art/shapes';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useWords } from '@/hooks/use-words';
import { LONGEST_STREAK } from '@/lib/games/dig';
import { type Ground, GROUNDS } from '@/lib/games/ground';
import { digWords } from '@/locales/dig';

import { CELL, EARTH, GROUND_ART, OUTLINE } from './dig-art';

const LISTED = (Object.keys(GROUNDS) as Ground[]).filter((ground) => ground !== 'tunnel');

/** Each thing in the ground, with what it costs or gives. */
export function DigLegend(): ReactNode {
  const t = useWords(digWords);

  function about(ground: Ground): string {
    const { cost, food, points = 0, swings } = GROUNDS[ground];
    if (ground === 'casing') return t('about.casing', { points, most: LONGEST_STREAK });
    if (points) return t('gain.points', { count: points });
    if (food) return t('gain.food', { count: food });
    return swings ? t('about.swings', { count: swings }) : t('about.cost', { count: cost });
  }

  return (
    <Card ruled>
      {LISTED.map((ground) => (
        <Row
          key={ground}
          title={t(ground)}
          detail={about(ground)}
          leading={
            <View aria-hidden>
              <Svg width={CELL} height={CELL}>
                <Rect width={CELL} height={CELL} fill={EARTH.topsoil} />
                <Shapes of={GROUND_ART[ground]} stroke={OUTLINE} strokeWidth={1.3} />
              </Svg>
            </View>
          }
        />
      ))}
    </Card>
  );
}

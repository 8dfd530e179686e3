/** The card, laid out at the size at which it is saved and then scaled to the room on screen. */
import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CardDesign } from '@/hooks/cards/use-card-maker';
import { useDevice } from '@/hooks/use-device';
import { useIsDesktop } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { CARD_HEIGHTS, CARD_WIDTH, type CardKind } from '@/lib/cards/kinds';
import { cardWords } from '@/locales/cards';

import { CARD_UNITS, UnitContext } from './card-text';
import { LookBackCard, OccasionCard } from './celebration-cards';
import { GridCard } from './grid-card';
import { NumberCard, PhotoCard } from './number-cards';

const FACES: Record<CardKind, ComponentType<{ card: CardDesign }>> = {
  photo: PhotoCard,
  number: NumberCard,
  grid: GridCard,
  occasion: OccasionCard,
  lookBack: LookBackCard,
};
const MAT = 14;

export function CardPreview({ card, ref }: { card: CardDesign; ref: Ref<View> }): ReactNode {
  const t = useWords(cardWords);
  const { pixelsAPoint } = useDevice().gallery;
  const [room, setRoom] = useState(320);
  const tallest = Math.max(260, useWindowDimensions().height * (useIsDesktop() ? 0.62 : 0.46));
  const size = {
    width: CARD_WIDTH / pixelsAPoint,
    height: CARD_HEIGHTS[card.shape] / pixelsAPoint,
  };
  const scale = Math.min((room - 2 * MAT) / size.width, tallest / size.height);
  const Face = FACES[card.kind];

  return (
    <View
      role="group"
      aria-label={t('preview')}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
      className="items-center justify-center overflow-hidden border border-rule bg-sunk"
      style={{ height: tallest + 2 * MAT }}>
      <View className="absolute border border-rule" style={{ transform: [{ scale }] }}>
        <View
          ref={ref}
          collapsable={false}
          testID="card"
          className="overflow-hidden bg-page"
          style={size}>
          <UnitContext value={size.width / CARD_UNITS}>
            <Face card={card} />
          </UnitContext>
        </View>
      </View>
    </View>
  );
}

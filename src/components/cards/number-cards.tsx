/** One big number: in the theme's sky, or under the user's photo and never on it. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackgroundPhoto } from '@/components/themes/background-photo';
import type { CardDesign } from '@/hooks/cards/use-card-maker';
import { CARD_PHOTO_RATIOS } from '@/lib/cards/kinds';
import { type Fact, fittedSize } from '@/lib/widgets/lines';

import { CardText, useUnit } from './card-text';
import { Foot, Poster } from './poster';

const numberOf = ({ content: { numbers }, number }: CardDesign): Fact =>
  numbers[number] ?? numbers.service;
const captionOf = ({ label, note }: Fact): string => (note ? `${label} · ${note}` : label);

function Stack({ card }: { card: CardDesign }): ReactNode {
  const unit = useUnit();
  const fact = numberOf(card);
  return (
    <>
      <CardText size={21} face="prose">
        {card.content.heading}
      </CardText>
      <CardText size={14} tone="faint" style={{ marginTop: 20 * unit }}>
        {captionOf(fact)}
      </CardText>
      <CardText size={fittedSize(fact.value, 'digits', 244, 84)} face="strongDigits" tone="accent">
        {fact.value}
      </CardText>
      <View
        className="bg-accent/20"
        style={{ width: 150 * unit, height: 4 * unit, marginTop: 8 * unit }}>
        <View className="h-full bg-accent" style={{ width: `${card.content.share * 100}%` }} />
      </View>
    </>
  );
}

export function NumberCard({ card }: { card: CardDesign }): ReactNode {
  return (
    <Poster shape={card.shape} dates={card.content.dateLine}>
      <Stack card={card} />
    </Poster>
  );
}

function Strip({ card }: { card: CardDesign }): ReactNode {
  const fact = numberOf(card);
  const { heading } = card.content;
  return (
    <View className="w-full flex-row items-center">
      <View className="flex-1">
        <CardText
          size={Math.max(11, fittedSize(heading, 'words', 135, 16))}
          face="prose"
          align="left">
          {heading}
        </CardText>
        <CardText size={11.5} tone="faint" align="left">
          {captionOf(fact)}
        </CardText>
      </View>
      <CardText size={fittedSize(fact.value, 'digits', 168, 56)} face="strongDigits" tone="accent">
        {fact.value}
      </CardText>
    </View>
  );
}

export function PhotoCard({ card }: { card: CardDesign }): ReactNode {
  const { shape, photoUri, band, content } = card;
  const unit = useUnit();
  const story = shape === '9:16';
  return (
    <>
      {photoUri ? (
        <BackgroundPhoto uri={photoUri} band={band} ratio={CARD_PHOTO_RATIOS[shape]} />
      ) : null}
      <View
        className="flex-1 items-center justify-center"
        style={{ paddingHorizontal: 22 * unit, paddingTop: 8 * unit }}>
        {story ? <Stack card={card} /> : <Strip card={card} />}
      </View>
      <Foot shape={shape} dates={content.dateLine} />
    </>
  );
}

/** The cards for a day that is celebrated, and for the whole service once it is over. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CardDesign } from '@/hooks/cards/use-card-maker';
import { CARD_HEIGHTS, CARD_WIDTH } from '@/lib/cards/kinds';
import type { Occasion } from '@/lib/schedule/entry';
import { fittedSize } from '@/lib/widgets/lines';

import { CARD_UNITS, CardText, useUnit } from './card-text';
import { Confetti, Emblem } from './emblems';
import { Poster } from './poster';

interface CelebrationProps {
  card: CardDesign;
  occasion: Occasion;
  title: string;
  dates?: string;
  children: ReactNode;
}

function Headline({ card, occasion, title, children }: CelebrationProps): ReactNode {
  const unit = useUnit();
  return (
    <View className="w-full items-center" style={{ gap: 10 * unit }}>
      <Emblem occasion={occasion} size={112 * unit} />
      <View>
        <CardText size={14} tone="faint">
          {card.content.heading}
        </CardText>
        <CardText
          size={Math.max(24, fittedSize(title, 'words', 236, 44))}
          face="prose"
          tone="accent">
          {title}
        </CardText>
      </View>
      {children}
    </View>
  );
}

function Celebration(props: CelebrationProps): ReactNode {
  const { shape } = props.card;
  return (
    <>
      <Poster shape={shape} dates={props.dates}>
        <Headline {...props} />
      </Poster>
      <Confetti height={(CARD_HEIGHTS[shape] * CARD_UNITS) / CARD_WIDTH} />
    </>
  );
}

export function OccasionCard({ card }: { card: CardDesign }): ReactNode {
  const { milestone, title, line, date } = card.content.occasion!;
  return (
    <Celebration card={card} occasion={milestone} title={title} dates={date}>
      <CardText size={14} face="prose">
        {line}
      </CardText>
    </Celebration>
  );
}

export function LookBackCard({ card }: { card: CardDesign }): ReactNode {
  const { title, span, totals } = card.content.lookBack!;
  return (
    <Celebration card={card} occasion={{ type: 'discharge' }} title={title} dates={span}>
      <View className="w-full flex-row justify-evenly">
        {totals.map(({ label, value }) => (
          <View key={label} className="shrink">
            <CardText size={totals.length > 3 ? 19 : 25} face="strongDigits">
              {value}
            </CardText>
            <CardText size={10.5} face="plain" tone="faint">
              {label}
            </CardText>
          </View>
        ))}
      </View>
    </Celebration>
  );
}

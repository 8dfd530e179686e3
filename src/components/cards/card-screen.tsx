/** Makes a picture to post: choose a card, see it, and save or share it. */
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { ExportResult } from '@/components/capture/export-result';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/row';
import { Panes, Screen } from '@/components/ui/screen';
import { useCardExport } from '@/hooks/cards/use-card-export';
import { useCardMaker } from '@/hooks/cards/use-card-maker';
import { useWhose } from '@/hooks/use-soldier';
import { useWords } from '@/hooks/use-words';
import type { NumberKind } from '@/lib/cards/content';
import { CARD_HEIGHTS, type CardShape } from '@/lib/cards/kinds';
import { cardWords } from '@/locales/cards';
import { pictureWords } from '@/locales/pictures';
import { themeWords } from '@/locales/themes';

import { CardPreview } from './card-preview';

const SHAPES = (Object.keys(CARD_HEIGHTS) as CardShape[]).map((value) => ({ value, label: value }));

export function CardScreen(): ReactNode {
  const t = useWords(cardWords);
  const pictures = useWords(pictureWords);
  const title = useWords(themeWords)('card.make');
  const { card, kinds, choose, chooseKind, choosePhoto } = useCardMaker();
  const view = useRef<View>(null);
  const { share, ...picture } = useCardExport(view, card);
  const numbers = Object.keys(card.content.numbers) as NumberKind[];
  const hasNumber = card.kind === 'photo' || card.kind === 'number';

  const footer = (
    <View className="gap-2 lg:w-1/2 lg:self-end lg:pl-4">
      {picture.status !== 'idle' && picture.status !== 'saving' && <ExportResult {...picture} />}
      <View className="flex-row flex-wrap gap-2">
        {share && (
          <Button className="grow" icon="share-outline" label={pictures('share')} onPress={share} />
        )}
        <Button
          kind="main"
          className="grow"
          icon="download-outline"
          label={t('save')}
          onPress={picture.save}
        />
      </View>
    </View>
  );

  return (
    <Screen wide title={title} eyebrow={useWhose()} footer={footer}>
      <Panes>
        <CardPreview ref={view} card={card} />
        <>
          <View className="gap-2">
            <Choices
              fill
              label={t('kind')}
              options={kinds.map((value) => ({ value, label: t(value) }))}
              value={card.kind}
              onChange={chooseKind}
            />
            <Choices
              fill
              label={t('shape')}
              options={SHAPES}
              value={card.shape}
              onChange={(shape) => choose({ shape })}
            />
          </View>
          {hasNumber && numbers.length > 1 && (
            <Field label={t('figure')}>
              <Choices
                fill
                label={t('figure')}
                options={numbers.map((value) => ({ value, label: t(`figure.${value}`) }))}
                value={card.number}
                onChange={(number) => choose({ number })}
              />
            </Field>
          )}
          {card.kind === 'photo' && (
            <Button icon="image-outline" label={t('photo.change')} onPress={choosePhoto} />
          )}
          <Card ruled>
            <SwitchRow title={t('name')} value={card.name} onChange={(name) => choose({ name })} />
            <SwitchRow
              title={t('dates')}
              value={card.dates}
              onChange={(dates) => choose({ dates })}
            />
          </Card>
        </>
      </Panes>
    </Screen>
  );
}

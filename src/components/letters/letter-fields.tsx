/** The parts of a letter that its writer chooses: text, paper and photos. */
import { type ReactNode, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt, useTextStyle } from '@/components/ui/txt';
import type { LetterForm } from '@/hooks/letters/use-letter-form';
import { usePalette } from '@/hooks/use-look';
import { useWords } from '@/hooks/use-words';
import { MAX_PHOTOS, PAPER_IDS } from '@/lib/api/letters';
import { writeLetterWords } from '@/locales/write-letter';

import { LetterPhoto } from './letter-photo';
import { OnPaper, PaperHeading } from './paper';

const LEAST_HEIGHT = 256;

export function LetterInput({ form: { draft, change, sending } }: { form: LetterForm }): ReactNode {
  const t = useWords(writeLetterWords);
  const { faint, accent } = usePalette();
  const look = useTextStyle('letter', 'text');
  // A phone's field grows with its text by itself.
  const [grown, setGrown] = useState(0);
  return (
    <TextInput
      multiline
      aria-label={t('text')}
      value={draft.text}
      onChangeText={(text) => change({ text })}
      readOnly={sending}
      placeholder={t('placeholder')}
      placeholderTextColor={faint}
      cursorColor={accent}
      scrollEnabled={false}
      textAlignVertical="top"
      onContentSizeChange={({ nativeEvent }) =>
        Platform.OS === 'web' && setGrown(nativeEvent.contentSize.height)
      }
      style={[look, { minHeight: Math.max(LEAST_HEIGHT, grown), padding: 0, outlineWidth: 0 }]}
    />
  );
}

export function PaperField({ form: { draft, change } }: { form: LetterForm }): ReactNode {
  const t = useWords(writeLetterWords);
  return (
    <Field label={t('paper')}>
      <View role="radiogroup" aria-label={t('paper')} className="-mx-1 flex-row">
        {PAPER_IDS.map((paper) => (
          <Tap
            key={paper}
            role="radio"
            aria-checked={paper === draft.paper}
            onPress={() => change({ paper })}
            className="flex-1 gap-0.5">
            <View
              className={`border-2 p-0.5 ${paper === draft.paper ? 'border-accent' : 'border-page'}`}>
              <OnPaper id={paper} className="pb-2">
                <PaperHeading id={paper} width={110} />
              </OnPaper>
            </View>
            <Txt
              kind="tiny"
              tone={paper === draft.paper ? 'accent' : 'faint'}
              className="text-center">
              {t(paper)}
            </Txt>
          </Tap>
        ))}
      </View>
    </Field>
  );
}

export function PhotosField({ withId, form }: { withId: string; form: LetterForm }): ReactNode {
  const t = useWords(writeLetterWords);
  const { photos } = form.draft;
  const count = (
    <Txt kind="digits" tone="faint">
      {photos.length}/{MAX_PHOTOS}
    </Txt>
  );
  return (
    <Field label={t('photos')} badge={count}>
      <View className="flex-row gap-2">
        {photos.map((photo, index) => (
          <View key={photo.name ?? photo.id} className="w-[31%]">
            <LetterPhoto {...{ withId, photo }} number={index + 1} ratio={1} />
            <View className="absolute right-0 top-0 bg-card/80">
              <IconButton
                icon="close"
                label={t('removePhoto', { number: index + 1 })}
                onPress={() => form.change({ photos: photos.filter((each) => each !== photo) })}
              />
            </View>
          </View>
        ))}
        {photos.length < MAX_PHOTOS && (
          <Tap
            onPress={form.addPhoto}
            className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-2 border border-dashed border-rule p-2">
            <Icon name="image-outline" tone="faint" />
            <Txt kind="label" className="text-center">
              {t('addPhoto')}
            </Txt>
          </Tap>
        )}
      </View>
    </Field>
  );
}

/** Picks a sticker, takes a few words, and sends them to the linked partner. */
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form';
import { Tap } from '@/components/ui/tap';
import { useCheerForm } from '@/hooks/cheers/use-cheer-form';
import { useStickerName } from '@/hooks/cheers/use-sticker-name';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import { CHEER_MAX, STICKER_IDS, type StickerId } from '@/lib/api/cheers';
import type { Person } from '@/lib/api/common';
import { cheerWords } from '@/locales/cheers';

import { Sticker } from './sticker';

interface PickerProps {
  value: StickerId;
  onChange: (id: StickerId) => void;
}

function StickerPicker({ value, onChange }: PickerProps): ReactNode {
  const t = useWords(cheerWords);
  const names = useStickerName();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View role="radiogroup" aria-label={t('sticker')} className="grow flex-row justify-between">
        {STICKER_IDS.map((id) => (
          <Tap
            key={id}
            role="radio"
            aria-label={names(id)}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            className={`border-2 ${id === value ? 'border-accent bg-accent' : 'border-page bg-page'}`}>
            <Sticker id={id} size={40} />
          </Tap>
        ))}
      </View>
    </ScrollView>
  );
}

/** `main` where no letter can be written, which leaves this the screen's main action. */
export function CheerComposer({ partner, main }: { partner: Person; main: boolean }): ReactNode {
  const t = useWords(cheerWords);
  const names = useStickerName();
  const online = useOnline();
  const { control, stickerId, isSubmitting, pick, submit } = useCheerForm(partner);

  return (
    <View className="gap-2 border-b border-rule pb-4">
      <FormText
        control={control}
        name="text"
        label={t('text')}
        placeholder={names(stickerId)}
        limit={CHEER_MAX}
        readOnly={isSubmitting}
        returnKeyType="send"
        onSubmitEditing={() => void (isSubmitting || submit())}
        trailing={
          <Button
            kind={main ? 'main' : 'quiet'}
            icon="paper-plane-outline"
            label={t('send')}
            busy={isSubmitting}
            disabled={!online}
            onPress={submit}
          />
        }
      />
      <StickerPicker value={stickerId} onChange={pick} />
    </View>
  );
}

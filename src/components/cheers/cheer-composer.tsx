/** Picks a sticker, takes a few words, and sends them to the linked partner. */
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { FormText } from '@/components/ui/form';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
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
  const size = Math.min(Math.floor(useWindowDimensions().width / 4) - 26, 84);
  return (
    <View role="radiogroup" aria-label={t('sticker')} className="-m-1.5 mb-0 flex-row flex-wrap">
      {STICKER_IDS.map((id) => (
        <Tap
          key={id}
          role="radio"
          aria-checked={id === value}
          onPress={() => onChange(id)}
          className={`w-1/4 items-center gap-1 border-2 py-1.5 ${id === value ? 'border-accent bg-page' : 'border-card'}`}>
          <Sticker id={id} size={size} />
          <Txt kind="tiny" tone={id === value ? 'accent' : 'faint'} className="text-center">
            {names(id)}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

export function CheerComposer({ partner }: { partner: Person }): ReactNode {
  const t = useWords(cheerWords);
  const names = useStickerName();
  const online = useOnline();
  const { control, stickerId, isSubmitting, pick, submit } = useCheerForm(partner);

  return (
    <Section title={t('to', { name: partner.displayName })}>
      <Card>
        <StickerPicker value={stickerId} onChange={pick} />
        <FormText
          control={control}
          name="text"
          optional
          label={t('text')}
          placeholder={names(stickerId)}
          limit={CHEER_MAX}
          readOnly={isSubmitting}
          returnKeyType="send"
          onSubmitEditing={() => void (isSubmitting || submit())}
        />
        <Button
          kind="main"
          icon="paper-plane-outline"
          label={t('send')}
          busy={isSubmitting}
          disabled={!online}
          onPress={submit}
        />
      </Card>
    </Section>
  );
}

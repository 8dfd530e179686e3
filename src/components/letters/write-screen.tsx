/** Writing a letter, or changing one that has not been opened. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Notice } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useLetterForm } from '@/hooks/letters/use-letter-form';
import { useOtherName } from '@/hooks/letters/use-other-name';
import { useServing } from '@/hooks/letters/use-serving';
import { useEvents } from '@/hooks/schedule/use-events';
import { useOnline } from '@/hooks/use-online';
import { useMinute } from '@/hooks/use-today';
import { useLanguage, useWords } from '@/hooks/use-words';
import { LETTER_MAX } from '@/lib/api/letters';
import { type Day, koreanMidnight } from '@/lib/dates/day';
import type { Listed } from '@/lib/letters/state';
import { letterTitle, paperWords } from '@/lib/letters/words';
import type { Serving } from '@/lib/schedule/entry';
import { textLength, tidyText } from '@/lib/text/fields';
import { nextPhoneTime } from '@/lib/today/phone';
import { phoneText } from '@/lib/today/phone-text';
import { letterWords } from '@/locales/letters';
import { writeLetterWords } from '@/locales/write-letter';

import { LetterInput, PaperField, PhotosField } from './letter-fields';
import { InConversation } from './letters-gate';
import { Ruled, Sheet } from './paper';
import { SealField } from './seal-field';

/** When he next has his phone, from the day that the letter opens. */
function WhenHeReads({ serving, from }: { serving: Serving; from?: Day }): ReactNode {
  const t = useWords(writeLetterWords);
  const now = useMinute();
  const opens = new Date(Math.max(now, from ? koreanMidnight(from).getTime() : 0));
  const time = nextPhoneTime(serving, useEvents(serving), opens);
  return phoneText(time, new Date(now), useLanguage()) ?? t('readsNow');
}

function Composer({ conversation }: { conversation: Listed }): ReactNode {
  const t = useWords(writeLetterWords);
  const letters = useWords(letterWords);
  const paper = useWords(paperWords);
  const online = useOnline();
  const name = useOtherName()(conversation);
  const serving = useServing(conversation);
  const form = useLetterForm(conversation);
  const { draft, sending, failure } = form;
  const { id, spaceId, toSoldier, joined, waiting, nextNumber } = conversation;
  const length = textLength(tidyText(draft.text));
  const sendNew = draft.seal ? 'sendSealed' : 'send';

  function outlook(): ReactNode {
    if (!spaceId) return letters('closed');
    if (!online) return t('offline');
    if (!joined || waiting) return letters('waits', { name });
    return toSoldier && serving && <WhenHeReads serving={serving} from={form.sealDay} />;
  }

  return (
    <Screen
      title={letterTitle(paper, draft.edits ?? nextNumber)}
      actions={
        (draft.text !== '' || draft.photos.length > 0) && (
          <IconButton
            icon="trash-outline"
            label={t('discard')}
            disabled={sending}
            onPress={form.discard}
          />
        )
      }
      footer={
        <>
          {failure ? <Notice kind="error" text={failure} /> : null}
          <View className="flex-row items-center gap-3">
            <Txt kind="caption" testID="outlook" className="flex-1">
              {outlook()}
            </Txt>
            <Txt kind="digits" tone={length > LETTER_MAX ? 'danger' : 'faint'}>
              {length}/{LETTER_MAX}
            </Txt>
          </View>
          <Button
            kind="main"
            icon={draft.seal ? 'lock-closed-outline' : 'paper-plane-outline'}
            label={t(draft.edits ? 'saveChanges' : sendNew)}
            busy={sending}
            disabled={!online || !spaceId}
            onPress={form.submit}
          />
        </>
      }>
      <Sheet id={draft.paper}>
        <Txt kind="heading">{paper('to', { name })}</Txt>
        <Ruled>
          <LetterInput form={form} />
        </Ruled>
      </Sheet>
      <PaperField form={form} />
      <PhotosField withId={id} form={form} />
      <SealField form={form} plan={serving?.plan} />
    </Screen>
  );
}

export function WriteLetterScreen(): ReactNode {
  return (
    <InConversation title={useWords(letterWords)('write')}>
      {(conversation) => <Composer conversation={conversation} />}
    </InConversation>
  );
}

/** One letter, on its paper. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestState } from '@/components/online/request-state';
import { Button, IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useDrafts } from '@/hooks/letters/use-drafts';
import { useLetter } from '@/hooks/letters/use-letter';
import { useOtherName } from '@/hooks/letters/use-other-name';
import { usePrinting } from '@/hooks/letters/use-printing';
import { useReadMark } from '@/hooks/letters/use-read-mark';
import { useSealText } from '@/hooks/letters/use-seal-text';
import { useAccount } from '@/hooks/use-account';
import { useCloseWhenDone } from '@/hooks/use-close-when-done';
import { useWords } from '@/hooks/use-words';
import type { Letter } from '@/lib/api/letters';
import type { Listed } from '@/lib/letters/state';
import { letterTitle, paperWords, postmarkOf } from '@/lib/letters/words';
import { letterWords } from '@/locales/letters';

import { Envelope } from './envelope';
import { InSight } from './in-sight';
import { LetterPhoto } from './letter-photo';
import { InConversation } from './letters-gate';
import { MessageMenu } from './message-menu';
import { Progress } from './message-row';
import { Ruled, Sheet } from './paper';

function Unfolded({ conversation, letter }: { conversation: Listed; letter: Letter }): ReactNode {
  const t = useWords(letterWords);
  const paper = useWords(paperWords);
  const sealText = useSealText();
  const withId = conversation.id;
  const close = useCloseWhenDone(`/letters?with=${withId}`);
  const onSeen = useReadMark(withId, letter);
  const { printLetter } = usePrinting(conversation);
  const { open } = useDrafts(conversation);
  const names = [useAccount()?.displayName ?? '', useOtherName()(conversation)] as const;
  const { mine, number, seal, state } = letter;

  return (
    <Screen
      title={letterTitle(paper, number)}
      actions={
        <>
          <IconButton icon="print-outline" label={t('print')} onPress={() => printLetter(letter)} />
          <MessageMenu conversation={conversation} message={letter} onGone={close} />
        </>
      }
      footer={
        !mine &&
        conversation.spaceId !== null && (
          <Button kind="main" icon="create-outline" label={t('reply')} onPress={() => open()} />
        )
      }>
      <Sheet id={letter.paper}>
        <InSight onSeen={onSeen}>
          <Txt kind="heading">{paper('to', { name: names[mine ? 1 : 0] })}</Txt>
        </InSight>
        <Ruled>
          <Txt selectable kind="letter" testID="letter-text">
            {letter.text}
          </Txt>
        </Ruled>
        <View className="items-end pb-1">
          <Txt kind="prose">{paper('from', { name: names[mine ? 0 : 1] })}</Txt>
          <Txt kind="digits" tone="faint">
            {postmarkOf(letter)}
          </Txt>
        </View>
        {letter.photos.map((photo, index) => (
          <LetterPhoto
            key={photo.id}
            {...{ withId, photo }}
            number={index + 1}
            ratio={photo.ratio}
          />
        ))}
      </Sheet>
      {mine && (
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          {seal && state === 'sealed' && <Txt kind="caption">{sealText(seal)}</Txt>}
          <Progress message={letter} />
        </View>
      )}
    </Screen>
  );
}

function Opening({ conversation, id }: { conversation: Listed; id: string }): ReactNode {
  const t = useWords(letterWords);
  const remote = useLetter(conversation, id);
  if (remote.data?.text) return <Unfolded conversation={conversation} letter={remote.data} />;
  return (
    <Screen title={t('letter')}>
      <RequestState remote={remote}>{(letter) => <Envelope letter={letter} />}</RequestState>
    </Screen>
  );
}

export function LetterScreen(): ReactNode {
  const id = String(Number(useLocalSearchParams().id));
  return (
    <InConversation title={useWords(letterWords)('letter')}>
      {(conversation) => <Opening key={id} {...{ conversation, id }} />}
    </InConversation>
  );
}

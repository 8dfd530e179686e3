/** One letter or cheer in a conversation. One's own stand to the right. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Sticker } from '@/components/cheers/sticker';
import { Tag } from '@/components/ui/tag';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useStickerName } from '@/hooks/cheers/use-sticker-name';
import { useReadMark } from '@/hooks/letters/use-read-mark';
import { useSealText } from '@/hooks/letters/use-seal-text';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import type { Letter, Message, SentCheer } from '@/lib/api/letters';
import { isSealed } from '@/lib/letters/seal';
import type { Listed } from '@/lib/letters/state';
import { letterTitle, paperWords } from '@/lib/letters/words';
import { letterWords } from '@/locales/letters';

import { Envelope } from './envelope';
import { InSight } from './in-sight';
import { MessageMenu } from './message-menu';
import { OnPaper, PaperHeading } from './paper';

function CheerCard({ withId, cheer }: { withId: string; cheer: SentCheer }): ReactNode {
  const stickerName = useStickerName()(cheer.stickerId);
  return (
    <InSight onSeen={useReadMark(withId, cheer)}>
      <View className="flex-row items-center gap-3 border border-rule bg-card py-2 pl-2 pr-4">
        <View accessible role="img" aria-label={stickerName}>
          <Sticker id={cheer.stickerId} size={52} />
        </View>
        <Txt kind="prose" className="shrink">
          {cheer.text || stickerName}
        </Txt>
      </View>
    </InSight>
  );
}

function LetterCard({ letter }: { letter: Letter }): ReactNode {
  const t = useWords(paperWords);
  const sealText = useSealText();
  const { paper, number, text, photos, seal, state } = letter;
  if (text === null) return <Envelope letter={letter} />;
  const title = [letterTitle(t, number), photos.length && t('photos', { count: photos.length })];
  return (
    <OnPaper id={paper}>
      <PaperHeading id={paper} />
      <View className="gap-1 px-4 pb-3">
        <Txt kind="label">{title.filter(Boolean).join(' · ')}</Txt>
        <Txt kind="prose" size={16} numberOfLines={2}>
          {text.replace(/\s+/g, ' ')}
        </Txt>
        {seal && (state === 'sealed' || state === 'waiting') && (
          <Txt kind="caption">{sealText(seal)}</Txt>
        )}
      </View>
    </OnPaper>
  );
}

/** How far a message has got. */
export function Progress({ message }: { message: Message }): ReactNode {
  const t = useWords(letterWords);
  const state = message.kind === 'letter' ? message.state : 'delivered';
  if (state !== 'delivered' && state !== 'opened') {
    return <Tag tone={state === 'returned' ? 'leave' : 'faint'} label={t(`state.${state}`)} />;
  }
  return (
    <Txt kind={message.read ? 'label' : 'caption'} tone={message.read ? 'accent' : 'faint'}>
      {t(message.read ? 'read' : 'unread')}
    </Txt>
  );
}

export function MessageRow({
  conversation,
  message,
}: {
  conversation: Listed;
  message: Message;
}): ReactNode {
  const t = useWords(letterWords);
  const ago = useAgo();
  const { id, kind, mine, read, createdAt } = message;
  // A cheer is read as soon as it is seen, so its mark stays for this visit.
  const [cameUnread] = useState(kind === 'cheer' && !read);
  return (
    <View
      testID={kind}
      className={`w-[86%] max-w-md ${mine ? 'items-end self-end' : 'items-start'}`}>
      {message.kind === 'cheer' ? (
        <View className="max-w-full">
          <CheerCard withId={conversation.id} cheer={message} />
        </View>
      ) : (
        <Tap
          className="self-stretch"
          onPress={() => router.push(`/letter?with=${conversation.id}&id=${id}`)}>
          <LetterCard letter={message} />
        </Tap>
      )}
      <View className="mb-1 max-w-full flex-row flex-wrap items-center gap-x-2">
        <Txt kind="caption" className="shrink">
          {mine ? ago(createdAt) : `${conversation.name} · ${ago(createdAt)}`}
        </Txt>
        {mine || isSealed(message) ? (
          <Progress message={message} />
        ) : (
          (cameUnread || !read) && <Tag tone="love" label={t('unread')} />
        )}
        <MessageMenu {...{ conversation, message }} />
      </View>
    </View>
  );
}

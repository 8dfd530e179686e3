/** The cheers received. They keep their unread marks until the user leaves the screen. */
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/online/paged-list';
import { Section } from '@/components/ui/card';
import { Empty } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Txt } from '@/components/ui/txt';
import { useInbox } from '@/hooks/cheers/use-inbox';
import { useReadMarks } from '@/hooks/cheers/use-read-marks';
import { useStickerName } from '@/hooks/cheers/use-sticker-name';
import { useAgo } from '@/hooks/use-ago';
import { useWords } from '@/hooks/use-words';
import type { Cheer } from '@/lib/api/cheers';
import { cheerWords } from '@/locales/cheers';

import { Sticker } from './sticker';

function CheerRow({ cheer }: { cheer: Cheer }): ReactNode {
  const t = useWords(cheerWords);
  const names = useStickerName();
  const ago = useAgo();
  const stickerName = names(cheer.stickerId);
  return (
    <View testID="cheer" className="flex-row items-center gap-3 p-3">
      <View accessible role="img" aria-label={stickerName}>
        <Sticker id={cheer.stickerId} size={64} />
      </View>
      <View className="flex-1 gap-1">
        <Txt kind="prose">{cheer.text || stickerName}</Txt>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Txt kind="caption" className="shrink">
            {cheer.fromName} · {ago(cheer.createdAt)}
          </Txt>
          {!cheer.read && <Tag tone="love" label={t('unread')} />}
        </View>
      </View>
    </View>
  );
}

/** `above` scrolls away with the list. */
export function Inbox({ above }: { above?: ReactNode }): ReactNode {
  const t = useWords(cheerWords);
  const inbox = useInbox();
  const readAll = useReadMarks(inbox.data);

  return (
    <PagedList
      list={inbox}
      renderRow={(cheer) => <CheerRow cheer={cheer} />}
      empty={
        <Empty icon="mail-open-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      header={
        <>
          {above}
          <View className="-mb-2.5 pt-1">
            <Section title={t('inbox')} link={readAll && { label: t('readAll'), onPress: readAll }}>
              {null}
            </Section>
          </View>
        </>
      }
    />
  );
}

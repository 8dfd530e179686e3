/** A conversation, newest first. A letter sealed long ago lies far down, so filters bring it up. */
import { type ReactNode, useState } from 'react';

import { RequestNotice } from '@/components/online/request-state';
import { Choices } from '@/components/ui/choices';
import { RuledList } from '@/components/ui/ruled-list';
import { Empty, Loading, Notice } from '@/components/ui/states';
import { useListing } from '@/hooks/letters/use-conversations';
import { useMessages } from '@/hooks/letters/use-messages';
import { useOnline } from '@/hooks/use-online';
import { useWords } from '@/hooks/use-words';
import type { Message } from '@/lib/api/letters';
import { isSealed } from '@/lib/letters/seal';
import type { Listed } from '@/lib/letters/state';
import { letterWords } from '@/locales/letters';

import { MessageRow } from './message-row';

const isUnread = (message: Message): boolean =>
  message.kind === 'letter' && !message.mine && !message.read && !isSealed(message);

/** `above` scrolls away with the list. */
export function MessageList({
  conversation,
  above,
}: {
  conversation: Listed;
  above?: ReactNode;
}): ReactNode {
  const t = useWords(letterWords);
  const online = useOnline();
  const listing = useListing();
  const { messages: all = [], behind, unsaved, error = listing.error } = useMessages(conversation);
  const lists = { all, unread: all.filter(isUnread), sealed: all.filter(isSealed) };
  const [chosen, setChosen] = useState<keyof typeof lists>('all');
  const filter = lists[chosen].length ? chosen : 'all';
  const options = (['all', 'unread', 'sealed'] as const)
    .filter((value) => lists[value].length)
    .map((value) => ({ value, label: t(`filter.${value}`, { count: lists[value].length }) }));

  return (
    <RuledList
      bare
      data={lists[filter]}
      keyExtractor={({ id }) => id}
      renderRow={(message) => <MessageRow key={message.id} {...{ conversation, message }} />}
      header={
        <>
          <RequestNotice remote={{ ...listing, error }} />
          {unsaved && <Notice kind="warning" text={t('unsaved')} />}
          {above}
          {options.length > 1 && (
            <Choices label={t('filter')} options={options} value={filter} onChange={setChosen} />
          )}
        </>
      }
      empty={
        !behind && (
          <Empty icon="mail-open-outline" title={t('empty.title')} message={t('empty.message')} />
        )
      }
      footer={behind && online && !error && <Loading />}
    />
  );
}

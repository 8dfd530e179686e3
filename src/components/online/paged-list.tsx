/** A list from the server: its states, pull to refresh, and the next page as the end comes near. */
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { RuledList } from '@/components/ui/ruled-list';
import { Loading } from '@/components/ui/states';
import { Txt } from '@/components/ui/txt';
import { useOnline } from '@/hooks/use-online';
import type { Pages } from '@/hooks/use-remote';
import { useWords } from '@/hooks/use-words';
import type { Page } from '@/lib/api/common';
import { onlineWords } from '@/locales/online';

import { RequestNotice } from './request-state';

interface PagedListProps<Item> {
  list: Pages<Page<Item>>;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls away under the notice. */
  header?: ReactNode;
  /** Shown only once the server has said that there is nothing. */
  empty: ReactNode;
  /** The id of a row to scroll to when it arrives. */
  reveal?: string;
  cardsAcross?: 1 | 2;
}

export function PagedList<Item extends { id: string }>({
  list,
  renderRow,
  header,
  empty,
  reveal,
  cardsAcross,
}: PagedListProps<Item>): ReactNode {
  const t = useWords(onlineWords);
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  const { loadMore, error } = list;
  const troubled = !online || error !== undefined;
  // A row of a ranked list can sink to the next page while that is fetched.
  const items = uniqBy(
    list.pages.flatMap((page) => page.items),
    ({ id }) => id
  );
  // A row is revealed once. When later rows push it down, the reader stays where they are.
  const place = items.findIndex(({ id }) => id === reveal);
  const [found, setFound] = useState<{ id?: string; place?: number }>({});
  if (place >= 0 && found.id !== reveal) setFound({ id: reveal, place });

  function pull(): void {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  }

  return (
    <RuledList
      reveal={found.place === place ? reveal : undefined}
      data={items}
      keyExtractor={({ id }) => id}
      renderRow={renderRow}
      cardsAcross={cardsAcross}
      header={
        (troubled || header) && (
          <>
            <RequestNotice remote={list} />
            {header}
          </>
        )
      }
      empty={list.data ? empty : list.fetching && <Loading />}
      footer={
        loadMore && (
          <>
            {/* The notice is a whole list away by now. */}
            {troubled && (
              <Txt kind="caption" className="text-center">
                {t('notLoaded')}
              </Txt>
            )}
            <Button
              label={t('loadMore')}
              busy={list.fetching}
              disabled={!online}
              onPress={loadMore}
            />
          </>
        )
      }
      refreshing={pulled}
      onRefresh={pull}
      onEndReached={troubled ? undefined : loadMore}
    />
  );
}

/** Which posts the community tab shows: a board, the popular ones, or what a search finds. */
import { useState } from 'react';

import type { PostsFilter } from '@/lib/api/posts';
import { type Board, OPEN_BOARDS } from '@/lib/community/boards';
import { NEW_POST, useWritePostMutation } from '@/stores/api/posts';

import { useWriter } from './use-writer';

export type FeedTab = 'all' | 'popular' | Board;

interface FeedChoice {
  tabs: FeedTab[];
  tab: FeedTab;
  setTab(tab: FeedTab): void;
  /** Absent while the search is closed, and empty until something is searched for. */
  search: string | undefined;
  setSearch(search: string | undefined): void;
  filter: PostsFilter;
  /** The reader's own new post, to bring into view. */
  newId: string | undefined;
}

function filterOf(tab: FeedTab, q: string | undefined): PostsFilter {
  if (q) return { q };
  if (tab === 'all') return {};
  return tab === 'popular' ? { view: tab } : { board: tab };
}

export function useFeedChoice(): FeedChoice {
  const { intake } = useWriter();
  const tabs: FeedTab[] = ['all', 'popular', ...(intake ? [intake] : []), ...OPEN_BOARDS];
  const [chosen, choose] = useState<{ tab: FeedTab; search?: string; newId?: string }>({
    tab: 'all',
  });
  const { search, newId } = chosen;
  // Another soldier has another intake.
  const tab = tabs.includes(chosen.tab) ? chosen.tab : 'all';

  const [, { data: posted }] = useWritePostMutation(NEW_POST);
  const [known, setKnown] = useState(posted);
  if (posted && posted !== known) {
    setKnown(posted);
    choose({ tab: tab === posted.board ? tab : 'all', newId: posted.id });
  }

  return {
    tabs,
    tab,
    setTab: (next) => choose({ tab: next }),
    search,
    setSearch: (next) => choose({ tab, search: next }),
    filter: filterOf(tab, search),
    newId,
  };
}

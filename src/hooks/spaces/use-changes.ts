import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { notify } from '@/hooks/notify';
import type { Remote } from '@/hooks/use-remote';
import { useSave } from '@/hooks/use-save';
import { useWords } from '@/hooks/use-words';
import type { RecentChange } from '@/lib/api/spaces';
import { canPutBack } from '@/lib/spaces/offers';
import { currentContents, type Question, questionsOf } from '@/lib/spaces/outbox';
import type { Space } from '@/lib/spaces/state';
import { changeWords } from '@/locales/changes';
import { newsRead } from '@/stores/slices/spaces';
import { changePutBack, questionAnswered } from '@/stores/spaces/record-edits';

import { useRecentChanges } from './use-space-reads';

interface Changes {
  remote: Remote<{ items: RecentChange[] }>;
  /** Undefined for a change that the user cannot put back. */
  putBackOf(change: RecentChange): (() => Promise<void>) | undefined;
}

/** Showing the list marks its news as read. */
export function useChanges(space: Space): Changes {
  const t = useWords(changeWords);
  const save = useSave();
  const remote = useRecentChanges(space);
  const contents = currentContents(space);
  const { id, news } = space;
  const read = news.length > 0 && remote.data !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (read) void save(newsRead(id));
    }, [read, id, save])
  );

  async function putBack(change: RecentChange): Promise<void> {
    if ((await save(changePutBack(id, change))).ok) notify(t('wasPutBack'));
  }

  return {
    // Offline, what Home announced can still be read.
    remote: { ...remote, data: remote.data ?? (news.length ? { items: news } : undefined) },
    putBackOf: (change) =>
      canPutBack(space, contents, change) ? () => putBack(change) : undefined,
  };
}

interface Questions {
  questions: Question[];
  answer(asked: readonly Question[], side: 'mine' | 'theirs'): Promise<void>;
}

export function useQuestions(space: Space): Questions {
  const save = useSave();
  return {
    questions: questionsOf(space),
    async answer(asked, side) {
      for (const { id } of asked)
        if (!(await save(questionAnswered(space.id, id, side))).ok) return;
    },
  };
}

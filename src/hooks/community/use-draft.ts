/** One form's draft: kept as it is typed, and sent so that no failure loses it and no retry doubles it. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import * as v from 'valibot';

import { useAppSelector, useAppStore } from '@/hooks/use-store';
import { useProblemText } from '@/hooks/use-words';
import { newCommentSchema, newPostSchema, type Rewarded } from '@/lib/api/posts';
import { type Draft, isMending, MAX_DRAFT_CHARACTERS, saysTheSame } from '@/lib/community/draft';
import { sameData } from '@/lib/saved/same-data';
import { useOwnWritingInfiniteQuery } from '@/stores/api/posts';
import { draftKept, draftSent } from '@/stores/slices/draft';

import { usePostingCheck } from './use-posting-check';

interface KeptDraft {
  draft: Draft;
  /** Left for the same place by other forms. */
  others: Draft[];
  change(fields: Partial<Draft>): Draft;
  /** Shows another draft, and keeps the present one among the others. */
  open(id: string): void;
}

/**
 * A form opens on the newest draft, and its first change takes that over under a new id. If another
 * form was writing it, that one puts its own back, so both texts stay.
 */
function useKeptDraft(uid: string, blank: Draft): KeptDraft {
  const { dispatch, getState } = useAppStore();
  const { unsent, sent } = useAppSelector((state) => state.draft);
  const here = unsent.filter(({ postId }) => postId === blank.postId);
  const [openedId, setOpenedId] = useState(here[0]?.id);
  const [written, setWritten] = useState<Draft>();
  // For a change that follows a wait, such as an upload.
  const latest = useRef(written);

  const own = written && !sent.includes(written.id) ? written : undefined;
  const draft = own ?? here.find(({ id }) => id === openedId) ?? blank;
  const lost = own && !here.some((each) => sameData(each, own)) ? own : undefined;
  useEffect(() => {
    if (lost) dispatch(draftKept({ uid, draft: lost }));
  }, [dispatch, uid, lost]);

  function show(next: Draft | undefined, id?: string): void {
    latest.current = next;
    setWritten(next);
    setOpenedId(id);
  }

  return {
    draft,
    others: here.filter(({ id }) => id !== draft.id),
    open: (id) => show(undefined, id),
    change(fields) {
      const last = latest.current;
      const goingOn = last && !getState().draft.sent.includes(last.id);
      const next = { ...(goingOn ? last : { ...draft, id: randomUUID() }), ...fields };
      next.text = next.text.slice(0, MAX_DRAFT_CHARACTERS);
      show(next);
      dispatch(draftKept({ uid, draft: next, takenFrom: goingOn ? undefined : draft.id }));
      return next;
    },
  };
}

export interface DraftForm extends KeptDraft {
  sending: boolean;
  /** What is wrong with the text, once sending it was tried. */
  problem?: string;
  /** An earlier try did arrive, so sending again only mends it. */
  arrived: boolean;
  /** Empties the form, for writing something else. */
  clear(): void;
}

/** Sends a draft whose text is clean. Gives nothing when that failed and the user was told why. */
type Deliver<Item> = (draft: Draft & { key: string }) => Promise<Rewarded<Item> | undefined>;

export function useDraft(
  uid: string,
  blank: Draft
): DraftForm & { sendBy<Item>(deliver: Deliver<Item>): Promise<Item | undefined> } {
  const { dispatch, keeper } = useAppStore();
  const problemText = useProblemText();
  const { mayPost, tellPosted } = usePostingCheck();
  const kept = useKeptDraft(uid, blank);
  const { draft, others, change } = kept;
  const [sending, setSending] = useState(false);
  const [refused, setRefused] = useState(false);
  const typed = v.safeParse(
    (blank.postId ? newCommentSchema : newPostSchema).entries.text,
    draft.text
  );

  const stored = useOwnWritingInfiniteQuery(blank.postId ? 'comment' : 'post', {
    skip: !draft.key || sending,
    refetchOnMountOrArgChange: true,
  }).currentData?.pages[0]?.items.find(({ draftId }) => draftId === draft.key);
  const arrived = stored !== undefined && isMending(stored.text, draft.text);

  async function sendBy<Item>(deliver: Deliver<Item>): Promise<Item | undefined> {
    setRefused(!typed.success);
    if (!typed.success || !(await mayPost(typed.output))) return undefined;

    // A new text, written over one that is known to be posted, must not replace it.
    const earlierKey =
      stored && !arrived
        ? null
        : [draft, ...others].find((each) => each.key && saysTheSame(each, draft))?.key;
    const key = earlierKey ?? randomUUID();
    setSending(true);
    const tried = change({ key });
    await keeper.flush();
    const posted = await deliver({ ...tried, key, text: typed.output }).finally(() =>
      setSending(false)
    );
    if (!posted) return undefined;
    dispatch(draftSent(tried));
    tellPosted(posted);
    return posted;
  }

  return {
    ...kept,
    sending,
    problem: refused ? problemText(typed.issues?.[0].message) : undefined,
    arrived,
    clear: () => void dispatch(draftSent(draft)),
    sendBy,
  };
}

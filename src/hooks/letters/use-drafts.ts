import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { useAppSelector } from '@/hooks/use-store';
import { findConversation } from '@/lib/letters/conversations';
import type { LetterDraft, Listed } from '@/lib/letters/state';
import { selectLetterDrafts } from '@/stores/slices/letters';

import { useConversations } from './use-conversations';

/** A conversation's drafts, with any whose own conversation is no more. `open()` starts one. */
export function useDrafts({ id }: Listed): { drafts: LetterDraft[]; open(draftId?: string): void } {
  const list = useConversations();
  const drafts = useAppSelector(selectLetterDrafts).filter(
    ({ conversationId, text, photos }) =>
      (text || photos.length) && (findConversation(list, conversationId)?.id ?? id) === id
  );
  return {
    drafts,
    open: (draftId) => router.push(`/letter-write?with=${id}&draft=${draftId ?? randomUUID()}`),
  };
}

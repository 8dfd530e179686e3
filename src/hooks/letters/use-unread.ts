/** What waits unread. It reads saved state only, so that Home needs no API client. */
import { useUnreadCheers } from '@/hooks/cheers/use-unread-cheers';
import { useAppSelector } from '@/hooks/use-store';
import { sum } from '@/lib/numbers';
import { selectConversations } from '@/stores/slices/letters';

export function useUnread(): { letters: number; cheers: number } {
  const conversations = useAppSelector(selectConversations);
  const inInbox = useUnreadCheers();
  return {
    letters: sum(conversations.map((each) => each.unreadLetters)),
    // Until the conversations are first read, as after an update, only the inbox knows.
    cheers: conversations.length ? sum(conversations.map((each) => each.unreadCheers)) : inInbox,
  };
}

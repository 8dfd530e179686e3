/** The account's conversations, and the one that a screen is about. */
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { usePartner } from '@/hooks/account/use-partner';
import type { Remote } from '@/hooks/use-remote';
import { useAppSelector } from '@/hooks/use-store';
import { findConversation, openConversations, unreadIn } from '@/lib/letters/conversations';
import type { Listed } from '@/lib/letters/state';
import { sharedName } from '@/lib/spaces/outbox';
import { selectConversations } from '@/stores/slices/letters';
import { selectActiveSoldier } from '@/stores/slices/soldiers';
import { selectOwnSpaces } from '@/stores/slices/spaces';

import { usePostbox } from './use-postbox';

export function useConversations(): Listed[] {
  const { uid } = usePostbox();
  const heard = useAppSelector(selectConversations);
  const spaces = useAppSelector(selectOwnSpaces);
  const partner = usePartner().data?.partner;
  const named = spaces.map((space) => ({ ...space, name: sharedName(space) }));
  // A space that was started offline can be written to before the server lists it.
  const unheard = openConversations(uid, named, partner).filter(
    ({ id }) => !findConversation(heard, id)
  );
  return [...heard, ...unheard].filter(
    ({ id, spaceId, messages }) => spaceId || messages || id === partner?.uid
  );
}

/** Reads the list as a screen opens. */
export function useListing(): Remote<never> {
  const { listing, refresh } = usePostbox();
  const { tried, error } = useSyncExternalStore(listing.watch, listing.get);
  useEffect(() => void refresh(), [refresh]);
  return { data: undefined, fetchedAt: undefined, error, fetching: !tried, refetch: refresh };
}

/**
 * The one that the address names. Otherwise the partner's where `forCheers`, and else one with
 * something unread, or the one about the soldier on screen.
 */
export function useChosenConversation(list: Listed[], forCheers = false): Listed | undefined {
  const params = useLocalSearchParams<{ with?: string }>();
  const partnerUid = usePartner().data?.partner?.uid;
  const onScreen = useAppSelector((state) => selectActiveSoldier(state)?.spaceId);
  // Reading what was unread must not turn the screen to someone else.
  const [opened, setOpened] = useState<string>();

  const usual = forCheers
    ? findConversation(list, partnerUid)
    : (findConversation(list, opened) ??
      list.find(unreadIn) ??
      list.find(({ id, spaceId }) => id === partnerUid || spaceId === onScreen) ??
      list[0]);
  if (usual && usual.id !== opened) setOpened(usual.id);
  return findConversation(list, params.with) ?? usual;
}

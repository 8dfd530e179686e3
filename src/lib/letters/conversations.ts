/** Whom an account can write to, and which conversation a screen opens on. */
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Person } from '../api/common';
import type { Conversation } from '../api/letters';
import { holderOf, memberOf, type Roster } from '../spaces/roster';

export const BLANK_CONVERSATION: Omit<Conversation, 'id'> = {
  hasAccount: false,
  name: '',
  spaceId: null,
  toSoldier: false,
  joined: false,
  mark: 0,
  messages: 0,
  letters: 0,
  nextNumber: 1,
  unreadLetters: 0,
  unreadCheers: 0,
  sealed: 0,
  waiting: 0,
  arrivedAt: null,
  earlierDay: null,
};

export interface NamedSpace {
  id: string;
  roster: Roster;
  /** The soldier's. */
  name: string;
}

function conversationWith({ uid, displayName }: Person): Conversation {
  return { ...BLANK_CONVERSATION, id: uid, hasAccount: true, name: displayName };
}

function conversationsIn(space: NamedSpace, uid: string, partner?: Person | null): Conversation[] {
  const { id: spaceId, roster, name } = space;
  const role = memberOf({ uid, roster })?.role;
  if (!role || roster.linkOnly) return [];
  if (role === 'soldier') {
    const others = roster.members.filter((member) => member.uid !== uid);
    return others.map((member) => ({ ...conversationWith(member), spaceId, joined: true }));
  }
  const soldier = holderOf(roster, 'soldier');
  // Her waiting letters stand with their cheers, if the two have linked before he joins.
  const person = soldier ?? (role === 'partner' && partner);
  const known = person ? conversationWith(person) : { ...BLANK_CONVERSATION, id: spaceId, name };
  return [{ ...known, spaceId, toSoldier: true, joined: Boolean(soldier) }];
}

/** An empty conversation for everyone whom `uid` can send a letter or a cheer, the partner first. */
export function openConversations(
  uid: string,
  spaces: NamedSpace[],
  partner?: Person | null
): Conversation[] {
  const inSpaces = spaces
    .flatMap((space) => conversationsIn(space, uid, partner))
    .sort((a, b) => Number(b.joined) - Number(a.joined));
  const all = uniqBy([...inSpaces, ...(partner ? [conversationWith(partner)] : [])], (c) => c.id);
  return all.sort((a, b) => Number(b.id === partner?.uid) - Number(a.id === partner?.uid));
}

/** A space's id goes on naming the conversation with its soldier after he has joined. */
export function findConversation<Found extends Conversation>(
  list: readonly Found[],
  id: string | null | undefined
): Found | undefined {
  if (!id) return undefined;
  return (
    list.find((each) => each.id === id) ??
    list.find(({ toSoldier, spaceId }) => toSoldier && spaceId === id)
  );
}

export const unreadIn = ({ unreadLetters, unreadCheers }: Conversation): number =>
  unreadLetters + unreadCheers;

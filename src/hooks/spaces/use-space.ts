/** What a screen needs to know of a soldier's space. None of it loads the API client. */
import { useCallback, useSyncExternalStore } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useAppSelector } from '@/hooks/use-store';
import type { Grant } from '@/lib/leave/grant';
import type { EventType, ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import { audiencesFor, isAuthor } from '@/lib/spaces/access';
import type { Audience, Authorship } from '@/lib/spaces/audience';
import { usualAudience } from '@/lib/spaces/habits';
import { memoKeyOf } from '@/lib/spaces/records';
import { canEdit, type Editable, keyOf } from '@/lib/spaces/rows';
import { isRefused, type Space } from '@/lib/spaces/state';
import { selectUid } from '@/stores/slices/account';
import { selectSpaceOf } from '@/stores/slices/spaces';

export function useSpace(soldierId: string): Space | undefined {
  return useAppSelector((state) => selectSpaceOf(state, soldierId));
}

/** `canEdit('leave')` also says whether the user sees his balance. */
export function useCanEdit(soldier: Soldier): (subject: Editable) => boolean {
  const space = useSpace(soldier.id);
  return useCallback((subject) => canEdit(soldier, space, subject), [soldier, space]);
}

interface Audiences {
  /** Empty for a soldier who is in no space, where there is nothing to choose. */
  choices: Audience[];
  /** What a new event of this type starts with. */
  usual(type: EventType): Audience;
  /** Whether the audience is someone else's to change. */
  locked: boolean;
  /** Undefined on one's own, and once the author has gone. */
  authorName?: string;
  hasLink: boolean;
}

/** For the form of `row`, or of a new event. */
export function useAudiences(soldierId: string, row: Authorship = {}): Audiences {
  const space = useSpace(soldierId);
  if (!space) return { choices: [], usual: () => 'self', locked: false, hasLink: false };
  const locked = !isAuthor(space, row);
  const author = space.roster.members.find(({ uid }) => locked && uid === row.authorUid);
  return {
    choices: audiencesFor(space),
    usual: (type) => usualAudience(space, type),
    locked,
    authorName: author?.displayName,
    hasLink: space.link.open,
  };
}

export type Unsent = 'sending' | 'offline' | 'signedOut' | 'unreachable' | 'refused' | 'conflict';

/** Why an edit to a row, or to the soldier himself, has not gone out. Undefined when all have. */
export function useUnsent(row: ScheduleEvent | Grant | Soldier): Unsent | undefined {
  const { network } = useDevice();
  const online = useSyncExternalStore(network.watch, network.isOnline);
  return useAppSelector((state) => {
    const space = selectSpaceOf(state, 'soldierId' in row ? row.soldierId : row.id);
    if (!space?.outbox.length) return undefined;
    const keys =
      'soldierId' in row ? [keyOf(row), memoKeyOf(keyOf(row))] : ['soldier', 'couple', 'own'];
    const entry = space.outbox.find(({ key }) => keys.includes(key));
    if (!entry) return undefined;
    if (entry.stuck) return isRefused(entry) ? 'refused' : 'conflict';
    if (selectUid(state) !== space.uid) return 'signedOut';
    if (!online) return 'offline';
    return state.spaces.stalled ? 'unreachable' : 'sending';
  });
}

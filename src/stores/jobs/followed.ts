/** Keeps the soldiers who are followed through family links as their writers last left them. */
import type { UnknownAction } from '@reduxjs/toolkit';

import type { Countdown } from '@/lib/api/family';
import { sameData } from '@/lib/saved/same-data';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';

import type { ApiServices } from '../api/call';
import { fetchCountdown } from '../api/family';
import { cameByLink, selectEventsOf, soldierEventsReplaced } from '../slices/events';
import { followEnded, selectFollowEnded } from '../slices/family';
import { selectSoldiers, soldierSaved } from '../slices/soldiers';
import type { AppStore } from '../store';

/** What stays the follower's own. Everything else about the soldier comes from the link. */
type Follower = Pick<Soldier, 'id' | 'version' | 'followedToken'>;

export function countdownReceived(
  { id, version, followedToken }: Follower,
  { soldier, events }: Countdown
): UnknownAction[] {
  return [
    soldierSaved({ ...soldier, id, version, followedToken }),
    soldierEventsReplaced({ soldierId: id, events }),
  ];
}

/** An ended link takes its events along. The soldier stays, as the follower's own notes hang on him. */
function linkEnded(soldierId: string, token: string): UnknownAction[] {
  return [followEnded(token), soldierEventsReplaced({ soldierId, events: [] })];
}

/** A countdown without what differs from device to device. */
const contentOf = ({ soldier, events }: Countdown): object => ({
  soldier: { ...soldier, id: undefined, version: undefined, followedToken: undefined },
  events: events.map((event) => ({ ...event, id: undefined, soldierId: undefined })),
});

/** Answers whether every link could be read and stored. */
export async function refreshFollowed(store: AppStore, services: ApiServices): Promise<boolean> {
  const soldiers = (): Soldier[] => selectSoldiers(store.getState());

  async function refresh(followed: Soldier): Promise<boolean> {
    const { id, followedToken: token } = followed;
    const received = (): ScheduleEvent[] => selectEventsOf(store.getState(), id).filter(cameByLink);
    // An ended link has events only after a restore, and is then asked again so that they go.
    if (!token || (selectFollowEnded(store.getState(), followed) && !received().length))
      return true;
    const { data, error } = await fetchCountdown(services, token);
    if (error && error.code !== 'notFound') return false;
    // He may have been deleted, or given another version, while the call was out.
    const soldier = soldiers().find((each) => each.id === id && each.followedToken === token);
    if (!soldier) return true;
    if (data && sameData(contentOf(data), contentOf({ soldier, events: received() }))) return true;
    const actions = data ? countdownReceived(soldier, data) : linkEnded(id, token);
    return (await store.keeper.save(actions)).ok;
  }

  return (await Promise.all(soldiers().map(refresh))).every(Boolean);
}

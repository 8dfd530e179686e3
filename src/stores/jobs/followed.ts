/** Keeps the soldiers who are followed through family links as their spaces have them. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';

import type { Countdown } from '@/lib/api/family';
import { sameData } from '@/lib/saved/same-data';
import type { ScheduleEvent, SharedEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import { fieldsWith, SOLDIER_FIELDS } from '@/lib/spaces/fields';
import { cameByLink } from '@/lib/spaces/rows';

import type { ApiServices } from '../api/call';
import { fetchCountdown } from '../api/family';
import type { SavedState } from '../saved-slices';
import { eventRemoved, eventSaved, selectEventsOf } from '../slices/events';
import { followEnded, selectFollowEnded } from '../slices/family';
import { selectSoldiers, soldierSaved } from '../slices/soldiers';
import type { AppStore } from '../store';

type Follower = Pick<Soldier, 'id' | 'version' | 'followedToken'> & Partial<Soldier>;

const received = (state: SavedState, soldierId: string): ScheduleEvent[] =>
  selectEventsOf(state, soldierId).filter(cameByLink);

/** The follower's memo outlives its event, as a note on that day. */
function withdrawn({ id, soldierId, start, memo }: ScheduleEvent): UnknownAction[] {
  const noteId = id.replace('/', '-');
  const note: ScheduleEvent = { id: noteId, soldierId, type: 'custom', start, title: '', memo };
  return [eventRemoved(id), ...(memo ? [eventSaved(note)] : [])];
}

/** The ids come from another phone, so his own id is put first. */
function eventsReceived(
  state: SavedState,
  soldierId: string,
  events: SharedEvent[]
): UnknownAction[] {
  const old = new Map(received(state, soldierId).map((event) => [event.id, event]));
  const saves = events.flatMap((event) => {
    const id = `${soldierId}/${event.id}`;
    const known = old.get(id);
    const next = { ...event, id, soldierId, ...(known?.memo && { memo: known.memo }) };
    old.delete(id);
    return sameData(known, next) ? [] : eventSaved(next);
  });
  return [...saves, ...[...old.values()].flatMap(withdrawn)];
}

/** His service dates come from the link. Whatever else the follower has entered stays. */
export function countdownReceived(
  state: SavedState,
  follower: Follower,
  { soldier: shared, events }: Countdown
): UnknownAction[] {
  const soldier = { ...shared, ...omit(follower, fieldsWith(SOLDIER_FIELDS, 'link')) };
  const known = selectSoldiers(state).find(({ id }) => id === follower.id);
  return [
    ...(sameData(known, soldier) ? [] : [soldierSaved(soldier)]),
    ...eventsReceived(state, follower.id, events),
  ];
}

/** Answers whether every link could be read and stored. */
export async function refreshFollowed(store: AppStore, services: ApiServices): Promise<boolean> {
  async function refresh(followed: Soldier): Promise<boolean> {
    const { id, followedToken: token } = followed;
    const state = store.getState();
    // An ended link has events only after a restore, and is then asked again so that they go.
    if (!token || (selectFollowEnded(state, followed) && !received(state, id).length)) return true;
    const { data, error } = await fetchCountdown(services, token);
    if (error && error.code !== 'notFound') return false;

    const { ok } = await store.keeper.save([
      (latest: SavedState) => {
        // He may have been deleted, or joined a space, while the call was out.
        const soldier = selectSoldiers(latest).find((each) => each.id === id);
        if (soldier?.followedToken !== token) return [];
        if (data) return countdownReceived(latest, soldier, data);
        // An ended link takes its events along. He stays, as the follower's own notes hang on him.
        return [followEnded(token), ...eventsReceived(latest, id, [])];
      },
    ]);
    return ok;
  }

  return (await Promise.all(selectSoldiers(store.getState()).map(refresh))).every(Boolean);
}

import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Audience } from '@/lib/spaces/audience';
import { SHARED_MEETINGS } from '@/lib/spaces/habits';
import { currentContents } from '@/lib/spaces/outbox';
import { keyOf } from '@/lib/spaces/rows';

import {
  changesBetween,
  findSpace,
  sharedSlicesChanged,
  type SpaceChange,
  withQueued,
} from './shared-slices';
import { withSpaceRows } from './to-rows';

interface Picks {
  events: readonly ScheduleEvent[];
  audience: Audience;
  shareMeetings: boolean;
}

/** Unlike a choice in the event form, picking from a list is no habit for new events. */
export function picksShared(spaceId: string, picks: Picks): SpaceChange {
  return sharedSlicesChanged((latest) => {
    const space = findSpace(latest, spaceId);
    const before = currentContents(space);
    const after = { ...before };
    for (const key of picks.events.map(keyOf)) {
      if (before[key]) after[key] = { ...before[key], audience: picks.audience };
    }
    if (picks.shareMeetings) after.habits = { ...before.habits, ...SHARED_MEETINGS };
    return withSpaceRows(latest, withQueued(space, changesBetween(before, after, space.seq)));
  });
}

import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Audience } from '@/lib/space/audience';
import { SHARED_MEETINGS } from '@/lib/space/habits';
import { currentContents } from '@/lib/space/outbox';
import { keyOf } from '@/lib/space/rows';

import {
  changesBetween,
  findSpace,
  holdingsChanged,
  type SpaceChange,
  withQueued,
} from '../spaces/holdings';
import { withShown } from '../spaces/showing';

interface Picks {
  events: readonly ScheduleEvent[];
  audience: Audience;
  shareMeetings: boolean;
}

/** Unlike a choice in the event form, picking from a list is no habit for new events. */
export function picksShared(spaceId: string, picks: Picks): SpaceChange {
  return holdingsChanged((latest) => {
    const space = findSpace(latest, spaceId);
    const before = currentContents(space);
    const after = { ...before };
    for (const key of picks.events.map(keyOf)) {
      if (before[key]) after[key] = { ...before[key], audience: picks.audience };
    }
    if (picks.shareMeetings) after.habits = { ...before.habits, ...SHARED_MEETINGS };
    return withShown(latest, withQueued(space, changesBetween(before, after, space.seq)));
  });
}

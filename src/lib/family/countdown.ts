/** From a space to what its family link holds, and from that to a timeline. */
import { pick } from 'es-toolkit/object/pick';

import type { Countdown } from '../api/family';
import type { Serving } from '../schedule/entry';
import type { ScheduleEvent } from '../schedule/event';
import { byStart } from '../schedule/span';
import { planService } from '../service';
import type { Soldier } from '../service/soldier';
import { EVENT_FIELDS, fieldsWith, isOnLink, SOLDIER_FIELDS } from '../spaces/fields';
import { type Contents, idOf, kindOf, type RecordKinds } from '../spaces/records';

/** What the family link holds of a space's records. */
export function countdownOf(contents: Contents): Countdown {
  const soldier = contents.soldier as RecordKinds['soldier'];
  const fields = fieldsWith(EVENT_FIELDS, 'link');
  const events = Object.keys(contents)
    .filter((key) => kindOf(key) === 'event')
    .sort()
    .flatMap((key) => {
      const event = contents[key] as RecordKinds['event'];
      return isOnLink(event) ? { ...pick(event, fields), id: idOf(key) } : [];
    });
  return {
    soldier: { ...pick(soldier, fieldsWith(SOLDIER_FIELDS, 'link')), nickname: soldier.name },
    events: events.sort(byStart),
  };
}

/** A shared countdown in the shapes that the timeline's rules take. */
export function openCountdown(countdown: Countdown): { serving: Serving; events: ScheduleEvent[] } {
  const soldier: Soldier = { ...countdown.soldier, id: 'shared', version: 'parent' };
  return {
    serving: { soldier, plan: planService(soldier) },
    events: countdown.events.map((event) => ({ ...event, soldierId: soldier.id })).sort(byStart),
  };
}

/** From the rows that screens read and save to a space's records. */
import { pick } from 'es-toolkit/object/pick';

import type { Grant } from '../leave/grant';
import { usualGrantId } from '../leave/usual';
import type { SavingsChoice } from '../pay/savings';
import type { ScheduleEvent } from '../schedule/event';
import type { Soldier } from '../service/soldier';
import { mayEdit } from './access';
import { EVENT_FIELDS, fieldsWith, GRANT_FIELDS, isOnLink, SOLDIER_FIELDS } from './fields';
import { type Contents, memoKeyOf, USUAL_GRANT } from './records';
import type { Viewer } from './roster';

/** All of one soldier that a space can hold. */
export interface SoldierRows {
  soldier: Soldier;
  events: ScheduleEvent[];
  grants: Grant[];
  savings?: SavingsChoice;
}

type Row = ScheduleEvent | Grant;

/** Whether a row's id has its soldier's put first, as on those that a family link brings. */
export function cameByLink({ id, soldierId }: Row): boolean {
  return id.startsWith(`${soldierId}/`);
}

export function keyOf(row: Row): string {
  if (row.id === usualGrantId(row.soldierId)) return USUAL_GRANT;
  return `${'type' in row ? 'event' : 'grant'}:${row.id.split('/').pop()}`;
}

/** The fields that each record carries, when the space is a whole one or only a link. */
export function syncedFields(linkOnly: boolean): {
  soldier: (keyof Soldier)[];
  couple: (keyof Soldier)[];
  own: (keyof Soldier)[];
  event: (keyof ScheduleEvent)[];
} {
  return {
    soldier: fieldsWith(SOLDIER_FIELDS, 'link', linkOnly ? 'link' : 'members'),
    couple: fieldsWith(SOLDIER_FIELDS, 'couple'),
    own: fieldsWith(SOLDIER_FIELDS, 'own'),
    event: linkOnly
      ? [...fieldsWith(EVENT_FIELDS, 'link'), 'audience', 'authorUid']
      : fieldsWith(EVENT_FIELDS, 'link', 'members', 'couple'),
  };
}

/** Everything of his that leaves the device. */
export function contentsOf(rows: SoldierRows, linkOnly: boolean): Contents {
  const fields = syncedFields(linkOnly);
  const contents: Contents = { soldier: pick(rows.soldier, fields.soldier) };
  for (const event of linkOnly ? rows.events.filter(isOnLink) : rows.events) {
    contents[keyOf(event)] = { ...pick(event, fields.event), audience: event.audience ?? 'self' };
    if (event.memo && !linkOnly) contents[memoKeyOf(keyOf(event))] = { memo: event.memo };
  }
  if (linkOnly) return contents;

  contents.couple = pick(rows.soldier, fields.couple);
  contents.own = pick(rows.soldier, fields.own);
  if (rows.savings) contents.savings = { ...rows.savings };
  const grantFields = fieldsWith(GRANT_FIELDS, 'couple');
  for (const grant of rows.grants) contents[keyOf(grant)] = pick(grant, grantFields);
  return contents;
}

export type Editable = 'service' | 'leave' | Row;

/** Whether the user may change something of a soldier's. Anyone may add an event. */
export function canEdit(soldier: Soldier, space: Viewer | undefined, subject: Editable): boolean {
  if (soldier.followedToken) return typeof subject !== 'string' && !cameByLink(subject);
  return !space || mayEdit(space, subject);
}

/** Lets a form that opened on older state save without undoing what has changed since. */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Grant } from '@/lib/leave/grant';
import { changedFields } from '@/lib/saved/changed-fields';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';

import { savedSoldiers, type SoldiersState } from '../slices/soldiers';
import { WriteRefused } from './entries';

/** `latest` with only the fields that the form changed. A new record has no `opened`. */
export function withEdits<Row extends object>(
  latest: Row | undefined,
  opened: Row | undefined,
  edited: Row
): Row {
  if (!opened) return edited;
  if (!latest) throw new WriteRefused('gone');
  return { ...latest, ...changedFields(opened, edited) };
}

/**
 * Saved beside a form's edit, it names the row as the form opened on it. In a space, a field that
 * someone else changed while the form was open is then a conflict, instead of being overwritten.
 */
export const openedOn = createAction<Soldier | ScheduleEvent | Grant | undefined>(
  'storage/openedOn'
);

/** Refuses a save that gives a record to a soldier who is no longer here. */
export function refuseOrphans(actions: UnknownAction[], soldiers: SoldiersState): UnknownAction[] {
  const ids = new Set(actions.reduce(savedSoldiers.reducer, soldiers).list.map(({ id }) => id));
  for (const { payload } of actions) {
    const soldierId = (payload as { soldierId?: string | null } | undefined)?.soldierId;
    if (soldierId && !ids.has(soldierId)) throw new WriteRefused('gone');
  }
  return actions;
}

/** Lets a form that opened on older state save without undoing what has changed since. */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { changedFields } from '@/lib/saved/changed-fields';

import { savedSoldiers, type SoldiersState } from '../slices/soldiers';
import { WriteRefused } from './entries';

/** A row as a form opened on it, and as it was stored when the form was saved. */
export const openedOn =
  createAction<Record<'opened' | 'latest', { id: string }>>('storage/openedOn');

/**
 * Saves `latest` with only the fields that the form changed. In a space, one that someone else changed
 * while the form was open becomes a conflict. A new record has no `opened`.
 */
export function editsSaved<Row extends { id: string }>(
  saved: (row: Row) => UnknownAction,
  latest: Row | undefined,
  opened: Row | undefined,
  edited: Row
): UnknownAction[] {
  if (!opened) return [saved(edited)];
  if (!latest) throw new WriteRefused('gone');
  return [
    openedOn({ opened: { ...opened, id: latest.id }, latest }),
    saved({ ...latest, ...changedFields(opened, edited) }),
  ];
}

/** Refuses a save that gives a record to a soldier who is no longer here. */
export function refuseOrphans(actions: UnknownAction[], soldiers: SoldiersState): UnknownAction[] {
  const ids = new Set(actions.reduce(savedSoldiers.reducer, soldiers).list.map(({ id }) => id));
  for (const { payload } of actions) {
    const soldierId = (payload as { soldierId?: string | null } | undefined)?.soldierId;
    if (soldierId && !ids.has(soldierId)) throw new WriteRefused('gone');
  }
  return actions;
}

/** Before a file is joined to a device: makes what both hold of one soldier the same records. */
import { omit } from 'es-toolkit/object/omit';
import { omitBy } from 'es-toolkit/object/omitBy';

import type { Grant } from '@/lib/leave/grant';
import { usualGrantId } from '@/lib/leave/usual';
import type { ScheduleEvent } from '@/lib/schedule/event';
import type { Soldier } from '@/lib/service/soldier';
import { fieldsWith, SOLDIER_FIELDS } from '@/lib/spaces/fields';
import { onSameDays, pairRows } from '@/lib/spaces/look-alikes';
import { cameByLink, keyOf } from '@/lib/spaces/rows';
import type { Pair } from '@/lib/spaces/same-soldier';

import type { SavedState } from '../saved-slices';

type Row = ScheduleEvent | Grant;
type Held = Partial<SavedState>;

/** A row's id may have its soldier's in it. */
function rowIdUnder(row: Row, soldierId: string): string {
  if (row.id === usualGrantId(row.soldierId)) return usualGrantId(soldierId);
  return cameByLink(row) ? soldierId + row.id.slice(row.soldierId.length) : row.id;
}

/** Every slice that belongs to a soldier names him in `soldierId`, however deep that lies. */
function withDeviceIds(file: Held, same: readonly Pair[]): Held {
  const idOf = (id: string): string => same.find(({ theirs }) => theirs.id === id)?.ours.id ?? id;
  const renamed: Held = JSON.parse(JSON.stringify(file), (_, value: Row | null) => {
    if (!value?.soldierId) return value;
    const soldierId = idOf(value.soldierId);
    return { ...value, soldierId, ...(value.id && { id: rowIdUnder(value, soldierId) }) };
  });
  if (!file.soldiers) return renamed;
  const { list, activeId } = file.soldiers;
  return {
    ...renamed,
    soldiers: {
      list: list.map((soldier) => ({ ...soldier, id: idOf(soldier.id) })),
      activeId: activeId && idOf(activeId),
    },
  };
}

/** What was typed in twice was often typed in part: the second time, only to get started. */
function filledFrom<Whole extends object>(record: Whole, twin: object): Whole {
  return { ...record, ...twin, ...omitBy(record, (value) => value === undefined || value === '') };
}

/** An adjustment means nothing under another entry date or category. */
function soldierFilledFrom(soldier: Soldier, twin: Soldier): Soldier {
  const sameTerm =
    soldier.enlistmentDate === twin.enlistmentDate && soldier.category === twin.category;
  return filledFrom(soldier, sameTerm ? twin : omit(twin, fieldsWith(SOLDIER_FIELDS, 'link')));
}

/** A space holds a memo apart from its event, and asks about one that it lacks. */
function withMemoOf<Each extends Row>(held: Each, filed: Row): Each {
  return 'memo' in filed && filed.memo ? filledFrom(held, { memo: filed.memo }) : held;
}

const sameGrant = (one: Grant, other: Grant): boolean =>
  one.kind === other.kind && one.days === other.days && one.title === other.title;

function recogniseRows<Each extends Row>(
  { theirs, ours }: Pair<Each[]>,
  alike: (theirs: Each, ours: Each) => boolean,
  isShared: (soldierId: string) => boolean
): Pair<Each[]> {
  const byKey = new Map(ours.map((row) => [row.soldierId + keyOf(row), row]));
  const copyOf = (row: Each): Each | undefined => byKey.get(row.soldierId + keyOf(row));
  const copied = new Set(theirs.map(copyOf));
  const twins = pairRows(
    theirs.filter((row) => !copyOf(row)),
    ours.filter((row) => !copied.has(row)),
    (one, other) => one.soldierId === other.soldierId && alike(one, other)
  );
  const twinOf = new Map<Each, Each>();
  for (const pair of twins) twinOf.set(pair.theirs, pair.ours).set(pair.ours, pair.theirs);
  const takenIds = new Set(ours.map(({ id }) => id));

  return {
    ours: ours.map((row) => {
      const twin = twinOf.get(row);
      return twin && !isShared(row.soldierId) ? filledFrom(row, twin) : row;
    }),
    theirs: theirs.map((row) => {
      const twin = twinOf.get(row);
      const held = copyOf(row) ?? twin;
      if (held && isShared(row.soldierId)) return withMemoOf(held, row);
      if (held) return { ...filledFrom(row, twin ?? {}), id: held.id };
      // Someone else on this device may be a private copy of him, with the same ids.
      const id = takenIds.has(row.id) ? `${row.soldierId}/${row.id}` : row.id;
      const unshared = isShared(row.soldierId) && { audience: undefined, authorUid: undefined };
      return { ...row, id, ...unshared };
    }),
  };
}

/**
 * Gives the file the device's ids for the soldiers in `same`. Where a space holds a record, the
 * file's copy becomes the space's, so that no choice can roll it back.
 */
export function recognise(file: Held, present: SavedState, same: readonly Pair[]): Pair<Held> {
  const theirs = withDeviceIds(file, same);
  const ours = { ...present };
  const isShared = (id: string): boolean =>
    present.spaces.list.some(({ soldierId }) => soldierId === id);
  const isTwin = (id: string): boolean =>
    same.some((pair) => pair.ours.id === id && pair.theirs.id !== id) && !isShared(id);

  const withTwins = (list: Soldier[], others: Soldier[]): Soldier[] =>
    list.map((soldier) => {
      const other = others.find(({ id }) => id === soldier.id);
      return other && isTwin(soldier.id) ? soldierFilledFrom(soldier, other) : soldier;
    });

  if (theirs.soldiers) {
    const [filed, held] = [theirs.soldiers.list, present.soldiers.list];
    const unshared = filed.filter(({ id }) => !isShared(id) || !held.some((him) => him.id === id));
    theirs.soldiers = { ...theirs.soldiers, list: withTwins(unshared, held) };
    ours.soldiers = { ...present.soldiers, list: withTwins(held, filed) };
  }
  if (theirs.events) {
    const rows = recogniseRows({ theirs: theirs.events, ours: ours.events }, onSameDays, isShared);
    [theirs.events, ours.events] = [rows.theirs, rows.ours];
  }
  if (theirs.leave) {
    const rows = recogniseRows({ theirs: theirs.leave, ours: ours.leave }, sameGrant, isShared);
    [theirs.leave, ours.leave] = [rows.theirs, rows.ours];
  }
  theirs.savings &&= theirs.savings.filter(
    ({ soldierId: id }) => !isShared(id) || !ours.savings.some((row) => row.soldierId === id)
  );
  return { theirs, ours };
}

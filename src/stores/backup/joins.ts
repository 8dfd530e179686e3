/** How two copies of a slice become one. Nothing that only one of them holds is dropped. */
import type { Games } from '@/lib/games/schema';
import { withSetups } from '@/lib/widgets/setup';

import type { SavedState, SliceName } from '../saved-slices';

interface Join<State> {
  /** Where both hold the same record, `upper` has its way. */
  join(lower: State, upper: State): State;
  /** The records of a slice that is a list of them. */
  rows?: (state: State) => readonly object[];
}

function joinRows<Row>(lower: Row[], upper: Row[], key: keyof Row): Row[] {
  return [...new Map([...lower, ...upper].map((row) => [row[key], row])).values()];
}

function listBy<Row extends object>(key: keyof Row): Join<Row[]> {
  return { join: (lower, upper) => joinRows(lower, upper, key), rows: (rows) => rows };
}

function bestOfBoth(lower: Games['best'], upper: Games['best']): Games['best'] {
  const runs = [...Object.entries(lower), ...Object.entries(upper)];
  return Object.fromEntries(runs.sort(([, a], [, b]) => a.score - b.score));
}

const JOINS: { [Name in SliceName]?: Join<SavedState[Name]> } = {
  soldiers: {
    rows: ({ list }) => list,
    join: (lower, upper) => ({
      list: joinRows(lower.list, upper.list, 'id'),
      activeId: upper.activeId ?? lower.activeId,
    }),
  },
  events: listBy('id'),
  leave: listBy('id'),
  calls: listBy('id'),
  savings: listBy('soldierId'),
  widgets: { join: withSetups, rows: (setups) => setups },
  cycle: {
    rows: ({ entries }) => entries,
    join: (lower, upper) => {
      // A period that was logged on both devices has two ids and one start.
      const starts = new Set(upper.entries.map(({ start }) => start));
      const others = lower.entries.filter(({ start }) => !starts.has(start));
      return {
        entries: joinRows(others, upper.entries, 'id'),
        // Otherwise a restore would be a way past the lock.
        locked: lower.locked || upper.locked,
      };
    },
  },
  places: {
    rows: ({ units, own }) => [...units, ...(own ? [own] : [])].map(({ lat, lng }) => [lat, lng]),
    join: (lower, upper) => ({
      units: joinRows(lower.units, upper.units, 'soldierId'),
      own: upper.own ?? lower.own,
    }),
  },
  appearance: {
    join(lower, upper) {
      const portraits = joinRows(lower.portraits ?? [], upper.portraits ?? [], 'soldierId');
      return { ...lower, ...upper, ...(portraits.length > 0 && { portraits }) };
    },
  },
  games: {
    join: (lower, upper) => ({
      playing: { ...lower.playing, ...upper.playing },
      best: bestOfBoth(lower.best, upper.best),
    }),
  },
};

const BY_FIELD: Join<object> = { join: (lower, upper) => ({ ...lower, ...upper }) };

/** A slice with no rule of its own is a set of choices, joined field by field. */
export function joinOf(name: string): Join<unknown> {
  return (JOINS[name as SliceName] ?? BY_FIELD) as Join<unknown>;
}

/** Saves round trips under load without keeping anything: every answer is read after it was asked for. */
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Db } from './database';

/**
 * Makes the look-ups that are asked for in one turn of the event loop in one query. `readAll` gives
 * one row for each key, in their order.
 */
export function batched<Key, Row>(
  readAll: (db: Db, keys: Key[]) => Promise<Row[]>
): (db: Db, key: Key) => Promise<Row> {
  const gathering = new WeakMap<Db, { keys: Key[]; rows: Promise<Row[]> }>();

  async function readSoon(db: Db, keys: Key[]): Promise<Row[]> {
    await nextTurn();
    gathering.delete(db);
    return readAll(db, keys);
  }

  return async (db, key) => {
    const { keys = [], rows = readSoon(db, keys) } = gathering.get(db) ?? {};
    gathering.set(db, { keys, rows });
    const place = keys.push(key) - 1;
    return (await rows)[place]!;
  };
}

/** Paging for lists that are ordered by another number first, and by id only within it. */
import { type Page, PAGE_SIZE } from '../../src/lib/api/common';

/** A row, with the cursor that leads to the rows after it. */
export type Placed<Item> = Item & { cursor: string };

/** `12-3456` is `['12', '3456']`. A single number stands for both. */
export function splitCursor(cursor: string): [string, string] {
  const [first = cursor, id = first] = cursor.split('-');
  return [first, id];
}

export function toPlacedPage<Item>(rows: Placed<Item>[]): Page<Item> {
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursor: _, ...item }) => item as Item),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]!.cursor : null,
  };
}

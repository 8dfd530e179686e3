/** Cursor paging over row ids: `WHERE id < $1 ORDER BY id DESC LIMIT ${PAGE_LIMIT}`. */
import { type Page, PAGE_SIZE } from '../../src/lib/api/common';

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

const ABOVE_EVERY_ID = '9223372036854775807';

/** The bound for a newest-first list. The first page has one too, so all pages share one plan. */
export function below(cursor: string | undefined): string {
  return cursor ?? ABOVE_EVERY_ID;
}

/** The bound for an oldest-first list. */
export function above(cursor: string | undefined): string {
  return cursor ?? '0';
}

export function toPage<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}

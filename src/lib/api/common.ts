/** What the API's subjects share: ids, people, pages and idempotency keys. */
import * as v from 'valibot';

/** A row's number, as text because it may outgrow a JavaScript number. */
export const idSchema = v.pipe(v.string(), v.regex(/^[1-9]\d{0,17}$/));
export const idParamsSchema = v.object({ id: idSchema });

const uidSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const personRefSchema = v.object({ uid: uidSchema });

/** All that one user may know of another. */
export interface Person {
  uid: string;
  displayName: string;
}

/** An instant in ISO 8601, in UTC. */
export type Instant = string;

export const PAGE_SIZE = 20;
export const pageQuerySchema = v.object({ cursor: v.optional(idSchema) });

export interface Page<Item> {
  items: Item[];
  /** Sent back as `?cursor=` for the next page; null on the last one. */
  nextCursor: string | null;
}

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const idempotencyKeySchema = v.pipe(v.string(), v.regex(/^[\w.:-]{8,128}$/));

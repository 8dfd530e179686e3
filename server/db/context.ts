import type { Db } from './database';

/** A transaction, and when its request came. */
export interface Context {
  db: Db;
  now: Date;
}

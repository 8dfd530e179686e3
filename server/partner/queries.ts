/** SQL for links between partners, and for the requests that lead to one. */
import { addDays } from 'date-fns/addDays';

import { PAGE_SIZE, type Person } from '../../src/lib/api/common';
import { LINK_DAYS, type PartnerStatus } from '../../src/lib/api/partner';
import type { Db } from '../db/database';
import { currentLinkCode } from './codes';

type Uids = Promise<{ uid: string }[]>;

export function findPartner(db: Db, uid: string): Promise<Person | undefined> {
  return db.first(
    `SELECT u.id AS uid, u.display_name AS "displayName"
     FROM partners p JOIN users u ON u.id = p.partner_id WHERE p.user_id = $1`,
    [uid]
  );
}

export function listIncoming(db: Db, uid: string, now: Date): Promise<PartnerStatus['incoming']> {
  return db.rows(
    `SELECT u.id AS uid, u.display_name AS "displayName", r.expires_at AS "expiresAt"
     FROM link_requests r JOIN users u ON u.id = r.from_id
     WHERE r.to_id = $1 AND r.expires_at > $2 ORDER BY r.expires_at DESC LIMIT ${PAGE_SIZE}`,
    [uid, now]
  );
}

export async function readStatus(db: Db, uid: string, now: Date): Promise<PartnerStatus> {
  const outgoing = await db.first<PartnerStatus['outgoing']>(
    'SELECT expires_at AS "expiresAt" FROM link_requests WHERE from_id = $1 AND expires_at > $2',
    [uid, now]
  );
  return {
    ...(await currentLinkCode(db, uid, now)),
    partner: (await findPartner(db, uid)) ?? null,
    outgoing: outgoing ?? null,
    incoming: await listIncoming(db, uid, now),
  };
}

/** Replaces the asker's earlier request. */
export async function saveRequest(
  db: Db,
  fromUid: string,
  toUid: string,
  now: Date
): Promise<void> {
  await db.run(
    `INSERT INTO link_requests (from_id, to_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (from_id) DO UPDATE SET to_id = $2, expires_at = $3`,
    [fromUid, toUid, addDays(now, LINK_DAYS)]
  );
}

/** False when there was no such request. */
export async function deleteRequest(db: Db, fromUid: string, toUid: string): Promise<boolean> {
  const sql = 'DELETE FROM link_requests WHERE from_id = $1 AND to_id = $2';
  return (await db.run(sql, [fromUid, toUid])) === 1;
}

/** Gives whoever was asked. */
export function deleteRequestFrom(db: Db, uid: string): Uids {
  return db.rows('DELETE FROM link_requests WHERE from_id = $1 RETURNING to_id AS uid', [uid]);
}

/** Gives whoever asked. */
export function deleteRequestsTo(db: Db, uid: string): Uids {
  return db.rows('DELETE FROM link_requests WHERE to_id = $1 RETURNING from_id AS uid', [uid]);
}

/** Puts what two people do to each other in a row, until the transaction ends. */
export async function lockPair(db: Db, pair: [string, string]): Promise<void> {
  await db.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [pair.toSorted().join()]);
}

/** False when either has a partner. */
export async function insertLink(
  db: Db,
  pair: [string, string],
  coupleId: string
): Promise<boolean> {
  const inserted = await db.run(
    `INSERT INTO partners (user_id, partner_id, couple_id) VALUES ($1, $2, $3), ($2, $1, $3)
     ON CONFLICT DO NOTHING`,
    [...pair.toSorted(), coupleId]
  );
  if (inserted === 1) {
    const sql = 'DELETE FROM partners WHERE user_id = ANY ($1) AND couple_id = $2';
    await db.run(sql, [pair, coupleId]);
  }
  return inserted === 2;
}

/** Puts back a link that a restored database lacks, unless it is known to have ended. */
export async function restoreLink(db: Db, pair: [string, string], coupleId: string): Promise<void> {
  const sql = 'SELECT FROM unlinks WHERE user_id = ANY ($1) AND couple_id = $2';
  if (!(await db.run(sql, [pair, coupleId]))) await insertLink(db, pair, coupleId);
}

/** Null unless these two are linked. */
export async function findCoupleId(db: Db, uid: string, otherUid: string): Promise<string | null> {
  const sql = 'SELECT couple_id AS id FROM partners WHERE user_id = $1 AND partner_id = $2';
  return (await db.first<{ id: string }>(sql, [uid, otherUid]))?.id ?? null;
}

/** Gives the two who were linked, or nobody. */
export function deleteLink(db: Db, uid: string): Uids {
  return db.rows(
    `WITH ended AS (
       DELETE FROM partners WHERE user_id = $1 OR partner_id = $1 RETURNING user_id, couple_id)
     INSERT INTO unlinks (user_id, couple_id) SELECT * FROM ended
     ON CONFLICT (user_id) DO UPDATE SET couple_id = excluded.couple_id RETURNING user_id AS uid`,
    [uid]
  );
}

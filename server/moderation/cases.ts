/** SQL for cases. A case gathers the reports of one thing, and keeps its own copy of it. */
import { addDays } from 'date-fns/addDays';

import { type Page, PAGE_SIZE } from '../../src/lib/api/common';
import {
  type CaseSubject,
  type ReportCase,
  REPORTER_MIN_DAYS,
  type ReportReason,
  REPORTS_TO_HIDE,
  type Review,
} from '../../src/lib/api/moderation';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { imageUrlOf } from '../images/queries';
import type { StoredWriting } from '../posts/writings';

/** How long a closed case keeps what is no longer public. The privacy policy states it. */
const KEPT_DAYS = 30;

/** Gives the case's id. A case that is there already keeps its copy. */
export async function openCase(db: Db, subject: CaseSubject, copy: StoredWriting): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO report_cases (kind, target_id, author_id, text, image_id, written_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (target_id, kind) DO UPDATE SET state = 'open', expires_at = NULL RETURNING id`,
    [subject.kind, subject.targetId, copy.authorUid, copy.text, copy.imageId, copy.createdAt]
  );
  return id;
}

/** For any kind of writing that the reporter may read. False if they had reported this very text. */
export async function fileReport(
  db: Db,
  uid: string,
  report: CaseSubject & { reason: ReportReason },
  copy: StoredWriting
): Promise<boolean> {
  const repeated = await db.run(
    `SELECT FROM report_cases k JOIN reports r ON r.case_id = k.id
     WHERE k.kind = $1 AND k.target_id = $2 AND r.reporter_id = $3 AND $4 IN (k.text, r.edited_text)`,
    [report.kind, report.targetId, uid, copy.text]
  );
  if (repeated) return false;
  await db.run(
    `INSERT INTO reports (case_id, reporter_id, reason, edited_text)
     SELECT id, $2, $3, nullif($4, text) FROM report_cases WHERE id = $1
     ON CONFLICT (case_id, reporter_id) DO UPDATE SET reason = $3, edited_text = $4`,
    [await openCase(db, report, copy), uid, report.reason, copy.text]
  );
  return true;
}

/** Counts mailboxes, so that one person's aliases are one voice, and new accounts none. */
export async function reportsHide(db: Db, subject: CaseSubject, now: Date): Promise<boolean> {
  const mailboxes = await db.run(
    `SELECT DISTINCT u.mailbox_hash
     FROM report_cases k JOIN reports r ON r.case_id = k.id JOIN users u ON u.id = r.reporter_id
     WHERE k.kind = $1 AND k.target_id = $2 AND NOT k.restored AND u.created_at <= $3
       AND NOT EXISTS (SELECT FROM suspensions WHERE user_id = u.id)`,
    [subject.kind, subject.targetId, addDays(now, -REPORTER_MIN_DAYS)]
  );
  return mailboxes >= REPORTS_TO_HIDE;
}

/** `standing` says that the post or comment is still there. Throws `notFound` without a case. */
export async function decideCase(
  db: Db,
  { kind, targetId, hidden, reason, open }: Review,
  standing: boolean,
  now: Date
): Promise<void> {
  const closedAs = hidden && standing ? 'hidden' : 'cleared';
  await db.one(
    `UPDATE report_cases SET state = $3, reason = $5, expires_at = $6,
                             restored = NOT $4 AND (restored OR $3 = 'cleared')
     WHERE kind = $1 AND target_id = $2 RETURNING id`,
    [
      kind,
      targetId,
      open ? 'open' : closedAs,
      hidden,
      reason,
      open || standing ? null : addDays(now, KEPT_DAYS),
    ]
  );
}

const isSuspended = (uid: string): string =>
  `(SELECT true FROM suspensions WHERE user_id = ${uid}) IS TRUE`;

const REASONS = `SELECT coalesce(json_object_agg(reason, count), '{}') FROM (
  SELECT reason, count(*) FROM reports WHERE case_id = k.id GROUP BY reason) counted`;

const REPORTERS = `SELECT coalesce(json_agg(listed), '[]') FROM (
  SELECT u.id AS uid, u.display_name AS "displayName", r.reason, r.edited_text AS "editedText",
         to_char(u.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "joinedAt",
         ${isSuspended('u.id')} AS suspended,
         count(u.mailbox_hash) OVER (PARTITION BY u.mailbox_hash) > 1 AS "sharesMailbox"
  FROM reports r JOIN users u ON u.id = r.reporter_id
  WHERE r.case_id = k.id ORDER BY u.created_at LIMIT ${PAGE_SIZE}) listed`;

export async function listCases(
  db: Db,
  state: 'open' | 'hidden',
  cursor: string | undefined
): Promise<Page<ReportCase>> {
  const cases = await db.rows<ReportCase>(
    `SELECT k.id, k.kind, k.target_id AS "targetId", k.text, k.written_at AS "createdAt",
            ${imageUrlOf('k.image_id')} AS "imageUrl", k.author_id AS "authorUid",
            (SELECT width::real / height FROM images WHERE id = k.image_id) AS "imageRatio",
            (SELECT display_name FROM users WHERE id = k.author_id) AS "authorName",
            ${isSuspended('k.author_id')} AS "authorSuspended",
            w.post_id AS "postId", w.text AS "currentText", w.hidden IS TRUE AS hidden,
            w.alias IS NOT NULL AS anonymous, (${REASONS}) AS reasons, (${REPORTERS}) AS reporters
     FROM report_cases k LEFT JOIN LATERAL (
       SELECT id AS post_id, text, hidden, alias FROM posts WHERE k.kind = 'post' AND id = k.target_id
       UNION ALL
       SELECT post_id, text, hidden, alias FROM comments WHERE k.kind = 'comment' AND id = k.target_id
     ) w ON true
     WHERE k.state = $1 AND k.id < $2 ORDER BY k.id DESC LIMIT ${PAGE_LIMIT}`,
    [state, below(cursor)]
  );
  return toPage(cases);
}

/** For an account that is being deleted: only what it leaves in public can still be reviewed. */
export async function deleteCopiesOf(db: Db, uid: string): Promise<void> {
  await db.run(
    `DELETE FROM report_cases k WHERE author_id = $1
       AND NOT EXISTS (SELECT FROM posts WHERE k.kind = 'post' AND id = k.target_id)
       AND NOT EXISTS (SELECT FROM comments WHERE k.kind = 'comment' AND id = k.target_id)`,
    [uid]
  );
  await db.run(
    `WITH rewritten AS (
       UPDATE report_cases k SET text = CASE kind
         WHEN 'post' THEN (SELECT text FROM posts WHERE id = k.target_id)
         ELSE (SELECT text FROM comments WHERE id = k.target_id) END
       WHERE author_id = $1 RETURNING id)
     UPDATE reports SET edited_text = NULL WHERE case_id IN (SELECT id FROM rewritten)`,
    [uid]
  );
}

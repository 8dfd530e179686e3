/** SQL for reports, their review, and suspensions. */
import type { Page } from '../../src/lib/api/common';
import type {
  ListedPerson,
  Report,
  ReportCase,
  Review,
  Target,
} from '../../src/lib/api/moderation';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { imageUrlOf } from '../images/queries';

type CaseState = 'open' | 'hidden' | 'cleared';

const CASE_COLUMNS = { post: 'post_id', comment: 'comment_id' };

async function saveCase(db: Db, { kind, targetId }: Target, state: CaseState): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO report_cases (${CASE_COLUMNS[kind]}, state) VALUES ($1, $2)
     ON CONFLICT (${CASE_COLUMNS[kind]}) DO UPDATE SET state = $2 RETURNING id`,
    [targetId, state]
  );
  return id;
}

export async function hasReported(
  db: Db,
  uid: string,
  { kind, targetId }: Target
): Promise<boolean> {
  const found = await db.run(
    `SELECT FROM report_cases c JOIN reports r ON r.case_id = c.id
     WHERE c.${CASE_COLUMNS[kind]} = $1 AND r.reporter_id = $2`,
    [targetId, uid]
  );
  return found === 1;
}

/** Gives how many people have reported the target since it was last reviewed. */
export async function insertReport(db: Db, uid: string, report: Report): Promise<number> {
  const caseId = await saveCase(db, report, 'open');
  await db.run('INSERT INTO reports (case_id, reporter_id, reason) VALUES ($1, $2, $3)', [
    caseId,
    uid,
    report.reason,
  ]);
  return db.run('SELECT FROM reports WHERE case_id = $1 AND NOT reviewed', [caseId]);
}

export async function closeCase(db: Db, review: Review): Promise<void> {
  const caseId = await saveCase(db, review, review.hidden ? 'hidden' : 'cleared');
  await db.run('UPDATE reports SET reviewed = true WHERE case_id = $1', [caseId]);
}

export async function listCases(
  db: Db,
  state: CaseState,
  cursor: string | undefined
): Promise<Page<ReportCase>> {
  const cases = await db.rows<ReportCase>(
    `SELECT c.id, w.kind, w.id AS "targetId", w.post_id AS "postId", w.text, w.hidden,
            ${imageUrlOf('w.image_id')} AS "imageUrl", w.created_at AS "createdAt",
            w.author_id AS "authorUid",
            (SELECT display_name FROM users WHERE id = w.author_id) AS "authorName",
            (SELECT count(*) > 0 FROM suspensions WHERE user_id = w.author_id) AS "authorSuspended",
            (SELECT coalesce(json_object_agg(reason, count), '{}') FROM (
               SELECT reason, count(*) FROM reports WHERE case_id = c.id GROUP BY reason
             ) counted) AS reasons
     FROM report_cases c, LATERAL (
       SELECT 'post' AS kind, id, id AS post_id, author_id, text, image_id, hidden, created_at
       FROM posts WHERE id = c.post_id
       UNION ALL
       SELECT 'comment', id, post_id, author_id, text, NULL, hidden, created_at
       FROM comments WHERE id = c.comment_id
     ) w
     WHERE c.state = $1 AND c.id < $2 ORDER BY c.id DESC LIMIT ${PAGE_LIMIT}`,
    [state, below(cursor)]
  );
  return toPage(cases);
}

export async function isOperator(db: Db, uid: string): Promise<boolean> {
  const sql = 'SELECT operator FROM users WHERE id = $1';
  return (await db.one<{ operator: boolean }>(sql, [uid])).operator;
}

export async function suspend(db: Db, uid: string, now: Date): Promise<void> {
  await db.run(
    'INSERT INTO suspensions (user_id, created_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [uid, now]
  );
}

export async function reinstate(db: Db, uid: string): Promise<void> {
  await db.run('DELETE FROM suspensions WHERE user_id = $1', [uid]);
}

export async function listSuspended(
  db: Db,
  cursor: string | undefined
): Promise<Page<ListedPerson>> {
  const people = await db.rows<ListedPerson>(
    `SELECT s.id, u.id AS uid, u.display_name AS "displayName", s.created_at AS "createdAt"
     FROM suspensions s JOIN users u ON u.id = s.user_id
     WHERE s.id < $1 ORDER BY s.id DESC LIMIT ${PAGE_LIMIT}`,
    [below(cursor)]
  );
  return toPage(people);
}

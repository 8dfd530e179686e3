/** SQL for leaderboards. db/migrations/0015_scores.sql explains the tallies. */
import { PAGE_SIZE } from '../../src/lib/api/common';
import type { Leaderboard, NewScore, Placing } from '../../src/lib/api/scores';
import type { GameId } from '../../src/lib/games/schema';
import { blockExists } from '../blocks/queries';
import type { Db } from '../db/database';

function listTop(db: Db, game: GameId, readerUid: string | undefined): Promise<Placing[]> {
  return db.rows(
    `SELECT (rank() OVER (ORDER BY score DESC))::int AS place, score, user_id AS uid,
            (SELECT display_name FROM users u
             WHERE u.id = best.user_id AND NOT ${blockExists('$2', 'u.id')}
               AND NOT EXISTS (SELECT FROM suspensions WHERE user_id = u.id)) AS "displayName"
     FROM (SELECT * FROM scores WHERE game = $1 ORDER BY score DESC, posted_at LIMIT ${PAGE_SIZE}) best
     ORDER BY score DESC, posted_at`,
    [game, readerUid]
  );
}

export function findPlacing(db: Db, game: GameId, uid: string): Promise<Placing | undefined> {
  return db.first(
    `SELECT s.score, u.id AS uid, u.display_name AS "displayName", (
       SELECT 1 + coalesce(sum(better.players), 0)::int FROM score_prefixes(s.score) own, LATERAL (
         SELECT sum(players) AS players FROM score_tallies
         WHERE game = $1 AND digits_dropped = own.digits_dropped
           AND prefix > own.prefix AND prefix <= own.prefix | 15
       ) better
     ) AS place
     FROM scores s JOIN users u ON u.id = s.user_id WHERE s.game = $1 AND s.user_id = $2`,
    [game, uid]
  );
}

export async function readLeaderboard(
  db: Db,
  game: GameId,
  readerUid: string | undefined
): Promise<Leaderboard> {
  const top = await listTop(db, game, readerUid);
  const own = readerUid ? await findPlacing(db, game, readerUid) : undefined;
  const { players } = await db.one<{ players: number }>(
    `SELECT coalesce(sum(players), 0)::int AS players FROM score_tallies
     WHERE game = $1 AND digits_dropped = 5`,
    [game]
  );
  return { top, own: own ?? null, players };
}

/** Keeps the better of this score and the user's earlier one. */
export async function saveScore(
  db: Db,
  uid: string,
  { game, score }: Pick<NewScore, 'game' | 'score'>,
  now: Date
): Promise<void> {
  await db.run(
    `INSERT INTO scores AS s (user_id, game, score, posted_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, game) DO UPDATE SET score = $3, posted_at = $4 WHERE s.score < $3`,
    [uid, game, score, now]
  );
}

export async function deleteScore(db: Db, uid: string, game: GameId): Promise<void> {
  await db.run('DELETE FROM scores WHERE user_id = $1 AND game = $2', [uid, game]);
}

/** SQL for the lists of posts. Each reads about a page of rows, however many posts there are. */
import type { Page } from '../../src/lib/api/common';
import { type Own, POPULAR_DAYS, type Post, type PostsFilter } from '../../src/lib/api/posts';
import type { Db } from '../db/database';
import { below, PAGE_LIMIT, toPage } from '../db/paging';
import { hidingOf, POST, POST_SHOWN } from './columns';
import { type Placed, splitCursor, toPlacedPage } from './cursors';

const newest = (condition: string): string =>
  `SELECT ${POST} FROM posts p WHERE ${condition} AND ${POST_SHOWN}`;

const ALL = `${newest('p.id < $2')} ORDER BY p.id DESC LIMIT ${PAGE_LIMIT}`;
const PINNED = `${newest('p.pinned AND p.id < $2')} ORDER BY p.id DESC LIMIT ${PAGE_LIMIT}`;

// Written as a range, which only the board's index can order. Given `board = $3`, PostgreSQL may
// walk all posts by id, and an old intake's are a long way back.
const OF_BOARD = `${newest('p.board >= $3 AND (p.board, p.id) < ($3, $2)')}
  ORDER BY p.board DESC, p.id DESC LIMIT ${PAGE_LIMIT}`;

// The index ranks each day's posts, so the week's best are among the best of each of its days.
const POPULAR = `SELECT ${POST}, p.like_count || '-' || p.id AS cursor FROM (
  SELECT best.* FROM generate_series(0, ${POPULAR_DAYS - 1}) back, LATERAL (
    SELECT * FROM posts p
    WHERE korean_day(created_at) = korean_day($4) - back AND like_count > 0
      AND (like_count, id) < ($3::bigint, $2) AND ${POST_SHOWN}
    ORDER BY like_count DESC, id DESC LIMIT ${PAGE_LIMIT}
  ) best ORDER BY like_count DESC, id DESC LIMIT ${PAGE_LIMIT}
) p ORDER BY p.like_count DESC, p.id DESC`;

// Goes back a shelf at a time (see the migration for search) until the page is full. The order is
// that of the nested loops, which each OFFSET 0 holds in place: a final sort would read every shelf.
const MATCHING = `WITH asked AS MATERIALIZED (
    SELECT words, search_pattern(words) AS pattern
    FROM array_remove(string_to_array(search_fold($3), ' '), '') words WHERE words <> '{}'
  )
  SELECT ${POST} FROM asked, LATERAL (
    SELECT generate_series(search_shelf(least($2, (SELECT coalesce(max(id), 0) FROM posts))), 0, -1)
  ) shelves (shelf), LATERAL (
    SELECT * FROM (
      SELECT * FROM post_search
      WHERE search_keys(search_shelf(post_id), folded) @@ replace(pattern, E'\\t', shelf::text)::tsquery
      OFFSET 0
    ) keyed WHERE post_id < $2 ORDER BY post_id DESC OFFSET 0
  ) found, LATERAL (
    SELECT * FROM posts p WHERE p.id = found.post_id AND ${POST_SHOWN}
      AND NOT EXISTS (SELECT FROM unnest(words) word WHERE strpos(found.folded, word) = 0)
    OFFSET 0
  ) p LIMIT ${PAGE_LIMIT}`;

export async function listPosts(
  db: Db,
  uid: string,
  { board, view, q, cursor }: PostsFilter & { cursor?: string },
  now: Date
): Promise<Page<Post>> {
  const [likes, id] = splitCursor(below(cursor));
  if (view === 'popular') return toPlacedPage<Post>(await db.rows(POPULAR, [uid, id, likes, now]));
  if (q) return toPage(await db.rows<Post>(MATCHING, [uid, id, q]));
  if (board) return toPage(await db.rows<Post>(OF_BOARD, [uid, id, board]));
  return toPage(await db.rows<Post>(view === 'pinned' ? PINNED : ALL, [uid, id]));
}

export async function listOwnPosts(db: Db, uid: string, cursor?: string): Promise<Page<Own<Post>>> {
  const posts = await db.rows<Own<Post>>(
    `SELECT ${POST}, ${hidingOf('p')}, p.draft_id AS "draftId" FROM posts p
     WHERE p.author_id >= $1 AND (p.author_id, p.id) < ($1, $2)
     ORDER BY p.author_id DESC, p.id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  return toPage(posts);
}

/** The last saved first. */
export async function listSavedPosts(db: Db, uid: string, cursor?: string): Promise<Page<Post>> {
  const posts = await db.rows<Placed<Post>>(
    `SELECT ${POST}, s.id AS cursor FROM saved_posts s JOIN posts p ON p.id = s.post_id
     WHERE s.user_id = $1 AND s.id < $2 AND ${POST_SHOWN} ORDER BY s.id DESC LIMIT ${PAGE_LIMIT}`,
    [uid, below(cursor)]
  );
  return toPlacedPage<Post>(posts);
}

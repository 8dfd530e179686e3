/**
 * The pieces of SQL that decide what a reader is shown. The reader is `$1`, a post is `p` and a
 * comment is `c`. Nothing else may select an author, so that anonymous writing has none.
 */
import { aliasBlockExists, blockExists } from '../blocks/queries';
import { imageUrlOf } from '../images/queries';

/** The reader who is signed out. Null would have PostgreSQL plan every query afresh. */
export const GUEST = '00000000-0000-0000-0000-000000000000';

type Row = 'p' | 'c';

/** Up to here, a thread's comments are checked against the reader's blocks, and beyond it the reverse. */
const SHORT_THREAD = 100;
const FEW_BLOCKS = 32;

export const signatureOf = (row: Row): string => `
  CASE WHEN ${row}.alias IS NULL THEN ${row}.author_id END AS "authorUid",
  CASE WHEN ${row}.alias IS NULL
    THEN (SELECT display_name FROM users WHERE id = ${row}.author_id) END AS "authorName",
  ${row}.alias IS NOT NULL AS anonymous, ${row}.alias, ${row}.badge`;

const writingOf = (row: Row): string => `${row}.id, ${signatureOf(row)},
  (${row}.author_id = $1) IS TRUE AS mine, ${row}.text, ${row}.like_count AS "likeCount",
  ${row}.created_at AS "createdAt", ${row}.edited_at IS NOT NULL AS edited`;

/**
 * Whom the reader has blocked, read once for a query to spare most rows a look-up. A null in it,
 * for a blocked alias or for more blocks than are listed, means that any row may be blocked.
 */
const SUSPECTS = `ARRAY(SELECT CASE WHEN row_number() OVER () < ${FEW_BLOCKS} THEN blocked_id END
  FROM blocks WHERE user_id = $1 LIMIT ${FEW_BLOCKS})`;

/** A block of a person covers only named writing, or it would tell who wrote the rest. */
const blocked = (row: Row, postId: string): string => `CASE
  WHEN ${row}.author_id <> ALL (${SUSPECTS}) THEN false
  WHEN ${row}.alias IS NULL THEN ${blockExists('$1', `${row}.author_id`)}
  ELSE ${aliasBlockExists('$1', postId, `${row}.alias`)} END`;

const shown = (row: Row, postId: string): string =>
  `NOT ${row}.hidden AND NOT ${blocked(row, postId)}`;

export const POST_SHOWN = shown('p', 'p.id');
export const COMMENT_SHOWN = shown('c', 'c.post_id');

const COMMENTS_OF_POST = 'SELECT count(*) FROM comments c WHERE c.post_id = p.id AND NOT c.hidden';

const BLOCKED_COMMENTS = `CASE
  WHEN p.comment_count = 0 OR NOT EXISTS (SELECT FROM blocks WHERE user_id = $1) THEN 0
  WHEN p.comment_count <= ${SHORT_THREAD}
    OR (SELECT true FROM blocks WHERE post_id = p.id AND user_id = $1 LIMIT 1)
    THEN (${COMMENTS_OF_POST} AND ${blocked('c', 'p.id')})
  ELSE (SELECT sum((${COMMENTS_OF_POST} AND c.alias IS NULL AND c.author_id = b.blocked_id))::bigint
        FROM blocks b WHERE b.user_id = $1) END::int`;

export const POST = `${writingOf('p')}, p.board, ${imageUrlOf('p.image_id')} AS "imageUrl",
  p.image_ratio AS "imageRatio", p.comment_count - ${BLOCKED_COMMENTS} AS "commentCount", p.hidden`;

export const COMMENT = `${writingOf('c')}, c.post_id AS "postId", c.parent_id AS "parentId",
  (SELECT true FROM comment_likes WHERE target_id = c.id AND user_id = $1) IS TRUE AS liked`;

/** A `Hiding`, which never says who reported. */
export const hidingOf = (row: Row): string => `CASE WHEN ${row}.hidden THEN (
  SELECT json_build_object(
    'by', CASE k.state WHEN 'open' THEN 'reports' ELSE 'operator' END,
    'reasons', CASE WHEN k.reason IS NOT NULL THEN ARRAY[k.reason]
      ELSE ARRAY(SELECT DISTINCT reason FROM reports WHERE case_id = k.id ORDER BY 1) END)
  FROM report_cases k
  WHERE k.target_id = ${row}.id AND k.kind = '${row === 'p' ? 'post' : 'comment'}') END AS hiding`;

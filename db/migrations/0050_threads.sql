-- Anonymous writing, boards, replies, likes, saved posts and notices.

-- `alias` is null for named writing. In one thread, 0 is the post's anonymous author, and others
-- are numbered from 1. `draft_id` makes every try at sending one draft reach the same row.
ALTER TABLE posts
  ADD alias integer CHECK (alias = 0),
  ADD last_alias integer NOT NULL DEFAULT 0,
  ADD board text,
  ADD badge text,
  ADD draft_id uuid,
  ADD like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  ADD pinned boolean NOT NULL DEFAULT false,
  ADD edited_at timestamptz;

-- Until now a post's draft was known by its idempotency key.
UPDATE posts SET draft_id = k.key::uuid FROM idempotency_keys k
WHERE k.user_id = author_id AND k.answer ->> 'id' = id::text
  AND k.answer -> 'commentCount' IS NOT NULL AND k.key ~ '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$';

-- A reply outlives its parent and keeps its place, so `parent_id` is no foreign key.
ALTER TABLE comments
  ADD alias integer CHECK (alias >= 0),
  ADD parent_id bigint,
  ADD badge text,
  ADD draft_id uuid,
  ADD like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  ADD edited_at timestamptz;

CREATE FUNCTION korean_day(instant timestamptz) RETURNS date IMMUTABLE PARALLEL SAFE
  RETURN (instant AT TIME ZONE interval '9 hours')::date;

DROP INDEX posts_author_id_idx, comments_author_id_idx, comments_post_id_id_idx;
CREATE INDEX ON posts (author_id, id);
CREATE INDEX ON posts (board, id) WHERE board IS NOT NULL;
CREATE INDEX ON posts (korean_day(created_at), like_count, id) WHERE like_count > 0;
CREATE INDEX ON posts (id) WHERE pinned;
CREATE UNIQUE INDEX ON posts (draft_id, author_id) WHERE draft_id IS NOT NULL;
CREATE INDEX ON comments (post_id, coalesce(parent_id, id), id);
CREATE INDEX ON comments (author_id, id);
CREATE INDEX ON comments (author_id, post_id) WHERE alias IS NULL AND NOT hidden;
CREATE UNIQUE INDEX ON comments (draft_id, author_id, post_id) WHERE draft_id IS NOT NULL;

-- Apart from comments, so that deleting one's own does not bring a new number.
CREATE TABLE thread_aliases (
  post_id bigint NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  alias integer NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON thread_aliases (user_id);

-- A block of an anonymous author names the thread and the alias, and never the account.
ALTER TABLE blocks
  ALTER blocked_id DROP NOT NULL,
  ADD post_id bigint REFERENCES posts ON DELETE CASCADE,
  ADD alias integer,
  ADD CHECK (num_nonnulls(blocked_id, post_id) = 1 AND (post_id IS NULL) = (alias IS NULL));
CREATE UNIQUE INDEX ON blocks (post_id, user_id, alias) WHERE post_id IS NOT NULL;

CREATE TABLE post_likes (
  target_id bigint NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON post_likes (user_id);

CREATE TABLE comment_likes (
  target_id bigint NOT NULL REFERENCES comments ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON comment_likes (user_id);

CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('UPDATE %I SET like_count = like_count + $2 WHERE id = $1', TG_ARGV[0])
  USING coalesce(NEW.target_id, OLD.target_id), CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  RETURN NULL;
END $$;
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON post_likes
  FOR EACH ROW EXECUTE FUNCTION count_likes('posts');
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON comment_likes
  FOR EACH ROW EXECUTE FUNCTION count_likes('comments');

CREATE TABLE saved_posts (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id bigint NOT NULL REFERENCES posts ON DELETE CASCADE,
  PRIMARY KEY (user_id, id),
  UNIQUE (post_id, user_id)
);

ALTER TABLE users ADD wants_notices boolean NOT NULL DEFAULT true;

CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  comment_id bigint NOT NULL REFERENCES comments ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('comment', 'reply')),
  read boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON notices (user_id) WHERE NOT read;
CREATE INDEX ON notices (comment_id);

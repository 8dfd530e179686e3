-- Images, posts, comments, and who has blocked whom.

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  jpeg bytea NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  -- Both are set only until a post or a deal takes the upload over.
  uploader_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz
);
-- A JPEG does not compress further.
ALTER TABLE images ALTER jpeg SET STORAGE EXTERNAL;
CREATE INDEX ON images (uploader_id) WHERE uploader_id IS NOT NULL;
CREATE INDEX ON images (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE posts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  image_id uuid REFERENCES images ON DELETE SET NULL,
  image_ratio real,
  -- Counts the comments that are not hidden.
  comment_count integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON posts (author_id);
CREATE INDEX ON posts (image_id) WHERE image_id IS NOT NULL;

CREATE TABLE comments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  post_id bigint NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 300),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (post_id, id);
CREATE INDEX ON comments (author_id);

CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts
  SET comment_count = comment_count + (NEW.hidden IS FALSE)::int - (OLD.hidden IS FALSE)::int
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;
CREATE TRIGGER count_comments AFTER INSERT OR DELETE OR UPDATE OF hidden ON comments
  FOR EACH ROW EXECUTE FUNCTION count_comments();

CREATE TABLE blocks (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> user_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (blocked_id, user_id)
);

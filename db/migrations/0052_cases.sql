-- A case keeps its own copy of what was reported, so that it outlives an edit or a deletion, and
-- can be about any kind of writing.

ALTER TABLE report_cases
  DROP CONSTRAINT report_cases_check,
  DROP CONSTRAINT report_cases_post_id_key,
  DROP CONSTRAINT report_cases_post_id_fkey,
  ADD kind text,
  ADD target_id bigint,
  ADD author_id uuid REFERENCES users ON DELETE SET NULL,
  ADD text text,
  ADD image_id uuid REFERENCES images ON DELETE SET NULL,
  ADD written_at timestamptz,
  -- The operator's own reason for hiding.
  ADD reason text,
  -- An operator has passed it, so reports no longer hide it.
  ADD restored boolean NOT NULL DEFAULT false,
  -- Set when a case is closed and nothing public is left of what it was about.
  ADD expires_at timestamptz;

UPDATE report_cases c
SET kind = w.kind, target_id = w.id, author_id = w.author_id, text = w.text, image_id = w.image_id,
    written_at = w.created_at,
    restored = c.state = 'cleared' OR
      c.state = 'open' AND EXISTS (SELECT FROM reports WHERE case_id = c.id AND reviewed)
FROM report_cases own, LATERAL (
  SELECT 'post' AS kind, id, author_id, text, image_id, created_at FROM posts WHERE id = own.post_id
  UNION ALL
  SELECT 'comment', id, author_id, text, NULL, created_at FROM comments WHERE id = own.comment_id
) w
WHERE own.id = c.id;

ALTER TABLE report_cases
  DROP post_id,
  DROP comment_id,
  ALTER kind SET NOT NULL,
  ALTER target_id SET NOT NULL,
  ALTER text SET NOT NULL,
  ALTER written_at SET NOT NULL,
  ADD UNIQUE (target_id, kind);
CREATE INDEX ON report_cases (author_id);
CREATE INDEX ON report_cases (image_id) WHERE image_id IS NOT NULL;
CREATE INDEX ON report_cases (expires_at) WHERE expires_at IS NOT NULL;

-- `edited_text` is what this person reported, where that is not the case's text.
ALTER TABLE reports DROP reviewed, ADD edited_text text;

CREATE FUNCTION drop_closed_case() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM report_cases WHERE target_id = OLD.id AND kind = TG_ARGV[0] AND state <> 'open';
  RETURN NULL;
END $$;
CREATE TRIGGER drop_closed_case AFTER DELETE ON posts
  FOR EACH ROW EXECUTE FUNCTION drop_closed_case('post');
CREATE TRIGGER drop_closed_case AFTER DELETE ON comments
  FOR EACH ROW EXECUTE FUNCTION drop_closed_case('comment');

-- A photo goes when neither its post nor a case has it any more.
CREATE FUNCTION drop_unused_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM images WHERE id = OLD.image_id
    AND NOT EXISTS (SELECT FROM posts WHERE image_id = OLD.image_id)
    AND NOT EXISTS (SELECT FROM report_cases WHERE image_id = OLD.image_id);
  RETURN NULL;
END $$;
CREATE TRIGGER drop_unused_photo AFTER DELETE OR UPDATE OF image_id ON posts
  FOR EACH ROW WHEN (OLD.image_id IS NOT NULL) EXECUTE FUNCTION drop_unused_photo();
CREATE TRIGGER drop_unused_photo AFTER DELETE ON report_cases
  FOR EACH ROW WHEN (OLD.image_id IS NOT NULL) EXECUTE FUNCTION drop_unused_photo();

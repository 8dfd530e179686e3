-- Letters between a soldier and the members of his space, and their photos.

CREATE TABLE letters (
  -- Drawn from the cheers' sequence, so that one id orders and names all of a conversation.
  id bigint PRIMARY KEY,
  writer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Made by the writer's device, so that a letter that is sent twice is one letter.
  draft_id uuid NOT NULL,
  -- Null while it waits for the writer to confirm the soldier's account.
  reader_id uuid REFERENCES users ON DELETE CASCADE,
  space_id uuid NOT NULL REFERENCES spaces,
  number integer NOT NULL,
  paper text NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 5000),
  revision integer NOT NULL DEFAULT 0,
  -- `date`, or the milestone that the seal follows.
  sealed_until text,
  opens_on date CHECK ((opens_on IS NULL) = (sealed_until IS NULL)),
  -- Where the milestone now stands, if that is earlier. Only the writer makes it `opens_on`.
  earlier_on date,
  -- For its D-day. It follows his dates for as long as the two share them.
  discharge_on date NOT NULL,
  returned boolean NOT NULL DEFAULT false,
  -- Its reader was given the text, and then had it on screen.
  opened boolean NOT NULL DEFAULT false,
  read boolean NOT NULL DEFAULT false,
  -- The first of the two to delete it. The second deletes the row.
  deleted_by uuid,
  created_at timestamptz NOT NULL,
  delivered_at timestamptz,
  UNIQUE (writer_id, draft_id)
);
CREATE INDEX ON letters (reader_id);
CREATE INDEX ON letters (space_id);

-- Apart from `images`, which anyone with the address can fetch.
CREATE TABLE letter_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  letter_id bigint REFERENCES letters ON DELETE CASCADE,
  position integer,
  jpeg bytea NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  -- Set until a letter claims it.
  expires_at timestamptz
);
ALTER TABLE letter_photos ALTER jpeg SET STORAGE EXTERNAL;
CREATE INDEX ON letter_photos (uploader_id);
CREATE INDEX ON letter_photos (letter_id);
CREATE INDEX ON letter_photos (expires_at) WHERE expires_at IS NOT NULL;

ALTER TABLE cheers ADD deleted_by uuid;

-- Tells a letter that was erased from one that a restored database never had, which devices keep.
CREATE TABLE erased_letters (
  id bigint PRIMARY KEY,
  created_at timestamptz NOT NULL
);
CREATE FUNCTION note_erased_letter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO erased_letters VALUES (OLD.id, OLD.created_at);
  RETURN NULL;
END $$;
CREATE TRIGGER note_erased_letter AFTER DELETE ON letters
  FOR EACH ROW EXECUTE FUNCTION note_erased_letter();

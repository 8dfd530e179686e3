-- The countdown that a user has published. Revoking the link deletes its row.

CREATE TABLE family_links (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Not hashed: its owner is shown it again, and it opens nothing but this row.
  token text NOT NULL UNIQUE,
  -- Made up by the one device whose edits reach the link.
  writer_id uuid NOT NULL,
  -- `json` keeps the order of keys, so the writer can compare it with its own as text.
  countdown json NOT NULL,
  revision integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL
);

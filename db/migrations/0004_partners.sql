-- Linked partners, the steps that lead to a link, and the cheers that partners send.

CREATE TABLE link_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON link_codes (expires_at);

CREATE TABLE link_requests (
  from_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (to_id <> from_id),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON link_requests (to_id);
CREATE INDEX ON link_requests (expires_at);

-- A link is two rows, one for each side, so the primary key allows each user one partner.
CREATE TABLE partners (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  partner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE CHECK (partner_id <> user_id)
);

CREATE TABLE cheers (
  id bigint GENERATED ALWAYS AS IDENTITY,
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sticker_id text NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 60),
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (to_id, id)
);
CREATE INDEX ON cheers (from_id);
CREATE INDEX ON cheers (to_id) WHERE NOT read;

-- One mailbox has many addresses, such as kim+1@ and kim+2@. The daily points cap and a suspension
-- hold for the mailbox, which is known by a keyed hash.

-- SQL does not have the key, so the server fills this in for existing accounts before it listens.
ALTER TABLE users ADD mailbox_hash bytea;
CREATE INDEX ON users (mailbox_hash);

-- What a deleted account had earned on its last day, until that day ends.
CREATE TABLE past_earnings (
  mailbox_hash bytea NOT NULL,
  amount integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON past_earnings (mailbox_hash);
CREATE INDEX ON past_earnings (expires_at);

-- The mailboxes of accounts that were deleted while suspended.
CREATE TABLE past_suspensions (
  mailbox_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON past_suspensions (expires_at);

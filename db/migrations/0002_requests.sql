-- What server processes must agree on about requests: how many were made, and which were answered.

CREATE TABLE rate_limits (
  name text NOT NULL,
  -- A keyed hash of a user id, a mail address or a network address.
  subject_hash bytea NOT NULL,
  used integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject_hash, name)
);
CREATE INDEX ON rate_limits (expires_at);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  answer json,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (expires_at);

-- A voucher is kept with its redemption, and mail about it follows from a queue.

-- Null until it is sent, and for those that were only ever mailed.
ALTER TABLE redemptions ADD voucher text;

CREATE TABLE mail_queue (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject text NOT NULL,
  text text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  -- When any process may next take it.
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_queue (user_id);
CREATE INDEX ON mail_queue (due_at);
CREATE INDEX ON mail_queue (expires_at);

-- Every change to a balance. Rows outlive the post that earned them, so deleting frees no room
-- under the daily cap.

CREATE TABLE points_ledger (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  amount integer NOT NULL CHECK (amount <> 0),
  reason text NOT NULL CHECK (reason IN ('post', 'comment', 'redeem', 'refund')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON points_ledger (user_id, created_at) WHERE reason IN ('post', 'comment');

-- Reports, gathered into one case for each post or comment, and suspended accounts.

CREATE TABLE report_cases (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  post_id bigint UNIQUE REFERENCES posts ON DELETE CASCADE,
  comment_id bigint UNIQUE REFERENCES comments ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'hidden', 'cleared')),
  CHECK (num_nonnulls(post_id, comment_id) = 1)
);
CREATE INDEX ON report_cases (state, id);

CREATE TABLE reports (
  case_id bigint NOT NULL REFERENCES report_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  reviewed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (case_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE suspensions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);

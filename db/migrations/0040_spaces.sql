-- A space is one soldier's dates, held by the people around him.
--
-- Every write takes the space's row lock and a new `seq`, which is the database's clock in
-- microseconds. So a restored database never issues a `seq` twice, and can tell what is newer.

CREATE TABLE spaces (
  -- Made by the device that starts it. The row outlives the last member, so that it stays ended.
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT 0,
  -- The last change to who is in it, the last parting of a couple, and the newest recovered copy.
  roster_seq bigint NOT NULL DEFAULT 0,
  parted_seq bigint NOT NULL DEFAULT 0,
  recovered_seq bigint NOT NULL DEFAULT 0,
  -- The link in `partners` between its soldier and its partner.
  couple_id uuid,
  -- A family link from release 1.0 whose owner has not yet agreed to send anything more.
  link_only boolean NOT NULL DEFAULT false,
  -- Not hashed: its owner is shown it again.
  link_token text UNIQUE,
  link_seq bigint NOT NULL DEFAULT 0,
  link_revision integer NOT NULL DEFAULT 0,
  link_updated_at timestamptz
);

CREATE TABLE space_members (
  space_id uuid NOT NULL REFERENCES spaces,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('soldier', 'partner', 'family')),
  since bigint NOT NULL,
  -- The last change that this member could see, so that private edits leave no sign.
  seq bigint NOT NULL,
  PRIMARY KEY (space_id, user_id)
);
CREATE INDEX ON space_members (user_id);
CREATE UNIQUE INDEX ON space_members (space_id, role) WHERE role <> 'family';

CREATE TABLE space_departures (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  space_id uuid NOT NULL REFERENCES spaces,
  since bigint NOT NULL,
  reason text NOT NULL,
  PRIMARY KEY (user_id, space_id)
);

CREATE TABLE space_records (
  space_id uuid NOT NULL REFERENCES spaces,
  -- Such as `soldier` or `event:<id>`. One that each member has a copy of ends in `@<uid>`.
  key text NOT NULL,
  -- Holds `audience` and `authorUid`, and once deleted nothing else.
  content jsonb NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  titled_by uuid,
  seq bigint NOT NULL,
  -- For each field, the `seq` at which its value was last known to hold.
  stamps jsonb NOT NULL DEFAULT '{}',
  PRIMARY KEY (space_id, key)
);

-- Every `seq` that this database issued. A device that has another was ahead of a restored dump.
CREATE TABLE space_steps (
  space_id uuid NOT NULL REFERENCES spaces,
  seq bigint NOT NULL,
  PRIMARY KEY (space_id, seq)
);

-- The changes that have been dealt with, so that an old phone's outbox replays nothing.
CREATE TABLE space_receipts (
  space_id uuid NOT NULL REFERENCES spaces,
  change_id text NOT NULL,
  setback jsonb,
  PRIMARY KEY (space_id, change_id)
);

CREATE TABLE space_changes (
  space_id uuid NOT NULL REFERENCES spaces,
  id bigint GENERATED ALWAYS AS IDENTITY,
  seq bigint NOT NULL,
  key text NOT NULL,
  actor_id uuid,
  before jsonb,
  after jsonb,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (space_id, id)
);
CREATE INDEX ON space_changes (expires_at);

CREATE TABLE space_invitations (
  code text PRIMARY KEY,
  space_id uuid NOT NULL REFERENCES spaces,
  seq bigint NOT NULL,
  role text NOT NULL,
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set when only the inviter's linked partner may use it.
  to_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON space_invitations (space_id);
CREATE INDEX ON space_invitations (from_id);
CREATE INDEX ON space_invitations (expires_at);

CREATE TABLE space_requests (
  space_id uuid NOT NULL REFERENCES spaces,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (space_id, user_id)
);
CREATE INDEX ON space_requests (user_id);
CREATE INDEX ON space_requests (invited_by);
CREATE INDEX ON space_requests (expires_at);

-- Both rows of a partner link carry one id, which its devices remember once it has ended.
ALTER TABLE partners ADD couple_id uuid NOT NULL DEFAULT gen_random_uuid();
UPDATE partners p SET couple_id = other.couple_id
FROM partners other WHERE other.user_id = p.partner_id AND other.user_id < p.user_id;

CREATE TABLE unlinks (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  couple_id uuid NOT NULL
);

-- Each network that asks has a code of its own, so that a stranger's request voids nobody's code.

ALTER TABLE sign_in_codes
  DROP CONSTRAINT sign_in_codes_pkey,
  DROP tries,
  -- A keyed hash of the network that asked.
  ADD network text NOT NULL DEFAULT '',
  -- False when the mail server did not confirm. The mail may have arrived all the same.
  ADD mailed boolean NOT NULL DEFAULT true,
  -- Once used, a keyed hash of the attempt that may use it again after a lost reply.
  ADD used_by bytea,
  ADD PRIMARY KEY (email_hash, network, mailed);

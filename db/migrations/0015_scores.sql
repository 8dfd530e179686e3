-- Each player's best score in each game, and the tallies from which a place is read.

CREATE TABLE scores (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  game text NOT NULL,
  score integer NOT NULL CHECK (score > 0 AND score < 1 << 24),
  posted_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, game)
);
CREATE INDEX ON scores (game, score DESC, posted_at);

-- Counting the better scores would take longer with every player. Instead, players are tallied by
-- each prefix of their score's six hexadecimal digits, so that a place is a sum of at most 90 rows.
CREATE TABLE score_tallies (
  game text NOT NULL,
  digits_dropped integer NOT NULL,
  prefix integer NOT NULL,
  players integer NOT NULL,
  PRIMARY KEY (game, digits_dropped, prefix)
);

CREATE FUNCTION score_prefixes(score integer) RETURNS TABLE (digits_dropped integer, prefix integer)
LANGUAGE sql IMMUTABLE AS $$
  SELECT digits, score >> 4 * digits FROM generate_series(0, 5) digits
$$;

CREATE FUNCTION tally_scores() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO score_tallies AS t (game, digits_dropped, prefix, players)
  SELECT game, digits_dropped, prefix, sum(change)
  FROM (VALUES (OLD.game, OLD.score, -1), (NEW.game, NEW.score, 1)) AS side (game, score, change),
       score_prefixes(score)
  WHERE game IS NOT NULL
  -- Every writer locks the tallies in the same order.
  GROUP BY 1, 2, 3 HAVING sum(change) <> 0 ORDER BY 1, 2, 3
  ON CONFLICT (game, digits_dropped, prefix) DO UPDATE SET players = t.players + EXCLUDED.players;
  RETURN NULL;
END $$;
CREATE TRIGGER tally_scores AFTER INSERT OR DELETE OR UPDATE OF score ON scores
  FOR EACH ROW EXECUTE FUNCTION tally_scores();

-- Search inside words, with no extension and under any locale.

-- Text as it is compared: one Unicode form, small letters, and spaces between words. The C locale
-- lowers only A to Z, so accents are split off first and other alphabets are listed.
CREATE FUNCTION search_fold(written text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN CASE WHEN written COLLATE "C" ~ '^[ -~가-힣]*$' THEN lower(written COLLATE "C") ELSE
    normalize(translate(
      lower(normalize(written, NFKD) COLLATE "C"),
      E'\t\n\rÆÐØÞĐŁŒΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣςΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ\u200B\uFE0F',
      '   æðøþđłœαβγδεζηθικλμνξοπρσστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюя'), NFC)
  END;

-- A GIN index finds matches in no order, and a common word has very many. So posts stand on shelves
-- of 8,192, each key starts with its shelf, and a search stops at the shelf that fills its page.
CREATE FUNCTION search_shelf(post_id bigint) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN post_id >> 13;

-- Each word's runs of two and three characters, and its last one: 첫휴가 gives 첫휴, 휴가, 가 and 첫휴가.
-- Any single character is then the start of a key.
CREATE FUNCTION search_keys(shelf integer, folded text) RETURNS tsvector
  IMMUTABLE PARALLEL SAFE COST 1000
  RETURN array_to_tsvector(ARRAY(
    SELECT (SELECT shelf::text || ' ') || run FROM (
      SELECT substr(word, generate_series(1, length(word)), 2) FROM string_to_table(folded, ' ') word
      UNION ALL
      SELECT substr(word, generate_series(1, length(word) - 2), 3) FROM string_to_table(folded, ' ') word
    ) runs (run)));

-- The keys that a match must have, as a tsquery with a tab in place of the shelf. A dozen narrow
-- it down enough.
CREATE FUNCTION search_pattern(words text[]) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN array_to_string(ARRAY(
    SELECT E'''\t ' || replace(replace(run, '\', '\\'), '''', '''''')
           || CASE length(run) WHEN 1 THEN ''':*' ELSE '''' END
    FROM unnest(words) word, generate_series(1, greatest(length(word) - 2, 1)) place,
         substr(word, place, 3) run
    GROUP BY run ORDER BY length(run) DESC, run LIMIT 12), ' & ');

-- Apart from posts, so that a like or a comment does not write the index again.
CREATE TABLE post_search (
  post_id bigint PRIMARY KEY REFERENCES posts ON DELETE CASCADE,
  folded text NOT NULL
);
INSERT INTO post_search SELECT id, search_fold(text) FROM posts ORDER BY id;
-- With `fastupdate`, each shelf's look-up would read through all recent additions.
CREATE INDEX post_search_keys ON post_search
  USING gin (search_keys(search_shelf(post_id), folded)) WITH (fastupdate = off);

CREATE FUNCTION fold_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO post_search VALUES (NEW.id, search_fold(NEW.text))
  ON CONFLICT (post_id) DO UPDATE SET folded = excluded.folded;
  RETURN NULL;
END $$;
CREATE TRIGGER fold_post AFTER INSERT OR UPDATE OF text ON posts
  FOR EACH ROW EXECUTE FUNCTION fold_post();

-- An answer can hold another person's name and words, which must go when that person does. From
-- here on a key keeps only the answer's id and numbers, and a repeat reads the rest afresh.

UPDATE idempotency_keys SET answer = (
  SELECT coalesce(json_object_agg(field, value), '{}')
  FROM json_each(answer) AS fields (field, value)
  WHERE field = 'id' OR json_typeof(value) = 'number'
)
WHERE json_typeof(answer) = 'object';

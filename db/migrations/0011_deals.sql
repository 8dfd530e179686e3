-- Discounts on other people's sites.

CREATE TABLE deals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  title text NOT NULL,
  url text NOT NULL CHECK (url ~ '^https?://'),
  image_id uuid NOT NULL UNIQUE REFERENCES images,
  ends_at timestamptz NOT NULL
);
CREATE INDEX ON deals (ends_at);

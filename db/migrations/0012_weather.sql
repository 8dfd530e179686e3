-- The last reading for each cell of 0.1°. The key is a keyed hash, so the table lists no places.

CREATE TABLE weather_readings (
  cell_hash bytea PRIMARY KEY,
  temp_c double precision,
  condition text,
  fetched_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON weather_readings (expires_at);

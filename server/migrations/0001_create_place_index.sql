-- Up Migration

CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- The distance between two unit vectors grows with the great-circle distance, so a nearest
-- neighbour search needs no special case at the antimeridian or at a pole.
CREATE FUNCTION compute_unit_vector(lat double precision, lon double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

-- Each imported file is a dataset, with one partition of places and one of words.
CREATE TABLE datasets (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL UNIQUE,
  format text NOT NULL CHECK (format IN ('geonames', 'osm')),
  place_count integer NOT NULL DEFAULT 0,
  imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE places (
  dataset_id integer NOT NULL,
  importance real NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- names starts with this many primary names; the others are alternate names.
  primary_name_count smallint NOT NULL,
  -- Two places of one name are duplicates when each is within the other's extent.
  extent_m smallint NOT NULL,
  country_code text,
  is_country_in_label boolean NOT NULL,
  label_areas text[] NOT NULL,
  area_words text NOT NULL,
  names text[] NOT NULL,
  -- The normalized form of each element of names.
  search_names text[] NOT NULL,
  localized_names jsonb,
  -- See search/terms.ts.
  terms tsvector NOT NULL
) PARTITION BY LIST (dataset_id);

CREATE INDEX ON places USING gin (terms);
CREATE INDEX ON places USING gist (compute_unit_vector(lat, lon));

-- The vocabulary for spelling correction.
CREATE TABLE words (
  dataset_id integer NOT NULL,
  length integer NOT NULL,
  is_major boolean NOT NULL,
  word text COLLATE "C" NOT NULL,
  reversed_word text COLLATE "C" NOT NULL
) PARTITION BY LIST (dataset_id);

CREATE INDEX ON words (length, word) INCLUDE (is_major);
CREATE INDEX ON words (length, reversed_word) INCLUDE (word, is_major);

-- Down Migration

DROP TABLE words, places, datasets;
DROP FUNCTION compute_unit_vector;

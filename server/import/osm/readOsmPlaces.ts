import type { Client } from 'pg';

import { MEAN_EARTH_RADIUS_M } from '../../../src/core/geodesy/earthModel';
import type { ProgressReporter } from '../datasets';
import { EXTENTS_M, type Place } from '../Place';
import { createOsmPlaces, type OsmFeature } from './createOsmPlaces';
import { LOCALITY_TYPES } from './osmTags';
import { stageOsmFeatures } from './stageOsmFeatures';

const BATCH_ROW_COUNT = 2000;
const LOCALITY_CANDIDATE_COUNT = 10;
const MAXIMUM_REGION_DISTANCE_M = 50_000;

// Distances between unit vectors are in Earth radii.
const CREATE_LOCALITIES = `
  CREATE TEMPORARY TABLE osm_localities ON COMMIT DROP AS
  SELECT tags, compute_unit_vector(lat, lon) AS centre,
    (locality_type->'isDistrict')::boolean AS is_district,
    (locality_type->'radiusM')::float / ${MEAN_EARTH_RADIUS_M} AS radius
  FROM osm_features JOIN jsonb_each($1) AS types (place, locality_type) ON place = tags->>'place'
  WHERE tags ? 'name'`;

const INDEX_LOCALITIES = `
  CREATE INDEX ON osm_localities USING gist (centre) WHERE is_district;
  CREATE INDEX ON osm_localities USING gist (centre) WHERE NOT is_district;
  ANALYZE osm_localities`;

/** Selects the locality whose distance from `feature` is the smallest fraction of its radius. */
function buildLocalityQuery(condition: string): string {
  return `
    SELECT tags, centre FROM (
      SELECT *, centre <-> compute_unit_vector(feature.lat, feature.lon) AS distance
      FROM osm_localities WHERE ${condition} ORDER BY distance LIMIT ${LOCALITY_CANDIDATE_COUNT}
    ) AS candidates
    WHERE distance <= radius ORDER BY distance / radius LIMIT 1`;
}

const DECLARE_CURSOR = `
  DECLARE features NO SCROLL CURSOR FOR
  SELECT feature.*, district.tags AS "districtTags", settlement.tags AS "settlementTags", region
  FROM osm_features AS feature
  LEFT JOIN LATERAL (${buildLocalityQuery('is_district')}) AS district ON true
  LEFT JOIN LATERAL (${buildLocalityQuery('NOT is_district')}) AS settlement ON true
  LEFT JOIN LATERAL (
    SELECT
      json_build_object(
        'countryCode', country_code, 'labelAreas', label_areas, 'areaWords', area_words
      ) AS region,
      compute_unit_vector(places.lat, places.lon)
        <-> coalesce(settlement.centre, compute_unit_vector(feature.lat, feature.lon)) AS distance
    FROM places WHERE dataset_id = ANY ($1) AND extent_m = ${EXTENTS_M.locality}
    ORDER BY distance LIMIT 1
  ) AS nearest ON distance <= ${MAXIMUM_REGION_DISTANCE_M / MEAN_EARTH_RADIUS_M}`;

/** Streams the named places, streets and addresses of a PBF file. Runs inside a transaction. */
export async function* readOsmPlaces(
  client: Client,
  filePath: string,
  reportProgress: ProgressReporter,
): AsyncGenerator<Place[]> {
  const { rows: geoNamesDatasets } = await client.query<{ id: number }>(
    `SELECT id FROM datasets WHERE format = 'geonames'`,
  );
  if (geoNamesDatasets.length === 0) {
    reportProgress(
      'Regions and countries come from GeoNames. To add them, import a dump, then this file again.',
    );
  }
  await stageOsmFeatures(client, filePath, reportProgress);
  await client.query(CREATE_LOCALITIES, [Object.fromEntries(LOCALITY_TYPES)]);
  await client.query(INDEX_LOCALITIES);
  await client.query(DECLARE_CURSOR, [geoNamesDatasets.map(({ id }) => id)]);
  let features: OsmFeature[];
  do {
    features = (await client.query<OsmFeature>(`FETCH ${BATCH_ROW_COUNT} FROM features`)).rows;
    yield features.flatMap(createOsmPlaces);
  } while (features.length === BATCH_ROW_COUNT);
  await client.query('CLOSE features');
}

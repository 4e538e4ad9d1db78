import type { Pool } from 'pg';

import type { LatLon } from '../../src/core/geodesy/LatLon';
import { runQuery } from '../database/runQuery';
import { PLACE_COLUMNS, type PlaceRow } from './PlaceRow';

const NEAREST_PLACE_QUERY = `
  SELECT to_json(nearest) AS place FROM (
    SELECT ${PLACE_COLUMNS} FROM places
    ORDER BY compute_unit_vector(lat, lon) <-> compute_unit_vector($1, $2)
    LIMIT 1
  ) AS nearest`;

/** The nearest place by great-circle distance, or null when the index is empty. */
export async function findNearestPlace(pool: Pool, position: LatLon): Promise<PlaceRow | null> {
  const rows = await runQuery<{ place: PlaceRow }>(pool, {
    name: 'find_nearest_place',
    text: NEAREST_PLACE_QUERY,
    values: [position.lat, position.lon],
  });
  return rows.at(0)?.place ?? null;
}

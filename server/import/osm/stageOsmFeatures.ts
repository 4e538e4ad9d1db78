import type { Client } from 'pg';

import { copyRows, type CopyValue } from '../copyRows';
import type { ProgressReporter } from '../datasets';
import { getFeatureName } from './osmTags';
import { type OsmElement, readOsmElements } from './readOsmElements';

const PROGRESS_INTERVAL_ELEMENT_COUNT = 1_000_000;
/** A street has many ways. One is kept per name and grid cell; 0.02° is about 2 km. */
const STREET_CELL_SIZE_DEG = 0.02;

const CREATE_ELEMENTS = `
  CREATE TEMPORARY TABLE osm_elements (
    type text, id bigint, tags jsonb, lat float, lon float, node_ids bigint[], way_ids bigint[]
  ) ON COMMIT DROP`;

// A house can name its street through an associatedStreet relation in place of a tag.
const ASSIGN_STREETS = `
  UPDATE osm_elements AS house
  SET tags = jsonb_build_object('addr:street', street.tags->'name') || house.tags
  FROM osm_elements AS street, LATERAL (
    SELECT 'node', unnest(street.node_ids) UNION ALL SELECT 'way', unnest(street.way_ids)
  ) AS member (type, id)
  WHERE street.tags->>'type' = 'associatedStreet' AND street.tags ? 'name'
    AND house.type = member.type AND house.id = member.id AND house.tags ? 'addr:housenumber'`;

// The position of a way or a relation is the mean of its nodes. The mean of the longitudes is
// circular, because of the antimeridian.
const CREATE_FEATURES = `
  CREATE TEMPORARY TABLE osm_features ON COMMIT DROP AS
  WITH member_nodes AS (
    SELECT type, id, unnest(node_ids) AS node_id FROM osm_elements WHERE tags IS NOT NULL
    UNION ALL
    SELECT relation.type, relation.id, unnest(way.node_ids)
    FROM osm_elements AS relation, unnest(relation.way_ids) AS way_id, osm_elements AS way
    WHERE relation.type = 'relation' AND way.type = 'way' AND way.id = way_id
  ), centres AS (
    SELECT member.type, member.id, avg(node.lat) AS lat,
      atan2d(avg(sind(node.lon)), avg(cosd(node.lon))) AS lon
    FROM member_nodes AS member
    JOIN osm_elements AS node ON node.type = 'node' AND node.id = member.node_id
    GROUP BY member.type, member.id
  ), shapes AS (
    SELECT id, tags, type = 'way' AND tags ? 'highway' AS is_street,
      round(centres.lat::numeric, 7)::float AS lat, round(centres.lon::numeric, 7)::float AS lon
    FROM centres JOIN osm_elements USING (type, id)
  )
  SELECT tags, lat, lon FROM osm_elements WHERE type = 'node' AND tags IS NOT NULL
  UNION ALL
  SELECT tags, lat, lon FROM shapes WHERE NOT is_street
  UNION ALL
  (
    SELECT DISTINCT ON (tags->>'name', cell_row, cell_column) tags, lat, lon
    FROM shapes, floor(lat / ${STREET_CELL_SIZE_DEG}) AS cell_row,
      floor(lon / ${STREET_CELL_SIZE_DEG}) AS cell_column
    WHERE is_street
    ORDER BY tags->>'name', cell_row, cell_column, id
  )`;

/** All nodes of an outline, but only the middle node of a line, whose mean can be off the line. */
function selectWayNodes(nodeIds: readonly number[]): readonly number[] {
  const isClosed = nodeIds[0] === nodeIds.at(-1);
  return isClosed ? nodeIds.slice(1) : [nodeIds[Math.floor(nodeIds.length / 2)]];
}

function createElementRow(element: OsmElement): CopyValue[] {
  const { type, id, tags = {} } = element;
  const isRelevant =
    getFeatureName(tags) !== undefined ||
    'addr:housenumber' in tags ||
    tags.type === 'associatedStreet';
  const tagsJson = isRelevant ? JSON.stringify(tags) : null;
  switch (element.type) {
    case 'node':
      return [type, id, tagsJson, element.lat.toFixed(7), element.lon.toFixed(7), null, null];
    case 'way':
      return [type, id, tagsJson, null, null, selectWayNodes(element.refs), null];
    case 'relation': {
      const members = isRelevant ? element.members.filter(({ role }) => role !== 'inner') : [];
      const listIds = (memberType: string): number[] =>
        members.filter((member) => member.type === memberType).map((member) => member.ref);
      return [type, id, tagsJson, null, null, listIds('node'), listIds('way')];
    }
  }
}

/**
 * Fills the temporary table `osm_features (tags, lat, lon)`. The database joins ways to their
 * nodes, so the importer's memory does not grow with the size of the extract.
 */
export async function stageOsmFeatures(
  client: Client,
  filePath: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  await client.query(CREATE_ELEMENTS);
  let elementCount = 0;
  await copyRows(client, 'osm_elements', readOsmElements(filePath), (element) => {
    elementCount++;
    if (elementCount % PROGRESS_INTERVAL_ELEMENT_COUNT === 0) {
      reportProgress(`Read ${elementCount} elements`);
    }
    return createElementRow(element);
  });
  reportProgress(`Locating the features of ${elementCount} elements`);
  await client.query('ANALYZE osm_elements');
  await client.query(ASSIGN_STREETS);
  await client.query(CREATE_FEATURES);
}

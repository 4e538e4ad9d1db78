import type { Waypoint } from './GeoFile';
import { listSurveyEntries } from './surveyFields';

export const GEOJSON_MIME_TYPE = 'application/geo+json';

function formatFeature({ name, note, group, lat, lon, alt, survey }: Waypoint): string {
  const surveyProperties = survey && Object.fromEntries(listSurveyEntries(survey));
  return JSON.stringify({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: alt === null ? [lon, lat] : [lon, lat, alt] },
    properties: { name, description: note, collection: group, ...surveyProperties },
  });
}

/** Writes RFC 7946 with one feature a line. The altitude is above mean sea level, as in GPX. */
export function formatGeoJson(waypoints: readonly Waypoint[]): string {
  return `{"type":"FeatureCollection","features":[\n${waypoints.map(formatFeature).join(',\n')}\n]}\n`;
}

import { formatCsv } from './csvText';
import type { Waypoint } from './GeoFile';

/** English in every UI language, because other programs find the columns by these names. */
const HEADER = ['name', 'latitude', 'longitude', 'altitude', 'notes', 'collection'];

export function formatWaypointCsv(waypoints: readonly Waypoint[]): string {
  const rows = waypoints.map(({ name, lat, lon, alt, note, group }) => [
    name,
    lat,
    lon,
    alt,
    note,
    group,
  ]);
  return formatCsv([HEADER, ...rows]);
}

import { formatCsv } from './csvText';
import type { Waypoint } from './GeoFile';
import { listSurveyEntries, SURVEY_FIELD_NAMES } from './surveyFields';

/** English in every UI language, because other programs find the columns by these names. */
const HEADER = ['name', 'latitude', 'longitude', 'altitude', 'notes', 'collection'];

/** The survey columns are present only when a waypoint was measured. */
export function formatWaypointCsv(waypoints: readonly Waypoint[]): string {
  const hasSurvey = waypoints.some(({ survey }) => survey !== undefined);
  const surveyHeader = hasSurvey ? Object.values(SURVEY_FIELD_NAMES) : [];
  const rows = waypoints.map(({ name, lat, lon, alt, note, group, survey }) => {
    const surveyCells = hasSurvey ? listSurveyEntries(survey).map(([, value]) => value) : [];
    return [name, lat, lon, alt, note, group, ...surveyCells];
  });
  return formatCsv([[...HEADER, ...surveyHeader], ...rows]);
}

import { escapeUTF8 } from 'entities/lib/escape.js';

import type { GeoLabels, GeoPoint, GeoTrack, Survey, Waypoint } from './GeoFile';
import { listSurveyEntries } from './surveyFields';

export const GPX_MIME_TYPE = 'application/gpx+xml';
export const GPX_CREATOR = 'Offline Navigation Toolkit';

const SURVEY_NAMESPACE = 'urn:offline-navigation-toolkit:survey:1';
/** 1e-9° of latitude is about 0.1 mm. */
const COORDINATE_DECIMAL_COUNT = 9;
const ALTITUDE_DECIMAL_COUNT = 3;
/** XML 1.0 cannot represent the other control characters, not even as references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r -\ufffd]/g;

export interface GpxContent {
  readonly name: string;
  readonly waypoints?: readonly Waypoint[];
  readonly tracks?: readonly GeoTrack[];
}

/** Empty for an empty `text`. */
function formatElement(name: string, text: string): string {
  if (text === '') {
    return '';
  }
  const content = escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, '')).replaceAll('\r', '&#13;');
  return `<${name}>${content}</${name}>`;
}

function formatLabels({ name, note }: GeoLabels): string {
  return formatElement('name', name) + formatElement('desc', note);
}

function formatPoint(elementName: string, point: GeoPoint, labelElements = ''): string {
  const { lat, lon, alt, unixTimeMs } = point;
  const latitudeText = lat.toFixed(COORDINATE_DECIMAL_COUNT);
  // The schema's longitude range is [-180, 180).
  const longitudeText = lon.toFixed(COORDINATE_DECIMAL_COUNT).replace(/^180/, '-180');
  const elevation = alt === null ? '' : `<ele>${alt.toFixed(ALTITUDE_DECIMAL_COUNT)}</ele>`;
  const time = unixTimeMs === null ? '' : `<time>${new Date(unixTimeMs).toISOString()}</time>`;
  const content = elevation + time + labelElements;
  return `<${elementName} lat="${latitudeText}" lon="${longitudeText}">${content}</${elementName}>`;
}

function formatSurvey(survey: Survey): string {
  const elements = listSurveyEntries(survey).map(([name, value]) =>
    formatElement(name, String(value ?? '')),
  );
  return `<extensions><survey xmlns="${SURVEY_NAMESPACE}">${elements.join('')}</survey></extensions>`;
}

function formatWaypoint(waypoint: Waypoint): string {
  const labelElements = formatLabels(waypoint) + formatElement('type', waypoint.group);
  const extensions = waypoint.survey === undefined ? '' : formatSurvey(waypoint.survey);
  return formatPoint('wpt', waypoint, labelElements + extensions);
}

function formatTrack(track: GeoTrack): string {
  const segments = track.segments.map(
    (points) =>
      `<trkseg>\n${Array.from(points, (point) => formatPoint('trkpt', point)).join('\n')}\n</trkseg>\n`,
  );
  return `<trk>${formatLabels(track)}\n${segments.join('')}</trk>`;
}

/** Writes GPX 1.1. The text does not depend on the locale. */
export function formatGpx({ name, waypoints = [], tracks = [] }: GpxContent): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">`,
    `<metadata>${formatElement('name', name)}</metadata>`,
    ...waypoints.map(formatWaypoint),
    ...tracks.map(formatTrack),
    '</gpx>\n',
  ].join('\n');
}

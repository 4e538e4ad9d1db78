import {
  formatCoordinates,
  formatGeoUri,
  type MeasuredPosition,
  selectLinkDecimalCount,
} from '../../../core/coordinates/formatCoordinates';
import { CSV_MIME_TYPE } from '../../../core/geo-files/csvText';
import { formatGeoJson, GEOJSON_MIME_TYPE } from '../../../core/geo-files/formatGeoJson';
import { formatGpx, GPX_MIME_TYPE } from '../../../core/geo-files/formatGpx';
import { formatWaypointCsv } from '../../../core/geo-files/formatWaypointCsv';
import type { Waypoint } from '../../../core/geo-files/GeoFile';
import { type ExportContent, exportFile } from '../../../runtime/exportFile';
import type { Runtime } from '../../../runtime/Runtime';
import { getTargetSurvey, type Target } from '../../../store/targets';

export const EXPORT_FORMATS = ['gpx', 'csv', 'geojson'] as const;

export interface TargetExport {
  /** Becomes the file name. */
  readonly name: string;
  readonly targets: readonly Target[];
  readonly format: (typeof EXPORT_FORMATS)[number];
}

function formatFile(
  format: TargetExport['format'],
  name: string,
  waypoints: readonly Waypoint[],
): Pick<ExportContent, 'mimeType' | 'content'> {
  switch (format) {
    case 'gpx':
      return { mimeType: GPX_MIME_TYPE, content: formatGpx({ name, waypoints }) };
    case 'csv':
      return { mimeType: CSV_MIME_TYPE, content: formatWaypointCsv(waypoints) };
    case 'geojson':
      return { mimeType: GEOJSON_MIME_TYPE, content: formatGeoJson(waypoints) };
  }
}

/** Writes the targets to a file and offers to save or share it. */
export async function exportTargets(
  runtime: Pick<Runtime, 'pendingExport' | 'services' | 'store'>,
  { name, targets, format }: TargetExport,
): Promise<void> {
  const waypoints = targets.map((target): Waypoint => ({
    name: target.name,
    note: target.note,
    group: runtime.store.collections.getEntity(target.collectionId ?? '')?.name ?? '',
    lat: target.lat,
    lon: target.lon,
    alt: target.alt,
    unixTimeMs: Date.parse(target.measuredAt ?? target.createdAt),
    survey: getTargetSurvey(target),
  }));
  const file = formatFile(format, name, waypoints);
  await exportFile(runtime, { ...file, baseName: name, extension: format });
}

/**
 * The coordinates and the `geo:` link work offline. The web link is for messaging apps that do not
 * open `geo:` links. The note is private and is left out.
 */
export function formatTargetMessage(
  target: MeasuredPosition & Pick<Target, 'name' | 'alt'>,
): string {
  const [lat, lon] = [target.lat, target.lon].map((angleDeg) =>
    angleDeg.toFixed(selectLinkDecimalCount(target)),
  );
  return [
    target.name,
    // Between the two, so that a number at the end of the name is not read as a latitude.
    `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}`,
    formatCoordinates(target, 'decimal'),
    formatGeoUri(target, target.name),
  ].join('\n');
}

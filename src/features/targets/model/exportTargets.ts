import { CSV_MIME_TYPE } from '../../../core/geo-files/csvText';
import { formatGpx, GPX_MIME_TYPE } from '../../../core/geo-files/formatGpx';
import { formatWaypointCsv } from '../../../core/geo-files/formatWaypointCsv';
import type { Waypoint } from '../../../core/geo-files/GeoFile';
import type { Runtime } from '../../../runtime/Runtime';
import { shareFile } from '../../../runtime/shareFile';
import type { Target } from '../../../store/targets';

export const EXPORT_FORMATS = ['gpx', 'csv'] as const;

export interface TargetExport {
  /** Becomes the file name. */
  readonly name: string;
  readonly targets: readonly Target[];
  readonly format: (typeof EXPORT_FORMATS)[number];
}

/** Writes the targets to a file and opens the share sheet. */
export async function exportTargets(
  { services, store }: Pick<Runtime, 'services' | 'store'>,
  { name, targets, format }: TargetExport,
): Promise<void> {
  const waypoints = targets.map((target): Waypoint => ({
    name: target.name,
    note: target.note,
    group: store.collections.getEntity(target.collectionId ?? '')?.name ?? '',
    lat: target.lat,
    lon: target.lon,
    alt: target.alt,
    unixTimeMs: Date.parse(target.createdAt),
  }));
  const file =
    format === 'gpx'
      ? { mimeType: GPX_MIME_TYPE, content: formatGpx({ name, waypoints }) }
      : { mimeType: CSV_MIME_TYPE, content: formatWaypointCsv(waypoints) };
  await shareFile(services, { ...file, baseName: name, extension: format });
}

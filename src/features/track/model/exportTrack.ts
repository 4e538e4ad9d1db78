import { formatGpx, GPX_MIME_TYPE } from '../../../core/geo-files/formatGpx';
import type { Waypoint } from '../../../core/geo-files/GeoFile';
import { exportGeoSegments } from '../../../core/track/geoSegments';
import { exportFile } from '../../../runtime/exportFile';
import type { Runtime } from '../../../runtime/Runtime';
import { runInSlices } from '../../../runtime/Task';
import { selectCheckpoints } from '../../../store/tracks';
import { getCheckpointName } from './guidance/describeTrailGuidance';
import { loadTrack } from './loadTrack';

/** Offers to save or share a GPX file. Resolves to false if the track has no coordinates. */
export async function exportTrack(runtime: Runtime, trackId: string): Promise<boolean> {
  const { localization, store } = runtime;
  const { metadata, trail } = await loadTrack(runtime, trackId);
  const segments = await runInSlices(exportGeoSegments(trail, metadata.estimatorState));
  if (segments === null) {
    return false;
  }
  const { name } = metadata;
  const points = segments.flat();
  const waypoints = selectCheckpoints(store.checkpoints.getValue(), trackId).map(
    (checkpoint): Waypoint => ({
      ...points[checkpoint.pointRef],
      name: getCheckpointName(checkpoint, localization.getValue()),
      note: '',
      group: '',
    }),
  );
  const content = formatGpx({ name, waypoints, tracks: [{ name, note: '', segments }] });
  await exportFile(runtime, { baseName: name, extension: 'gpx', mimeType: GPX_MIME_TYPE, content });
  return true;
}

import { formatGpx, GPX_MIME_TYPE } from '../../../core/geo-files/formatGpx';
import type { Waypoint } from '../../../core/geo-files/GeoFile';
import { exportGeoSegments } from '../../../core/track/geoSegments';
import { runInSlices } from '../../../runtime/runInSlices';
import type { Runtime } from '../../../runtime/Runtime';
import { shareFile } from '../../../runtime/shareFile';
import { selectCheckpoints } from '../../../store/tracks';
import { getCheckpointName } from './guidance/describeTrailGuidance';
import { loadTrack } from './loadTrack';

/** Opens the share sheet with a GPX file. Resolves to false if the track has no coordinates. */
export async function exportTrack(runtime: Runtime, sessionId: string): Promise<boolean> {
  const { localization, services, store } = runtime;
  const { session, trail } = await loadTrack(runtime, sessionId);
  const segments = await runInSlices(exportGeoSegments(trail, session.estimatorState));
  if (segments === null) {
    return false;
  }
  const { name } = session;
  const points = segments.flat();
  const waypoints = selectCheckpoints(store.checkpoints.getValue(), sessionId).map(
    (checkpoint): Waypoint => ({
      ...points[checkpoint.pointRef],
      name: getCheckpointName(checkpoint, localization.getValue()),
      note: '',
      group: '',
    }),
  );
  const content = formatGpx({ name, waypoints, tracks: [{ name, note: '', segments }] });
  await shareFile(services, { baseName: name, extension: 'gpx', mimeType: GPX_MIME_TYPE, content });
  return true;
}

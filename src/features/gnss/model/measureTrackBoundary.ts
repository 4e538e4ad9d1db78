import { selectMedian } from '../../../core/gnss/estimation/quantiles';
import { type BoundaryResult, measureWalk } from '../../../core/survey/boundary';
import { exportGeoSegments } from '../../../core/track/geoSegments';
import type { Runtime } from '../../../runtime/Runtime';
import { runInSlices } from '../../../runtime/Task';
import { loadTrack } from '../../track/model/loadTrack';

export interface TrackBoundary {
  /** Null for a track without coordinates. */
  readonly boundary: BoundaryResult | null;
  /** The median of the track's points. Null for an imported track, whose file states none. */
  readonly accuracyM: number | null;
}

export async function measureTrackBoundary(
  runtime: Pick<Runtime, 'services' | 'store'>,
  trackId: string,
  signal?: AbortSignal,
): Promise<TrackBoundary> {
  const { metadata, trail } = await loadTrack(runtime, trackId, signal);
  const segments = await runInSlices(exportGeoSegments(trail, metadata.estimatorState), { signal });
  if (segments === null) {
    return { boundary: null, accuracyM: null };
  }
  const positions = segments.flat();
  const accuracyM = metadata.isImported
    ? null
    : selectMedian(positions.map((_position, index) => trail.getPoint(index).accuracyM));
  return {
    boundary: await runInSlices(measureWalk(positions, accuracyM ?? 0), { signal }),
    accuracyM,
  };
}

import { useState } from 'react';

import { computePlaneDistanceM } from '../../../core/dead-reckoning/planeVector';
import type { ActiveTrack } from '../../../runtime/track/ActiveTrack';
import type { TrailGuidance } from '../../../runtime/track/guidance/TrailGuidance';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useCheckpoints } from '../CheckpointList';
import { listGuidanceMarkers, listRecordingMarkers } from '../drawing/listMarkers';
import type { TrailMarker } from '../drawing/TrailScene';

function hasProgressed(previous: TrailGuidance | null, current: TrailGuidance | null): boolean {
  if (previous === null || current === null) {
    return previous !== current;
  }
  return (
    previous.route !== current.route ||
    previous.status !== current.status ||
    previous.checkpoints.length !== current.checkpoints.length ||
    computePlaneDistanceM(previous.position, current.position) > 0
  );
}

/** The returned `guidance` changes when the user moves, but not with the heading. */
export function useTrailMarkers(track: ActiveTrack): {
  guidance: TrailGuidance | null;
  markers: TrailMarker[];
} {
  const { track: recorder } = useRuntime();
  const localization = useLocalization();
  const checkpoints = useCheckpoints(track.getSession().id);
  const [guidance, setGuidance] = useState(recorder.guidance.getValue);
  useLiveListener(
    recorder.guidance,
    (current) => hasProgressed(guidance, current) && setGuidance(current),
  );
  const source = { trail: track.trail, checkpoints, localization };
  return {
    guidance,
    markers:
      guidance === null ? listRecordingMarkers(source) : listGuidanceMarkers(source, guidance),
  };
}

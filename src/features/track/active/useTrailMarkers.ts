import { useState } from 'react';

import { computePlaneDistanceM } from '../../../core/math/planeVector';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useCheckpoints } from '../CheckpointList';
import { listGuidanceMarkers, listRecordingMarkers } from '../drawing/listMarkers';
import type { TrailMarker } from '../drawing/TrailScene';
import type { ActiveTrack } from '../model/ActiveTrack';
import { isGuidanceConfirmed } from '../model/guidance/describeTurnCard';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { useTrackRecorder } from '../useTrackRecorder';

function hasProgressed(previous: TrailGuidance | null, current: TrailGuidance | null): boolean {
  if (previous === null || current === null) {
    return previous !== current;
  }
  return (
    previous.route !== current.route ||
    previous.status !== current.status ||
    previous.legTarget !== current.legTarget ||
    previous.isPositionUncertain !== current.isPositionUncertain ||
    (previous.entrance === null) !== (current.entrance === null) ||
    previous.certainty !== current.certainty ||
    isGuidanceConfirmed(previous) !== isGuidanceConfirmed(current) ||
    previous.checkpoints.length !== current.checkpoints.length ||
    computePlaneDistanceM(previous.position, current.position) > 0
  );
}

/** The returned `guidance` changes when the user moves, changes floor, or gets on or off course. */
export function useTrailMarkers(track: ActiveTrack): {
  guidance: TrailGuidance | null;
  markers: TrailMarker[];
} {
  const recorder = useTrackRecorder();
  const localization = useLocalization();
  const checkpoints = useCheckpoints(track.getMetadata().id);
  const [guidance, setGuidance] = useState(recorder.guidance.getValue);
  useLiveListener(
    recorder.guidance,
    (current) => hasProgressed(guidance, current) && setGuidance(current),
  );
  const source = { trail: track.trail, metadata: track.getMetadata(), checkpoints, localization };
  return {
    guidance,
    markers:
      guidance === null ? listRecordingMarkers(source) : listGuidanceMarkers(source, guidance),
  };
}

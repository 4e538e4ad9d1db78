import type { ReactElement, ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useAnimatedAngle } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import { splitRoute } from '../drawing/splitRoute';
import type { TrailScene } from '../drawing/TrailScene';
import { TrailView } from '../drawing/TrailView';
import type { ActiveTrack } from '../model/ActiveTrack';
import { useTrailMarkers } from './useTrailMarkers';

/** Each change of the heading redraws the heading-up canvas, so noise below this is ignored. */
const MINIMUM_HEADING_CHANGE_DEG = 0.5;

function useAnimatedTrailHeading(track: ActiveTrack): SharedValue<number> | null {
  const [headingDeg, setHeading] = useAnimatedAngle(MINIMUM_HEADING_CHANGE_DEG);
  useLiveListener(track.headingDeg, (value) => value !== null && setHeading(value));
  return useLiveReading(track.headingDeg, (value) => value !== null) ? headingDeg : null;
}

interface LiveTrailProps {
  readonly track: ActiveTrack;
  readonly toolbar?: ReactNode;
}

/** Renders when a point or the guidance changes, not for each sensor sample. */
export function LiveTrail({ track, toolbar }: LiveTrailProps): ReactElement {
  const { trail, simplifier } = track;
  const headingDeg = useAnimatedTrailHeading(track);
  const { guidance, markers } = useTrailMarkers(track);
  const { floorChange, state } = useLiveReading(track.status, (status) => ({
    floorChange: status.floorChange,
    state: { origin: status.state.origin, distanceM: status.state.distanceM },
    // A correction moves or improves the last point, so these values cover the whole trail.
    lastPoint: [status.position.eastM, status.position.northM, status.position.accuracyM],
  }));
  const scene: TrailScene = {
    simplifier,
    state,
    markers,
    userPosition: guidance?.position ?? trail.getLastPoint(),
    route: guidance && splitRoute(guidance),
  };
  return (
    <TrailView scene={scene} headingDeg={headingDeg} floorChange={floorChange} toolbar={toolbar} />
  );
}

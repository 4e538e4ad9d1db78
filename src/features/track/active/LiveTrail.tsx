import type { ReactElement, ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Route } from '../../../core/track/guidance/Route';
import type { TrailPoint } from '../../../core/track/Trail';
import { useAnimatedAngle } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import type { TrailGridProps } from '../drawing/TrailGrid';
import type { RouteParts, TrailScene } from '../drawing/TrailScene';
import { TrailView } from '../drawing/TrailView';
import type { ActiveTrack } from '../model/ActiveTrack';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { useTrailMarkers } from './useTrailMarkers';

/** Bounds the work per step. Beyond it, the recorded trail shows the way. */
const MAXIMUM_VERTEX_COUNT = 1000;

function sliceRoute(route: Route, startM: number, endM: number): TrailPoint[][] {
  if (endM <= startM) {
    return [];
  }
  const startIndex = route.findVertexIndex(startM);
  const parts = [[{ ...route.vertices.getPoint(startIndex), ...route.getPositionAt(startM) }]];
  for (const vertex of route.vertices.getPoints(startIndex + 1, route.findVertexIndex(endM) + 1)) {
    if (vertex.isAfterGap) {
      parts.push([]);
    }
    parts[parts.length - 1].push(vertex);
  }
  return parts;
}

/** Splits the remaining route at the next checkpoint. */
function splitRoute(guidance: TrailGuidance): RouteParts {
  const { route, progressM, checkpoints, status, searchRadiusM } = guidance;
  const lastIndex = Math.min(
    route.getLastIndex(),
    route.findVertexIndex(progressM) + MAXIMUM_VERTEX_COUNT,
  );
  const endM = route.getProgressM(lastIndex);
  const legEndM = Math.min(progressM + (checkpoints.at(0)?.distanceM ?? Infinity), endM);
  return {
    currentLeg: sliceRoute(route, progressM, legEndM),
    laterLegs: sliceRoute(route, legEndM, endM),
    searchArea:
      status === 'arrived' ? { ...route.vertices.getLastPoint(), accuracyM: searchRadiusM } : null,
  };
}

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
export function useLiveScene(track: ActiveTrack): Pick<TrailGridProps, 'scene' | 'floorChange'> {
  const { trail, simplifier } = track;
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
  return { scene, floorChange };
}

export function LiveTrail({ track, toolbar }: LiveTrailProps): ReactElement {
  const headingDeg = useAnimatedTrailHeading(track);
  const { scene, floorChange } = useLiveScene(track);
  return (
    <TrailView scene={scene} headingDeg={headingDeg} floorChange={floorChange} toolbar={toolbar} />
  );
}

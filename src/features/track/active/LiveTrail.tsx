import type { ReactElement, ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Route } from '../../../core/track/guidance/Route';
import type { TrailPoint } from '../../../core/track/Trail';
import { useAnimatedAngle } from '../../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../../ui/hooks/useLiveValue';
import type { RouteParts, TrailScene } from '../drawing/TrailScene';
import { TrailView } from '../drawing/TrailView';
import type { ActiveTrack } from '../model/ActiveTrack';
import { isGuidanceConfirmed } from '../model/guidance/describeTurnCard';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { isHike } from '../model/hike';
import { useIndoorFloorCount } from './liveHeights';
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
function splitRoute(guidance: TrailGuidance, track: ActiveTrack): RouteParts {
  const { route, progressM, checkpoints, position, status, searchRadiusM } = guidance;
  const lastIndex = Math.min(
    route.getLastIndex(),
    route.findVertexIndex(progressM) + MAXIMUM_VERTEX_COUNT,
  );
  const endM = route.getProgressM(lastIndex);
  const shortcut = status === 'approaching' ? [position, route.getPositionAt(progressM)] : null;
  const legLengthM = shortcut === null ? (checkpoints.at(0)?.distanceM ?? Infinity) : 0;
  const legEndM = Math.min(progressM + legLengthM, endM);
  return {
    currentLeg: sliceRoute(route, progressM, legEndM),
    laterLegs: sliceRoute(route, legEndM, endM),
    shortcut,
    followedTrackEnd: track.trail.getPoint(track.getGuide()?.getState().lastIndex ?? 0),
    isConfirmed: isGuidanceConfirmed(guidance),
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
  readonly showsWholeRoute: boolean;
  readonly toolbar?: ReactNode;
}

/** Renders when a point or the guidance changes, not for each sensor sample. */
export function useLiveScene(track: ActiveTrack, showsWholeRoute = false): TrailScene {
  const { trail, simplifier } = track;
  const { guidance, markers } = useTrailMarkers(track);
  const { state } = useLiveReading(track.status, (status) => ({
    state: { origin: status.state.origin, distanceM: status.state.distanceM },
    // A correction moves or improves the last point, so these values cover the whole trail.
    lastPoint: [status.position.eastM, status.position.northM, status.position.accuracyM],
  }));
  return {
    simplifier,
    state,
    markers,
    userPosition: guidance?.position ?? trail.getLastPoint(),
    route: guidance && splitRoute(guidance, track),
    isOutdoorRoute:
      guidance?.status === 'approaching' ||
      isHike(track.getMetadata(), guidance?.route.getLengthM() ?? state.distanceM),
    isOverview: guidance === null || showsWholeRoute,
  };
}

export function LiveTrail({ track, showsWholeRoute, toolbar }: LiveTrailProps): ReactElement {
  const headingDeg = useAnimatedTrailHeading(track);
  const scene = useLiveScene(track, showsWholeRoute);
  const floorCount = useIndoorFloorCount(track);
  // On a hike, a lost signal on level ground is a forest or a gorge rather than a building.
  const hasFloors = !(scene.isOutdoorRoute && floorCount === 0);
  return (
    <TrailView
      scene={scene}
      headingDeg={headingDeg}
      floorChange={hasFloors ? floorCount : null}
      toolbar={toolbar}
      hasLegend={scene.route === null}
    />
  );
}

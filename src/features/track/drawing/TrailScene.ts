import type { PlaneVector } from '../../../core/math/planeVector';
import type { PlaneBounds } from '../../../core/track/drawing/PlaneBounds';
import type { TrailPolyline, TrailSimplifier } from '../../../core/track/drawing/TrailSimplifier';
import { isSamePosition } from '../../../core/track/elevators';
import type { TrackState } from '../../../core/track/TrackState';
import type { TrailPoint } from '../../../core/track/Trail';

export interface TrailMarker {
  readonly id: string;
  readonly position: PlaneVector;
  readonly name: string;
  /** A checkpoint's number, one end of the trail, a parked car or the way in to it. */
  readonly symbol: number | 'start' | 'end' | 'car' | 'entrance';
  readonly state: 'upcoming' | 'next' | 'passed';
  /** The next marker has no accent colour while the user is not known to be on course. */
  readonly isUnconfirmed?: boolean;
  /** Along the route. Null without guidance, and for a passed checkpoint. */
  readonly distanceM: number | null;
}

/** Polylines of the remaining route, split at its gaps. */
export interface RouteParts {
  /** Up to the next checkpoint. */
  readonly currentLeg: TrailPoint[][];
  readonly laterLegs: TrailPoint[][];
  /** The straight line from the user to the entrance of a car park. It replaces `currentLeg`. */
  readonly shortcut: PlaneVector[] | null;
  /** The user is on course or has arrived, so the way ahead has the accent colour. */
  readonly isConfirmed: boolean;
  /** The last point of the track that is followed. Later points record the user's way. */
  readonly followedTrackEnd: TrailPoint;
  /** After arrival, the destination with the search radius as its `accuracyM`. */
  readonly searchArea: TrailPoint | null;
}

/** What the grid and the map both draw. */
export interface TrailScene {
  readonly simplifier: TrailSimplifier;
  readonly state: Pick<TrackState, 'origin' | 'distanceM'>;
  /** In the order of travel. */
  readonly markers: readonly TrailMarker[];
  readonly userPosition: PlaneVector | null;
  /** Null without guidance. */
  readonly route: RouteParts | null;
  /** A hike or the way to a car park, which needs a wider view and a map if there is one. */
  readonly isOutdoorRoute: boolean;
  /** The view fits the whole trail, north-up, instead of following the user. */
  readonly isOverview: boolean;
}

/** Omits the gap from a followed track to the user's own trail, which would look like a way to go. */
export function listTrailPolylines(
  { simplifier, route }: TrailScene,
  toleranceM: number,
  viewport?: PlaneBounds,
): TrailPolyline[] {
  const polylines = simplifier.getPolylines(toleranceM, viewport);
  return route === null
    ? polylines
    : polylines.filter(
        ({ style, points }) =>
          style !== 'gap' || !isSamePosition(points[0], route.followedTrackEnd),
      );
}

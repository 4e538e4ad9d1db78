import type { PlaneVector } from '../../../core/math/planeVector';
import type { TrailSimplifier } from '../../../core/track/drawing/TrailSimplifier';
import type { TrackState } from '../../../core/track/TrackState';
import type { TrailPoint } from '../../../core/track/Trail';

export interface TrailMarker {
  readonly id: string;
  readonly position: PlaneVector;
  readonly name: string;
  /** A checkpoint's number, or one end of the trail. */
  readonly symbol: number | 'start' | 'end';
  readonly state: 'upcoming' | 'next' | 'passed';
  /** Along the route. Null without guidance, and for a passed checkpoint. */
  readonly distanceM: number | null;
}

/** Polylines of the remaining route, split at its gaps. */
export interface RouteParts {
  /** Up to the next checkpoint. */
  readonly currentLeg: TrailPoint[][];
  readonly laterLegs: TrailPoint[][];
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
}

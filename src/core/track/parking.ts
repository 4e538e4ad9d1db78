import { boolean, number, object, type ObjectSchema } from 'yup';

import type { LatLon } from '../geodesy/LatLon';
import type { SlicedWork } from '../state/SlicedWork';
import { getMatchedVertex } from './guidance/Hypothesis';
import { sumRemainingRiseM } from './guidance/instructions';
import { planFullRoute } from './guidance/planRoute';
import { createRouteLayout } from './guidance/RouteLayout';
import type { TrackStatus } from './TrackEstimator';
import type { TrackState } from './TrackState';
import { hasFix, type Trail } from './Trail';
import { convertToLatLon } from './trailFrame';

/** Describes the car at the start of a track without its points. It is JSON. */
export interface Parking {
  /** Whether the recording stops once `StreetDetector` finds the user safely outdoors. */
  readonly finishesOutdoors: boolean;
  /** Where the user came out. Null until the track has a fix. */
  readonly entrance: (LatLon & { readonly accuracyM: number }) | null;
  /** The car's height above the entrance, or without one above the trail's end. Null if unknown. */
  readonly heightM: number | null;
  /** Guidance has confirmed the arrival at the car. */
  readonly isReached?: boolean;
}

export const NEW_PARKING: Parking = { finishesOutdoors: true, entrance: null, heightM: null };

export const parkingSchema: ObjectSchema<Parking> = object({
  finishesOutdoors: boolean().required(),
  entrance: object({
    lat: number().required().min(-90).max(90),
    lon: number().required().min(-180).max(180),
    accuracyM: number().required().min(0),
  })
    .nullable()
    .defined(),
  heightM: number().nullable().defined(),
  isReached: boolean().optional(),
});

/** A design choice: 60 m with fixes is longer than a parking deck, and lets the receiver converge. */
const MINIMUM_STREET_DISTANCE_M = 60;

/** Takes time in proportion to the trail's length. */
export function* locateEntrance(
  trail: Trail,
  { altimeter, origin }: TrackState,
): SlicedWork<Pick<Parking, 'entrance' | 'heightM'>> {
  const route = yield* planFullRoute(trail, trail.getPointCount() - 1, 0);
  const layout = yield* createRouteLayout(route, {
    hasHeights: altimeter !== null,
    endsIndoors: true,
  });
  const vertex = layout.entrance && getMatchedVertex(layout, layout.entrance);
  return {
    entrance: vertex &&
      origin && { ...convertToLatLon(origin, vertex), accuracyM: vertex.accuracyM },
    heightM: layout.hasHeights
      ? sumRemainingRiseM(layout, layout.entrance?.level.index ?? 0)
      : null,
  };
}

/** Detects that a recording has left the car park for good. */
export class StreetDetector {
  /** The track's distance when the uninterrupted fixes began. */
  private startDistanceM: number | null = null;

  addStatus({ position, state }: TrackStatus): boolean {
    this.startDistanceM = hasFix(position) ? (this.startDistanceM ?? state.distanceM) : null;
    return state.distanceM - (this.startDistanceM ?? Infinity) >= MINIMUM_STREET_DISTANCE_M;
  }
}

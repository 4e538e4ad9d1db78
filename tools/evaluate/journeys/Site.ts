import type { LatLon } from '../../../src/core/geodesy/LatLon';
import {
  computeComponentM,
  computePlaneBearingDeg,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../../src/core/math/planeVector';
import { convertToLatLon, convertToTrailFrame } from '../../../src/core/track/trailFrame';
import type { Journey } from './Journey';

const STEERING_INTERVAL_MS = 1000;
/** The step that is under way at this distance is still completed. */
const STOPPING_DISTANCE_M = 0.8;

/** The true plane around the start of a journey, for the ways that the user takes without the app. */
export class Site {
  private readonly journey: Journey;
  private readonly origin: LatLon;

  constructor(journey: Journey) {
    this.journey = journey;
    this.origin = journey.simulator.getState().position;
  }

  getUserPosition(): PlaneVector {
    return convertToTrailFrame(this.origin, this.journey.simulator.getState().position);
  }

  convertToLatLon(position: PlaneVector): LatLon {
    return convertToLatLon(this.origin, position);
  }

  getDistanceM(position: PlaneVector): number {
    return computePlaneDistanceM(this.getUserPosition(), position);
  }

  /** The user keeps walking afterwards. */
  async walkTo(position: PlaneVector): Promise<void> {
    const getRemainder = (): PlaneVector => subtractPlaneVectors(position, this.getUserPosition());
    const direction = getRemainder();
    // A turn takes time, so a near position can be passed at its side.
    const hasArrived = (): boolean =>
      computeComponentM(getRemainder(), direction) <= STOPPING_DISTANCE_M;
    while (!hasArrived()) {
      const trueHeadingDeg = computePlaneBearingDeg(getRemainder());
      this.journey.setState({ trueHeadingDeg, travelMode: 'walking' });
      await this.journey.waitUntil(hasArrived, STEERING_INTERVAL_MS);
    }
  }
}

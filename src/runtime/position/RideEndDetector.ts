import { computeDistanceM } from '../../core/geodesy/distance';
import type { LocationFix } from '../../core/position/LocationFix';
import { MINIMUM_FAST_SPEED_MPS } from '../../core/position/refreshInterval';
import type { EventStream } from '../../core/state/EventStream';
import { MS_PER_MINUTE } from '../../core/units/time';
import type { Clock } from '../../services/system/time';

// Design values.
/** 29 km/h, which a runner does not reach and a cyclist rarely does. */
const MINIMUM_RIDE_SPEED_MPS = 8;
/** The speed of a single fix can be an outlier. */
const MINIMUM_RIDE_FIX_COUNT = 3;
const RIDE_END_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const MAXIMUM_DISTANCE_FROM_VEHICLE_M = 50;

/**
 * Infers from the fixes that the app receives anyway whether the user has just left a vehicle. Its
 * speed does not tell their own car from a bus, a train or a taxi.
 */
export class RideEndDetector {
  private consecutiveRideFixCount = 0;
  private rideTimestampMs = -Infinity;
  /** The last fix above walking speed, such as one in a car park. */
  private lastFastFix: LocationFix | null = null;
  private lastFix: LocationFix | null = null;

  constructor(
    fixes: EventStream<LocationFix | null>,
    private readonly clock: Clock,
  ) {
    fixes.subscribe((fix) => fix && this.addFix(fix));
  }

  /** Whether the user rode in the last 10 minutes and has not walked away since. */
  isAtRideEnd(): boolean {
    const { lastFastFix, lastFix } = this;
    return (
      lastFastFix !== null &&
      lastFix !== null &&
      this.clock.getMonotonicTimeMs() - this.rideTimestampMs <= RIDE_END_TIMEOUT_MS &&
      computeDistanceM(lastFastFix, lastFix) <= MAXIMUM_DISTANCE_FROM_VEHICLE_M
    );
  }

  /** `isAtRideEnd` is false until the next ride. */
  clearRide(): void {
    this.rideTimestampMs = -Infinity;
  }

  private addFix(fix: LocationFix): void {
    const speedMps = fix.speedMps ?? 0;
    this.lastFix = fix;
    if (speedMps >= MINIMUM_FAST_SPEED_MPS) {
      this.lastFastFix = fix;
    }
    this.consecutiveRideFixCount =
      speedMps >= MINIMUM_RIDE_SPEED_MPS ? this.consecutiveRideFixCount + 1 : 0;
    if (this.consecutiveRideFixCount >= MINIMUM_RIDE_FIX_COUNT) {
      this.rideTimestampMs = fix.timestampMs;
    }
  }
}

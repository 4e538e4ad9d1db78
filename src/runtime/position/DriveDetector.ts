import { computeDistanceM } from '../../core/geodesy/distance';
import type { LocationFix } from '../../core/position/LocationFix';
import { MINIMUM_FAST_SPEED_MPS } from '../../core/position/refreshInterval';
import type { EventStream } from '../../core/state/EventStream';
import { MS_PER_MINUTE } from '../../core/units/time';
import type { Clock } from '../../services/system/time';

// Design values.
/** 29 km/h, which a runner does not reach and a cyclist rarely does. */
const MINIMUM_DRIVING_SPEED_MPS = 8;
/** The speed of a single fix can be an outlier. */
const MINIMUM_DRIVING_FIX_COUNT = 3;
const PARKING_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const MAXIMUM_DISTANCE_FROM_CAR_M = 50;

/** Infers from the fixes that the app receives anyway whether the user is at their car. */
export class DriveDetector {
  private consecutiveDrivingFixCount = 0;
  private drivingTimestampMs = -Infinity;
  /** The last fix above walking speed, such as one in a car park. */
  private lastFastFix: LocationFix | null = null;
  private lastFix: LocationFix | null = null;

  constructor(
    fixes: EventStream<LocationFix | null>,
    private readonly clock: Clock,
  ) {
    fixes.subscribe((fix) => fix && this.addFix(fix));
  }

  /** Whether the user drove in the last 10 minutes and has not walked away since. */
  isAtCar(): boolean {
    const { lastFastFix, lastFix } = this;
    return (
      lastFastFix !== null &&
      lastFix !== null &&
      this.clock.getMonotonicTimeMs() - this.drivingTimestampMs <= PARKING_TIMEOUT_MS &&
      computeDistanceM(lastFastFix, lastFix) <= MAXIMUM_DISTANCE_FROM_CAR_M
    );
  }

  private addFix(fix: LocationFix): void {
    const speedMps = fix.speedMps ?? 0;
    this.lastFix = fix;
    if (speedMps >= MINIMUM_FAST_SPEED_MPS) {
      this.lastFastFix = fix;
    }
    this.consecutiveDrivingFixCount =
      speedMps >= MINIMUM_DRIVING_SPEED_MPS ? this.consecutiveDrivingFixCount + 1 : 0;
    if (this.consecutiveDrivingFixCount >= MINIMUM_DRIVING_FIX_COUNT) {
      this.drivingTimestampMs = fix.timestampMs;
    }
  }
}

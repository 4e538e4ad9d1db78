import type { LatLon } from '../geodesy/LatLon';
import {
  addPlaneVectors,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import { computeMedian, computeSum } from '../math/statistics';
import { convertToLatLon, convertToTrailFrame } from '../track/trailFrame';
import { MS_PER_SECOND } from '../units/time';
import { computeVelocity, type LocationFix } from './LocationFix';
import { MINIMUM_FAST_SPEED_MPS } from './refreshInterval';

// The error of the summed velocities grows with the time and the distance. At the end of this window
// it is about that of one fix under open sky; see docs/accuracy/position.md.
const WINDOW_DURATION_MS = 180_000;
const WINDOW_DISTANCE_M = 250;

// Design values.
/** The velocity between two fixes that are more than 5 s apart is unknown. */
const MAXIMUM_FIX_INTERVAL_MS = 5000;
/** A receiver reports no course for a slow walk, so such a walk is missing from the sum. */
const MAXIMUM_UNMEASURED_MOTION_MS = 10_000;
/** Multipath does not displace a fix by more than 50 m. */
const MAXIMUM_DISAGREEMENT_M = 50;
/** A fix within ±2 m, such as one of RTK, is better than the summed velocities. */
const MINIMUM_SMOOTHED_ACCURACY_M = 2;

interface WindowEntry {
  readonly fix: LocationFix;
  /** The sum, since the start of the window, of each fix's displacement that no velocity explains. */
  readonly residual: PlaneVector;
  /** The distance since the previous entry. */
  readonly distanceM: number;
  /** The time since the previous entry, if the user moved in it and `fix` has no course. */
  readonly unmeasuredMotionMs: number;
}

/** A network fix has no velocity, and smoothing made the recorded fixes of a car worse. */
function isPedestrianFix({ speedMps }: LocationFix): boolean {
  return speedMps !== null && speedMps < MINIMUM_FAST_SPEED_MPS;
}

function createFirstEntry(fix: LocationFix): WindowEntry {
  return { fix, residual: ZERO_PLANE_VECTOR, distanceM: 0, unmeasuredMotionMs: 0 };
}

function createNextEntry(previous: WindowEntry, fix: LocationFix, isMoving: boolean): WindowEntry {
  const intervalMs = fix.timestampMs - previous.fix.timestampMs;
  const velocitySum = addPlaneVectors(computeVelocity(previous.fix), computeVelocity(fix));
  const travel = addPlaneVectors(ZERO_PLANE_VECTOR, velocitySum, intervalMs / MS_PER_SECOND / 2);
  const unexplained = subtractPlaneVectors(convertToTrailFrame(previous.fix, fix), travel);
  return {
    fix,
    residual: addPlaneVectors(previous.residual, unexplained),
    distanceM: computeLengthM(travel),
    unmeasuredMotionMs: isMoving && fix.courseDeg === null ? intervalMs : 0,
  };
}

/**
 * Smooths the fixes of a walk. The velocities relate the fixes of a window to each other, so each
 * measures the position of any other. Their median has no multipath jump, and less slow error.
 */
export class FixSmoother {
  /** Oldest first, and never empty. */
  private entries: WindowEntry[];
  private medianResidual = ZERO_PLANE_VECTOR;

  constructor(private readonly firstFix: LocationFix) {
    this.entries = [createFirstEntry(firstFix)];
  }

  /** `isMoving` is from the accelerometer. A fix that the velocities cannot relate starts a new window. */
  addFix(fix: LocationFix, isMoving: boolean): void {
    const previous = this.getLastEntry();
    if (fix.timestampMs <= previous.fix.timestampMs) {
      return;
    }
    const entry = createNextEntry(previous, fix, isMoving);
    this.entries = this.canAppendEntry(entry) ? [...this.entries, entry] : [createFirstEntry(fix)];
    while (this.isWindowExceeded()) {
      this.entries.shift();
    }
    this.medianResidual = {
      eastM: computeMedian(this.entries.map(({ residual }) => residual.eastM)),
      northM: computeMedian(this.entries.map(({ residual }) => residual.northM)),
    };
  }

  /** Removes the error of the last fix from `position`, which is that fix or derives from it. */
  correctPosition(position: LatLon): LatLon {
    const { residual } = this.getLastEntry();
    return convertToLatLon(position, subtractPlaneVectors(this.medianResidual, residual));
  }

  /** The position at the time of `firstFix`. Null once that fix has left the window. */
  locateStart(): LatLon | null {
    const { entries, firstFix, medianResidual } = this;
    return entries[0].fix === firstFix ? convertToLatLon(firstFix, medianResidual) : null;
  }

  private getLastEntry(): WindowEntry {
    return this.entries[this.entries.length - 1];
  }

  private canAppendEntry(entry: WindowEntry): boolean {
    const { fix, residual } = entry;
    const previousFix = this.getLastEntry().fix;
    const unmeasuredMotionMs = computeSum(
      [...this.entries, entry].map((element) => element.unmeasuredMotionMs),
    );
    return (
      isPedestrianFix(previousFix) &&
      isPedestrianFix(fix) &&
      fix.accuracyM >= MINIMUM_SMOOTHED_ACCURACY_M &&
      fix.timestampMs - previousFix.timestampMs <= MAXIMUM_FIX_INTERVAL_MS &&
      unmeasuredMotionMs <= MAXIMUM_UNMEASURED_MOTION_MS &&
      computePlaneDistanceM(residual, this.medianResidual) <= MAXIMUM_DISAGREEMENT_M
    );
  }

  private isWindowExceeded(): boolean {
    const [first, ...laterEntries] = this.entries;
    return (
      this.getLastEntry().fix.timestampMs - first.fix.timestampMs > WINDOW_DURATION_MS ||
      computeSum(laterEntries.map(({ distanceM }) => distanceM)) > WINDOW_DISTANCE_M
    );
  }
}

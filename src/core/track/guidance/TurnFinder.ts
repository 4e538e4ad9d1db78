import { normalizeSignedDegrees } from '../../math/angles';
import { computePlaneBearingDeg, subtractPlaneVectors } from '../../math/planeVector';
import { hasFix } from '../Trail';
import type { Route } from './Route';
import type { UpcomingTurn } from './RouteGuidance';

// The thresholds are design choices.
/** The directions before and after a point are those of 5 m chords, which ignore sidesteps. */
const STEP_CHORD_LENGTH_M = 5;
/** Between fixes the chords are 12 m, because position noise bends a straight path. */
const SATELLITE_CHORD_LENGTH_M = 12;
const MINIMUM_TURN_DEG = 35;
const SCAN_INTERVAL_M = 1;
const LOOKAHEAD_M = 100;
/** A turn this close to either end of the route is not announced. */
const END_MARGIN_M = 2;
/** A turn is due from four steps before it, and stays due for a user who turns that early. */
const DUE_DISTANCE_M = 3;
const DUE_HYSTERESIS_FACTOR = 2;
/** A turn stays announced until the user is this far beyond it. */
const PASSED_DISTANCE_M = 1;

interface Corner extends Omit<UpcomingTurn, 'distanceM'> {
  readonly progressM: number;
}

/** Returns the length of the chord that gives the route's direction at `progressM`. */
export function getChordLengthM(route: Route, progressM: number): number {
  return hasFix(route.getVertexAt(progressM)) ? SATELLITE_CHORD_LENGTH_M : STEP_CHORD_LENGTH_M;
}

/** Scans the route just ahead of the user for corners. Each metre is scanned once. */
export class TurnFinder {
  private scanStartM = 0;
  private scanEndM = END_MARGIN_M;
  /** The only corner between `scanStartM` and `scanEndM` that has not been passed. */
  private corner: Corner | null = null;
  private dueCorner: Corner | null = null;

  constructor(private readonly route: Route) {}

  findNextTurn(progressM: number): UpcomingTurn | null {
    const hasLeftScannedRange =
      progressM < this.scanStartM - STEP_CHORD_LENGTH_M || progressM > this.scanEndM;
    if (hasLeftScannedRange) {
      this.scanEndM = progressM + END_MARGIN_M;
    }
    if (
      hasLeftScannedRange ||
      progressM > (this.corner?.progressM ?? Infinity) + PASSED_DISTANCE_M
    ) {
      this.scanStartM = progressM;
      this.corner = null;
    }
    this.corner ??= this.scanForCorner(progressM + LOOKAHEAD_M);
    if (this.corner === null) {
      return null;
    }
    const { angleDeg, exitBearingDeg } = this.corner;
    const distanceM = this.corner.progressM - progressM;
    const isDue =
      distanceM <= DUE_DISTANCE_M * (this.dueCorner === this.corner ? DUE_HYSTERESIS_FACTOR : 1);
    this.dueCorner = isDue ? this.corner : null;
    return { distanceM: isDue ? 0 : distanceM, angleDeg, exitBearingDeg };
  }

  /** Returns the sharpest point of the next route section that bends to one side. */
  private scanForCorner(limitM: number): Corner | null {
    const endM = this.route.getLengthM() - END_MARGIN_M;
    let corner: Corner | null = null;
    for (
      ;
      this.scanEndM <= Math.min(endM, corner === null ? limitM : limitM + LOOKAHEAD_M);
      this.scanEndM += SCAN_INTERVAL_M
    ) {
      const bend = this.measureBend(this.scanEndM);
      const isBend = Math.abs(bend.angleDeg) >= MINIMUM_TURN_DEG;
      if (corner !== null && !isBend) {
        break;
      }
      if (isBend && Math.abs(bend.angleDeg) > Math.abs(corner?.angleDeg ?? 0)) {
        corner = bend;
      }
    }
    return corner;
  }

  private measureBend(progressM: number): Corner {
    const { route } = this;
    const chordM = getChordLengthM(route, progressM);
    const position = route.getPositionAt(progressM);
    const incoming = subtractPlaneVectors(position, route.getPositionAt(progressM - chordM));
    const outgoing = subtractPlaneVectors(route.getPositionAt(progressM + chordM), position);
    const exitBearingDeg = computePlaneBearingDeg(outgoing);
    const angleDeg = normalizeSignedDegrees(exitBearingDeg - computePlaneBearingDeg(incoming));
    return { progressM, angleDeg, exitBearingDeg };
  }
}

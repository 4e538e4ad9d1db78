import { normalizeSignedDegrees } from '../../math/angles';
import { computePlaneBearingDeg, subtractPlaneVectors } from '../../math/planeVector';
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
/** A turn stays announced until the user is this far beyond it. */
const PASSED_DISTANCE_M = 1;

interface Corner {
  readonly progressM: number;
  readonly angleDeg: number;
}

/** Scans the route just ahead of the user for corners. Each metre is scanned once. */
export class TurnFinder {
  private scanStartM = 0;
  private scanEndM = END_MARGIN_M;
  /** The only corner between `scanStartM` and `scanEndM` that has not been passed. */
  private corner: Corner | null = null;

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
    return this.corner === null
      ? null
      : {
          distanceM: Math.max(0, this.corner.progressM - progressM),
          angleDeg: this.corner.angleDeg,
        };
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
      const angleDeg = this.computeBendDeg(this.scanEndM);
      const isBend = Math.abs(angleDeg) >= MINIMUM_TURN_DEG;
      if (corner !== null && !isBend) {
        break;
      }
      if (isBend && Math.abs(angleDeg) > Math.abs(corner?.angleDeg ?? 0)) {
        corner = { progressM: this.scanEndM, angleDeg };
      }
    }
    return corner;
  }

  private computeBendDeg(progressM: number): number {
    const { route } = this;
    const chordM =
      route.getVertexAt(progressM).source === 'dr' ? STEP_CHORD_LENGTH_M : SATELLITE_CHORD_LENGTH_M;
    const position = route.getPositionAt(progressM);
    const incoming = subtractPlaneVectors(position, route.getPositionAt(progressM - chordM));
    const outgoing = subtractPlaneVectors(route.getPositionAt(progressM + chordM), position);
    return normalizeSignedDegrees(
      computePlaneBearingDeg(outgoing) - computePlaneBearingDeg(incoming),
    );
  }
}

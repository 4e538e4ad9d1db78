import { convertEcefToEnu } from '../../geodesy/ecef';
import { computeNorm, subtractVectors } from '../../math/vector3';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import { type GpsTime, subtractTimes } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { ReceiverSite } from '../orbit/satelliteGeometry';
import { SinglePointSolver } from '../single-point/SinglePointSolver';

/** A base does not move, so one epoch in 10 s suffices. The margin allows for clock offsets. */
const CHECK_INTERVAL_S = 9.5;

// The single-point positions of the seven surveyed bases of docs/accuracy/rtk.md, with all signals
// or only GPS L1, are up to 4 m off horizontally and 13 m vertically.
const MAXIMUM_HORIZONTAL_OFFSET_M = 6;
const MAXIMUM_VERTICAL_OFFSET_M = 20;
/** An offset within 2 accuracy radii, as in the first epochs, is not evidence of an error. */
const MAXIMUM_NORMALIZED_OFFSET = 2;
/** A rejected position is accepted again below 75% of the limits, so the state does not alternate. */
const RECOVERY_FRACTION = 0.75;

/** Compares the position that a base states with the one that its own pseudoranges give. */
export class BasePositionMonitor {
  private readonly solver = new SinglePointSolver();
  private checkTime: GpsTime | null = null;
  private errorM: number | null = null;

  constructor(private readonly statedSite: ReceiverSite) {}

  /** The distance between the two positions, or null while they are consistent. */
  getErrorM(): number | null {
    return this.errorM;
  }

  checkEpoch(
    epoch: ObservationEpoch,
    ephemerides: EphemerisStore,
    ionosphere: IonosphereParameters,
  ): void {
    if (
      this.checkTime !== null &&
      Math.abs(subtractTimes(epoch.time, this.checkTime)) < CHECK_INTERVAL_S
    ) {
      return;
    }
    const { solution } = this.solver.solveEpoch(epoch, ephemerides, ionosphere);
    if (solution === null) {
      return;
    }
    this.checkTime = epoch.time;
    const { positionEcefM, axes } = this.statedSite;
    const offsetM = convertEcefToEnu(subtractVectors(solution.positionEcefM, positionEcefM), axes);
    const horizontalLimitM = Math.max(
      MAXIMUM_HORIZONTAL_OFFSET_M,
      MAXIMUM_NORMALIZED_OFFSET * solution.accuracyM,
    );
    const verticalLimitM = Math.max(
      MAXIMUM_VERTICAL_OFFSET_M,
      MAXIMUM_NORMALIZED_OFFSET * solution.verticalAccuracyM,
    );
    const limitFraction = Math.max(
      Math.hypot(offsetM.x, offsetM.y) / horizontalLimitM,
      Math.abs(offsetM.z) / verticalLimitM,
    );
    const isConsistent = limitFraction <= (this.errorM === null ? 1 : RECOVERY_FRACTION);
    this.errorM = isConsistent ? null : computeNorm(offsetM);
  }
}

import { convertEcefToGeodetic } from '../../geodesy/ecef';
import { computeNorm, subtractVectors, type Vector3 } from '../../math/vector3';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import { type GpsTime, subtractTimes } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { Solution } from '../model/Solution';
import { createReceiverSite, type ReceiverSite } from '../orbit/satelliteGeometry';
import { BaseEpochQueue } from './BaseEpochQueue';
import { FloatFilter } from './FloatFilter';
import { resolveAmbiguities } from './resolveAmbiguities';
import { computeSingleDifferences, hasCarrierPhase } from './singleDifferences';

const MAXIMUM_GAP_S = 30;
const BASE_POSITION_TOLERANCE_M = 0.001;

/** Positions a rover relative to a base station. */
export class RtkSolver {
  private baseSite: ReceiverSite | null = null;
  private baseEpochs = new BaseEpochQueue();
  private run: { readonly filter: FloatFilter; readonly time: GpsTime } | null = null;

  setBasePosition(positionEcefM: Vector3): void {
    const previousEcefM = this.baseSite?.positionEcefM ?? positionEcefM;
    if (computeNorm(subtractVectors(positionEcefM, previousEcefM)) > BASE_POSITION_TOLERANCE_M) {
      this.baseEpochs = new BaseEpochQueue();
      this.run = null;
    }
    this.baseSite = createReceiverSite(positionEcefM);
  }

  addBaseEpoch(epoch: ObservationEpoch): void {
    this.baseEpochs.addEpoch(epoch);
  }

  solveEpoch(
    rover: ObservationEpoch,
    single: Solution | null,
    ephemerides: EphemerisStore,
  ): Solution | null {
    const base = this.baseEpochs.takeEpoch(rover.time);
    const { run } = this;
    this.run = null;
    if (base === null || this.baseSite === null || single === null) {
      return null;
    }
    const elapsedS = run === null ? 0 : subtractTimes(rover.time, run.time);
    const isContinuous = run !== null && elapsedS > 0 && elapsedS <= MAXIMUM_GAP_S;
    const filter = isContinuous ? run.filter : new FloatFilter(single.positionEcefM);
    const intervalS = isContinuous ? elapsedS : 1;
    const sites = { rover: filter.predictSite(intervalS), base: this.baseSite };
    const differences = computeSingleDifferences({ rover, base }, sites, ephemerides);
    if (differences.length < 4) {
      return null;
    }
    const scale = filter.applyDifferences(differences, intervalS);
    if (!(scale < 100)) {
      return null;
    }
    this.run = { filter, time: rover.time };
    const phases = differences.filter(hasCarrierPhase);
    const propagatedFix = filter.getPropagatedFix();
    const floatEstimate = filter.getFloatEstimate();
    const fix =
      (propagatedFix && resolveAmbiguities(phases, propagatedFix)) ??
      resolveAmbiguities(phases, floatEstimate);
    if (fix !== null) {
      filter.recordFix(fix.position);
    }
    const { offsetEnuM, covarianceM2 } = fix?.position ?? floatEstimate;
    const positionEcefM = filter.convertOffsetToEcef(offsetEnuM);
    return {
      ...single,
      fixType: fix === null ? 'float' : 'fixed',
      position: convertEcefToGeodetic(positionEcefM),
      positionEcefM,
      accuracyM: 2 * Math.sqrt(covarianceM2[0][0] + covarianceM2[1][1]),
      verticalAccuracyM: 2 * Math.sqrt(covarianceM2[2][2]),
      velocityEnuMps: filter.getVelocityEnuMps(),
    };
  }
}

import { convertEcefToGeodetic } from '../../geodesy/ecef';
import { computeNorm, subtractVectors } from '../../math/vector3';
import { subtractTimes } from '../model/GpsTime';
import type { Solution } from '../model/Solution';
import type { PairedEpoch } from './BaseStation';
import { FloatFilter } from './FloatFilter';
import type { PositionEstimate } from './PositionEstimate';
import { resolveAmbiguities } from './resolveAmbiguities';
import { computeSingleDifferences, hasCarrierPhase } from './singleDifferences';

/** After a longer gap, a cycle slip cannot be told from the drift of the atmosphere. */
const MAXIMUM_GAP_S = 30;

/** The float filter restarts when it is this many accuracy radii from the code solution. */
const MAXIMUM_DISAGREEMENT = 4;

/** Antenna phase centres, which are not calibrated. */
const ANTENNA_ERROR_M = 0.005;

function describeEstimate(
  filter: FloatFilter,
  { offsetEnuM, covarianceM2 }: PositionEstimate,
): Omit<Solution, 'time' | 'fixType' | 'satellites'> {
  const positionEcefM = filter.convertOffsetToEcef(offsetEnuM);
  return {
    position: convertEcefToGeodetic(positionEcefM),
    positionEcefM,
    accuracyM: Math.sqrt(covarianceM2[0][0] + covarianceM2[1][1] + ANTENNA_ERROR_M ** 2),
    verticalAccuracyM: Math.sqrt(covarianceM2[2][2] + ANTENNA_ERROR_M ** 2),
    velocityEnuMps: filter.getVelocityEnuMps(),
  };
}

function isDivergent(floatSolution: Solution, codeSolution: Solution): boolean {
  const distanceM = computeNorm(
    subtractVectors(floatSolution.positionEcefM, codeSolution.positionEcefM),
  );
  const accuracyM = Math.hypot(codeSolution.accuracyM, codeSolution.verticalAccuracyM);
  return !(distanceM <= MAXIMUM_DISAGREEMENT * accuracyM);
}

/** Refines a position from corrected pseudoranges with the carrier phases of both receivers. */
export class RtkSolver {
  private previous: { readonly filter: FloatFilter; readonly epoch: PairedEpoch } | null = null;

  /** Call for a rover epoch that is not solved, because its cycle slip flags are then lost. */
  resetFilter(): void {
    this.previous = null;
  }

  /** `codeSolution` is the solution of `epoch.correctedEpoch`. */
  solveEpoch(epoch: PairedEpoch, codeSolution: Solution): Solution {
    const { filter, intervalS } = this.continueFilter(epoch) ?? {
      filter: new FloatFilter(codeSolution.positionEcefM),
      intervalS: 0,
    };
    this.previous = { filter, epoch };
    const differences = computeSingleDifferences(epoch, filter.predictSite(intervalS));
    if (differences.length === 0) {
      this.resetFilter();
      return codeSolution;
    }
    filter.applyDifferences(differences, intervalS);

    const floatEstimate = filter.getFloatEstimate();
    const phases = differences.filter(hasCarrierPhase);
    const fix = resolveAmbiguities(phases, floatEstimate, filter.getPropagatedFix());
    if (fix !== null) {
      filter.recordFix(fix);
      return { ...codeSolution, ...describeEstimate(filter, fix), fixType: 'fixed' };
    }
    const floatSolution = { ...codeSolution, ...describeEstimate(filter, floatEstimate) };
    if (isDivergent(floatSolution, codeSolution)) {
      this.resetFilter();
      return { ...codeSolution, fixType: 'float' };
    }
    // With the noisy pseudoranges of a phone, the code solution is the more accurate one.
    const solution =
      floatSolution.accuracyM < codeSolution.accuracyM ? floatSolution : codeSolution;
    return { ...solution, fixType: 'float' };
  }

  private continueFilter(epoch: PairedEpoch): { filter: FloatFilter; intervalS: number } | null {
    const { previous } = this;
    if (previous === null || previous.epoch.baseSite !== epoch.baseSite) {
      return null;
    }
    const intervalS = subtractTimes(epoch.times.rover, previous.epoch.times.rover);
    return intervalS > 0 && intervalS <= MAXIMUM_GAP_S
      ? { filter: previous.filter, intervalS }
      : null;
  }
}

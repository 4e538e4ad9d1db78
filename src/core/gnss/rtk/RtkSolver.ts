import { convertEcefToGeodetic } from '../../geodesy/ecef';
import { computeNorm, subtractVectors } from '../../math/vector3';
import { selectMedian } from '../estimation/quantiles';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds, type GpsTime, subtractTimes } from '../model/GpsTime';
import type { Solution, SolutionResult } from '../model/Solution';
import { computeRedundancyFactor } from '../single-point/AccuracyEstimator';
import type { PairedEpoch } from './BaseStation';
import { FIXED_PSEUDORANGE_INTERVAL_S, FloatFilter } from './FloatFilter';
import type { PositionEstimate } from './PositionEstimate';
import type { MedianResiduals } from './pseudorangeUpdate';
import { computeSingleDifferences, type SingleDifference } from './singleDifferences';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** After a gap of over 30 s, a cycle slip is indistinguishable from atmospheric drift. */
const MAXIMUM_GAP_S = 30;

/** The float filter restarts when it is over 4 accuracy radii from the code solution. */
const MAXIMUM_NORMALIZED_DISTANCE = 4;

/** An allowance of 5 mm for the uncalibrated offsets of the antenna phase centres. */
const ANTENNA_ERROR_M = 0.005;

function convertEstimate(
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

function createFloatSolution(
  filter: FloatFilter,
  codeSolution: Solution,
  signals: keyof MedianResiduals,
): Solution {
  const estimate = convertEstimate(filter, filter.getFloatEstimate(signals));
  const redundancyFactor = computeRedundancyFactor(codeSolution.satellites);
  return {
    ...codeSolution,
    ...estimate,
    accuracyM: redundancyFactor * estimate.accuracyM,
    verticalAccuracyM: redundancyFactor * estimate.verticalAccuracyM,
  };
}

function isDivergent(floatSolution: Solution, codeSolution: Solution): boolean {
  const distanceM = computeNorm(
    subtractVectors(floatSolution.positionEcefM, codeSolution.positionEcefM),
  );
  const accuracyM = Math.hypot(codeSolution.accuracyM, codeSolution.verticalAccuracyM);
  return !(distanceM <= MAXIMUM_NORMALIZED_DISTANCE * accuracyM);
}

/** Updates `filter`. Returns the fixed position, or null when no integers are valid. */
function processDifferences(
  filter: FloatFilter,
  differences: readonly SingleDifference[],
  intervalS: number,
): PositionEstimate | null {
  if (differences.length === 0) {
    return null;
  }
  filter.applyDifferences(differences, intervalS);
  return filter.resolveFix(differences);
}

/** The epoch's time minus the rover's clock bias. */
function computeSolutionTime(
  { times }: PairedEpoch,
  differences: readonly SingleDifference[],
): GpsTime {
  const clockBiasM = selectMedian(differences.map(({ rover }) => rover.pseudorangeM));
  return addSeconds(times.rover, -clockBiasM / SPEED_OF_LIGHT_MPS);
}

/** Refines the code solution, which comes from corrected pseudoranges, with the carrier phases. */
export class RtkSolver {
  private previous: { readonly filter: FloatFilter; readonly epoch: PairedEpoch } | null = null;
  private latestCodeSolution: Solution | null = null;

  /** Call for a rover epoch that is not solved, because its cycle slip flags are then lost. */
  resetFilter(): void {
    this.previous = null;
  }

  /** Calls `solveCode` at most once, and while the rover is fixed only every few seconds. */
  solveEpoch(epoch: PairedEpoch, solveCode: () => SolutionResult): SolutionResult {
    const { previous } = this;
    const intervalS =
      previous === null ? 0 : subtractTimes(epoch.times.rover, previous.epoch.times.rover);
    if (
      previous?.epoch.baseSite === epoch.baseSite &&
      intervalS > 0 &&
      intervalS <= MAXIMUM_GAP_S
    ) {
      return this.updateFilter(previous.filter, epoch, intervalS, solveCode);
    }
    const codeResult = solveCode();
    this.latestCodeSolution = codeResult.solution;
    if (codeResult.solution === null) {
      this.resetFilter();
      return codeResult;
    }
    return this.updateFilter(
      new FloatFilter(codeResult.solution.positionEcefM),
      epoch,
      0,
      () => codeResult,
    );
  }

  private updateFilter(
    filter: FloatFilter,
    epoch: PairedEpoch,
    intervalS: number,
    solveCode: () => SolutionResult,
  ): SolutionResult {
    this.previous = { filter, epoch };
    const differences = computeSingleDifferences(epoch, filter.predictSite(intervalS));
    const fix = processDifferences(filter, differences, intervalS);
    if (fix === null) {
      return this.selectFloatSolution(filter, solveCode());
    }
    const time = computeSolutionTime(epoch, differences);
    if (
      this.latestCodeSolution === null ||
      subtractTimes(time, this.latestCodeSolution.time) >= FIXED_PSEUDORANGE_INTERVAL_S
    ) {
      this.latestCodeSolution = solveCode().solution;
    }
    const satellites = this.latestCodeSolution?.satellites ?? [];
    return { solution: { time, fixType: 'fixed', satellites, ...convertEstimate(filter, fix) } };
  }

  /** With the noisy pseudoranges of a phone, the code solution is the more accurate one. */
  private selectFloatSolution(filter: FloatFilter, codeResult: SolutionResult): SolutionResult {
    const codeSolution = codeResult.solution;
    this.latestCodeSolution = codeSolution;
    if (codeSolution === null) {
      this.resetFilter();
      return codeResult;
    }
    const floatSolution = createFloatSolution(filter, codeSolution, 'strongSignals');
    if (isDivergent(floatSolution, codeSolution)) {
      this.resetFilter();
    } else if (floatSolution.accuracyM < codeSolution.accuracyM) {
      const cautiousSolution = createFloatSolution(filter, codeSolution, 'allSignals');
      const { accuracyM, verticalAccuracyM } =
        cautiousSolution.accuracyM < codeSolution.accuracyM ? cautiousSolution : codeSolution;
      return { solution: { ...floatSolution, accuracyM, verticalAccuracyM, fixType: 'float' } };
    }
    return { solution: { ...codeSolution, fixType: 'float' } };
  }
}

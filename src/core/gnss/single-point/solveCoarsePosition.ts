import { type LinearEquation, solveLeastSquares } from '../../math/leastSquares';
import { computeRootMeanSquare } from '../../math/statistics';
import { addVectors, computeNorm, type Vector3, ZERO_VECTOR } from '../../math/vector3';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { computeSatelliteGeometry, createReceiverSite } from '../orbit/satelliteGeometry';
import type { SelectedSatellite } from './selectSatellites';

interface CoarseFit {
  readonly satellites: readonly SelectedSatellite[];
  readonly positionEcefM: Vector3;
  readonly residualsM: readonly number[];
}

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

/** The unknowns are three coordinates and the receiver clock bias. */
export const MINIMUM_SATELLITE_COUNT = 4;

const MAXIMUM_ITERATION_COUNT = 10;
const CONVERGED_STEP_M = 1;
const MAXIMUM_RMS_RESIDUAL_M = 60;
const MAXIMUM_EXCLUDED_COUNT = 6;
const EXCLUSION_CANDIDATE_COUNT = 3;
const MINIMUM_HEIGHT_M = -1000;
const MAXIMUM_HEIGHT_M = 20_000;

/**
 * Receivers delay each band differently, some by kilometres. With enough satellites, each band gets
 * its own clock bias; otherwise they share one.
 */
function createClockCoefficients(satellites: readonly SelectedSatellite[]): number[][] {
  const biasIndices = satellites.map(({ signals }) => signals[0].signalBand.biasIndex);
  const distinctIndices = Array.from(new Set(biasIndices));
  const hasRedundancy = satellites.length >= MINIMUM_SATELLITE_COUNT + distinctIndices.length;
  return biasIndices.map((biasIndex) =>
    hasRedundancy ? distinctIndices.map((index) => (index === biasIndex ? 1 : 0)) : [1],
  );
}

function linearizeRanges(
  satellites: readonly SelectedSatellite[],
  positionEcefM: Vector3,
): LinearEquation[] {
  const site = createReceiverSite(positionEcefM);
  const clockCoefficients = createClockCoefficients(satellites);
  return satellites.map(({ transmitState, signals }, index) => {
    const { rangeM, directionEcef } = computeSatelliteGeometry(transmitState, site);
    return {
      coefficients: [
        -directionEcef.x,
        -directionEcef.y,
        -directionEcef.z,
        ...clockCoefficients[index],
      ],
      value: signals[0].pseudorangeM - (rangeM - SPEED_OF_LIGHT_MPS * transmitState.clockBiasS),
    };
  });
}

/** Gauss-Newton iteration. It converges from the centre of the Earth in about five steps. */
function fitPosition(
  satellites: readonly SelectedSatellite[],
  startEcefM: Vector3,
): CoarseFit | null {
  let positionEcefM = startEcefM;
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT; iteration++) {
    const equations = linearizeRanges(satellites, positionEcefM);
    const unknowns = solveLeastSquares(equations);
    if (unknowns === null) {
      return null;
    }
    const [x, y, z] = unknowns;
    positionEcefM = addVectors(positionEcefM, { x, y, z });
    if (computeNorm({ x, y, z }) < CONVERGED_STEP_M) {
      const residualsM = equations.map(({ coefficients, value }) =>
        coefficients.reduce(
          (residualM, coefficient, index) => residualM - coefficient * unknowns[index],
          value,
        ),
      );
      return { satellites, positionEcefM, residualsM };
    }
  }
  return null;
}

/** The faulty range need not have the largest residual, so several exclusions are compared. */
function excludeWorstSatellite({
  satellites,
  positionEcefM,
  residualsM,
}: CoarseFit): CoarseFit | null {
  const fits = satellites
    .map((satellite, index) => ({ satellite, errorM: Math.abs(residualsM[index]) }))
    .sort((a, b) => b.errorM - a.errorM)
    .slice(0, EXCLUSION_CANDIDATE_COUNT)
    .map(({ satellite }) => satellites.filter((other) => other !== satellite))
    .flatMap((remaining) => fitPosition(remaining, positionEcefM) ?? [])
    .sort((a, b) => computeRootMeanSquare(a.residualsM) - computeRootMeanSquare(b.residualsM));
  return fits[0] ?? null;
}

function isFitPlausible({ positionEcefM, residualsM }: CoarseFit): boolean {
  const { ellipsoidHeightM } = createReceiverSite(positionEcefM).position;
  return (
    computeRootMeanSquare(residualsM) <= MAXIMUM_RMS_RESIDUAL_M &&
    ellipsoidHeightM >= MINIMUM_HEIGHT_M &&
    ellipsoidHeightM <= MAXIMUM_HEIGHT_M
  );
}

/**
 * An ECEF position within tens of metres from one epoch and no prior knowledge, to start the filter.
 * Returns null when the ranges agree on no position near the Earth's surface.
 */
export function solveCoarsePosition(satellites: readonly SelectedSatellite[]): Vector3 | null {
  // After an exclusion, one redundant range must remain to verify the result.
  const minimumCount = Math.max(
    MINIMUM_SATELLITE_COUNT + 1,
    satellites.length - MAXIMUM_EXCLUDED_COUNT,
  );
  let fit = fitPosition(satellites, ZERO_VECTOR);
  while (fit !== null && !isFitPlausible(fit)) {
    fit = fit.satellites.length > minimumCount ? excludeWorstSatellite(fit) : null;
  }
  return fit?.positionEcefM ?? null;
}

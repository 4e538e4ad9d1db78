import { countSatellites } from './AmbiguityTracker';
import { computeFixCandidate, type FixCandidate } from './computeFixCandidate';
import { formDoubleDifferences } from './doubleDifferences';
import type { PositionEstimate } from './PositionEstimate';
import type { PhaseDifference } from './singleDifferences';

const MAXIMUM_DD_COUNT = 32;
const MAXIMUM_PHASE_NOISE_M = 0.018;
const MINIMUM_SATELLITE_COUNT = 6;
const MINIMUM_DD_COUNT = 5;
const MAXIMUM_ATTEMPT_COUNT = 4;
const MINIMUM_MARGIN = 15;
const PRIOR_DOF = 5;
const MAXIMUM_VF = 3;
const MAXIMUM_FIX_DEVIATION_M = 0.1;
const DROP_FRACTION = 0.1;

function isResolvable({ rover, base, noise }: PhaseDifference): boolean {
  return (
    rover.ephemeris.kind !== 'glonass' &&
    !rover.observation.hasHalfCycleAmbiguity &&
    !base.observation.hasHalfCycleAmbiguity &&
    noise.carrierPhaseM <= MAXIMUM_PHASE_NOISE_M
  );
}

function isValid({ bestCost, secondBestCost, ambiguityCount, position }: FixCandidate): boolean {
  const vf = (bestCost + PRIOR_DOF) / (ambiguityCount - 3 + PRIOR_DOF);
  const c = position.covarianceM2;
  return (
    vf <= MAXIMUM_VF &&
    (secondBestCost - bestCost) / vf >= MINIMUM_MARGIN &&
    Math.sqrt(c[0][0] + c[1][1] + c[2][2]) <= MAXIMUM_FIX_DEVIATION_M
  );
}

export function resolveAmbiguities(
  phases: readonly PhaseDifference[],
  prior: PositionEstimate,
): FixCandidate | null {
  let subset = phases
    .filter(isResolvable)
    .sort((a, b) => a.noise.carrierPhaseM - b.noise.carrierPhaseM);
  for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT; attempt++) {
    const differences = formDoubleDifferences(subset).slice(0, MAXIMUM_DD_COUNT);
    if (differences.length < MINIMUM_DD_COUNT) {
      return null;
    }
    const candidate = computeFixCandidate(differences, prior);
    if (candidate === null) {
      subset = subset.slice(0, Math.floor(subset.length * 0.7));
      continue;
    }
    if (
      countSatellites(Array.from(candidate.normalizedResiduals.keys())) < MINIMUM_SATELLITE_COUNT
    ) {
      return null;
    }
    if (isValid(candidate)) {
      return candidate;
    }
    const worst = Array.from(candidate.normalizedResiduals)
      .sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]))
      .slice(0, Math.ceil(DROP_FRACTION * differences.length))
      .map(([phase]) => phase);
    subset = subset.filter((phase) => !worst.includes(phase));
  }
  return null;
}

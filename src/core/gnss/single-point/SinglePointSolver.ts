import { computeNorm } from '../../math/vector3';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import { selectMedian } from '../estimation/quantiles';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { SolutionResult } from '../model/Solution';
import { groupBySatellite, type SelectedSatellite, selectSatellites } from './selectSatellites';
import { SinglePointFilter } from './SinglePointFilter';
import { MINIMUM_SATELLITE_COUNT, solveCoarsePosition } from './solveCoarsePosition';

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

/** 7,000 km is the Earth's radius plus the range equivalent of the largest satellite clock errors. */
const MAXIMUM_OFFSET_DIFFERENCE_M = 7e6;

/**
 * The range to a visible satellite is its orbit radius minus at most one Earth radius, wherever the
 * receiver is. Removes the satellites whose pseudoranges contradict that, apart from a common clock
 * bias. An error of that size would prevent the least-squares iteration from converging.
 */
function rejectImpossibleRanges(satellites: readonly SelectedSatellite[]): SelectedSatellite[] {
  const offsetsM = satellites.map(
    ({ signals, transmitState }) => signals[0].pseudorangeM - computeNorm(transmitState.positionM),
  );
  const medianOffsetM = selectMedian(offsetsM);
  return satellites.filter(
    (_satellite, index) => Math.abs(offsetsM[index] - medianOffsetM) <= MAXIMUM_OFFSET_DIFFERENCE_M,
  );
}

/** After a gap of over 20 s, the predicted position is less accurate than a new coarse position. */
const MAXIMUM_GAP_S = 20;

/** Positions one receiver. It starts the filter, and restarts it after a gap or a divergence. */
export class SinglePointSolver {
  private filter: SinglePointFilter | null = null;

  solveEpoch(
    epoch: ObservationEpoch,
    ephemerides: EphemerisStore,
    ionosphere: IonosphereParameters,
  ): SolutionResult {
    const { time } = epoch;
    const selectedSatellites = selectSatellites(epoch, ephemerides);
    if (selectedSatellites.length < MINIMUM_SATELLITE_COUNT) {
      const hasEnoughSignals = groupBySatellite(epoch).size >= MINIMUM_SATELLITE_COUNT;
      return { solution: null, reason: hasEnoughSignals ? 'no_ephemeris' : 'too_few_satellites' };
    }
    const satellites = rejectImpossibleRanges(selectedSatellites);
    if (satellites.length < MINIMUM_SATELLITE_COUNT) {
      return { solution: null, reason: 'inconsistent_measurements' };
    }
    const intervalS = this.filter?.getIntervalS(time) ?? 0;
    if (intervalS <= 0 || intervalS > MAXIMUM_GAP_S) {
      this.filter = null;
    }
    let solution = this.filter?.processEpoch(time, satellites, ionosphere) ?? null;
    if (solution === null) {
      const coarsePositionEcefM = solveCoarsePosition(satellites);
      this.filter =
        coarsePositionEcefM === null ? null : new SinglePointFilter(coarsePositionEcefM, time);
      solution = this.filter?.processEpoch(time, satellites, ionosphere) ?? null;
    }
    if (solution === null) {
      this.filter = null;
      return { solution: null, reason: 'inconsistent_measurements' };
    }
    return { solution };
  }
}

import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { SolutionResult } from '../model/Solution';
import { rejectImpossibleRanges } from './rejectImpossibleRanges';
import { groupBySatellite, selectSatellites } from './selectSatellites';
import { SinglePointFilter } from './SinglePointFilter';
import { MINIMUM_SATELLITE_COUNT, solveCoarsePosition } from './solveCoarsePosition';

/** After a longer gap, the prediction is worse than a new coarse position. */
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
      return { solution: null, reason: hasEnoughSignals ? 'no-ephemeris' : 'too-few-satellites' };
    }
    const satellites = rejectImpossibleRanges(selectedSatellites);
    if (satellites.length < MINIMUM_SATELLITE_COUNT) {
      return { solution: null, reason: 'inconsistent-measurements' };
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
      return { solution: null, reason: 'inconsistent-measurements' };
    }
    return { solution };
  }
}

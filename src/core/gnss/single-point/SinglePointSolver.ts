import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import { type GpsTime, subtractTimes } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { SolutionResult } from '../model/Solution';
import { groupBySatellite, selectSatellites } from './selectSatellites';
import { SinglePointFilter } from './SinglePointFilter';
import { MINIMUM_SATELLITE_COUNT, solveCoarsePosition } from './solveCoarsePosition';

/** After a longer gap, the prediction is worse than a new coarse position. */
const MAXIMUM_GAP_S = 30;

/** Positions one receiver. It starts the filter, and restarts it after a gap or a divergence. */
export class SinglePointSolver {
  private run: { readonly filter: SinglePointFilter; readonly time: GpsTime } | null = null;

  solveEpoch(
    epoch: ObservationEpoch,
    ephemerides: EphemerisStore,
    ionosphere: IonosphereParameters,
  ): SolutionResult {
    const { time } = epoch;
    const satellites = selectSatellites(epoch, ephemerides);
    if (satellites.length < MINIMUM_SATELLITE_COUNT) {
      const hasEnoughSignals = groupBySatellite(epoch).size >= MINIMUM_SATELLITE_COUNT;
      return { solution: null, reason: hasEnoughSignals ? 'no-ephemeris' : 'too-few-satellites' };
    }
    let filter = this.getContinuousFilter(time);
    let solution = filter?.processEpoch(time, satellites, ionosphere) ?? null;
    if (solution === null) {
      const coarsePositionEcefM = solveCoarsePosition(satellites);
      filter = coarsePositionEcefM === null ? null : new SinglePointFilter(coarsePositionEcefM);
      solution = filter?.processEpoch(time, satellites, ionosphere) ?? null;
    }
    if (filter === null || solution === null) {
      this.run = null;
      return { solution: null, reason: 'inconsistent-measurements' };
    }
    this.run = { filter, time };
    return { solution };
  }

  private getContinuousFilter(time: GpsTime): SinglePointFilter | null {
    if (this.run === null) {
      return null;
    }
    const intervalS = subtractTimes(time, this.run.time);
    return intervalS > 0 && intervalS <= MAXIMUM_GAP_S ? this.run.filter : null;
  }
}

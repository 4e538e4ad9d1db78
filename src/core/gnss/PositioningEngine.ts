import type { Vector3 } from '../math/vector3';
import { DEFAULT_IONOSPHERE_PARAMETERS } from './atmosphere/ionosphere';
import type { Ephemeris, IonosphereParameters } from './ephemeris/Ephemeris';
import { EphemerisStore } from './ephemeris/EphemerisStore';
import type { GpsTime } from './model/GpsTime';
import type { ObservationEpoch } from './model/ObservationEpoch';
import type { SolutionResult } from './model/Solution';
import { BaseStation } from './rtk/BaseStation';
import { correctPseudoranges } from './rtk/correctPseudoranges';
import { RtkSolver } from './rtk/RtkSolver';
import { SinglePointSolver } from './single-point/SinglePointSolver';

/**
 * Turns ephemerides and the epochs of one rover, in time order, into positions. They are `float` or
 * `fixed` while it has the position and recent epochs of a base in range, and `single` otherwise.
 */
export class PositioningEngine {
  private readonly ephemerides = new EphemerisStore();
  private readonly singlePointSolver = new SinglePointSolver();
  private readonly rtkSolver = new RtkSolver();
  private baseStation = new BaseStation();
  private ionosphere = DEFAULT_IONOSPHERE_PARAMETERS;
  private roverPositionEcefM: Vector3 | null = null;

  /** Returns true when `ephemeris` is new, so that a cache needs an update. */
  addEphemeris(ephemeris: Ephemeris): boolean {
    return this.ephemerides.addEphemeris(ephemeris);
  }

  listEphemerides(time: GpsTime): Ephemeris[] {
    return this.ephemerides.listEphemerides(time);
  }

  setIonosphereParameters(parameters: IonosphereParameters): void {
    this.ionosphere = parameters;
  }

  /** The position of the base antenna. A changed position discards the earlier base epochs. */
  setBasePosition(positionEcefM: Vector3): void {
    this.baseStation.setPosition(positionEcefM);
  }

  /** `epoch` holds all systems. It may arrive before or after the rover epoch of its time. */
  addBaseEpoch(epoch: ObservationEpoch): void {
    this.baseStation.addEpoch(epoch);
  }

  /** Discards the base position and epochs, so that the next solution is `single`. */
  clearBase(): void {
    this.baseStation = new BaseStation();
  }

  processRoverEpoch(epoch: ObservationEpoch): SolutionResult {
    const result = this.solveEpoch(epoch);
    if (result.solution === null) {
      return result;
    }
    this.roverPositionEcefM = result.solution.positionEcefM;
    const basePositionErrorM = this.baseStation.getPositionErrorM();
    if (basePositionErrorM !== null) {
      return { solution: { ...result.solution, basePositionErrorM } };
    }
    // The first solution uses any base, because the baseline is unknown until then.
    return this.baseStation.isOutOfRange(this.roverPositionEcefM)
      ? { solution: { ...result.solution, fixType: 'single' } }
      : result;
  }

  private solveEpoch(epoch: ObservationEpoch): SolutionResult {
    const { ephemerides, ionosphere } = this;
    const pairedEpoch = this.baseStation.pairEpoch(epoch, ephemerides, ionosphere);
    const solvePseudoranges = (codeEpoch: ObservationEpoch): SolutionResult =>
      this.singlePointSolver.solveEpoch(codeEpoch, ephemerides, ionosphere);
    if (pairedEpoch === null || this.baseStation.isOutOfRange(this.roverPositionEcefM)) {
      this.rtkSolver.resetFilter();
      return solvePseudoranges(epoch);
    }
    const { satellites, correctionsM } = pairedEpoch;
    return this.rtkSolver.solveEpoch(pairedEpoch, () =>
      solvePseudoranges(correctPseudoranges(epoch, satellites.rover, correctionsM)),
    );
  }
}

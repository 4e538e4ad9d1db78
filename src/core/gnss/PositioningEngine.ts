import type { Vector3 } from '../math/vector3';
import { DEFAULT_IONOSPHERE_PARAMETERS } from './atmosphere/ionosphere';
import type { Ephemeris, IonosphereParameters } from './ephemeris/Ephemeris';
import { EphemerisStore } from './ephemeris/EphemerisStore';
import type { GpsTime } from './model/GpsTime';
import type { ObservationEpoch } from './model/ObservationEpoch';
import type { SolutionResult } from './model/Solution';
import { RtkSolver } from './rtk/RtkSolver';
import { SinglePointSolver } from './single-point/SinglePointSolver';

/**
 * Turns ephemerides and the epochs of one rover, in time order, into positions. They are `float` or
 * `fixed` while it has a base position and recent base epochs, and `single` otherwise.
 */
export class PositioningEngine {
  private readonly ephemerides = new EphemerisStore();
  private readonly singlePointSolver = new SinglePointSolver();
  private rtkSolver = new RtkSolver();
  private ionosphere = DEFAULT_IONOSPHERE_PARAMETERS;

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
    this.rtkSolver.setBasePosition(positionEcefM);
  }

  /** `epoch` holds all constellations. It may arrive before or after the rover epoch of its time. */
  addBaseEpoch(epoch: ObservationEpoch): void {
    this.rtkSolver.addBaseEpoch(epoch);
  }

  /** Discards the base position and epochs, so that the next solution is `single`. */
  clearBase(): void {
    this.rtkSolver = new RtkSolver();
  }

  processRoverEpoch(epoch: ObservationEpoch): SolutionResult {
    const result = this.singlePointSolver.solveEpoch(epoch, this.ephemerides, this.ionosphere);
    const solution = this.rtkSolver.solveEpoch(epoch, result.solution, this.ephemerides);
    return solution === null ? result : { solution };
  }
}

import { DEFAULT_IONOSPHERE_PARAMETERS } from './atmosphere/ionosphere';
import type { Ephemeris, IonosphereParameters } from './ephemeris/Ephemeris';
import { EphemerisStore } from './ephemeris/EphemerisStore';
import type { GpsTime } from './model/GpsTime';
import type { ObservationEpoch } from './model/ObservationEpoch';
import type { SolutionResult } from './model/Solution';
import { SinglePointSolver } from './single-point/SinglePointSolver';

/** Turns ephemerides and the epochs of one rover, in time order, into positions. */
export class PositioningEngine {
  private readonly ephemerides = new EphemerisStore();
  private readonly singlePointSolver = new SinglePointSolver();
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

  processRoverEpoch(epoch: ObservationEpoch): SolutionResult {
    return this.singlePointSolver.solveEpoch(epoch, this.ephemerides, this.ionosphere);
  }
}

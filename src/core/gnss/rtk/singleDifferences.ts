import { toRadians } from '../../math/angles';
import { computeNorm, subtractVectors, type Vector3 } from '../../math/vector3';
import { computeTroposphereSlantFactor } from '../atmosphere/troposphere';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import { subtractTimes } from '../model/GpsTime';
import type { ObservationEpoch } from '../model/ObservationEpoch';
import type { ReceiverSite } from '../orbit/satelliteGeometry';
import { computeSignalResiduals, type SignalResidual } from '../single-point/signalResiduals';
import { computeDifferenceNoise, type DifferenceNoise } from './differenceNoise';
import { pairSatellites, type ReceiverPair } from './pairSatellites';

/**
 * The rover's residual of one signal minus the base's. Satellite errors and most of the atmosphere
 * cancel. The rover's position error, the receiver clocks and, in the phase, whole cycles remain.
 * Misra and Enge, Global Positioning System, chapter 7.
 */
export interface SingleDifference extends ReceiverPair<SignalResidual> {
  /** Identifies the satellite and both tracking modes. */
  readonly signalId: string;
  readonly pseudorangeM: number;
  readonly carrierPhaseM: number | null;
  /** The derivative of both measurements by the rover's position. */
  readonly gradientEnu: Vector3;
  readonly noise: DifferenceNoise;
}

export interface PhaseDifference extends SingleDifference {
  readonly carrierPhaseM: number;
}

const ELEVATION_MASK_DEG = 10;
/** The zenith troposphere delay decreases by 0.3 mm for each metre of height. */
const ZENITH_DELAY_HEIGHT_GRADIENT = -3e-4;
const UNIFORM_AMPLITUDE_S = 1e-8;

/**
 * A constant vertical delay of 4.5 m. The broadcast model has steps at dawn and dusk, which reach the
 * two receivers at different times.
 */
const UNIFORM_IONOSPHERE: IonosphereParameters = {
  amplitudeCoefficients: [UNIFORM_AMPLITUDE_S, 0, 0, 0],
  periodCoefficients: [Infinity, 0, 0, 0],
};

export function hasCarrierPhase(difference: SingleDifference): difference is PhaseDifference {
  return difference.carrierPhaseM !== null;
}

function computeGradientEnu({ geometry }: SignalResidual): Vector3 {
  const { x, y, z } = geometry.directionEnu;
  const troposphereGradient =
    ZENITH_DELAY_HEIGHT_GRADIENT * computeTroposphereSlantFactor(geometry.elevationRad);
  return { x: -x, y: -y, z: troposphereGradient - z };
}

export function computeSingleDifferences(
  epochs: ReceiverPair<ObservationEpoch>,
  sites: ReceiverPair<ReceiverSite>,
  ephemerides: EphemerisStore,
): SingleDifference[] {
  const satellites = pairSatellites(epochs, ephemerides);
  const [roverResiduals, baseResiduals] = (['rover', 'base'] as const).map((receiver) =>
    computeSignalResiduals(satellites[receiver], {
      site: sites[receiver],
      time: epochs[receiver].time,
      ionosphere: UNIFORM_IONOSPHERE,
    }),
  );
  const separation = {
    baselineM: computeNorm(subtractVectors(sites.rover.positionEcefM, sites.base.positionEcefM)),
    correctionAgeS: Math.abs(subtractTimes(epochs.rover.time, epochs.base.time)),
  };
  const differences: SingleDifference[] = [];
  roverResiduals.forEach((rover, index) => {
    const base = baseResiduals[index];
    const pseudorangeM = rover.pseudorangeM - base.pseudorangeM;
    if (
      rover.geometry.elevationRad >= toRadians(ELEVATION_MASK_DEG) &&
      Number.isFinite(pseudorangeM)
    ) {
      const { satelliteId, signalCode } = rover.observation;
      differences.push({
        rover,
        base,
        signalId: satelliteId + signalCode + base.observation.signalCode,
        pseudorangeM,
        carrierPhaseM:
          rover.carrierPhaseM === null || base.carrierPhaseM === null
            ? null
            : rover.carrierPhaseM - base.carrierPhaseM,
        gradientEnu: computeGradientEnu(rover),
        noise: computeDifferenceNoise(rover, base, separation),
      });
    }
  });
  return differences;
}

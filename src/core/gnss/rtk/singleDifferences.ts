import { toRadians } from '../../math/angles';
import { computeNorm, subtractVectors, type Vector3 } from '../../math/vector3';
import { NIGHT_IONOSPHERE_PARAMETERS } from '../atmosphere/ionosphere';
import { computeTroposphereSlantFactor } from '../atmosphere/troposphere';
import { subtractTimes } from '../model/GpsTime';
import { getSatelliteSystem } from '../model/SatelliteId';
import { getBand } from '../model/signals';
import type { ReceiverSite } from '../orbit/satelliteGeometry';
import { computeSignalResiduals, type SignalResidual } from '../single-point/signalResiduals';
import type { PairedEpoch } from './BaseStation';
import { computeDifferenceNoise, type DifferenceNoise } from './differenceNoise';
import type { ReceiverPair } from './pairSatellites';

/**
 * The rover's residual of one signal minus the base's. Satellite errors and most of the atmosphere
 * cancel. The rover's position error, the receiver clocks and, in the phase, whole cycles remain.
 * Misra and Enge, Global Positioning System, chapter 7.
 */
export interface SingleDifference extends ReceiverPair<SignalResidual> {
  /** Identifies the satellite and both tracking modes. */
  readonly signalId: string;
  /** Phases with equal keys differ by whole cycles. */
  readonly groupKey: string;
  readonly pseudorangeM: number;
  readonly carrierPhaseM: number | null;
  /** The derivative of both measurements by the rover's position. */
  readonly gradientEnu: Vector3;
  readonly noise: DifferenceNoise;
}

export interface PhaseDifference extends SingleDifference {
  readonly carrierPhaseM: number;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.
const ELEVATION_MASK_DEG = 10;
/** The zenith troposphere delay decreases by 0.3 mm for each metre of height. */
const ZENITH_DELAY_HEIGHT_GRADIENT = -3e-4;

export function hasCarrierPhase(difference: SingleDifference): difference is PhaseDifference {
  return difference.carrierPhaseM !== null;
}

export function countSatellites(phases: readonly PhaseDifference[]): number {
  return new Set(phases.map(({ rover }) => rover.observation.satelliteId)).size;
}

/**
 * Signals of one group have the same phase delay in each receiver. GPS and QZSS share groups, except
 * on L2, where receivers disagree about a shift of a quarter cycle.
 */
function getGroupKey(rover: SignalResidual, base: SignalResidual): string {
  const { satelliteId, signalCode } = rover.observation;
  const delayGroup =
    getBand(signalCode) === '2' ? getSatelliteSystem(satelliteId) : rover.signalBand.biasIndex;
  return delayGroup + signalCode + base.observation.signalCode;
}

function computeGradientEnu({ geometry }: SignalResidual): Vector3 {
  const { x, y, z } = geometry.directionEnu;
  const troposphereGradient =
    ZENITH_DELAY_HEIGHT_GRADIENT * computeTroposphereSlantFactor(geometry.elevationRad);
  return { x: -x, y: -y, z: troposphereGradient - z };
}

/** Omits signals below the elevation mask. */
export function computeSingleDifferences(
  { times, satellites, baseSite }: PairedEpoch,
  roverSite: ReceiverSite,
): SingleDifference[] {
  const sites = { rover: roverSite, base: baseSite };
  const [roverResiduals, baseResiduals] = (['rover', 'base'] as const).map((receiver) =>
    computeSignalResiduals(satellites[receiver], {
      site: sites[receiver],
      time: times[receiver],
      // The daytime part starts and ends with a step of decimetres, at different times for the two.
      ionosphere: NIGHT_IONOSPHERE_PARAMETERS,
    }),
  );
  const separation = {
    baselineM: computeNorm(subtractVectors(sites.rover.positionEcefM, sites.base.positionEcefM)),
    correctionAgeS: Math.abs(subtractTimes(times.rover, times.base)),
  };
  const differences: SingleDifference[] = [];
  roverResiduals.forEach((rover, index) => {
    const base = baseResiduals[index];
    const pseudorangeM = rover.pseudorangeM - base.pseudorangeM;
    if (
      rover.geometry.elevationRad >= toRadians(ELEVATION_MASK_DEG) &&
      Number.isFinite(pseudorangeM)
    ) {
      differences.push({
        rover,
        base,
        signalId: rover.signalId + base.observation.signalCode,
        groupKey: getGroupKey(rover, base),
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

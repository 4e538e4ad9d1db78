import {
  computeEnuAxes,
  convertEcefToEnu,
  convertEcefToGeodetic,
  type EnuAxes,
  type GeodeticPosition,
} from '../../geodesy/ecef';
import {
  computeDotProduct,
  computeNorm,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../math/vector3';
import { EARTH_ROTATION_RATE_RAD_PER_S, SPEED_OF_LIGHT_MPS } from '../model/constants';
import type { OrbitState } from './SatelliteState';

/** An antenna position in the forms that the range models need. */
export interface ReceiverSite {
  readonly positionEcefM: Vector3;
  readonly position: GeodeticPosition;
  readonly axes: EnuAxes;
}

export interface LookAngles {
  /** Clockwise from true north, in [-π, π]. */
  readonly azimuthRad: number;
  readonly elevationRad: number;
}

export interface SatelliteGeometry extends LookAngles {
  readonly rangeM: number;
  /** The time derivative of `rangeM` for a stationary receiver. */
  readonly rangeRateMps: number;
  /** The unit vector from the receiver to the satellite. */
  readonly directionEcef: Vector3;
  readonly directionEnu: Vector3;
}

export function createReceiverSite(positionEcefM: Vector3): ReceiverSite {
  const position = convertEcefToGeodetic(positionEcefM);
  return { positionEcefM, position, axes: computeEnuAxes(position) };
}

/** The Earth turns while the signal travels, which changes a range by up to 40 m (Sagnac effect). */
function computeSagnacTerm(satellite: Vector3, receiverM: Vector3): number {
  const crossProduct = satellite.x * receiverM.y - satellite.y * receiverM.x;
  return (EARTH_ROTATION_RATE_RAD_PER_S * crossProduct) / SPEED_OF_LIGHT_MPS;
}

/** `transmitState` is the state at the instant the signal left the satellite. */
export function computeSatelliteGeometry(
  transmitState: OrbitState,
  site: ReceiverSite,
): SatelliteGeometry {
  const { positionM, velocityMps } = transmitState;
  const offsetM = subtractVectors(positionM, site.positionEcefM);
  const distanceM = computeNorm(offsetM);
  const directionEcef = scaleVector(offsetM, 1 / distanceM);
  const directionEnu = convertEcefToEnu(directionEcef, site.axes);
  return {
    rangeM: distanceM + computeSagnacTerm(positionM, site.positionEcefM),
    rangeRateMps:
      computeDotProduct(velocityMps, directionEcef) +
      computeSagnacTerm(velocityMps, site.positionEcefM),
    directionEcef,
    directionEnu,
    azimuthRad: Math.atan2(directionEnu.x, directionEnu.y),
    elevationRad: Math.atan2(directionEnu.z, Math.sqrt(directionEnu.x ** 2 + directionEnu.y ** 2)),
  };
}

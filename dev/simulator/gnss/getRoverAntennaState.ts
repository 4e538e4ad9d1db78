import { convertGeodeticToEcef } from '../../../src/core/geodesy/ecef';
import { convertToEllipsoidHeightM } from '../../../src/core/geodesy/geoid';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import type { Vector3 } from '../../../src/core/math/vector3';
import type { Simulator } from '../Simulator';
import type { AntennaState } from './SyntheticReceiver';

export function convertSiteToEcef(position: LatLon, altitudeM: number): Vector3 {
  const ellipsoidHeightM = convertToEllipsoidHeightM(position, altitudeM);
  return convertGeodeticToEcef({ ...position, ellipsoidHeightM });
}

/** The phone and the external receiver are both at the simulator's true position. */
export function getRoverAntennaState(simulator: Simulator): AntennaState | null {
  const { position, altitudeM, hasSatelliteSignal } = simulator.getState();
  const velocityEnuMps = simulator.motion.getKinematics().velocityMps;
  return hasSatelliteSignal
    ? { positionEcefM: convertSiteToEcef(position, altitudeM), velocityEnuMps }
    : null;
}

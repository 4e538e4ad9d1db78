import type { PlaneVector } from '../math/planeVector';
import { subtractVectors } from '../math/vector3';
import { computeEnuAxes, convertEcefToEnu, convertGeodeticToEcef } from './ecef';
import type { LatLon } from './LatLon';

/**
 * The offset of `position` in the plane that touches the WGS 84 ellipsoid at `origin`. Its length
 * is within 1 mm of the geodesic's up to 5 km, and within 0.6 m up to 50 km.
 */
export function computePlaneOffset(origin: LatLon, position: LatLon): PlaneVector {
  const [originM, positionM] = [origin, position].map(({ lat, lon }) =>
    convertGeodeticToEcef({ lat, lon, ellipsoidHeightM: 0 }),
  );
  const { x, y } = convertEcefToEnu(subtractVectors(positionM, originM), computeEnuAxes(origin));
  return { eastM: x, northM: y };
}

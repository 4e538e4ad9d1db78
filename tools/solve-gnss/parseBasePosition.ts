import { convertEcefToGeodetic } from '../../src/core/geodesy/ecef';
import type { Vector3 } from '../../src/core/math/vector3';

const MAXIMUM_HEIGHT_M = 10_000;

/** Parses the value of `--base-ecef`. */
export function parseBasePosition(text: string): Vector3 {
  const coordinatesM = text.split(',').map(Number);
  const [x, y, z] = coordinatesM;
  const heightM = convertEcefToGeodetic({ x, y, z }).ellipsoidHeightM;
  if (coordinatesM.length !== 3 || !(Math.abs(heightM) <= MAXIMUM_HEIGHT_M)) {
    throw new Error(
      `--base-ecef must be X,Y,Z in metres, within ${MAXIMUM_HEIGHT_M} m of the ellipsoid, received "${text}"`,
    );
  }
  return { x, y, z };
}

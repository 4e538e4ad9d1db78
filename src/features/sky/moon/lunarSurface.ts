import { computeEnuAxes, convertEnuToEcef } from '../../../core/geodesy/ecef';
import { toRadians } from '../../../core/math/angles';
import { computePolarPoint, listTickAngles } from '../../../ui/instruments/polarGeometry';

/** The paths are on a disc of this radius around (0, 0), with lunar north up and no libration. */
export const DISC_RADIUS = 100;

/** Selenographic latitude, longitude and angular radius, in degrees. */
type SurfaceCircle = readonly [number, number, number];

const MARIA: Record<string, readonly SurfaceCircle[]> = {
  imbrium: [
    [33, -16, 17],
    [44, -31, 5],
  ],
  serenitatis: [
    [28, 18, 11.5],
    [37, 31, 4.5],
    [17, 24, 6],
  ],
  tranquillitatis: [
    [8, 28, 12],
    [11, 38, 8],
    [2, 41, 6],
  ],
  crisium: [[17, 59, 8.5]],
  fecunditatis: [
    [-3, 50, 9.5],
    [-13, 52, 6],
  ],
  nectaris: [
    [-15, 35, 5.5],
    [-5, 28, 5],
  ],
  nubium: [[-21, -16, 9.5]],
  humorum: [[-24, -39, 6.5]],
  procellarum: [
    [38, -55, 11],
    [22, -54, 14],
    [7, -52, 13],
    [-4, -40, 9],
  ],
  cognitum: [[-9, -23, 8]],
  insularum: [
    [6, -28, 7],
    [16, -34, 7],
    [2, -14, 5],
  ],
  vaporum: [
    [14, 4, 5.5],
    [27, 3, 5],
    [11, -8, 4.5],
    [2, 1, 3.5],
  ],
  frigoris: [
    [54, -42, 5],
    [58, -27, 4],
    [59, -12, 4],
    [58, 2, 4],
    [56, 15, 4],
    [55, 28, 4],
  ],
};

const BRIGHT_CRATERS: Record<string, SurfaceCircle> = {
  tycho: [-43, -11, 2.6],
  copernicus: [10, -20, 2.4],
  kepler: [8, -38, 1.4],
  aristarchus: [24, -47, 1.5],
  proclus: [16, 47, 1.3],
  langrenus: [-9, 61, 2.2],
  stevinus: [-32, 54, 2],
  manilius: [14, 9, 1],
};

function createSurfaceCirclePath([lat, lon, radiusDeg]: SurfaceCircle): string {
  const axes = computeEnuAxes({ lat, lon });
  const radiusRad = toRadians(radiusDeg);
  const points = listTickAngles(20).map((angleDeg) => {
    const offset = { ...computePolarPoint(angleDeg, Math.sin(radiusRad)), z: Math.cos(radiusRad) };
    const { y, z } = convertEnuToEcef(offset, axes);
    return `${(y * DISC_RADIUS).toFixed(1)} ${(-z * DISC_RADIUS).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

export const MARIA_PATH = Object.values(MARIA).flat().map(createSurfaceCirclePath).join('');
export const CRATERS_PATH = Object.values(BRIGHT_CRATERS).map(createSurfaceCirclePath).join('');

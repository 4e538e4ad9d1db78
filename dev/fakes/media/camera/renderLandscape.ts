import { toDegrees, toRadians } from '../../../../src/core/math/angles';
import { clampToRange } from '../../../../src/core/math/numbers';
import { type Quaternion, rotateVector } from '../../../../src/core/math/quaternion';
import { type Horizon, sampleAltitudeDeg } from '../../../../src/core/terrain/Horizon';
import type { CameraOptics } from '../../../../src/services/media/Camera';

type Color = readonly [red: number, green: number, blue: number];

export interface Ridge {
  readonly color: Color;
  readonly hazeFraction: number;
  /** The ridge line, by azimuth index. */
  readonly elevationsDeg: Float32Array;
}

export const CAMERA_OPTICS: CameraOptics = { verticalFieldOfViewDeg: 66, frameAspectRatio: 3 / 4 };

const AZIMUTH_SAMPLE_COUNT = 4096;
const HORIZON_COLOR: Color = [214, 176, 164];
const SKY_COLOR: Color = [88, 124, 164];
const ZENITH_COLOR: Color = [22, 40, 78];
const HAZE_COLOR: Color = [132, 144, 176];
const NEAR_TERRAIN_COLOR: Color = [20, 44, 38];
const FAR_TERRAIN_COLOR: Color = [104, 120, 160];
/** Cycles per revolution of the sine waves that make up a ridge line. */
const RIDGE_FREQUENCIES = [5, 11, 19, 31, 53, 97, 173, 311];

/** Nearest first. They stand in where the phone has no terrain. */
export const GENERIC_RIDGES = [
  createRidge(-19, [18, 38, 42], 0.05),
  createRidge(-11, [42, 64, 88], 0.15),
  createRidge(-4, [74, 98, 132], 0.4),
  createRidge(4, [232, 212, 212], 1),
];

function createRidge(meanElevationDeg: number, color: Color, hazeFraction: number): Ridge {
  const elevationsDeg = Float32Array.from({ length: AZIMUTH_SAMPLE_COUNT + 1 }, (_, index) => {
    const azimuthRad = (2 * Math.PI * index) / AZIMUTH_SAMPLE_COUNT;
    return RIDGE_FREQUENCIES.reduce(
      (sumDeg, frequency) =>
        sumDeg +
        (26 / (frequency + 12)) * Math.sin(frequency * (azimuthRad + frequency * meanElevationDeg)),
      meanElevationDeg,
    );
  });
  return { color, hazeFraction, elevationsDeg };
}

/** `horizons` have increasing radii. */
export function createTerrainRidges(horizons: readonly Horizon[]): Ridge[] {
  return horizons.map(({ altitudesDeg }, ridgeIndex) => ({
    color: mixColors(NEAR_TERRAIN_COLOR, FAR_TERRAIN_COLOR, ridgeIndex / (horizons.length - 1)),
    hazeFraction: (0.6 * ridgeIndex) / horizons.length,
    elevationsDeg: Float32Array.from({ length: AZIMUTH_SAMPLE_COUNT + 1 }, (_, index) =>
      sampleAltitudeDeg(altitudesDeg, (360 * index) / AZIMUTH_SAMPLE_COUNT - 180),
    ),
  }));
}

function mixColors(from: Color, to: Color, fraction: number): Color {
  const weight = clampToRange(fraction, 0, 1);
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}

/** The colour of ridge `ridgeIndex` and everything behind it. Edges blend over `pixelSizeDeg`. */
function sampleColor(
  ridges: readonly Ridge[],
  azimuthIndex: number,
  elevationDeg: number,
  pixelSizeDeg: number,
  ridgeIndex = 0,
): Color {
  if (ridgeIndex === ridges.length) {
    const lowSkyColor = mixColors(HORIZON_COLOR, SKY_COLOR, elevationDeg / 18);
    return mixColors(lowSkyColor, ZENITH_COLOR, (elevationDeg - 14) / 45);
  }
  const { color, hazeFraction, elevationsDeg } = ridges[ridgeIndex];
  const depthDeg = elevationsDeg[azimuthIndex] - elevationDeg;
  if (depthDeg <= 0) {
    return sampleColor(ridges, azimuthIndex, elevationDeg, pixelSizeDeg, ridgeIndex + 1);
  }
  const valleyFraction = clampToRange(0.6 - elevationDeg / 14, 0, 1);
  const ridgeColor = mixColors(color, HAZE_COLOR, hazeFraction * valleyFraction);
  if (depthDeg >= pixelSizeDeg) {
    return ridgeColor;
  }
  const backgroundColor = sampleColor(
    ridges,
    azimuthIndex,
    elevationDeg,
    pixelSizeDeg,
    ridgeIndex + 1,
  );
  return mixColors(backgroundColor, ridgeColor, depthDeg / pixelSizeDeg);
}

/** Draws mountains at dusk, as a pinhole camera that looks along the device's -z axis sees them. */
export function renderLandscape(
  { width, height, data }: ImageData,
  deviceToEnu: Quaternion,
  ridges: readonly Ridge[],
): void {
  const focalLengthPx = height / 2 / Math.tan(toRadians(CAMERA_OPTICS.verticalFieldOfViewDeg / 2));
  const pixelSizeDeg = toDegrees(1 / focalLengthPx);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const ray = rotateVector(deviceToEnu, {
        x: x - width / 2,
        y: height / 2 - y,
        z: -focalLengthPx,
      });
      const azimuthIndex = Math.round(
        (Math.atan2(ray.x, ray.y) / (2 * Math.PI) + 0.5) * AZIMUTH_SAMPLE_COUNT,
      );
      const elevationDeg = toDegrees(Math.atan2(ray.z, Math.sqrt(ray.x ** 2 + ray.y ** 2)));
      const [red, green, blue] = sampleColor(ridges, azimuthIndex, elevationDeg, pixelSizeDeg);
      const offset = 4 * (y * width + x);
      data[offset] = red;
      data[offset + 1] = green;
      data[offset + 2] = blue;
      data[offset + 3] = 255;
    }
  }
}

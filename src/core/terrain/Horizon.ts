import { normalizeDegrees, toDegrees } from '../math/angles';
import { interpolateNumbers } from '../math/numbers';
import type { ViewAngles } from '../projection/viewRotation';
import type { SlicedWork } from '../state/SlicedWork';
import type { RayResult, Viewpoint } from './Viewpoint';

/** 3 dp in the camera view. */
export const HORIZON_STEP_DEG = 0.25;
export const HORIZON_RAY_COUNT = 360 / HORIZON_STEP_DEG;
/** 84° below the horizontal plane. */
const LOWEST_SLOPE = -10;
/** Design value: missing terrain is taken to be at most this much higher than the highest ridge. */
const MISSING_TERRAIN_MARGIN_M = 1000;
/** Beyond this distance, a mountain 2,500 m above the viewpoint is less than 1° high. */
const MAXIMUM_GAP_DISTANCE_M = 100_000;

/** Apparent altitudes, one for each `HORIZON_STEP_DEG` clockwise from true north. */
export interface Horizon {
  /** The skyline of the known terrain. */
  readonly altitudesDeg: Float32Array;
  /** Exceeds `altitudesDeg` where missing terrain could rise above the known terrain. */
  readonly upperBoundsDeg: Float32Array;
}

export function convertSlopeToDegrees(slope: number): number {
  return toDegrees(Math.atan(slope));
}

/** Starts from the terrain at the previous ray's ridge, which lets the ray skip most of the rest. */
function traceSkyline(
  viewpoint: Viewpoint,
  azimuthDeg: number,
  endDistanceM: number,
  previousRidgeDistanceM: number | null,
): RayResult {
  if (previousRidgeDistanceM === null) {
    return viewpoint.traceRay({ azimuthDeg, endDistanceM, minimumSlope: LOWEST_SLOPE });
  }
  const estimate = viewpoint.traceRay({
    azimuthDeg,
    startDistanceM: previousRidgeDistanceM,
    endDistanceM: previousRidgeDistanceM + 1,
    minimumSlope: LOWEST_SLOPE,
  });
  const result = viewpoint.traceRay({ azimuthDeg, endDistanceM, minimumSlope: estimate.slope });
  result.ridgeDistanceM ??= estimate.ridgeDistanceM;
  return result;
}

/** The skyline of the terrain within `radiusM`. */
export function* computeHorizon(viewpoint: Viewpoint, radiusM = Infinity): SlicedWork<Horizon> {
  const rays: RayResult[] = [];
  let highestRidgeM = viewpoint.altitudeM;
  let ridgeDistanceM: number | null = null;
  for (let index = 0; index < HORIZON_RAY_COUNT; index++) {
    const ray = traceSkyline(viewpoint, index * HORIZON_STEP_DEG, radiusM, ridgeDistanceM);
    rays.push(ray);
    ridgeDistanceM = ray.ridgeDistanceM;
    if (ridgeDistanceM !== null) {
      highestRidgeM = Math.max(highestRidgeM, viewpoint.computeHeightM(ridgeDistanceM, ray.slope));
    }
    yield index / HORIZON_RAY_COUNT;
  }

  function computeUpperSlope({ slope, gapDistanceM }: RayResult): number {
    return gapDistanceM === null || gapDistanceM > MAXIMUM_GAP_DISTANCE_M
      ? slope
      : Math.max(
          slope,
          viewpoint.computeSlope(gapDistanceM, highestRidgeM + MISSING_TERRAIN_MARGIN_M),
        );
  }

  return {
    altitudesDeg: new Float32Array(rays.map(({ slope }) => convertSlopeToDegrees(slope))),
    upperBoundsDeg: new Float32Array(rays.map(computeUpperSlope).map(convertSlopeToDegrees)),
  };
}

/** Interpolates one of the arrays of a `Horizon`. */
export function sampleAltitudeDeg(altitudesDeg: Float32Array, azimuthDeg: number): number {
  const rayPosition = normalizeDegrees(azimuthDeg) / HORIZON_STEP_DEG;
  const index = Math.floor(rayPosition);
  const nextIndex = (index + 1) % HORIZON_RAY_COUNT;
  return interpolateNumbers(altitudesDeg[index], altitudesDeg[nextIndex], rayPosition - index);
}

/** False where missing terrain could form the skyline. */
export function isSkylineKnown(horizon: Horizon, azimuthDeg: number): boolean {
  return (
    sampleAltitudeDeg(horizon.upperBoundsDeg, azimuthDeg) <=
    sampleAltitudeDeg(horizon.altitudesDeg, azimuthDeg)
  );
}

export function isBelowSkyline(horizon: Horizon, { azimuthDeg, altitudeDeg }: ViewAngles): boolean {
  return altitudeDeg < sampleAltitudeDeg(horizon.altitudesDeg, azimuthDeg);
}

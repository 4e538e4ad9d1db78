import type { CameraOptics } from '../../../services/media/Camera';

/** The main camera of a phone is within this range. A value outside it is a driver error. */
const MINIMUM_FIELD_OF_VIEW_DEG = 30;
const MAXIMUM_FIELD_OF_VIEW_DEG = 130;

/** `resolution` is that of the preview stream, in either orientation. */
export function createCameraOptics(
  longSideFieldOfViewDeg: number,
  resolution: { readonly width: number; readonly height: number } | undefined,
): CameraOptics | null {
  const isPlausible =
    longSideFieldOfViewDeg >= MINIMUM_FIELD_OF_VIEW_DEG &&
    longSideFieldOfViewDeg <= MAXIMUM_FIELD_OF_VIEW_DEG;
  if (!isPlausible || resolution === undefined) {
    return null;
  }
  const { width, height } = resolution;
  return {
    verticalFieldOfViewDeg: longSideFieldOfViewDeg,
    frameAspectRatio: Math.min(width, height) / Math.max(width, height),
  };
}

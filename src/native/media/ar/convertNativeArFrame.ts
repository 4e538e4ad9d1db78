import type { Vector3 } from '../../../core/math/vector3';
import type { ArAnchor, ArFrame, ArTrackingState } from '../../../core/measure/ArFrame';
import type { NativeArFrame } from '../../specs/ArViewNativeComponent';

const VALUES_PER_ANCHOR = 4;
/** ARKit has no failure reason for darkness, so it is inferred from the light estimate. */
const MINIMUM_AMBIENT_INTENSITY_LM = 100;

const TRACKING_STATES: Partial<Record<string, ArTrackingState>> = {
  TRACKING: 'tracking',
  NONE: 'initializing',
  INSUFFICIENT_LIGHT: 'insufficient_light',
  INSUFFICIENT_FEATURES: 'insufficient_features',
  EXCESSIVE_MOTION: 'excessive_motion',
};

function convertTrackingState(frame: NativeArFrame): ArTrackingState {
  const trackingState = TRACKING_STATES[frame.trackingState] ?? 'lost';
  const { ambientIntensityLm } = frame;
  const isDark = ambientIntensityLm >= 0 && ambientIntensityLm < MINIMUM_AMBIENT_INTENSITY_LM;
  return trackingState !== 'tracking' && isDark ? 'insufficient_light' : trackingState;
}

function readVector(values: readonly number[], offset: number): Vector3 {
  return { x: values[offset], y: values[offset + 1], z: values[offset + 2] };
}

function decodeAnchors(values: readonly number[]): ArAnchor[] {
  const anchors: ArAnchor[] = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_ANCHOR) {
    anchors.push({ id: values[offset], positionM: readVector(values, offset + 1) });
  }
  return anchors;
}

export function encodeAnchors(anchors: readonly ArAnchor[]): number[] {
  return anchors.flatMap(({ id, positionM: { x, y, z } }) => [id, x, y, z]);
}

export function convertNativeArFrame(frame: NativeArFrame): ArFrame {
  const { timestampMs, cameraPose, projectionMatrix, hitValues } = frame;
  const trackingState = convertTrackingState(frame);
  const anchors = decodeAnchors(frame.anchorValues);
  if (trackingState !== 'tracking') {
    return { timestampMs, trackingState, anchors, camera: null, hit: null };
  }
  return {
    timestampMs,
    trackingState,
    anchors,
    camera: {
      positionM: readVector(cameraPose, 0),
      cameraToWorld: { ...readVector(cameraPose, 3), w: cameraPose[6] },
      projectionMatrix,
    },
    hit:
      hitValues.length === 0
        ? null
        : { positionM: readVector(hitValues, 0), normal: readVector(hitValues, 3) },
  };
}

import { useEffect, useState } from 'react';
import {
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { toRadians } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import {
  addPlaneVectors,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../../core/math/planeVector';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { PlaneBounds } from '../../../core/track/drawing/PlaneBounds';
import type { CameraCommands } from '../../map/canvas/CameraButtons';
import { useFollowMode } from '../../map/canvas/useFollowMode';

/** The centre of the view in the trail frame, and its scale. */
export interface TrailCamera extends PlaneVector {
  readonly dpPerM: number;
}

const MINIMUM_DP_PER_M = 1e-5;
const MAXIMUM_DP_PER_M = 64;
/** Shows about 50 m across a phone. */
const DEFAULT_DP_PER_M = 8;
/** Room for the controls and the marker labels, on each side. */
const FIT_PADDING = { horizontal: 80, vertical: 44, belowToolbar: 110 };
const MINIMUM_FIT_FRACTION = 0.5;
/** Of the view's height. In a low view, the trail matters more than the labels. */
const MAXIMUM_PADDING_FRACTION = 0.15;
/** The scale changes in steps, so that the drawing does not shrink a little with each footstep. */
const SCALE_STEPS_PER_DOUBLING = 4;

export function scaleCamera(camera: TrailCamera, factor: number): TrailCamera {
  'worklet';
  return {
    ...camera,
    dpPerM: clampToRange(camera.dpPerM * factor, MINIMUM_DP_PER_M, MAXIMUM_DP_PER_M),
  };
}

export function fitTrailCamera(
  { southWest, northEast }: PlaneBounds,
  size: ScreenSize,
  hasToolbar: boolean,
): TrailCamera {
  const verticalPadding = hasToolbar
    ? FIT_PADDING.belowToolbar
    : Math.min(FIT_PADDING.vertical, MAXIMUM_PADDING_FRACTION * size.height);
  const extent = subtractPlaneVectors(northEast, southWest);
  const dpPerM = Math.min(
    DEFAULT_DP_PER_M,
    Math.max(MINIMUM_FIT_FRACTION * size.width, size.width - 2 * FIT_PADDING.horizontal) /
      extent.eastM,
    Math.max(MINIMUM_FIT_FRACTION * size.height, size.height - 2 * verticalPadding) / extent.northM,
  );
  const scaleStep = Math.floor(Math.log2(dpPerM) * SCALE_STEPS_PER_DOUBLING);
  return {
    ...addPlaneVectors(southWest, extent, 0.5),
    dpPerM: 2 ** (scaleStep / SCALE_STEPS_PER_DOUBLING),
  };
}

export function createSquareBounds(center: PlaneVector, halfSideM: number): PlaneBounds {
  const offset = { eastM: halfSideM, northM: halfSideM };
  return {
    southWest: subtractPlaneVectors(center, offset),
    northEast: addPlaneVectors(center, offset),
  };
}

/** Covers the view at any rotation and after one drag across it. */
export function computeDrawnBounds(camera: TrailCamera, size: ScreenSize): PlaneBounds {
  return createSquareBounds(camera, (1.5 * Math.hypot(size.width, size.height)) / camera.dpPerM);
}

/** Rotates a vector whose y axis points down. */
export function rotateScreenVector(
  x: number,
  y: number,
  clockwiseDeg: number,
): { x: number; y: number } {
  'worklet';
  const sine = Math.sin(toRadians(clockwiseDeg));
  const cosine = Math.cos(toRadians(clockwiseDeg));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export const MOVE_TIMING = { duration: 250 };

export interface TrailCameraControl extends CameraCommands {
  /** Changes on each frame of a movement. */
  readonly liveCamera: SharedValue<TrailCamera>;
  /** Where the view rests or is moving to. */
  readonly settledCamera: TrailCamera;
  /** Stops following. */
  readonly settleCamera: (camera: TrailCamera) => void;
}

interface TrailCameraInput {
  readonly fittedCamera: TrailCamera;
  /** `fittedCamera` is centred on the user, so the view starts heading-up and follows at any zoom. */
  readonly isOnUser: boolean;
  /** In the trail frame. Null keeps north up. */
  readonly headingDeg: SharedValue<number> | null;
}

/** Follows `fittedCamera` until the user moves the view. */
export function useTrailCamera({
  fittedCamera,
  isOnUser,
  headingDeg,
}: TrailCameraInput): TrailCameraControl {
  const [{ isFollowing, isHeadingUp, chosenZoom }, changeMode] = useFollowMode(isOnUser);
  const [manualCamera, setManualCamera] = useState(fittedCamera);
  const followedCamera = { ...fittedCamera, dpPerM: chosenZoom ?? fittedCamera.dpPerM };
  const settledCamera = isFollowing ? followedCamera : manualCamera;
  const { eastM, northM, dpPerM } = followedCamera;
  const liveCamera = useSharedValue(followedCamera);
  const canTurn = isOnUser && headingDeg !== null;
  const isRotated = canTurn && isHeadingUp;
  const upBearingDeg = useDerivedValue(() => (isRotated ? headingDeg.get() : 0));

  useEffect(() => {
    if (isFollowing) {
      liveCamera.set(withTiming({ eastM, northM, dpPerM }, MOVE_TIMING));
    }
  }, [dpPerM, eastM, isFollowing, liveCamera, northM]);

  function settleCamera(camera: TrailCamera): void {
    setManualCamera(camera);
    changeMode({ isFollowing: false });
  }

  const followingMode = isRotated ? 'headingUp' : 'northUp';
  return {
    mode: isFollowing ? followingMode : 'free',
    canTurn,
    isRotated,
    upBearingDeg,
    liveCamera,
    settledCamera,
    settleCamera,
    changeZoom(levelCount) {
      const camera = scaleCamera(settledCamera, 2 ** levelCount);
      if (isFollowing && isOnUser) {
        changeMode({ chosenZoom: camera.dpPerM });
      } else {
        liveCamera.set(withTiming({ ...camera }, MOVE_TIMING));
        settleCamera(camera);
      }
    },
    resumeFollowing: () => changeMode({ isFollowing: true, chosenZoom: null }),
    followHeading: () => changeMode({ isHeadingUp: true }),
    turnNorthUp: () => changeMode({ isHeadingUp: false }),
  };
}

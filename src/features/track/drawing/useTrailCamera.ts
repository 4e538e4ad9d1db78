import { useEffect, useState } from 'react';
import {
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type TrailCamera, scaleCamera } from './TrailCamera';

export const MOVE_TIMING = { duration: 250 };

export interface TrailCameraControl {
  /** Changes on each frame of a movement. */
  readonly liveCamera: SharedValue<TrailCamera>;
  /** Where the view rests or is moving to. */
  readonly settledCamera: TrailCamera;
  /** The bearing, in the trail frame, of the top of the view. */
  readonly upBearingDeg: Pick<SharedValue<number>, 'get'>;
  readonly isFollowing: boolean;
  /** Stops following. */
  readonly settleCamera: (camera: TrailCamera) => void;
  readonly changeScale: (factor: number) => void;
  readonly resumeFollowing: () => void;
}

/** Follows `followedCamera` until the user moves the view. A null `headingDeg` keeps north up. */
export function useTrailCamera(
  followedCamera: TrailCamera,
  headingDeg: SharedValue<number> | null,
): TrailCameraControl {
  const { eastM, northM, dpPerM } = followedCamera;
  const liveCamera = useSharedValue(followedCamera);
  const upBearingDeg = useDerivedValue(() => headingDeg?.get() ?? 0);
  const [manualCamera, setManualCamera] = useState<TrailCamera | null>(null);
  const isFollowing = manualCamera === null;
  const settledCamera = manualCamera ?? followedCamera;

  useEffect(() => {
    if (isFollowing) {
      liveCamera.set(withTiming({ eastM, northM, dpPerM }, MOVE_TIMING));
    }
  }, [dpPerM, eastM, isFollowing, liveCamera, northM]);

  return {
    liveCamera,
    settledCamera,
    upBearingDeg,
    isFollowing,
    settleCamera: setManualCamera,
    changeScale(factor) {
      const camera = scaleCamera(settledCamera, factor);
      liveCamera.set(withTiming({ ...camera }, MOVE_TIMING));
      setManualCamera(camera);
    },
    resumeFollowing: () => setManualCamera(null),
  };
}

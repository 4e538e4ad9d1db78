import { useMemo, useState } from 'react';

import { normalizeDegrees } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import type { Quaternion } from '../../../core/math/quaternion';
import { computeViewAngles, rotateAzimuth } from '../../../core/projection/viewRotation';
import { createObservable, mapObservable, type Observable } from '../../../core/state/Observable';
import {
  type CompassObservable,
  observePointingCompass,
} from '../../../runtime/orientation/observeCompassState';
import type { Heading } from '../../../runtime/orientation/observeHeading';
import { useLiveListener, useLiveReading, useLiveValue } from '../../../ui/hooks/useLiveValue';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { RotationAnimator } from '../../../ui/orientation/RotationAnimator';

const MAXIMUM_CORRECTION_DEG = 45;

/** Where the camera points, including the user's correction. */
export interface CameraHeading {
  readonly compass: CompassObservable;
  readonly rotation: Observable<Quaternion | null>;
  /** Added to the compass's heading. */
  readonly correctionDeg: Observable<number>;
  readonly addCorrection: (angleDeg: number) => void;
  readonly resetCorrection: () => void;
}

function rotateHeading<State extends Heading>(heading: State, angleDeg: number): State {
  const { magneticHeadingDeg, trueHeadingDeg } = heading;
  return {
    ...heading,
    magneticHeadingDeg: normalizeDegrees(magneticHeadingDeg + angleDeg),
    trueHeadingDeg: trueHeadingDeg === null ? null : normalizeDegrees(trueHeadingDeg + angleDeg),
  };
}

/** The correction ends with the screen, because a compass's error changes with the place. */
export function useCameraHeading(): CameraHeading {
  const runtime = useRuntime();
  const declinationDeg = useLiveValue(runtime.magneticField)?.declinationDeg ?? null;
  const [animator] = useState(() => new RotationAnimator());
  const [correctionDeg] = useState(() => createObservable(0));

  function updateRotation(): void {
    const estimate = runtime.orientation.getValue();
    if (estimate !== null && estimate.headingErrorDeg !== null && declinationDeg !== null) {
      const offsetDeg = declinationDeg + correctionDeg.getValue();
      animator.followSensor(rotateAzimuth(estimate.deviceToMagneticEnu, offsetDeg));
    }
  }

  useLiveListener(runtime.orientation, updateRotation);
  useLiveListener(correctionDeg, updateRotation);
  return useMemo(
    () => ({
      compass: mapObservable(
        observePointingCompass(runtime, declinationDeg),
        (state) => state && rotateHeading(state, correctionDeg.getValue()),
      ),
      rotation: animator.rotation,
      correctionDeg,
      addCorrection: (angleDeg) =>
        correctionDeg.setValue(
          clampToRange(
            correctionDeg.getValue() + angleDeg,
            -MAXIMUM_CORRECTION_DEG,
            MAXIMUM_CORRECTION_DEG,
          ),
        ),
      resetCorrection: () => correctionDeg.setValue(0),
    }),
    [animator, correctionDeg, declinationDeg, runtime],
  );
}

/** Rounded to a multiple of `stepDeg`, so that a small turn causes no render. 0 without a rotation. */
export function useViewAzimuthDeg(rotation: CameraHeading['rotation'], stepDeg: number): number {
  return useLiveReading(rotation, (value) =>
    value === null ? 0 : stepDeg * Math.round(computeViewAngles(value).azimuthDeg / stepDeg),
  );
}

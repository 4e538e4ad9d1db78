import { useCallback, useRef } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { normalizeSignedDegrees } from '../../core/math/angles';
import { selectUsableTrueHeadingDeg } from '../../runtime/orientation/observeHeading';
import { useLiveListener, useLiveReading } from './useLiveValue';
import { useRuntime } from './useRuntime';

/** Critically damped, about 150 ms. Instruments follow the sensors under reduced motion too. */
const INSTRUMENT_SPRING = {
  mass: 1,
  stiffness: 900,
  damping: 60,
  reduceMotion: ReduceMotion.Never,
};

/** Smaller changes are sensor noise. Ignoring them lets a still instrument stop drawing frames. */
const MINIMUM_CHANGE_DEG = 0.1;

/**
 * An angle that springs along the shortest arc. The shared value is unwrapped, so it can leave
 * [0, 360). The first angle is applied without animation.
 */
export function useAnimatedAngle(
  minimumChangeDeg = MINIMUM_CHANGE_DEG,
): [SharedValue<number>, (angleDeg: number) => void] {
  const animatedAngleDeg = useSharedValue(0);
  const destinationDegRef = useRef<number | null>(null);
  const setAngle = useCallback(
    (angleDeg: number) => {
      if (destinationDegRef.current === null) {
        destinationDegRef.current = angleDeg;
        animatedAngleDeg.set(angleDeg);
        return;
      }
      const changeDeg = normalizeSignedDegrees(angleDeg - destinationDegRef.current);
      if (Math.abs(changeDeg) >= minimumChangeDeg) {
        destinationDegRef.current += changeDeg;
        animatedAngleDeg.set(withSpring(destinationDegRef.current, INSTRUMENT_SPRING));
      }
    },
    [animatedAngleDeg, minimumChangeDeg],
  );
  return [animatedAngleDeg, setAngle];
}

/** The true heading for instruments; null while it is unknown, so that no arrow looks live. */
export function useAnimatedTrueHeading(): SharedValue<number> | null {
  const { heading } = useRuntime();
  const [trueHeadingDeg, setTrueHeading] = useAnimatedAngle();
  useLiveListener(heading, (value) => {
    if (value !== null && value.trueHeadingDeg !== null) {
      setTrueHeading(value.trueHeadingDeg);
    }
  });
  const isKnown = useLiveReading(heading, (value) => selectUsableTrueHeadingDeg(value) !== null);
  return isKnown ? trueHeadingDeg : null;
}

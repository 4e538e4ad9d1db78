import { useEffect, useEffectEvent, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { type CourseTolerance, isWithinCourseTolerance } from '../../core/guidance/onCourse';
import { normalizeSignedDegrees } from '../../core/math/angles';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { Heading } from '../../runtime/orientation/observeHeading';
import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../ui/hooks/useLiveValue';
import { useObservable } from '../../ui/hooks/useObservable';

export interface Turn {
  /** Whole degrees, positive to the right. Changes at most five times a second. */
  readonly angleDeg: number;
  /** Follows every sensor batch, and is not wrapped. */
  readonly animatedAngleDeg: SharedValue<number>;
  readonly isOnCourse: boolean;
}

// Both angles refer to true north, so the `northRef` setting has no effect on the turn.
function computeTurnDeg(heading: Heading | null, trueBearingDeg: number | null): number | null {
  if (heading === null || heading.trueHeadingDeg === null || trueBearingDeg === null) {
    return null;
  }
  return normalizeSignedDegrees(trueBearingDeg - heading.trueHeadingDeg);
}

/** The turn from the current heading to `trueBearingDeg`. Null while either is unknown. */
export function useTurn(
  trueBearingDeg: number | null,
  tolerance: CourseTolerance,
  heading: Observable<Heading | null>,
): Turn | null {
  const [animatedAngleDeg, setAnimatedAngle] = useAnimatedAngle();
  // An observable, so that the hysteresis sees every sample and only a transition renders.
  const [onCourseState] = useState(() => createObservable(false));

  function updateTurn(): void {
    const turnDeg = computeTurnDeg(heading.getValue(), trueBearingDeg);
    if (turnDeg === null) {
      onCourseState.setValue(false);
      return;
    }
    setAnimatedAngle(turnDeg);
    onCourseState.setValue(isWithinCourseTolerance(turnDeg, onCourseState.getValue(), tolerance));
  }

  useLiveListener(heading, updateTurn);
  const handleBearingChange = useEffectEvent(updateTurn);
  useEffect(() => handleBearingChange(), [trueBearingDeg]);
  // An alignment from before the user left the screen is not confirmed on their return.
  const isScreenActive = useIsScreenActive();
  useEffect(() => () => onCourseState.setValue(false), [isScreenActive, onCourseState]);

  const isOnCourse = useObservable(onCourseState);
  const angleDeg = useLiveReading(heading, (value) => {
    // Sampling continues without a bearing, so that the first turn uses a current heading.
    const turnDeg = computeTurnDeg(value, trueBearingDeg ?? 0);
    return turnDeg === null ? null : Math.round(turnDeg);
  });
  return angleDeg === null || trueBearingDeg === null
    ? null
    : { angleDeg, animatedAngleDeg, isOnCourse };
}

import { useEffect, useEffectEvent, useRef } from 'react';

import { isSignificantChange } from '../../core/guidance/isSignificantChange';
import { useTickListener } from '../hooks/clockHooks';
import { useRuntime } from '../hooks/useRuntime';

export interface SpokenDirection {
  readonly text: string;
  /** A different value is always announced. */
  readonly instruction: string;
  /** With the same `instruction`, only a significant change of this angle is announced. */
  readonly angleDeg: number;
  /** Its onset is announced at once, since the user would otherwise turn past the direction. */
  readonly isAligned: boolean;
}

/** Announces how to point the phone to a screen reader, except while the phone is stationary. */
export function useSpokenDirection(direction: SpokenDirection): void {
  const { feedback } = useRuntime();
  const announcedRef = useRef<SpokenDirection | null>(null);

  useTickListener(() => {
    const announced = announcedRef.current;
    const isDue =
      announced?.instruction !== direction.instruction ||
      isSignificantChange(
        { distanceM: 0, turnDeg: announced.angleDeg },
        { distanceM: 0, turnDeg: direction.angleDeg },
      );
    if (isDue && !direction.isAligned && feedback.announceGuidance(direction.text)) {
      announcedRef.current = direction;
    }
  });

  const announceAlignment = useEffectEvent(() => {
    announcedRef.current = direction;
    feedback.announceEvent(direction.text);
  });
  useEffect(() => {
    if (direction.isAligned) {
      announceAlignment();
    }
  }, [direction.isAligned]);
}

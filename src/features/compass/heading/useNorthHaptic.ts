import { useMemo } from 'react';

import { NorthCrossingDetector } from '../../../core/compass/NorthCrossingDetector';
import { selectHeadingDeg } from '../../../runtime/orientation/observeCompassState';
import { useIsScreenActive } from '../../../ui/hooks/screenActivity';
import { useLiveListener } from '../../../ui/hooks/useLiveValue';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useSettings } from '../../../ui/hooks/useSettings';

/** Plays a tick when the user turns the phone through north. */
export function useNorthHaptic(): void {
  const { feedback, heading } = useRuntime();
  const { northRef } = useSettings();
  const isScreenActive = useIsScreenActive();
  // A new detector for each visit, because a turn on another screen is not a crossing.
  const detector = useMemo(
    () => (isScreenActive ? new NorthCrossingDetector() : null),
    [isScreenActive],
  );
  useLiveListener(heading, (value) => {
    if (
      value?.source === 'compass' &&
      detector?.detectCrossing(selectHeadingDeg(value, northRef))
    ) {
      feedback.playHaptic('tick');
    }
  });
}

import { useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../ui/hooks/useLiveValue';
import { useRuntime } from '../../ui/hooks/useRuntime';
import { DestinationGuide } from './model/DestinationGuide';
import type { Guidance } from './model/Guidance';

export interface DisplayedGuidance extends Guidance {
  /** Follows every sensor batch, and is not wrapped. `turnDeg` is in whole degrees. */
  readonly animatedTurnDeg: SharedValue<number>;
}

/** Runs a `DestinationGuide` while the screen is active. Null during the first render. */
export function useGuidance(destinationId: string): DisplayedGuidance | null {
  const runtime = useRuntime();
  const guide = useMemo(
    () => new DestinationGuide(runtime, destinationId),
    [runtime, destinationId],
  );
  const [animatedTurnDeg, setAnimatedTurn] = useAnimatedAngle();
  useLiveListener(guide.guidance, (value) => {
    if (value !== null && value.turnDeg !== null) {
      setAnimatedTurn(value.turnDeg);
    }
  });
  const guidance = useLiveReading(
    guide.guidance,
    (value) => value && { ...value, turnDeg: value.turnDeg && Math.round(value.turnDeg) },
  );
  return guidance && { ...guidance, animatedTurnDeg };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from '../../ui/hooks/screenActivity';
import { useAnimatedAngle } from '../../ui/hooks/useAnimatedAngle';
import { useLiveListener, useLiveReading } from '../../ui/hooks/useLiveValue';
import type { DestinationGuide } from './model/DestinationGuide';
import type { Guidance } from './model/Guidance';
import { useGuidanceSession } from './useGuidanceSession';

export interface DisplayedGuidance extends Guidance {
  /** Follows every sensor batch, and is not wrapped. `turnDeg` is in whole degrees. */
  readonly animatedTurnDeg: SharedValue<number>;
}

/**
 * Makes `destinationId` the active guidance whenever the screen is active and the user has not
 * arrived. Calls `onStop` when that guidance is stopped, here or from the notification.
 */
export function useActiveGuide(destinationId: string, onStop: () => void): DestinationGuide {
  const session = useGuidanceSession();
  const guide = useMemo(() => session.getGuide(destinationId), [session, destinationId]);
  const isFocused = useIsFocused();
  const isScreenActive = useIsScreenActive();
  const hasArrived = useLiveReading(guide.guidance, (value) => value?.phase === 'arrived');
  useEffect(() => {
    if (isScreenActive && !hasArrived) {
      session.startGuidance(guide);
    }
  }, [guide, hasArrived, isScreenActive, session]);
  useEffect(
    () => (isFocused ? session.stops.subscribe(onStop) : undefined),
    [isFocused, onStop, session],
  );
  return guide;
}

/** Null while the destination is missing or has no position. */
export function useGuidance(guide: DestinationGuide): DisplayedGuidance | null {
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

import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { ScreenPoint } from '../../core/projection/screenGeometry';
import { createObservable } from '../../core/state/Observable';
import { useObservable } from '../hooks/useObservable';

export const DOUBLE_TAP_INTERVAL_MS = 500;
/** The largest offset between the two taps of a double tap, on each axis, in dp. */
const DOUBLE_TAP_SLOP = 32;

type PressHandler = (event: GestureResponderEvent) => void;

/** The window position of the last tap, or null once `DOUBLE_TAP_INTERVAL_MS` has elapsed. */
const RecentTapContext = createContext(createObservable<ScreenPoint | null>(null));

/** Null for a press by keyboard or screen reader, whose coordinates are absent or 0. */
function getTapPosition({ nativeEvent }: GestureResponderEvent): ScreenPoint | null {
  const { pageX, pageY } = nativeEvent;
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}

function isWithinSlop(first: ScreenPoint, second: ScreenPoint): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) <= DOUBLE_TAP_SLOP;
}

/** Wraps `onPress` so that the second tap of a double tap has no effect on any view. */
export function useGuardedPress(onPress: PressHandler | undefined): PressHandler {
  const recentTap = useContext(RecentTapContext);
  return (event) => {
    const position = getTapPosition(event);
    const recentPosition = recentTap.getValue();
    // During a slow render, the second tap arrives before `TapBlocker` is mounted.
    if (position && recentPosition && isWithinSlop(position, recentPosition)) {
      return;
    }
    recentTap.setValue(position);
    onPress?.(event);
  };
}

/**
 * An invisible square over the recent tap. It receives the second tap in place of whichever
 * button, field or map has appeared there. A native modal needs its own, as its last child.
 */
export function TapBlocker(): ReactElement | null {
  const position = useObservable(useContext(RecentTapContext));
  if (position === null) {
    return null;
  }
  const transform = [
    { translateX: position.x - DOUBLE_TAP_SLOP },
    { translateY: position.y - DOUBLE_TAP_SLOP },
  ];
  return (
    <View aria-hidden style={styles.layer}>
      <View collapsable={false} style={[styles.blocker, { transform }]} />
    </View>
  );
}

/** Makes a double tap on a `Touchable` among `children` count as one tap. It fills the window. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [recentTap] = useState(() => createObservable<ScreenPoint | null>(null));
  const position = useObservable(recentTap);

  // As an effect, the interval starts when the result of the tap has rendered.
  useEffect(() => {
    if (position === null) {
      return undefined;
    }
    const timer = setTimeout(() => recentTap.setValue(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [position, recentTap]);

  return (
    <RecentTapContext value={recentTap}>
      {children}
      <TapBlocker />
    </RecentTapContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    direction: 'ltr',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  blocker: { width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP },
});

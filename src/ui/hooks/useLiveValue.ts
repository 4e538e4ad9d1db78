import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import type { Observable } from '../../core/state/Observable';
import { useIsScreenActive } from './screenActivity';

// The hooks in this file subscribe only while the screen is active, so that sensors stop when the
// user leaves it.

const TEXT_UPDATE_INTERVAL_MS = 200;

function skipSubscription(): () => void {
  return () => undefined;
}

/** Renders on every change. For values that change at most a few times a second. */
export function useLiveValue<Value>(observable: Observable<Value>): Value {
  const isScreenActive = useIsScreenActive();
  return useSyncExternalStore(
    isScreenActive ? observable.subscribe : skipSubscription,
    observable.getValue,
  );
}

/** Calls `listener` with the current value and with each change, and causes no render. */
export function useLiveListener<Value>(
  observable: Observable<Value>,
  listener: (value: Value) => void,
): void {
  const isScreenActive = useIsScreenActive();
  const handleValue = useEffectEvent(listener);
  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const unsubscribe = observable.subscribe((value) => handleValue(value));
    handleValue(observable.getValue());
    return unsubscribe;
  }, [isScreenActive, observable]);
}

/**
 * For text that a sensor feeds. Renders at most five times a second, and only when the result of
 * `selectReading` changes, so that function returns plain JSON rounded as the screen shows it.
 */
export function useLiveReading<Value, Reading>(
  observable: Observable<Value>,
  selectReading: (value: Value) => Reading,
): Reading {
  const isScreenActive = useIsScreenActive();
  const [sampledValue, setSampledValue] = useState(observable.getValue);
  const reading = selectReading(sampledValue);

  const sampleValue = useEffectEvent(() => {
    const value = observable.getValue();
    if (JSON.stringify(selectReading(value)) !== JSON.stringify(reading)) {
      setSampledValue(value);
    }
  });

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    const releaseSource = observable.retainSource();
    const timer = setInterval(() => sampleValue(), TEXT_UPDATE_INTERVAL_MS);
    sampleValue();
    return () => {
      clearInterval(timer);
      releaseSource();
    };
  }, [isScreenActive, observable]);

  return reading;
}

import { useMemo } from 'react';

import { mapObservable } from '../../core/state/Observable';
import { useLiveValue } from '../../ui/hooks/useLiveValue';
import { useLocalization } from '../../ui/hooks/useLocalization';
import { useObservable } from '../../ui/hooks/useObservable';
import { useRuntime } from '../../ui/hooks/useRuntime';
import {
  formatObserverName,
  type Observer,
  type ObserverPriority,
  selectObserver,
} from './model/Observer';

/**
 * Runs the location receiver while the screen is active. The result keeps its identity from fix to
 * fix, so it can be a dependency of a long calculation. Null when no place is known.
 */
export function useObserver(priority: ObserverPriority = 'chosenPlace'): Observer | null {
  const { position, services, store } = useRuntime();
  const hasCurrentFix = useLiveValue(
    useMemo(() => mapObservable(position.state, ({ status }) => status === 'active'), [position]),
  );
  const chosenPlace = useObservable(store.skyPlace);
  const knownPosition = useObservable(store.lastKnownPosition);
  const deviceTimeZone = services.deviceLocale.getTimeZone();
  return useMemo(
    () => selectObserver({ priority, chosenPlace, knownPosition, hasCurrentFix, deviceTimeZone }),
    [priority, chosenPlace, knownPosition, hasCurrentFix, deviceTimeZone],
  );
}

/** The name of a chosen or last known place. It is empty for a current fix, which needs no search. */
export function useObserverName(observer: Observer): string {
  const localization = useLocalization();
  return useMemo(
    () => (observer.source === 'current' ? '' : formatObserverName(observer, localization)),
    [observer, localization],
  );
}

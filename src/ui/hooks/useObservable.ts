import { useSyncExternalStore } from 'react';

import type { Observable } from '../../core/state/Observable';

/** Stays subscribed while mounted. For a value that a sensor feeds, see `useLiveValue`. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

import {
  createObservable,
  type MutableObservable,
  type Observable,
} from '../core/state/Observable';
import type { Connectivity, NetworkState } from '../services/network/Connectivity';
import type { AppLifecycle } from '../services/system/lifecycle';

export function observeForeground(appLifecycle: AppLifecycle): Observable<boolean> {
  const isForeground = createObservable(appLifecycle.isForeground());
  appLifecycle.subscribeToForeground(isForeground.setValue);
  return isForeground;
}

/** Null until the system has reported a state. */
export function observeNetwork(connectivity: Connectivity): Observable<NetworkState | null> {
  const network: MutableObservable<NetworkState | null> = createObservable<NetworkState | null>(
    null,
    () => connectivity.subscribeToState(network.setValue),
  );
  return network;
}

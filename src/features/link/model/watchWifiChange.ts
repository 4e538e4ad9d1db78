import type { WifiState } from '../../../services/link/localNetwork';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import type { LinkServices } from './LinkDependencies';

/** After Wi-Fi is turned on, the phone has 5 s to connect to a saved network. */
const ASSOCIATION_TICK_COUNT = 5;

/** Calls `listener` once, when the phone has Wi-Fi on or an address that `previousState` lacked. */
export function watchWifiChange(
  { ticker, wifi }: Pick<LinkServices, 'ticker' | 'wifi'>,
  previousState: WifiState,
  listener: () => void,
): Unsubscribe {
  const previousAddresses = previousState.addresses.map(({ address }) => address);
  let enabledTickCount = 0;
  let isWatching = true;

  function stopWatching(): void {
    isWatching = false;
    stopTicks();
  }

  function handleState({ isEnabled, addresses }: WifiState): void {
    enabledTickCount = isEnabled && !previousState.isEnabled ? enabledTickCount + 1 : 0;
    const hasNewAddress = addresses.some(({ address }) => !previousAddresses.includes(address));
    if (isWatching && (hasNewAddress || enabledTickCount >= ASSOCIATION_TICK_COUNT)) {
      stopWatching();
      listener();
    }
  }

  const stopTicks = ticker.subscribeToTicks(
    () => void wifi.readState().then(handleState).catch(console.error),
  );
  return stopWatching;
}

import { type ReactElement, useCallback, useSyncExternalStore } from 'react';

import { combineSubscriptions } from '../../src/core/state/EventStream';
import type { Observable } from '../../src/core/state/Observable';
import { MS_PER_MINUTE } from '../../src/core/units/time';
import type { Settings } from '../../src/store/settings';
import type { Simulator } from '../simulator/Simulator';
import { formatClockTime } from './formatClockTime';
import { Icon, type IconName } from './Icon';

interface SystemBarsProps {
  readonly simulator: Simulator;
  readonly settings: Observable<Settings>;
}

function getNetworkIcon(simulator: Simulator): IconName {
  if (simulator.getState().isAirplaneMode) {
    return 'airplane';
  }
  const { isOnline, isWifiConnected } = simulator.getNetworkState();
  if (isWifiConnected) {
    return 'wifi';
  }
  return isOnline ? 'signal-cellular-3' : 'signal-cellular-outline';
}

/** What the operating system draws over the app. */
export function SystemBars({ simulator, settings }: SystemBarsProps): ReactElement {
  // Not a timer, so that every frequent timer in the phone's page is the app's.
  const subscribeToSimulator = useCallback(
    (listener: () => void) =>
      combineSubscriptions(
        simulator.subscribeToState((state) => state, listener),
        simulator.subscribeToTicks(listener),
      ),
    [simulator],
  );
  const { theme } = useSyncExternalStore(settings.subscribe, settings.getValue);
  const { isForeground, timeZone } = useSyncExternalStore(subscribeToSimulator, () =>
    simulator.getState(),
  );
  const minuteStartMs = useSyncExternalStore(
    subscribeToSimulator,
    () => Math.floor(simulator.getUnixTimeMs() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
  const time = formatClockTime(minuteStartMs, timeZone).slice(0, 'HH:MM'.length);
  return (
    <>
      {!isForeground && <div className="background-cover">The app is in the background</div>}
      <div className="system-bars" data-theme={theme} aria-hidden>
        {/* CSS draws the time, so that a test's text locator cannot match it. */}
        <div className="status-bar" data-time={time}>
          <Icon name={getNetworkIcon(simulator)} size={16} />
          <Icon name="battery-80" size={16} />
        </div>
        <div className="home-bar" />
      </div>
    </>
  );
}

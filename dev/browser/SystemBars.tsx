import { type ReactElement, useSyncExternalStore } from 'react';

import type { Observable } from '../../src/core/state/Observable';
import type { Settings } from '../../src/store/settings';
import type { Simulator } from '../simulator/Simulator';
import { formatClockTime } from './formatClockTime';
import { Icon, type IconName } from './Icon';
import { useSimulatorUpdates } from './useSimulatorUpdates';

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
  useSimulatorUpdates(simulator);
  const { theme } = useSyncExternalStore(settings.subscribe, settings.getValue);
  const { isForeground, timeZone } = simulator.getState();
  const time = formatClockTime(simulator.getUnixTimeMs(), timeZone).slice(0, 'HH:MM'.length);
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

import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Field } from '../controls/Field';
import { Segments } from '../controls/Segments';
import { StateSwitch } from '../controls/StateSwitch';
import { OtherAppsCards } from './OtherAppsCards';

export function DeviceSection({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  const notification = simulator.ongoingNotification;

  function restartWithState(changes: Partial<typeof state>): void {
    simulator.setState(changes);
    simulator.host.restartApp();
  }

  return (
    <>
      <Card title="Network">
        <StateSwitch simulator={simulator} stateKey="isAirplaneMode" label="Airplane mode" />
        <StateSwitch simulator={simulator} stateKey="isWifiEnabled" label="Wi-Fi" />
        <StateSwitch
          simulator={simulator}
          stateKey="hasWifiNetwork"
          label="Known network in range"
        />
        <StateSwitch simulator={simulator} stateKey="hasInternet" label="Internet" />
        <Segments
          label="Fake geocoder"
          value={state.geocoderOutcome}
          options={[
            { value: 'success', label: 'OK' },
            { value: 'timeout', label: 'Timeout' },
            { value: 'rate_limited', label: '429' },
          ]}
          onChange={(geocoderOutcome) => simulator.setState({ geocoderOutcome })}
        />
      </Card>
      <Card title="Sensors (restarts the app)">
        <StateSwitch simulator={simulator} stateKey="hasGyroscope" label="Gyroscope" restartsApp />
        <StateSwitch
          simulator={simulator}
          stateKey="hasMagnetometer"
          label="Magnetometer"
          restartsApp
        />
      </Card>
      <Card title="System">
        <Segments
          label="Text size"
          value={state.fontScale}
          options={[
            { value: 1, label: '100%' },
            { value: 2, label: '200%' },
          ]}
          onChange={(fontScale) => restartWithState({ fontScale })}
        />
        <Segments
          label="Theme"
          value={state.systemTheme}
          options={[
            { value: 'browser', label: 'Browser' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
          onChange={(systemTheme) => restartWithState({ systemTheme })}
        />
        <StateSwitch simulator={simulator} stateKey="isForeground" label="App in the foreground" />
        <StateSwitch simulator={simulator} stateKey="isBatterySaverOn" label="Battery Saver" />
        <StateSwitch
          simulator={simulator}
          stateKey="isBackgroundRestricted"
          label="Background use restricted"
        />
        <StateSwitch simulator={simulator} stateKey="isScreenReaderRunning" label="Screen reader" />
        <StateSwitch simulator={simulator} stateKey="hasOfflineVoices" label="Offline voices" />
        <Field
          label="Clipboard"
          value={state.clipboardText}
          onCommit={(clipboardText) => simulator.setState({ clipboardText })}
        />
      </Card>
      <OtherAppsCards simulator={simulator} />
      {notification && (
        <Card title="Ongoing notification">
          <p className="hint">
            {notification.title}: {notification.text}
          </p>
          {notification.actionLabel && (
            <Button label={notification.actionLabel} onClick={() => notification.pressButton()} />
          )}
        </Card>
      )}
      <Card title="Storage faults">
        <StateSwitch simulator={simulator} stateKey="isDiskFull" label="Disk full" />
        <StateSwitch
          simulator={simulator}
          stateKey="isDatabaseUnreadable"
          label="Database unreadable"
        />
      </Card>
    </>
  );
}

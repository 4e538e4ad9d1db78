import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import { Card } from '../controls/Card';
import { Segments } from '../controls/Segments';
import { Select } from '../controls/Select';
import { StateSwitch } from '../controls/StateSwitch';

export function WatchSection({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  return (
    <>
      <Card title="Watch">
        <Segments
          label="Platform"
          value={state.watchPlatform}
          options={[
            { value: 'wearOs', label: 'Wear OS' },
            { value: 'watchOs', label: 'watchOS' },
          ]}
          onChange={(watchPlatform) => {
            simulator.setState({ watchPlatform });
            simulator.host.restartApp();
          }}
        />
        <Select
          label="Pairing"
          value={state.watchConnection}
          options={[
            { value: 'noWatch', label: 'No watch' },
            { value: 'notInstalled', label: 'App not installed' },
            { value: 'outOfRange', label: 'Out of range' },
            { value: 'connected', label: 'Connected' },
          ]}
          onChange={(watchConnection) => simulator.setState({ watchConnection })}
        />
        <Segments
          label="Compass"
          value={state.watchCompass}
          options={[
            { value: 'reliable', label: 'Good' },
            { value: 'unreliable', label: 'Poor' },
            { value: 'none', label: 'None' },
          ]}
          onChange={(watchCompass) => simulator.setState({ watchCompass })}
        />
      </Card>
      <Card title="Faults">
        <StateSwitch
          simulator={simulator}
          stateKey="dropsWatchMessages"
          label="Messages are lost"
        />
        <StateSwitch
          simulator={simulator}
          stateKey="hasOtherWatchVersion"
          label="Other protocol version"
        />
      </Card>
    </>
  );
}

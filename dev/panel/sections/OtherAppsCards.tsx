import type { ReactElement } from 'react';

import type { Simulator } from '../../simulator/Simulator';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Field } from '../controls/Field';
import { FileButton } from '../controls/FileButton';
import { Segments } from '../controls/Segments';
import { StateSwitch } from '../controls/StateSwitch';

export function OtherAppsCards({ simulator }: { readonly simulator: Simulator }): ReactElement {
  const { otherApps } = simulator;
  const state = simulator.getState();
  return (
    <>
      <Card title="Other apps">
        <Field
          label="Open a geo: link"
          value={state.incomingLink ?? ''}
          onCommit={(incomingLink) => simulator.setState({ incomingLink })}
        />
        <Field label="Share text" value="" onCommit={(text) => otherApps.sendText(text)} />
        <FileButton label="Open a file or photo" onFiles={([file]) => otherApps.sendFile(file)} />
        <Segments
          label="Share sheet"
          value={state.shareOutcome}
          options={[
            { value: 'sent', label: 'Sent' },
            { value: 'cancelled', label: 'Cancelled' },
            { value: 'unknown', label: 'Unknown' },
          ]}
          onChange={(shareOutcome) => simulator.setState({ shareOutcome })}
        />
        <StateSwitch
          simulator={simulator}
          stateKey="cancelsSaving"
          label="Cancel the save dialog"
        />
      </Card>
      <Card title="App icon">
        <div className="buttons">
          {otherApps.quickActions.map(({ id, title }) => (
            <Button key={id} label={title} onClick={() => otherApps.pressQuickAction(id)} />
          ))}
        </div>
      </Card>
    </>
  );
}

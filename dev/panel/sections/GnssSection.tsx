import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PASSWORD,
  SIMULATED_CASTER_PLAIN_PORT,
  SIMULATED_RECEIVER,
} from '../../simulator/gnss/simulatedServers';
import { CASTER_MODES } from '../../simulator/state/gnssState';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { FileButton } from '../controls/FileButton';
import { Select } from '../controls/Select';
import { StateSwitch } from '../controls/StateSwitch';
import { formatIdentifier } from '../formatIdentifier';

function ChipsetCard({ simulator }: PreviewHandle): ReactElement {
  return (
    <Card title="Chipset">
      <Select
        label="Raw measurements"
        value={simulator.getState().rawGnssSupport}
        options={[
          { value: 'supported', label: 'Supported' },
          { value: 'unsupported', label: 'Unsupported' },
          { value: 'undeclared', label: 'Unsupported, Android 11' },
        ]}
        onChange={(rawGnssSupport) => {
          simulator.setState({ rawGnssSupport });
          simulator.host.restartApp();
        }}
      />
      <StateSwitch simulator={simulator} stateKey="hasDualFrequency" label="Dual frequency" />
      <StateSwitch simulator={simulator} stateKey="hasCarrierPhase" label="Carrier phase" />
      <StateSwitch
        simulator={simulator}
        stateKey="hasNavigationMessages"
        label="Navigation messages"
      />
    </Card>
  );
}

function CasterCard({ simulator, runtime }: PreviewHandle): ReactElement {
  const { host, port, user } = SIMULATED_CASTER;
  return (
    <Card title="Caster">
      <p>
        {host}, port {port} with TLS or {SIMULATED_CASTER_PLAIN_PORT} without. User {user}, password{' '}
        {SIMULATED_CASTER_PASSWORD}.
      </p>
      <Select
        label="Status"
        value={simulator.getState().casterMode}
        options={CASTER_MODES.map((value) => ({ value, label: formatIdentifier(value) }))}
        onChange={(casterMode) => simulator.setState({ casterMode })}
      />
      <div className="buttons">
        <Button
          label="Enter it in the app"
          onClick={() =>
            void runtime.gnss.saveCorrectionSource(SIMULATED_CASTER, SIMULATED_CASTER_PASSWORD)
          }
        />
      </div>
    </Card>
  );
}

function ReplayCard({ simulator }: PreviewHandle): ReactElement {
  const { gnssReplay } = simulator;
  const progress = gnssReplay.getProgress();
  return (
    <Card title="GnssLogger replay">
      <p>It plays while Precise position is on. A position needs the log’s Nav rows.</p>
      {progress !== null && <progress aria-label="GnssLogger replay" value={progress} />}
      <div className="buttons">
        <FileButton
          label="Choose a GnssLogger log"
          acceptedTypes=".txt,.gz"
          onFiles={([file]) => gnssReplay.startPlayback(file)}
        />
        <Button
          label="Stop"
          isDisabled={progress === null}
          onClick={() => gnssReplay.stopPlayback()}
        />
      </div>
    </Card>
  );
}

export function GnssSection(preview: PreviewHandle): ReactElement {
  return (
    <>
      <ChipsetCard {...preview} />
      <CasterCard {...preview} />
      <Card title="External receiver">
        <p>
          {SIMULATED_RECEIVER.host}, port {SIMULATED_RECEIVER.port}, on Wi-Fi.
        </p>
        <StateSwitch simulator={preview.simulator} stateKey="isExternalReceiverOn" label="Power" />
      </Card>
      <ReplayCard {...preview} />
    </>
  );
}

import { type ReactElement, useState } from 'react';

import { computeDestination } from '../../../src/core/geodesy/bearing';
import type { PreviewHandle } from '../../browser/PreviewHandle';
import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PASSWORD,
  SIMULATED_CASTER_PLAIN_PORT,
  SIMULATED_RECEIVER,
  SIMULATED_RECEIVER_NMEA_PORT,
} from '../../simulator/gnss/simulatedServers';
import {
  CASTER_MODES,
  EPHEMERIS_DOWNLOAD_OUTCOMES,
  NMEA_OUTPUT_MODES,
} from '../../simulator/state/gnssState';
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
      <Select
        label="Orbit download"
        value={simulator.getState().ephemerisDownloadOutcome}
        options={EPHEMERIS_DOWNLOAD_OUTCOMES.map((value) => ({
          value,
          label: formatIdentifier(value),
        }))}
        onChange={(ephemerisDownloadOutcome) => simulator.setState({ ephemerisDownloadOutcome })}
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

function ReceiverCard({ simulator }: PreviewHandle): ReactElement {
  return (
    <Card title="External receiver">
      <p>
        NMEA over Bluetooth. On Wi-Fi, {SIMULATED_RECEIVER.host} sends RTCM 3 on port{' '}
        {SIMULATED_RECEIVER.port} and NMEA on {SIMULATED_RECEIVER_NMEA_PORT}. It needs the caster
        for a fixed position.
      </p>
      <StateSwitch simulator={simulator} stateKey="isExternalReceiverOn" label="Power" />
      <StateSwitch simulator={simulator} stateKey="isBluetoothOn" label="Phone’s Bluetooth" />
      <Select
        label="NMEA output"
        value={simulator.getState().nmeaOutputMode}
        options={NMEA_OUTPUT_MODES.map((value) => ({ value, label: formatIdentifier(value) }))}
        onChange={(nmeaOutputMode) => simulator.setState({ nmeaOutputMode })}
      />
    </Card>
  );
}

/** Clockwise from the phone's heading. */
const POLE_MOVE_ANGLES_DEG = { Forward: 0, Back: 180, Left: 270, Right: 90 };
const POLE_MOVE_DISTANCES_M = [10, 1, 0.2, 0.03];

function PoleCard({ simulator }: PreviewHandle): ReactElement {
  const [distanceText, setDistanceText] = useState(String(POLE_MOVE_DISTANCES_M[0]));

  function movePole(angleDeg: number): void {
    const { position, trueHeadingDeg } = simulator.getState();
    simulator.setState({
      position: computeDestination(position, trueHeadingDeg + angleDeg, Number(distanceText)),
    });
  }

  return (
    <Card title="Survey pole">
      <Select
        label="Move by"
        value={distanceText}
        options={POLE_MOVE_DISTANCES_M.map((distanceM) => ({
          value: String(distanceM),
          label: `${distanceM} m`,
        }))}
        onChange={setDistanceText}
      />
      <div className="buttons">
        {Object.entries(POLE_MOVE_ANGLES_DEG).map(([label, angleDeg]) => (
          <Button key={label} label={label} onClick={() => movePole(angleDeg)} />
        ))}
      </div>
    </Card>
  );
}

export function GnssSection(preview: PreviewHandle): ReactElement {
  return (
    <>
      <ChipsetCard {...preview} />
      <CasterCard {...preview} />
      <ReceiverCard {...preview} />
      <PoleCard {...preview} />
      <ReplayCard {...preview} />
    </>
  );
}

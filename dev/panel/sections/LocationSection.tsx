import type { ReactElement } from 'react';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/core/units/time';
import type { PreviewHandle } from '../../browser/PreviewHandle';
import { DEFAULT_LOCATION_STATE } from '../../simulator/state/locationState';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Field } from '../controls/Field';
import { Segments } from '../controls/Segments';
import { Select } from '../controls/Select';
import { Slider } from '../controls/Slider';
import { StateSwitch } from '../controls/StateSwitch';

const SITES = {
  Paris: { position: DEFAULT_LOCATION_STATE.position, altitudeM: 35, timeZone: 'Europe/Paris' },
  Luxor: { position: { lat: 25.6872, lon: 32.6396 }, altitudeM: 80, timeZone: 'Africa/Cairo' },
  'New York': {
    position: { lat: 40.758, lon: -73.9855 },
    altitudeM: 15,
    timeZone: 'America/New_York',
  },
  Tromsø: { position: { lat: 69.6492, lon: 18.9553 }, altitudeM: 10, timeZone: 'Europe/Oslo' },
};

const TIME_ZONE_OPTIONS = [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].map(
  (name) => ({ value: name, label: name }),
);

function PositionCard({ simulator }: PreviewHandle): ReactElement {
  const { position, altitudeM } = simulator.getState();
  return (
    <Card title="Position">
      <Field
        label="Latitude"
        type="number"
        min={-90}
        max={90}
        value={position.lat.toFixed(6)}
        onCommit={(text) => simulator.setState({ position: { ...position, lat: Number(text) } })}
      />
      <Field
        label="Longitude"
        type="number"
        min={-180}
        max={180}
        value={position.lon.toFixed(6)}
        onCommit={(text) => simulator.setState({ position: { ...position, lon: Number(text) } })}
      />
      <Field
        label="Altitude (m)"
        type="number"
        min={-1000}
        max={20_000}
        value={altitudeM.toFixed(1)}
        onCommit={(text) => simulator.setState({ altitudeM: Number(text) })}
      />
      <div className="buttons">
        {Object.entries(SITES).map(([name, site]) => (
          <Button key={name} label={name} onClick={() => simulator.setState(site)} />
        ))}
      </div>
    </Card>
  );
}

function ReceptionCard({ simulator }: PreviewHandle): ReactElement {
  return (
    <Card title="Reception">
      <StateSwitch simulator={simulator} stateKey="isLocationEnabled" label="Location switch" />
      <StateSwitch simulator={simulator} stateKey="hasSatelliteSignal" label="Satellite signal" />
      <Slider
        label="Accuracy"
        unit=" m"
        minimum={1}
        maximum={100}
        value={simulator.getState().fixAccuracyM}
        onChange={(fixAccuracyM) => simulator.setState({ fixAccuracyM })}
      />
    </Card>
  );
}

function FixErrorCard({ simulator }: PreviewHandle): ReactElement {
  const { hasRealisticSensors, networkFixAccuracyM } = simulator.getState();
  return (
    <Card title="Fix errors">
      <StateSwitch simulator={simulator} stateKey="hasRealisticSensors" label="Realistic sensors" />
      {hasRealisticSensors && (
        <>
          <StateSwitch simulator={simulator} stateKey="hasMultipath" label="Multipath jumps" />
          <Segments
            label="Network fixes"
            value={networkFixAccuracyM}
            options={[
              { value: null, label: 'None' },
              { value: 30, label: 'Wi-Fi' },
              { value: 500, label: 'Cell' },
            ]}
            onChange={(accuracyM) => simulator.setState({ networkFixAccuracyM: accuracyM })}
          />
        </>
      )}
    </Card>
  );
}

function TimeCard({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  const utcText = new Date(simulator.getUnixTimeMs())
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:MM'.length);
  return (
    <Card title="Time">
      <Field
        label="UTC"
        type="datetime-local"
        min="1970-01-01T00:00"
        max="2099-12-31T23:59"
        value={utcText}
        onCommit={(text) => simulator.setUnixTime(Date.parse(`${text}Z`))}
      />
      <Select
        label="Time zone"
        value={state.timeZone}
        options={TIME_ZONE_OPTIONS}
        onChange={(timeZone) => simulator.setState({ timeZone })}
      />
      <Segments
        label="Speed"
        value={state.timeScale}
        options={[
          { value: 0, label: 'Paused' },
          { value: 1, label: '1×' },
          { value: 10, label: '10×' },
        ]}
        onChange={(timeScale) => simulator.setState({ timeScale })}
      />
      <div className="buttons">
        <Button label="+1 min" onClick={() => simulator.advanceTime(MS_PER_MINUTE)} />
        <Button label="+1 h" onClick={() => simulator.skipTime(MS_PER_HOUR)} />
        <Button label="+1 day" onClick={() => simulator.skipTime(MS_PER_DAY)} />
        <Button label="Now" onClick={() => simulator.setUnixTime(Date.now())} />
      </div>
    </Card>
  );
}

export function LocationSection(preview: PreviewHandle): ReactElement {
  return (
    <>
      <PositionCard {...preview} />
      <ReceptionCard {...preview} />
      <FixErrorCard {...preview} />
      <TimeCard {...preview} />
    </>
  );
}

import type { ReactElement } from 'react';

import { CM_PER_METRE } from '../../../src/core/units/length';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { PreviewHandle } from '../../browser/PreviewHandle';
import { CARRY_MODES } from '../../simulator/state/motionState';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { FileButton } from '../controls/FileButton';
import { Segments } from '../controls/Segments';
import { Select } from '../controls/Select';
import { Slider } from '../controls/Slider';
import { StateSwitch } from '../controls/StateSwitch';
import { HeadingDial } from './HeadingDial';

const STEP_COUNT = 20;
const FLOOR_HEIGHT_M = 3;

const CARRY_MODE_OPTIONS = CARRY_MODES.map((value) => ({ value, label: value.replace('_', ' ') }));

function AttitudeCard({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  const setHeading = (trueHeadingDeg: number): void => simulator.setState({ trueHeadingDeg });
  return (
    <Card title="Turn and tilt">
      <HeadingDial attitude={state} onChange={setHeading} />
      <Slider
        label="Heading"
        unit="°"
        minimum={0}
        maximum={359}
        value={state.trueHeadingDeg}
        onChange={setHeading}
      />
      <Slider
        label="Pitch"
        unit="°"
        minimum={-90}
        maximum={180}
        value={state.pitchDeg}
        onChange={(pitchDeg) => simulator.setState({ pitchDeg })}
      />
      <Slider
        label="Roll"
        unit="°"
        minimum={-90}
        maximum={90}
        value={state.rollDeg}
        onChange={(rollDeg) => simulator.setState({ rollDeg })}
      />
      <div className="buttons">
        <Button label="Flat" onClick={() => simulator.setState({ pitchDeg: 0, rollDeg: 0 })} />
        <Button label="Upright" onClick={() => simulator.setState({ pitchDeg: 90, rollDeg: 0 })} />
        <Button
          label="At the sky"
          onClick={() => simulator.setState({ pitchDeg: 125, rollDeg: 0 })}
        />
      </div>
    </Card>
  );
}

function TravelCard({ simulator }: PreviewHandle): ReactElement {
  const { elevator, gait } = simulator.motion;
  return (
    <Card title="Travel along the heading">
      <Segments
        label="Mode"
        value={simulator.getState().travelMode}
        options={[
          { value: 'still', label: 'Still' },
          { value: 'walking', label: 'Walk' },
          { value: 'driving', label: 'Drive' },
        ]}
        onChange={(travelMode) => simulator.setState({ travelMode })}
      />
      <div className="buttons">
        <Button
          label={`${STEP_COUNT} steps`}
          isDisabled={gait.hasQueuedSteps()}
          onClick={() => gait.queueSteps(STEP_COUNT)}
        />
        <Button
          label="Floor up"
          isDisabled={elevator.isMoving()}
          onClick={() => elevator.startRide(FLOOR_HEIGHT_M)}
        />
        <Button
          label="Floor down"
          isDisabled={elevator.isMoving()}
          onClick={() => elevator.startRide(-FLOOR_HEIGHT_M)}
        />
      </div>
    </Card>
  );
}

function MagnetometerCard({ simulator }: PreviewHandle): ReactElement {
  const { figureEight } = simulator.motion;
  return (
    <Card title="Magnetic field">
      <StateSwitch simulator={simulator} stateKey="hasMagneticDisturbance" label="Disturbance" />
      <Button
        icon="infinity"
        label="Wave a figure-eight"
        isDisabled={figureEight.isMoving()}
        onClick={() => figureEight.startWave()}
      />
    </Card>
  );
}

function RealismCard({ simulator }: PreviewHandle): ReactElement {
  const state = simulator.getState();
  return (
    <Card title="Sensors and gait">
      <StateSwitch simulator={simulator} stateKey="hasRealisticSensors" label="Realistic sensors" />
      <Select
        label="Phone"
        value={state.carryMode}
        options={CARRY_MODE_OPTIONS}
        onChange={(carryMode) => simulator.setState({ carryMode })}
      />
      <Segments<0 | 1>
        label="Recorded gait"
        value={state.gaitProfileIndex}
        options={[
          { value: 0, label: 'First' },
          { value: 1, label: 'Second' },
        ]}
        onChange={(gaitProfileIndex) => simulator.setState({ gaitProfileIndex })}
      />
      <Slider
        label="Step length"
        unit=" cm"
        minimum={50}
        maximum={95}
        value={state.stepLengthM * CM_PER_METRE}
        onChange={(lengthCm) => simulator.setState({ stepLengthM: lengthCm / CM_PER_METRE })}
      />
      <Slider
        label="Step time"
        unit=" ms"
        minimum={440}
        maximum={760}
        value={state.stepDurationMs}
        onChange={(stepDurationMs) => simulator.setState({ stepDurationMs })}
      />
    </Card>
  );
}

function formatSeconds(durationMs: number): string {
  return `${Math.round(durationMs / MS_PER_SECOND)} s`;
}

function ReplayCard({ simulator }: PreviewHandle): ReactElement {
  const progress = simulator.replay.getProgress();
  return (
    <Card title="Recording">
      {progress === null ? (
        <>
          <p className="hint">
            A .csv or .csv.gz log. Select its .truth.json too, to set the site.
          </p>
          <FileButton
            label="Replay a sensor log"
            acceptedTypes=".csv,.gz,.json"
            allowsMultiple
            onFiles={(files) => simulator.startReplay(files)}
          />
        </>
      ) : (
        <>
          <p className="hint">
            {progress.name}
            <br />
            {formatSeconds(progress.elapsedMs)} of {formatSeconds(progress.durationMs)}
          </p>
          <progress aria-label="Replay" value={progress.elapsedMs} max={progress.durationMs} />
          <Button icon="stop" label="Stop replay" onClick={() => simulator.replay.stopPlayback()} />
        </>
      )}
    </Card>
  );
}

export function MotionSection(preview: PreviewHandle): ReactElement {
  return (
    <>
      <AttitudeCard {...preview} />
      <TravelCard {...preview} />
      <MagnetometerCard {...preview} />
      <RealismCard {...preview} />
      <ReplayCard {...preview} />
    </>
  );
}

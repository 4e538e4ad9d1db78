import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Segments } from '../controls/Segments';
import { Slider } from '../controls/Slider';
import { StateSwitch } from '../controls/StateSwitch';

const LEG_STEP_COUNT = 20;
const FLOOR_HEIGHT_M = 3;
const TWO_FLOORS_M = 2 * FLOOR_HEIGHT_M;
const ELEVATOR_DOOR_DURATION_MS = 3000;

const LEGS = [
  { label: 'North', icon: 'arrow-up', trueHeadingDeg: 0 },
  { label: 'East', icon: 'arrow-right', trueHeadingDeg: 90 },
  { label: 'South', icon: 'arrow-down', trueHeadingDeg: 180 },
  { label: 'West', icon: 'arrow-left', trueHeadingDeg: 270 },
] as const;

export function TrackSection({ simulator }: PreviewHandle): ReactElement {
  function walkLeg(trueHeadingDeg: number): void {
    simulator.rotatePhone({ trueHeadingDeg });
    simulator.walkSteps(LEG_STEP_COUNT);
  }

  function rideElevator(heightChangeM: number): void {
    simulator.rideElevator(heightChangeM);
    simulator.advanceTime(ELEVATOR_DOOR_DURATION_MS);
  }

  return (
    <>
      <Card title={`Walk ${LEG_STEP_COUNT} steps or change floors at once`}>
        <div className="buttons">
          {LEGS.map(({ label, icon, trueHeadingDeg }) => (
            <Button key={label} label={label} icon={icon} onClick={() => walkLeg(trueHeadingDeg)} />
          ))}
        </div>
        <div className="buttons">
          <Button label="2 floors up" onClick={() => rideElevator(TWO_FLOORS_M)} />
          <Button label="2 floors down" onClick={() => rideElevator(-TWO_FLOORS_M)} />
        </div>
        <div className="buttons">
          <Button label="Stairs up" onClick={() => simulator.climbStairs(FLOOR_HEIGHT_M)} />
          <Button label="Stairs down" onClick={() => simulator.climbStairs(-FLOOR_HEIGHT_M)} />
        </div>
        <div className="buttons">
          <Button label="Escalator up" onClick={() => simulator.rideEscalator(FLOOR_HEIGHT_M)} />
          <Button label="Escalator down" onClick={() => simulator.rideEscalator(-FLOOR_HEIGHT_M)} />
        </div>
        <Slider
          label="Ramp"
          value={100 * simulator.getState().groundSlope}
          minimum={-20}
          maximum={20}
          unit="%"
          onChange={(slopePercent) => simulator.setState({ groundSlope: slopePercent / 100 })}
        />
        <StateSwitch simulator={simulator} stateKey="hasSatelliteSignal" label="Satellite signal" />
      </Card>
      <Card title="Barometer and background">
        <Slider
          label="Weather"
          value={simulator.getState().pressureDriftHpaPerHour}
          minimum={-3}
          maximum={3}
          unit=" hPa/h"
          onChange={(pressureDriftHpaPerHour) => simulator.setState({ pressureDriftHpaPerHour })}
        />
        <Segments
          label="Fan"
          value={simulator.getState().pressureOffsetHpa}
          options={[
            { value: 0, label: 'Off' },
            { value: 0.3, label: '0.3 hPa' },
            { value: 0.5, label: '0.5 hPa' },
          ]}
          onChange={(pressureOffsetHpa) => simulator.setState({ pressureOffsetHpa })}
        />
        {simulator.getState().hasRealisticSensors && (
          <StateSwitch
            simulator={simulator}
            stateKey="hasVentilationSteps"
            label="Random ventilation steps"
          />
        )}
        <StateSwitch
          simulator={simulator}
          stateKey="hasBarometer"
          label="Barometer (restarts the app)"
          restartsApp
        />
        <StateSwitch
          simulator={simulator}
          stateKey="usesIosPermissionRules"
          label="iOS permission rules (restarts the app)"
          restartsApp
        />
      </Card>
    </>
  );
}

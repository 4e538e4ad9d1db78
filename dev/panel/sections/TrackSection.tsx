import type { ReactElement } from 'react';

import type { PreviewHandle } from '../../browser/PreviewHandle';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Slider } from '../controls/Slider';
import { StateSwitch } from '../controls/StateSwitch';

const LEG_STEP_COUNT = 20;
const TWO_FLOORS_M = 6;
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
      <Card title={`Walk ${LEG_STEP_COUNT} steps or ride an elevator at once`}>
        <div className="buttons">
          {LEGS.map(({ label, icon, trueHeadingDeg }) => (
            <Button key={label} label={label} icon={icon} onClick={() => walkLeg(trueHeadingDeg)} />
          ))}
        </div>
        <div className="buttons">
          <Button label="2 floors up" onClick={() => rideElevator(TWO_FLOORS_M)} />
          <Button label="2 floors down" onClick={() => rideElevator(-TWO_FLOORS_M)} />
        </div>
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

import type { ReactElement } from 'react';

import type { Simulator } from '../../simulator/Simulator';
import type { SimulatorState } from '../../simulator/SimulatorState';

type BooleanStateKey = {
  [Key in keyof SimulatorState]: SimulatorState[Key] extends boolean ? Key : never;
}[keyof SimulatorState];

interface StateSwitchProps {
  readonly simulator: Simulator;
  readonly stateKey: BooleanStateKey;
  readonly label: string;
  /** For hardware that the app detects only at startup. */
  readonly restartsApp?: boolean;
}

export function StateSwitch({
  simulator,
  stateKey,
  label,
  restartsApp,
}: StateSwitchProps): ReactElement {
  function setValue(value: boolean): void {
    simulator.setState({ [stateKey]: value });
    if (restartsApp) {
      simulator.host.restartApp();
    }
  }

  return (
    <label className="row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={simulator.getState()[stateKey]}
        onChange={(event) => setValue(event.target.checked)}
      />
    </label>
  );
}

import { createFakeServices } from '../../dev/createFakeServices';
import { Simulator } from '../../dev/simulator/Simulator';
import type { SimulatorState } from '../../dev/simulator/SimulatorState';
import { createRuntime } from '../../src/app/createRuntime';

/** Lets pending promises settle, such as a permission check or a database write. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Launches the app's runtime on `simulator`, with no screen. A second call is an app restart. */
export async function launchRuntime(simulator: Simulator) {
  const runtime = createRuntime(createFakeServices(simulator));
  await runtime.store.openDatabase();
  await flushPromises();
  return runtime;
}

/** A runtime on a new simulated phone that has the location permission. */
export async function startRuntime(state: Partial<SimulatorState> = {}) {
  const simulator = new Simulator({ state: { permissions: { location: 'granted' }, ...state } });
  return { simulator, runtime: await launchRuntime(simulator) };
}

/** Applies `changes`, then advances the time. Promises settle before and after. */
export async function simulateChanges(
  simulator: Simulator,
  changes: Partial<SimulatorState>,
  durationMs: number,
) {
  simulator.setState(changes);
  await flushPromises();
  simulator.advanceTime(durationMs);
  await flushPromises();
}

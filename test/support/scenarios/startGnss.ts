import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PASSWORD,
} from '../../../dev/simulator/gnss/simulatedServers';
import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { flushPromises, startRuntime } from '../startRuntime';

/** A runtime with one listener of `gnss.state`, as while Precise position is open. */
export async function startGnss(state: Partial<SimulatorState> = {}) {
  const { simulator, runtime } = await startRuntime(state);
  // A fixed interval leaves the motion sensors off, which makes simulated time much cheaper.
  runtime.store.updateSettings({ refreshMode: 'fixed', fixedIntervalS: 30 });
  const closeScreen = runtime.gnss.state.subscribe(() => undefined);
  await flushPromises();

  async function advanceSeconds(durationS: number) {
    await flushPromises();
    simulator.advanceTime(durationS * 1000);
    await flushPromises();
  }

  function saveCaster(changes = {}, password = SIMULATED_CASTER_PASSWORD) {
    return runtime.gnss.saveCorrectionSource({ ...SIMULATED_CASTER, ...changes }, password);
  }

  return {
    simulator,
    runtime,
    getState: runtime.gnss.state.getValue,
    closeScreen,
    advanceSeconds,
    saveCaster,
  };
}

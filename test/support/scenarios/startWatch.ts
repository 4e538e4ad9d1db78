import type { SimulatorState } from '../../../dev/simulator/SimulatorState';
import { computeDestination } from '../../../src/core/geodesy/bearing';
import { formatTargetDestinationId } from '../../../src/runtime/destinations/Destination';
import { addTarget } from '../../../src/store/targets';
import { flushPromises, startRuntime } from '../startRuntime';

/** A runtime whose user faces true north. */
export async function startWatch(state: Partial<SimulatorState> = {}) {
  const { simulator, runtime } = await startRuntime({ trueHeadingDeg: 0, ...state });

  async function advanceSeconds(secondCount: number) {
    await flushPromises();
    for (let index = 0; index < secondCount; index++) {
      simulator.advanceTime(1000);
      await flushPromises();
    }
  }

  /** The target is at a true bearing of 50°. */
  function sendTarget(name = 'Car', distanceM = 240) {
    const position = computeDestination(simulator.getState().position, 50, distanceM);
    return addTarget(runtime.store, { ...position, name, source: 'coords', showOnWatch: true }).id;
  }

  async function followTarget(distanceM?: number) {
    const targetId = sendTarget('Car', distanceM);
    await runtime.watch.openDestination(formatTargetDestinationId(targetId));
    await advanceSeconds(3);
    return targetId;
  }

  return {
    simulator,
    runtime,
    advanceSeconds,
    sendTarget,
    followTarget,
    getFace: () => simulator.watch.model.getFace(),
    listWatchNames: () => simulator.getState().watchList?.entries.map(({ name }) => name),
  };
}

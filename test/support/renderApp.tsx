import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { applyAppSetup, type AppSetup, createInitialState } from '../../dev/AppSetup';
import { createFakeServices } from '../../dev/createFakeServices';
import { Simulator } from '../../dev/simulator/Simulator';
import { App } from '../../src/app/App';
import { createRuntime } from '../../src/app/createRuntime';
import { createTranslator } from '../../src/i18n/Localization';

/** The app's own provider starts from these, because Jest has no native view to measure. */
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/**
 * Renders the whole app on a simulated phone. Query it with Testing Library's `screen`.
 * `prepareSimulator` runs before the app starts.
 */
export async function renderApp(
  setup: AppSetup = {},
  prepareSimulator?: (simulator: Simulator) => void,
) {
  const simulator = new Simulator({
    state: createInitialState(setup),
    unixTimeMs: setup.unixTimeMs,
  });
  prepareSimulator?.(simulator);
  const runtime = createRuntime(createFakeServices(simulator));
  await applyAppSetup(runtime, setup);
  const onRender = jest.fn();
  await render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <Profiler id="app" onRender={onRender}>
        <App runtime={runtime} />
      </Profiler>
    </SafeAreaProvider>,
  );
  return {
    simulator,
    runtime,
    /** Called once for each React commit. */
    onRender,
    t: createTranslator(setup.language ?? 'en'),
    /** `simulator.advanceTime` inside `act`. */
    advanceTime: (durationMs: number) => act(async () => simulator.advanceTime(durationMs)),
  };
}

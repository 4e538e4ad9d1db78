import { flushPromises, startRuntime } from '../../../../test/support/startRuntime';
import { FirstFixMarker } from './FirstFixMarker';

/** The quick action has just been tapped, and the receiver has no fix yet. */
async function startMarking(state = { hasSatelliteSignal: false }) {
  const { runtime, simulator } = await startRuntime(state);
  const session = new FirstFixMarker(runtime);
  session.markPosition(simulator.getMonotonicTimeMs());
  async function simulateState(changes, durationMs) {
    simulator.setState(changes);
    await flushPromises();
    simulator.advanceTime(durationMs);
  }
  return { session, simulateState, getPhase: () => session.marker.state.getValue().phase };
}

test('saves a first fix that takes 30 s', async () => {
  const { simulateState, getPhase } = await startMarking();

  await simulateState({}, 30_000);
  await simulateState({ hasSatelliteSignal: true }, 5000);

  expect(getPhase()).toBe('marked');
});

test('asks when the user has walked away before the first fix', async () => {
  const { simulateState, getPhase } = await startMarking();

  await simulateState({ travelMode: 'walking' }, 25_000);
  await simulateState({ travelMode: 'still' }, 3000);
  await simulateState({ hasSatelliteSignal: true }, 5000);

  expect(getPhase()).toBe('inaccurate');
});

test('asks when the user is driving away at the first fix', async () => {
  const { simulateState, getPhase } = await startMarking();

  await simulateState({ travelMode: 'driving', drivingSpeedMps: 5 }, 20_000);
  await simulateState({ hasSatelliteSignal: true }, 5000);

  expect(getPhase()).toBe('inaccurate');
});

test('saves after an offline cold start with realistic sensors', async () => {
  const { simulateState, getPhase } = await startMarking({
    hasRealisticSensors: true,
    hasInternet: false,
  });

  await simulateState({}, 55_000);

  expect(getPhase()).toBe('marked');
});

test('asks after 45 s without a fix', async () => {
  const { simulateState, getPhase } = await startMarking();

  await simulateState({}, 47_000);

  expect(getPhase()).toBe('noPosition');
});

test('asks at once when the user ends the wait', async () => {
  const { session, simulateState, getPhase } = await startMarking();
  await simulateState({}, 2000);

  session.skipWait();

  expect(getPhase()).toBe('noPosition');
});

test('saves nothing after the user has left the app', async () => {
  const { simulateState, getPhase } = await startMarking();

  await simulateState({ isForeground: false }, 10_000);
  await simulateState({ isForeground: true, hasSatelliteSignal: true }, 5000);

  expect(getPhase()).toBe('idle');
});

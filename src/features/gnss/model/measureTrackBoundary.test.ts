import { startTrack, walkSteps } from '../../../../test/support/scenarios/startTrack';
import { measureTrackBoundary } from './measureTrackBoundary';

/** Each side has 40 steps of 0.75 m. */
async function measureWalkedSquare(state) {
  const { runtime, simulator } = await startTrack(state);
  [0, 90, 180, 270].forEach((headingDeg) => walkSteps(simulator, 40, headingDeg));
  simulator.advanceTime(15_000);
  return measureTrackBoundary(runtime, runtime.store.tracks.getValue()[0].id);
}

test('measures a walked square of 900 m² to within 10% with noisy fixes', async () => {
  const { boundary } = await measureWalkedSquare({ hasSatelliteSignal: true, fixNoiseM: 1 });
  expect(Math.abs(boundary.areaM2 - 900)).toBeLessThan(90);
});

test('has no boundary for a track without coordinates', async () => {
  expect((await measureWalkedSquare()).boundary).toBeNull();
});

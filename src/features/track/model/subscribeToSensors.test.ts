import { startTrack, walkSteps } from '../../../../test/support/scenarios/startTrack';
import { simulateChanges } from '../../../../test/support/startRuntime';
import { addPlaneVectors } from '../../../core/math/planeVector';
import { convertToTrailFrame } from '../../../core/track/trailFrame';

/** Returns the status after a walk with two turns, stairs and a rest of `restDurationMs`. */
async function recordWalk({ isForeground, restDurationMs, ...state }) {
  const { simulator, runtime } = await startTrack(state);
  const start = simulator.getState().position;
  await simulateChanges(simulator, { isForeground }, 0);
  walkSteps(simulator, 30, 0);
  simulator.advanceTime(restDurationMs);
  walkSteps(simulator, 30, 90);
  simulator.climbStairs(3);
  walkSteps(simulator, 30, 180);
  simulator.advanceTime(3000);
  const { position, state: trackState } = runtime.track.getActiveTrack().status.getValue();
  // The first fixes move the origin, so the position is made relative to the true start.
  const origin = convertToTrailFrame(start, trackState.origin ?? start);
  return { position: { ...position, ...addPlaneVectors(position, origin) }, state: trackState };
}

describe.each([
  ['without fixes', { restDurationMs: 0 }],
  ['with fixes', { restDurationMs: 0, hasSatelliteSignal: true }],
  ['with a rest that stops the gyroscope', { restDurationMs: 90_000 }],
  ['in a pocket, with such a rest', { restDurationMs: 90_000, carryMode: 'front_pocket' }],
])('a walk %s', (_description, options) => {
  let expected;
  let actual;

  beforeAll(async () => {
    expected = await recordWalk({ ...options, isForeground: true });
    actual = await recordWalk({ ...options, isForeground: false });
  });

  test('has the same step count with the screen off', () => {
    expect(actual.state.stepCount).toBe(expected.state.stepCount);
  });

  test('ends within 0.5 m on each axis with the screen off', () => {
    const { eastM, northM, heightM } = expected.position;
    expect(actual.position).toMatchObject({
      eastM: expect.closeTo(eastM, 0),
      northM: expect.closeTo(northM, 0),
      heightM: expect.closeTo(heightM, 0),
    });
  });
});

import { startRuntime } from '../../../test/support/startRuntime';
import { GuidanceAnnouncer } from './GuidanceAnnouncer';

const GUIDANCE = { stateKey: 'turning', turnDeg: 0, distanceM: 240 };

/** Announces `initialFields`. The result reports whether a later update is announced too. */
async function startAnnouncer(initialFields = {}) {
  const { simulator, runtime } = await startRuntime();
  const announcer = new GuidanceAnnouncer(runtime.feedback);
  announcer.announceChange({ ...GUIDANCE, ...initialFields, formatText: () => 'initial' });
  return (fields, delayMs) => {
    simulator.advanceTime(delayMs);
    announcer.announceChange({ ...GUIDANCE, ...fields, formatText: () => 'changed' });
    return simulator.getEventDetails('announcement').includes('changed');
  };
}

test.each([
  [{ turnDeg: 48 }, { turnDeg: 44 }, false],
  [{ turnDeg: 48 }, { turnDeg: 43 }, true],
  [{ turnDeg: 179 }, { turnDeg: -179 }, false],
  [{ distanceM: 240 }, { distanceM: 220 }, false],
  [{ distanceM: 240 }, { distanceM: 215 }, true],
  [{ distanceM: 12 }, { distanceM: 10 }, false],
  [{ distanceM: 12 }, { distanceM: 9 }, true],
  [{ stateKey: 'turning' }, { stateKey: 'no position' }, true],
])('a change from %j to %j is announced: %s', async (initialFields, changedFields, expected) => {
  const isAnnounced = await startAnnouncer(initialFields);

  expect(isAnnounced(changedFields, 3000)).toBe(expected);
});

test('announces a change that the rate limit dropped at a later update', async () => {
  const isAnnounced = await startAnnouncer();

  expect(isAnnounced({ turnDeg: 90 }, 1000)).toBe(false);
  expect(isAnnounced({ turnDeg: 90 }, 2000)).toBe(true);
});

import { startRuntime } from '../../test/support/startRuntime';

test('plays no haptic while the setting is off', async () => {
  const { simulator, runtime } = await startRuntime();
  runtime.feedback.playHaptic('tick');

  runtime.store.updateSettings({ haptics: false });
  runtime.feedback.playHaptic('pulse');

  expect(simulator.getEventDetails('haptic')).toEqual(['tick']);
});

test('announces guidance at most every 3 s', async () => {
  const { simulator, runtime } = await startRuntime();

  for (const text of ['0 s', '2 s', '4 s']) {
    runtime.feedback.announceGuidance(text);
    simulator.advanceTime(2000);
  }

  expect(simulator.getEventDetails('announcement')).toEqual(['0 s', '4 s']);
});

test('announces an event immediately after guidance', async () => {
  const { simulator, runtime } = await startRuntime();

  runtime.feedback.announceGuidance('5 metres');
  runtime.feedback.announceEvent('Arrived');

  expect(simulator.getEventDetails('announcement')).toEqual(['5 metres', 'Arrived']);
});

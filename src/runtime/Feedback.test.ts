import { flushPromises, startRuntime } from '../../test/support/startRuntime';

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

test('confirms a save only once it is on disk', async () => {
  const { runtime } = await startRuntime();
  runtime.store.updateSettings({ units: 'imperial' });

  runtime.feedback.confirmSave({ message: 'Saved' });
  expect(runtime.feedback.toast.getValue()).toBeNull();

  await flushPromises();
  expect(runtime.feedback.toast.getValue()).toMatchObject({ message: 'Saved' });
});

test('stopping a track on a full disk reports that it is not saved', async () => {
  const { simulator, runtime } = await startRuntime({ travelMode: 'walking' });
  runtime.track.startTrack();
  await flushPromises();
  simulator.advanceTime(20_000);
  simulator.setState({ isDiskFull: true });

  runtime.track.stopTrack();
  await flushPromises();

  expect(runtime.feedback.toast.getValue().message).toBe('Not saved yet. Free some space.');
});

import { flushPromises, launchRuntime, startRuntime } from '../../test/support/startRuntime';

async function selectLanguage(language) {
  const { simulator, runtime } = await startRuntime();
  runtime.store.updateSettings({ language });
  await flushPromises();
  return simulator;
}

test('restarts right-to-left after a change to Arabic', async () => {
  const simulator = await selectLanguage('ar');

  expect(simulator.getEventDetails('restart')).toEqual(['rtl']);
});

test('does not restart for a language of the same direction', async () => {
  const simulator = await selectLanguage('fr');

  expect(simulator.getEventDetails('restart')).toEqual([]);
});

test('restarts only once on a device that ignores the direction', async () => {
  const simulator = await selectLanguage('ar');

  simulator.setState({ isRightToLeft: false });
  await launchRuntime(simulator);

  expect(simulator.getEventDetails('restart')).toEqual(['rtl']);
});

test('does not restart while changes are unsaved', async () => {
  const { simulator, runtime } = await startRuntime();
  simulator.setState({ isDiskFull: true });

  runtime.store.updateSettings({ language: 'ar' });
  await flushPromises();

  expect(simulator.getEventDetails('restart')).toEqual([]);
});

test('restarts once the changes that a full disk delayed are saved', async () => {
  const { simulator, runtime } = await startRuntime();
  simulator.setState({ isDiskFull: true });
  runtime.store.updateSettings({ language: 'ar' });
  await flushPromises();

  simulator.setState({ isDiskFull: false });
  await runtime.store.flushChanges();
  await flushPromises();

  expect(simulator.getEventDetails('restart')).toEqual(['rtl']);
});

test('restarts after a disk that filled between the two writes has space again', async () => {
  const { simulator, runtime } = await startRuntime();
  runtime.store.pendingLayoutDirection.subscribe(() => simulator.setState({ isDiskFull: true }));
  runtime.store.updateSettings({ language: 'ar' });
  await flushPromises();

  simulator.setState({ isDiskFull: false });
  await runtime.store.flushChanges();
  await flushPromises();

  expect(simulator.getEventDetails('restart')).toEqual(['rtl']);
});

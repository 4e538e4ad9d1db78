import { createFakeServices } from '../../createFakeServices';
import { Simulator } from '../../simulator/Simulator';

test('uses a preset answer for one prompt only', async () => {
  const simulator = new Simulator({ state: { promptAnswers: { camera: 'denied' } } });
  const { permissions } = createFakeServices(simulator);

  const firstStatus = await permissions.requestPermission('camera');
  const secondStatus = await permissions.requestPermission('camera');

  expect([firstStatus, secondStatus]).toEqual(['denied', 'granted']);
});

test.each(['granted', 'blocked', 'unavailable'])(
  'shows no prompt for the status %s',
  async (status) => {
    const simulator = new Simulator({ state: { permissions: { camera: status } } });

    await createFakeServices(simulator).permissions.requestPermission('camera');

    expect(simulator.getEventDetails('permissionPrompt')).toEqual([]);
  },
);

test('returns the app to the foreground after a change in the system settings', () => {
  const simulator = new Simulator();
  const listener = jest.fn();
  createFakeServices(simulator).appLifecycle.subscribeToForeground(listener);

  simulator.setPermission('location', 'granted');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

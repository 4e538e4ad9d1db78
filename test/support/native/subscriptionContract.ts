import { flushPromises } from '../startRuntime';

/** Whether the mock `startSource` was called more recently than the mock `stopSource`. */
export function isStarted(startSource, stopSource) {
  const getLastCallOrder = ({ mock }) => mock.invocationCallOrder.at(-1) ?? 0;
  return getLastCallOrder(startSource) > getLastCallOrder(stopSource);
}

/** The rules of every subscription. A fixture has `subscribe` and `triggerEvent`. */
export function defineSubscriptionTests(createFixture, expectedEvent) {
  test('delivers an event', async () => {
    const { subscribe, triggerEvent } = await createFixture();
    const events = [];
    subscribe((event) => events.push(event));
    triggerEvent();
    await flushPromises();
    expect(events).toContainEqual(expectedEvent);
  });

  test('delivers no event after the subscription ends, not even a queued one', async () => {
    const { subscribe, triggerEvent } = await createFixture();
    const listener = jest.fn();
    const unsubscribe = subscribe(listener);
    triggerEvent();
    unsubscribe();
    listener.mockClear();
    triggerEvent();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
}

/** The rules of a subscription that runs hardware. A fixture also has `isRunning`. */
export function defineSourceTests(createFixture, expectedEvent) {
  defineSubscriptionTests(createFixture, expectedEvent);
  defineReleaseTests(createFixture);
}

/** The rules of the function that `subscribe` returns. A fixture has `subscribe` and `isRunning`. */
export function defineReleaseTests(createFixture) {
  test('stops its source when the subscription ends', async () => {
    const { subscribe, isRunning } = await createFixture();
    const unsubscribe = subscribe(jest.fn());
    await flushPromises();
    unsubscribe();
    await flushPromises();
    expect(isRunning()).toBe(false);
  });

  test('keeps its source running when an earlier subscription is ended again', async () => {
    const { subscribe, isRunning } = await createFixture();
    const unsubscribe = subscribe(jest.fn());
    await flushPromises();
    unsubscribe();
    subscribe(jest.fn());
    await flushPromises();
    unsubscribe();
    await flushPromises();
    expect(isRunning()).toBe(true);
  });
}

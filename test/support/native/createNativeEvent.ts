/** An `EventEmitter` property of a native module, with methods for the test. */
export function createNativeEvent() {
  const subscriptions = new Set();

  function addListener(listener) {
    const subscription = { listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  }

  /** Calls the listeners at once. */
  function emitEvent(payload) {
    subscriptions.forEach(({ listener }) => listener(payload));
  }

  /** As React Native does, calls the current listeners later, even if they are removed by then. */
  function queueEvent(payload) {
    subscriptions.forEach(({ listener }) => setImmediate(() => listener(payload)));
  }

  return Object.assign(addListener, { emitEvent, queueEvent });
}

/** A stand-in for a native module. Each name such as `onTick` is an event, and any other a mock. */
export function createNativeModule(...memberNames) {
  return Object.fromEntries(
    memberNames.map((name) => [name, /^on[A-Z]/.test(name) ? createNativeEvent() : jest.fn()]),
  );
}

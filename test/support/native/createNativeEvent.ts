/** An `EventEmitter` property of a native module, with an `emitEvent` method for the test. */
export function createNativeEvent() {
  const subscriptions = new Set();

  function addListener(listener) {
    const subscription = { listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  }

  function emitEvent(payload) {
    subscriptions.forEach(({ listener }) => listener(payload));
  }

  return Object.assign(addListener, { emitEvent });
}

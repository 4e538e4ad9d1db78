import type { Unsubscribe } from '../services/Unsubscribe';

/**
 * Subscribes to an event of a TurboModule. React Native queues a call for each listener when the
 * module emits, and runs it even after `remove`. Such a call does not reach `listener`.
 */
export function subscribeToEvent<Event>(
  addListener: (listener: (event: Event) => void) => { remove(): void },
  listener: (event: Event) => void,
): Unsubscribe {
  let isSubscribed = true;
  const subscription = addListener((event) => {
    if (isSubscribed) {
      listener(event);
    }
  });
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

/** `subscribeToEvent` for a library whose `addListener` returns the removal function itself. */
export function subscribeToLibraryEvent<Event>(
  addListener: (listener: (event: Event) => void) => Unsubscribe,
  listener: (event: Event) => void,
): Unsubscribe {
  return subscribeToEvent<Event>((onEvent) => ({ remove: addListener(onEvent) }), listener);
}

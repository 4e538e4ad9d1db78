type Listener<Event> = (event: Event) => void;

/** Starts a data source and returns the function that stops it. */
export type SourceStarter = () => () => void;

export interface EventStream<Event> {
  /** Returns the function that ends the subscription. */
  readonly subscribe: (listener: Listener<Event>) => () => void;
}

export interface EventEmitter<Event> extends EventStream<Event> {
  readonly emitEvent: (event: Event) => void;
}

/**
 * `startSource` runs when the first listener subscribes. The source stops one microtask after the
 * last listener leaves, so a sensor keeps running when one screen replaces another.
 */
export function createEventEmitter<Event>(startSource?: SourceStarter): EventEmitter<Event> {
  const subscriptions = new Set<{ listener: Listener<Event> }>();
  let isSourceRunning = false;
  let stopSource: (() => void) | undefined;

  function stopUnusedSource(): void {
    if (isSourceRunning && subscriptions.size === 0) {
      isSourceRunning = false;
      stopSource?.();
    }
  }

  return {
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      if (!isSourceRunning) {
        isSourceRunning = true;
        stopSource = startSource?.();
      }
      return () => {
        subscriptions.delete(subscription);
        void Promise.resolve().then(stopUnusedSource);
      };
    },
    emitEvent(event) {
      subscriptions.forEach(({ listener }) => listener(event));
    },
  };
}

/** Returns one function that calls each of `stopFunctions`. */
export function combineSubscriptions(...stopFunctions: (() => void)[]): () => void {
  return () => stopFunctions.forEach((stop) => stop());
}

type Listener<Event> = (event: Event) => void;

/** Starts a data source and returns the function that stops it. */
export type SourceStarter = () => () => void;

export interface EventStream<Event> {
  /** Returns the function that ends the subscription. */
  readonly subscribe: (listener: Listener<Event>) => () => void;
  /** Keeps the source running without a listener, until the returned function is called. */
  readonly retainSource: () => () => void;
}

export interface EventEmitter<Event> extends EventStream<Event> {
  /**
   * An event that a listener emits is delivered after the current one, so every listener receives
   * the same sequence. An error of a listener is logged, and stops neither the rest nor the caller.
   */
  readonly emitEvent: (event: Event) => void;
}

export const LISTENER_ERROR_MESSAGE = 'An event listener threw:';

/**
 * `startSource` runs for the first listener or `retainSource` call. The source stops one microtask
 * after the last of them ends, so a sensor keeps running when one screen replaces another.
 */
export function createEventEmitter<Event>(startSource?: SourceStarter): EventEmitter<Event> {
  const consumers = new Set<{ listener?: Listener<Event> }>();
  /** The first element is the event that is being delivered. */
  const eventQueue: Event[] = [];
  let isSourceRunning = false;
  let stopSource: (() => void) | undefined;

  function stopUnusedSource(): void {
    if (isSourceRunning && consumers.size === 0) {
      isSourceRunning = false;
      stopSource?.();
    }
  }

  function addConsumer(consumer: { listener?: Listener<Event> }): () => void {
    consumers.add(consumer);
    if (!isSourceRunning) {
      isSourceRunning = true;
      stopSource = startSource?.();
    }
    return () => {
      consumers.delete(consumer);
      void Promise.resolve().then(stopUnusedSource);
    };
  }

  function deliverQueuedEvents(): void {
    while (eventQueue.length > 0) {
      consumers.forEach(({ listener }) => {
        try {
          listener?.(eventQueue[0]);
        } catch (error) {
          console.error(LISTENER_ERROR_MESSAGE, error);
        }
      });
      eventQueue.shift();
    }
  }

  return {
    subscribe: (listener) => addConsumer({ listener }),
    retainSource: () => addConsumer({}),
    emitEvent(event) {
      eventQueue.push(event);
      if (eventQueue.length === 1) {
        deliverQueuedEvents();
      }
    },
  };
}

/** Returns one function that calls each of `stopFunctions`. A second call has no effect. */
export function combineSubscriptions(...stopFunctions: (() => void)[]): () => void {
  return () => stopFunctions.splice(0).forEach((stop) => stop());
}

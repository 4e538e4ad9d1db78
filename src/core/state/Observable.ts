import { createEventEmitter, type EventStream, type SourceStarter } from './EventStream';

/** A current value. Listeners are called after each change, not on subscription. */
export interface Observable<Value> extends EventStream<Value> {
  /** Returns the same object until the value changes. */
  readonly getValue: () => Value;
}

export interface MutableObservable<Value> extends Observable<Value> {
  readonly setValue: (value: Value) => void;
}

/** `startSource` feeds the value while it has listeners; see `createEventEmitter`. */
export function createObservable<Value>(
  initialValue: Value,
  startSource?: SourceStarter,
): MutableObservable<Value> {
  const { emitEvent, ...changes } = createEventEmitter<Value>(startSource);
  let currentValue = initialValue;
  return {
    ...changes,
    getValue: () => currentValue,
    setValue(value) {
      if (!Object.is(value, currentValue)) {
        currentValue = value;
        emitEvent(value);
      }
    },
  };
}

/** Follows `source` through `mapValue` while it has listeners. */
export function mapObservable<Source, Value>(
  source: Observable<Source>,
  mapValue: (value: Source) => Value,
): Observable<Value> {
  const result = createObservable(mapValue(source.getValue()), startSource);

  function startSource(): () => void {
    const unsubscribe = source.subscribe((value) => result.setValue(mapValue(value)));
    result.setValue(mapValue(source.getValue()));
    return unsubscribe;
  }

  return result;
}

/** Keeps a source running whenever the value of `observable` satisfies `predicate`. */
export function subscribeWhile<Value>(
  observable: Observable<Value>,
  predicate: (value: Value) => boolean,
  startSource: SourceStarter,
): () => void {
  let stopSource: (() => void) | null = null;

  function setRunning(isRunning: boolean): void {
    if (isRunning) {
      stopSource ??= startSource();
    } else {
      stopSource?.();
      stopSource = null;
    }
  }

  const unsubscribe = observable.subscribe((value) => setRunning(predicate(value)));
  setRunning(predicate(observable.getValue()));
  return () => {
    unsubscribe();
    setRunning(false);
  };
}

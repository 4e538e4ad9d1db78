import { type Content, createStore, type Store, type Value } from 'tinybase';

import { createObservable, type MutableObservable } from '../core/state/Observable';

/**
 * TinyBase ignores a write inside one of its listeners. Those listeners therefore only queue
 * notifications, which run when the outermost `runWrite` ends and may themselves write.
 */
export class MemoryStore {
  readonly tinybase: Store = createStore();
  private readonly notifications: (() => void)[] = [];
  private readonly replacementListeners: (() => void)[] = [];
  private writeDepth = 0;

  queueNotification(notify: () => void): void {
    this.notifications.push(notify);
  }

  /** Every change to `tinybase` must be made inside `write`. */
  runWrite<Result>(write: () => Result): Result {
    this.writeDepth++;
    try {
      return write();
    } finally {
      this.writeDepth--;
      if (this.writeDepth === 0) {
        this.notifications.splice(0).forEach((notify) => notify());
      }
    }
  }

  runTransaction<Result>(action: () => Result): Result {
    return this.runWrite(() => this.tinybase.transaction(action));
  }

  /** `listener` runs before each `replaceContent`. */
  addReplacementListener(listener: () => void): void {
    this.replacementListeners.push(listener);
  }

  /** The only way to change rows other than through their `Table`. */
  replaceContent(content: Content): void {
    this.replacementListeners.forEach((listener) => listener());
    this.runWrite(() => this.tinybase.setContent(content));
  }
}

/** Typed access to one TinyBase value, which may be any JSON value. */
export function createStoredValue<StoredValue>(
  store: MemoryStore,
  key: string,
  defaultValue: StoredValue,
  upgradeValue = (storedValue: StoredValue): StoredValue => storedValue,
): MutableObservable<StoredValue> {
  const observable = createObservable(defaultValue);

  function updateObservable(): void {
    const storedValue = store.tinybase.getValue(key) as StoredValue | undefined;
    observable.setValue(storedValue === undefined ? defaultValue : upgradeValue(storedValue));
  }

  store.tinybase.addValueListener(key, () => store.queueNotification(updateObservable));
  return {
    ...observable,
    setValue: (value) => void store.runWrite(() => store.tinybase.setValue(key, value as Value)),
  };
}

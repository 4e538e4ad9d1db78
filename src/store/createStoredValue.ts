import type { Store, Value } from 'tinybase';

import { createObservable, type MutableObservable } from '../core/state/Observable';

/** Typed access to one TinyBase value, which may be any JSON value. */
export function createStoredValue<StoredValue>(
  store: Store,
  key: string,
  defaultValue: StoredValue,
): MutableObservable<StoredValue> {
  const observable = createObservable(defaultValue);
  store.addValueListener(key, () => {
    observable.setValue(store.hasValue(key) ? (store.getValue(key) as StoredValue) : defaultValue);
  });
  return { ...observable, setValue: (value) => void store.setValue(key, value as Value) };
}

/** A stored value that is null until it is first set. */
export function createNullableValue<StoredValue>(
  store: Store,
  key: string,
): MutableObservable<StoredValue | null> {
  return createStoredValue<StoredValue | null>(store, key, null);
}

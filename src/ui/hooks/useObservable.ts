import { useSyncExternalStore } from 'react';

import type { Observable } from '../../core/state/Observable';
import type { Entity, Table } from '../../store/Table';

/** Stays subscribed while mounted. For a value that a sensor feeds, see `useLiveValue`. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Renders only when the entity with `id` changes. Undefined after it is deleted. */
export function useEntity<TableEntity extends Entity>(
  table: Table<TableEntity>,
  id: string | null,
): TableEntity | undefined {
  return useSyncExternalStore(table.subscribe, () =>
    id === null ? undefined : table.getEntity(id),
  );
}

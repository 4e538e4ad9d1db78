import { useSyncExternalStore } from 'react';

import type { Entity, Table } from '../../store/Table';

/** Renders only when the entity with `id` changes. Undefined after it is deleted. */
export function useEntity<TableEntity extends Entity>(
  table: Table<TableEntity>,
  id: string | null,
): TableEntity | undefined {
  return useSyncExternalStore(table.subscribe, () =>
    id === null ? undefined : table.getEntity(id),
  );
}

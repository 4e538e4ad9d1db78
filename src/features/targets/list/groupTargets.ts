import { type Collection, sortCollections } from '../../../store/collections';
import type { Target } from '../../../store/targets';

export interface TargetGroup {
  readonly key: string;
  /** Null for the targets that are in no collection. */
  readonly collection: Collection | null;
  readonly targets: Target[];
}

/** Targets without a collection come first, then each collection. A group can be empty. */
export function groupTargets(
  targets: readonly Target[],
  collections: readonly Collection[],
): TargetGroup[] {
  const defaultGroup: TargetGroup = { key: 'ungrouped', collection: null, targets: [] };
  const groupsById = new Map<string | null, TargetGroup>(
    sortCollections(collections).map((collection) => [
      collection.id,
      { key: collection.id, collection, targets: [] },
    ]),
  );
  for (const target of targets) {
    (groupsById.get(target.collectionId) ?? defaultGroup).targets.push(target);
  }
  return [defaultGroup, ...groupsById.values()];
}

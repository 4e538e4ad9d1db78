import type { Collection } from '../../../store/collections';
import type { Target } from '../../../store/targets';

export interface TargetSection {
  readonly key: string;
  /** Null for the targets that are in no collection. */
  readonly collection: Collection | null;
  readonly data: Target[];
}

/** Targets without a collection come first, then each non-empty collection by `sortOrder`. */
export function groupTargets(
  targets: readonly Target[],
  collections: readonly Collection[],
): TargetSection[] {
  const ungroupedSection: TargetSection = { key: 'ungrouped', collection: null, data: [] };
  const sectionsById = new Map<string | null, TargetSection>(
    [...collections]
      .sort((a, b) => a.sortOrder - b.sortOrder)
      .map((collection) => [collection.id, { key: collection.id, collection, data: [] }]),
  );
  for (const target of targets) {
    (sectionsById.get(target.collectionId) ?? ungroupedSection).data.push(target);
  }
  return [ungroupedSection, ...sectionsById.values()].filter(({ data }) => data.length > 0);
}

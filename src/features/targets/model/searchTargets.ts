import type { SlicedWork } from '../../../core/state/SlicedWork';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { Collection } from '../../../store/collections';
import type { Target } from '../../../store/targets';

/** A target keeps its identity until it changes, so an entry is never stale. */
const searchTexts = new WeakMap<Target, string>();

function getSearchText(target: Target): string {
  let searchText = searchTexts.get(target);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${target.name} ${target.note}`);
    searchTexts.set(target, searchText);
  }
  return searchText;
}

/** Normalizes the texts in advance, which the first `searchTargets` call would otherwise do. */
export function* prepareTargetSearch(targets: readonly Target[]): SlicedWork {
  for (let index = 0; index < targets.length; index++) {
    getSearchText(targets[index]);
    yield index / targets.length;
  }
}

/** The targets whose name, note or collection name contains each word of `query`, in their order. */
export function searchTargets(
  targets: readonly Target[],
  collections: readonly Collection[],
  query: string,
): readonly Target[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    const punctuation = query.trim();
    return punctuation === '' ? targets : targets.filter(({ name }) => name.includes(punctuation));
  }
  let matches = targets;
  for (const word of normalizedQuery.split(' ')) {
    const collectionIds: (string | null)[] = collections
      .filter(({ name }) => normalizeSearchText(name).includes(word))
      .map(({ id }) => id);
    matches = matches.filter(
      (target) =>
        getSearchText(target).includes(word) || collectionIds.includes(target.collectionId),
    );
  }
  return matches;
}

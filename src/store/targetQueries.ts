import { computeSphericalDistanceM } from '../core/geodesy/distance';
import type { LatLon } from '../core/geodesy/LatLon';
import type { SlicedWork } from '../core/state/SlicedWork';
import { normalizeSearchText } from '../core/text/normalizeSearchText';
import type { Collection } from './collections';
import type { Target, TargetSortOrder } from './targets';

const PADDED_DIGIT_COUNT = 12;

/** Computes each key once. Targets with equal keys keep their order. */
function sortByKey(
  targets: readonly Target[],
  computeKey: (target: Target) => string | number,
): Target[] {
  const keys = targets.map(computeKey);
  const indices = targets.map((_target, index) => index);
  indices.sort((first, second) => {
    if (keys[first] === keys[second]) {
      return first - second;
    }
    return keys[first] < keys[second] ? -1 : 1;
  });
  return indices.map((index) => targets[index]);
}

/** A target keeps its identity until it changes, so an entry is never stale. */
function cacheByTarget(computeText: (target: Target) => string): (target: Target) => string {
  const texts = new WeakMap<Target, string>();
  return (target) => {
    let text = texts.get(target);
    if (text === undefined) {
      text = computeText(target);
      texts.set(target, text);
    }
    return text;
  };
}

/** Ignores case and accents, and puts "Camp 2" before "Camp 10". */
const getNameKey = cacheByTarget(({ name }) =>
  normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0')),
);

/** Without an `origin`, `distance` sorts by name. */
export function sortTargets(
  targets: readonly Target[],
  order: TargetSortOrder,
  origin: LatLon | null,
): Target[] {
  if (order === 'newest') {
    return sortByKey(targets, ({ createdAt }) => -Date.parse(createdAt));
  }
  if (order === 'distance' && origin !== null) {
    return sortByKey(targets, (target) => computeSphericalDistanceM(origin, target));
  }
  return sortByKey(targets, getNameKey);
}

const getSearchText = cacheByTarget(({ name, note }) => normalizeSearchText(`${name} ${note}`));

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

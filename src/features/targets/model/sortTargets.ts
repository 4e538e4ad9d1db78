import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { Target, TargetSortOrder } from '../../../store/targets';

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

/** Ignores case and accents, and puts "Camp 2" before "Camp 10". */
function computeNameKey({ name }: Target): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
}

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
  return sortByKey(targets, computeNameKey);
}

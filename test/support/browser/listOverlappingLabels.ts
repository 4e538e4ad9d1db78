import type { PlacedLabel } from '../../../src/core/projection/layoutLabels';

/** The ID pairs of labels that share an area. It does not use the layout's own overlap test. */
export function listOverlappingLabels(labels: readonly PlacedLabel[]): string[][] {
  return labels.flatMap(({ request, rectangle: first }, index) =>
    labels
      .slice(index + 1)
      .filter(
        ({ rectangle: second }) =>
          Math.min(first.right, second.right) > Math.max(first.left, second.left) &&
          Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top),
      )
      .map((other) => [request.id, other.request.id]),
  );
}

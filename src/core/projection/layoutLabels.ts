import {
  containsRectangle,
  createCenteredRectangle,
  isClearOf,
  type ScreenPoint,
  type ScreenRectangle,
  type ScreenSize,
} from './screenGeometry';

const MINIMUM_LABEL_GAP_DP = 5;

/** For text of 12 dp. The width is an upper bound for the font's mean advance. */
const CAPTION_CHARACTER_SIZE: ScreenSize = { width: 7.2, height: 14 };

/** Right, left, below and above, then the diagonals. */
const NEIGHBOR_DIRECTIONS: readonly ScreenPoint[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: -0.6 },
  { x: -1, y: -0.6 },
  { x: 1, y: 0.6 },
  { x: -1, y: 0.6 },
];

export interface LabelRequest {
  readonly id: string;
  readonly size: ScreenSize;
  /** Positions for the centre of the label, best first. */
  readonly candidates: readonly ScreenPoint[];
}

export interface PlacedLabel<Request extends LabelRequest = LabelRequest> {
  readonly request: Request;
  readonly candidateIndex: number;
  readonly rectangle: ScreenRectangle;
}

export interface LabelConstraints {
  readonly bounds: ScreenRectangle;
  readonly obstacles: readonly ScreenRectangle[];
  /** The previous frame's result. A label keeps its candidate while that is free. */
  readonly previousLabels: readonly PlacedLabel[];
}

export function estimateCaptionSize(text: string): ScreenSize {
  return { ...CAPTION_CHARACTER_SIZE, width: text.length * CAPTION_CHARACTER_SIZE.width };
}

/** Eight positions at which a label of `size` is `distance` from `anchor` on at least one axis. */
export function listCandidatesAround(
  anchor: ScreenPoint,
  distance: number,
  size: ScreenSize,
): ScreenPoint[] {
  return NEIGHBOR_DIRECTIONS.map(({ x, y }) => ({
    x: anchor.x + x * (distance + size.width / 2),
    y: anchor.y + y * (distance + size.height / 2),
  }));
}

/**
 * Gives each request, in order of priority, a candidate that is inside `bounds` and clear of
 * `obstacles` and of the earlier labels. A request that has none is omitted.
 */
export function layoutLabels<Request extends LabelRequest>(
  requests: readonly Request[],
  { bounds, obstacles, previousLabels }: LabelConstraints,
): PlacedLabel<Request>[] {
  const previousIndexes = new Map(
    previousLabels.map((label) => [label.request.id, label.candidateIndex]),
  );
  const occupiedRectangles = obstacles.slice();

  function isFree(center: ScreenPoint, size: ScreenSize): boolean {
    const rectangle = createCenteredRectangle(center, size);
    return (
      containsRectangle(bounds, rectangle) &&
      isClearOf(rectangle, occupiedRectangles, MINIMUM_LABEL_GAP_DP)
    );
  }

  function findCandidateIndex({ id, size, candidates }: Request): number {
    const previousIndex = previousIndexes.get(id) ?? Infinity;
    return previousIndex < candidates.length && isFree(candidates[previousIndex], size)
      ? previousIndex
      : candidates.findIndex((center) => isFree(center, size));
  }

  const labels: PlacedLabel<Request>[] = [];
  for (const request of requests) {
    const candidateIndex = findCandidateIndex(request);
    if (candidateIndex >= 0) {
      const rectangle = createCenteredRectangle(request.candidates[candidateIndex], request.size);
      occupiedRectangles.push(rectangle);
      labels.push({ request, candidateIndex, rectangle });
    }
  }
  return labels;
}

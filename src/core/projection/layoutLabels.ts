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
  /** The start of a vertical stem to the label, which no other label may cover. */
  readonly stemAnchor?: ScreenPoint;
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

function createStemRectangle({ x, y }: ScreenPoint, labelCenter: ScreenPoint): ScreenRectangle {
  return { left: x, right: x, top: Math.min(y, labelCenter.y), bottom: Math.max(y, labelCenter.y) };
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
  const labelRectangles: ScreenRectangle[] = [];

  function isFree(center: ScreenPoint, { size, stemAnchor }: Request): boolean {
    const rectangle = createCenteredRectangle(center, size);
    return (
      containsRectangle(bounds, rectangle) &&
      isClearOf(rectangle, occupiedRectangles, MINIMUM_LABEL_GAP_DP) &&
      (!stemAnchor || isClearOf(createStemRectangle(stemAnchor, center), labelRectangles))
    );
  }

  function findCandidateIndex(request: Request): number {
    const { id, candidates } = request;
    const previousIndex = previousIndexes.get(id) ?? Infinity;
    return previousIndex < candidates.length && isFree(candidates[previousIndex], request)
      ? previousIndex
      : candidates.findIndex((center) => isFree(center, request));
  }

  const labels: PlacedLabel<Request>[] = [];
  for (const request of requests) {
    const candidateIndex = findCandidateIndex(request);
    if (candidateIndex >= 0) {
      const center = request.candidates[candidateIndex];
      const rectangle = createCenteredRectangle(center, request.size);
      labelRectangles.push(rectangle);
      occupiedRectangles.push(rectangle);
      if (request.stemAnchor) {
        occupiedRectangles.push(createStemRectangle(request.stemAnchor, center));
      }
      labels.push({ request, candidateIndex, rectangle });
    }
  }
  return labels;
}

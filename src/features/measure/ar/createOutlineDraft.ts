import type { ArFrame } from '../../../core/measure/ArFrame';
import { computePolygonArea } from '../../../core/measure/computePolygonArea';
import { type Outline, resolvePointsM } from '../../../core/measure/outline';
import { computePolylineLengthM } from '../../../core/measure/polyline';
import type { MeasurementDraft } from '../../../store/measurements';

/** Returns null when the placed points have no length, or no area if `outline` is closed. */
export function createOutlineDraft(
  outline: Outline,
  frame: ArFrame | null,
): Omit<MeasurementDraft, 'name'> | null {
  const points = resolvePointsM(outline, frame);
  if (outline.isClosed) {
    const result = computePolygonArea(points);
    return 'error' in result ? null : { kind: 'area', value: result.areaM2, points };
  }
  return points.length < 2
    ? null
    : { kind: 'distance', value: computePolylineLengthM(points, false), points };
}

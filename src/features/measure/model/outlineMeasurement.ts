import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { ArCamera, ArFrame } from '../../../core/measure/ArFrame';
import { computePolygonArea } from '../../../core/measure/computePolygonArea';
import { type Outline, resolvePointsM } from '../../../core/measure/outline';
import { computePolylineLengthM } from '../../../core/measure/polyline';
import type { Runtime } from '../../../runtime/Runtime';
import type { ArViewHandle } from '../../../services/media/AugmentedReality';
import { TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';
import type { MeasurementDraft } from '../../../store/measurements';

interface SnapshotRequest {
  readonly measurementId: string;
  readonly view: ArViewHandle;
  /** The camera of the visible frame. */
  readonly camera: ArCamera;
}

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

/** Never rejects: after a failure the measurement has no photo, and a toast names the cause. */
export async function attachSnapshot(
  { store, photos, feedback, localization }: Runtime,
  { measurementId, view, camera }: SnapshotRequest,
): Promise<void> {
  try {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${measurementId}.jpg`;
    await view.captureSnapshot(temporaryPath);
    const photoUri = await photos.storePhoto(temporaryPath, 'jpg');
    store.measurements.updateEntity(measurementId, { photoUri, photoCamera: camera });
  } catch (error) {
    const { t } = localization.getValue();
    const message = t('measure.ar.photoFailed');
    feedback.confirmSave({ tone: 'warning', message, details: getErrorMessage(error) });
  }
}

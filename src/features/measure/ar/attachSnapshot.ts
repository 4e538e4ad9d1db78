import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { ArCamera } from '../../../core/measure/ArFrame';
import type { Runtime } from '../../../runtime/Runtime';
import type { ArViewHandle } from '../../../services/media/AugmentedReality';
import { TEMPORARY_DIRECTORY } from '../../../services/storage/FileStorage';

interface SnapshotRequest {
  readonly measurementId: string;
  readonly view: ArViewHandle;
  /** The camera of the visible frame. */
  readonly camera: ArCamera;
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
    const message = t('measure.ar.photoFailed', { cause: getErrorMessage(error) });
    feedback.showToast({ tone: 'warning', message });
  }
}

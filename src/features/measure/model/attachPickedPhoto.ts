import { BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import { MAXIMUM_PHOTO_BYTE_COUNT, pickPhoto } from '../../../runtime/pickPhoto';
import type { Runtime } from '../../../runtime/Runtime';

/** Lets the user pick a photo, which replaces that of the measurement. */
export async function attachPickedPhoto(
  { services, store, photos, feedback, localization }: Runtime,
  measurementId: string,
): Promise<void> {
  const { t } = localization.getValue();
  const result = await pickPhoto(services);
  if (result.status === 'picked') {
    const photoUri = await photos.storePhoto(result.photo.path, result.photo.fileType);
    store.measurements.updateEntity(measurementId, { photoUri, photoCamera: null });
  } else if (result.status === 'too_large') {
    const maximum = MAXIMUM_PHOTO_BYTE_COUNT / BYTES_PER_MEGABYTE;
    feedback.showToast({ tone: 'error', message: t('measure.photo.tooLarge', { maximum }) });
  } else if (result.status === 'unsupported_format') {
    feedback.showToast({ tone: 'error', message: t('measure.photo.notImage') });
  }
}

import type { Runtime } from '../../../runtime/Runtime';

const MAXIMUM_PHOTO_MB = 100;
const BYTES_PER_MB = 1_000_000;
const PHOTO_EXTENSION = /\.(jpe?g|png|hei[cf]|webp)$/i;

/** Lets the user pick a photo, which replaces that of the measurement. */
export async function attachPickedPhoto(
  { services, store, photos, feedback, localization }: Runtime,
  measurementId: string,
): Promise<void> {
  const result = await services.filePicker.pickPhoto(MAXIMUM_PHOTO_MB * BYTES_PER_MB);
  if (result.status === 'too_large') {
    const { t } = localization.getValue();
    const message = t('measure.photo.tooLarge', { maximum: MAXIMUM_PHOTO_MB });
    feedback.showToast({ tone: 'error', message });
  } else if (result.status === 'picked') {
    // Image views detect the format from the content, so a default extension is harmless.
    const extension = PHOTO_EXTENSION.exec(result.file.name)?.[1].toLowerCase() ?? 'jpg';
    const photoUri = await photos.storePhoto(result.file.path, extension);
    store.measurements.updateEntity(measurementId, { photoUri, photoCamera: null });
  }
}

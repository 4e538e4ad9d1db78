import { type PhotoMetadata, readPhotoMetadata } from '../core/photos/photoMetadata';
import type { Services } from '../services/Services';

export const MAXIMUM_PHOTO_BYTE_COUNT = 100_000_000;

export interface PickedPhoto extends PhotoMetadata {
  /** Below `temporary/`, until `PhotoStorage.storePhoto` moves it. */
  readonly path: string;
  /** Whether Android removed the GPS tags, if there were any, for lack of a permission. */
  readonly isLocationRedacted: boolean;
}

export type PhotoPickResult =
  | { readonly status: 'picked'; readonly photo: PickedPhoto }
  | { readonly status: 'cancelled' | 'too_large' | 'unsupported_format' };

export async function pickPhoto({
  filePicker,
  fileStorage,
  permissions,
}: Pick<Services, 'filePicker' | 'fileStorage' | 'permissions'>): Promise<PhotoPickResult> {
  const result = await filePicker.pickPhoto(MAXIMUM_PHOTO_BYTE_COUNT);
  if (result.status !== 'picked') {
    return result;
  }
  const { path } = result.file;
  const metadata = readPhotoMetadata(await fileStorage.readBytes(path));
  if (metadata === null) {
    await fileStorage.deletePath(path);
    return { status: 'unsupported_format' };
  }
  const isLocationRedacted =
    metadata.location === null &&
    (await permissions.checkPermission('photoLocation')) !== 'granted';
  return { status: 'picked', photo: { ...metadata, path, isLocationRedacted } };
}

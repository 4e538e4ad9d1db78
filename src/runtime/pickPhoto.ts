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

/** Resolves to null when the file at `path` is not an image. */
export async function readPhoto(
  { fileStorage, permissions }: Pick<Services, 'fileStorage' | 'permissions'>,
  path: string,
): Promise<PickedPhoto | null> {
  const metadata = readPhotoMetadata(await fileStorage.readBytes(path));
  if (metadata === null) {
    return null;
  }
  const isLocationRedacted =
    metadata.location === null &&
    (await permissions.checkPermission('photoLocation')) !== 'granted';
  return { ...metadata, path, isLocationRedacted };
}

export async function pickPhoto(
  services: Pick<Services, 'filePicker' | 'fileStorage' | 'permissions'>,
): Promise<PhotoPickResult> {
  const result = await services.filePicker.pickPhoto(MAXIMUM_PHOTO_BYTE_COUNT);
  if (result.status !== 'picked') {
    return result;
  }
  const photo = await readPhoto(services, result.file.path);
  if (photo === null) {
    await services.fileStorage.deletePath(result.file.path);
    return { status: 'unsupported_format' };
  }
  return { status: 'picked', photo };
}

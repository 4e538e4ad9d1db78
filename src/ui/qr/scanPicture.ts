import { decodeQrCode } from '../../core/qr/decodeQrCode';
import { BYTES_PER_MEGABYTE } from '../../core/units/dataSize';
import type { Services } from '../../services/Services';

export const MAXIMUM_PICTURE_SIZE_MB = 50;
/** The first size is fast and removes screen moiré; the second resolves a small code. */
const SEARCH_SIZES_PX = [1024, 2560];

export type PictureScanFailure = 'no_code' | 'too_large' | 'unreadable';

type PictureScanResult =
  | { readonly status: 'scanned'; readonly text: string }
  | { readonly status: 'cancelled' | PictureScanFailure };

/** Lets the user pick a picture, reads its QR code and deletes the picker's copy. */
export async function scanPicture({
  filePicker,
  fileStorage,
  imageDecoder,
}: Pick<Services, 'filePicker' | 'fileStorage' | 'imageDecoder'>): Promise<PictureScanResult> {
  const pickResult = await filePicker.pickPhoto(MAXIMUM_PICTURE_SIZE_MB * BYTES_PER_MEGABYTE);
  if (pickResult.status !== 'picked') {
    return pickResult;
  }
  const { path } = pickResult.file;
  try {
    for (const sizePx of SEARCH_SIZES_PX) {
      const text = decodeQrCode(await imageDecoder.decodeLuminance(path, sizePx), 'picture');
      if (text !== null) {
        return { status: 'scanned', text };
      }
    }
    return { status: 'no_code' };
  } catch {
    return { status: 'unreadable' };
  } finally {
    await fileStorage.deletePath(path);
  }
}

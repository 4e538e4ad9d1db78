import type { ImageDecoder } from '../../../src/services/media/Camera';
import type { FileStorage } from '../../../src/services/storage/FileStorage';
import { readLuminance } from './camera/readLuminance';

/** Uses the browser's codecs, which lack HEIC. Under Jest every call rejects. */
export function createFakeImageDecoder(fileStorage: FileStorage): ImageDecoder {
  return {
    async decodeLuminance(path, maximumSizePx) {
      const bytes = new Uint8Array(await fileStorage.readBytes(path));
      return readLuminance(await createImageBitmap(new Blob([bytes])), maximumSizePx);
    },
  };
}

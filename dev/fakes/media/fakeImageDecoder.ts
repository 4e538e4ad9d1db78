import type { ImageDecoder } from '../../../src/services/media/Camera';
import type { FileStorage } from '../../../src/services/storage/FileStorage';
import { readLuminance } from './camera/readLuminance';
import { decodeWithCanvasKit } from './decodeWithCanvasKit';

/**
 * `decodeLuminance` uses the browser's codecs, which lack HEIC, and rejects under Jest.
 * `decodeRgba` needs the global `CanvasKit`, which Skia's web loader sets.
 */
export function createFakeImageDecoder(fileStorage: FileStorage): ImageDecoder {
  return {
    decodeRgba: (bytes) => decodeWithCanvasKit(Reflect.get(globalThis, 'CanvasKit'), bytes),
    async decodeLuminance(path, maximumSizePx) {
      const bytes = new Uint8Array(await fileStorage.readBytes(path));
      return readLuminance(await createImageBitmap(new Blob([bytes])), maximumSizePx);
    },
  };
}

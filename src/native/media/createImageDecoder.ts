import type { Image } from 'react-native-nitro-image';

import { convertToLuminance, limitImageSize } from '../../core/qr/luminance';
import type { ImageDecoder } from '../../services/media/Camera';
import type { DataDirectory } from '../storage/createDataDirectory';

export function createImageDecoder(
  loadImage: (absolutePath: string) => Promise<Image>,
  { resolvePath }: Pick<DataDirectory, 'resolvePath'>,
  decodeRgba: ImageDecoder['decodeRgba'],
): ImageDecoder {
  return {
    decodeRgba,
    async decodeLuminance(path, maximumSizePx) {
      const original = await loadImage(resolvePath(path));
      const size = limitImageSize(original, maximumSizePx);
      const resized = await original.resizeAsync(size.width, size.height);
      const { buffer, width, height, pixelFormat } = await resized.toRawPixelDataAsync();
      return convertToLuminance({
        width,
        height,
        data: new Uint8Array(buffer),
        channelOrder: pixelFormat,
      });
    },
  };
}

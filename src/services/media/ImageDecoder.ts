import type { LuminanceImage } from '../../core/qr/LuminanceImage';

export interface ImageDecoder {
  /**
   * Decodes the JPEG, PNG or HEIC file at the `FileStorage` path, reduced so that its longer side
   * is at most `maximumSizePx`. Rejects when the file is not a readable image.
   */
  decodeLuminance(path: string, maximumSizePx: number): Promise<LuminanceImage>;
}

import {
  convertToLuminance,
  limitImageSize,
  type LuminanceImage,
} from '../../../../src/core/qr/luminance';

export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (context === null) {
    throw new Error(`Creating a 2D canvas of ${width} × ${height} px failed`);
  }
  return context;
}

export function readLuminance(
  source: ImageBitmap | HTMLCanvasElement,
  maximumSizePx: number,
): LuminanceImage {
  const { width, height } = limitImageSize(source, maximumSizePx);
  const context = createCanvasContext(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  return convertToLuminance({ width, height, data, channelOrder: 'RGBX' });
}

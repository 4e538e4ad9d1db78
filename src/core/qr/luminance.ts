/** One byte per pixel, row by row with no padding. 0 is black and 255 is white. */
export interface LuminanceImage {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
}

const MAXIMUM_CHANNEL_VALUE = 255;

interface ColorImage {
  readonly width: number;
  readonly height: number;
  /** Alpha is premultiplied. */
  readonly data: Uint8Array | Uint8ClampedArray;
  /** One letter per byte of a pixel, such as `BGRA`. `X` is an unused byte. */
  readonly channelOrder: string;
}

/** The Y plane of a camera frame. A row can end in padding. */
interface LuminancePlane extends LuminanceImage {
  readonly bytesPerRow: number;
}

type ImageSize = Pick<LuminanceImage, 'width' | 'height'>;

/** Composites `image` over white, so that a code with a transparent background keeps its contrast. */
export function convertToLuminance(image: ColorImage): LuminanceImage {
  const { width, height, data, channelOrder } = image;
  const [redIndex, greenIndex, blueIndex, alphaIndex] = ['R', 'G', 'B', 'A'].map((channel) =>
    channelOrder.indexOf(channel),
  );
  if (Math.min(redIndex, greenIndex, blueIndex) < 0) {
    throw new Error(`channelOrder must contain R, G and B, received "${channelOrder}"`);
  }
  const luminances = new Uint8Array(width * height);
  for (let index = 0; index < luminances.length; index++) {
    const offset = index * channelOrder.length;
    const weightedSum =
      data[offset + redIndex] + 2 * data[offset + greenIndex] + data[offset + blueIndex];
    const transparency = alphaIndex < 0 ? 0 : MAXIMUM_CHANNEL_VALUE - data[offset + alphaIndex];
    luminances[index] = Math.min(MAXIMUM_CHANNEL_VALUE, (weightedSum >> 2) + transparency);
  }
  return { width, height, data: luminances };
}

/** Copies the largest centred square of `plane`, subsampled to at most `maximumSizePx` a side. */
export function extractCenterSquare(plane: LuminancePlane, maximumSizePx: number): LuminanceImage {
  'worklet';
  const sourceSizePx = Math.min(plane.width, plane.height);
  const stride = Math.ceil(sourceSizePx / maximumSizePx);
  const sizePx = Math.floor(sourceSizePx / stride);
  const leftPx = Math.floor((plane.width - sourceSizePx) / 2);
  const topPx = Math.floor((plane.height - sourceSizePx) / 2);
  const data = new Uint8Array(sizePx * sizePx);
  for (let y = 0; y < sizePx; y++) {
    const rowOffset = (topPx + y * stride) * plane.bytesPerRow + leftPx;
    for (let x = 0; x < sizePx; x++) {
      data[y * sizePx + x] = plane.data[rowOffset + x * stride];
    }
  }
  return { width: sizePx, height: sizePx, data };
}

/** Keeps the aspect ratio and never enlarges. */
export function limitImageSize({ width, height }: ImageSize, maximumSizePx: number): ImageSize {
  const scale = Math.min(1, maximumSizePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

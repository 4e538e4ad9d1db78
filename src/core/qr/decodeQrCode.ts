import { type DecodeOpts, decodeQR } from 'qr/decode.js';

import type { LuminanceImage } from './luminance';

/** Only a picture gets the slow retries, for up to 1,500 ms: a camera soon sends another frame. */
const SEARCH_OPTIONS = {
  frame: {},
  picture: { effort: Infinity, timeLimit: 1500 },
} satisfies Record<string, DecodeOpts>;

/** Returns null when `image` contains no readable QR code. */
export function decodeQrCode(
  image: LuminanceImage,
  source: keyof typeof SEARCH_OPTIONS,
): string | null {
  try {
    // The decoder reads only the first plane of I420, which is the luminance.
    return decodeQR(image, { format: 'I420', ...SEARCH_OPTIONS[source] });
  } catch {
    // The library reports an image without a code by throwing.
    return null;
  }
}

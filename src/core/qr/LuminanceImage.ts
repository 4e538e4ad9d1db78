/** One byte per pixel, row by row with no padding. 0 is black and 255 is white. */
export interface LuminanceImage {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8Array;
}

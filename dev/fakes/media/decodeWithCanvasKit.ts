import type { CanvasKit } from 'canvaskit-wasm';

/** Decodes to RGBA with the WebAssembly build of Skia, the library that the phone uses. */
export function decodeWithCanvasKit(canvasKit: CanvasKit, bytes: Uint8Array): Uint8Array {
  const image = canvasKit.MakeImageFromEncoded(bytes);
  if (image === null) {
    throw new Error(`bytes is not a readable image (${bytes.length} bytes)`);
  }
  const pixels = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  image.delete();
  return pixels as Uint8Array;
}

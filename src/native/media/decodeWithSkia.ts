import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export function decodeWithSkia(bytes: Uint8Array): Uint8Array {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  // Without an explicit `colorType`, the channel order is the platform's.
  const pixels = image?.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  data.dispose();
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`bytes is not a readable image (${bytes.length} bytes)`);
  }
  return pixels;
}

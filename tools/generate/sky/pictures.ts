import initializeCanvasKit, { type Canvas, type CanvasKit, type Image } from 'canvaskit-wasm/full';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { runCommand } from '../../cli/runCommand';

const OUTPUT_DIRECTORY = 'assets/sky/pictures';
const JPEG_QUALITY = 80;
const THUMBNAIL_SIZE_PX = 144;
const MOON_SIZE_PX = 600;

/** `crop` is the centre and side of the square that holds the object, as fractions of the source. */
const PHOTOGRAPHS = [
  { name: 'm8', sourceName: 'm8', crop: { x: 0.7, y: 0.59, side: 0.44 } },
  { name: 'm17', sourceName: 'm17', crop: { x: 0.43, y: 0.54, side: 0.68 } },
  { name: 'm31', sourceName: 'm31', crop: { x: 0.5, y: 0.48, side: 0.78 } },
  { name: 'm33', sourceName: 'm33', crop: { x: 0.51, y: 0.5, side: 0.64 } },
  { name: 'm42', sourceName: 'm42', crop: { x: 0.66, y: 0.39, side: 0.42 } },
  { name: 'm44', sourceName: 'm44', crop: { x: 0.46, y: 0.52, side: 0.8 } },
  { name: 'm45', sourceName: 'pleiades', crop: { x: 0.53, y: 0.49, side: 0.76 } },
  { name: 'm83', sourceName: 'm83', crop: { x: 0.5, y: 0.5, side: 0.76 } },
  { name: 'm94', sourceName: 'm94', crop: { x: 0.5, y: 0.5, side: 0.6 } },
  { name: 'm104', sourceName: 'm104', crop: { x: 0.49, y: 0.5, side: 0.9 } },
];

/** Projects an equirectangular map orthographically. Pixels outside the disc repeat its limb. */
const NEAR_SIDE_SOURCE = `
uniform shader map;
uniform float2 mapSize;
uniform float radius;

// Raises the highlands of the source to near white.
const float GAIN = 1.7;

half4 main(float2 point) {
  float2 offset = point / radius - 1.0;
  offset /= max(1.0, length(offset));
  float depth = sqrt(max(0.0, 1.0 - dot(offset, offset)));
  float2 anglesDeg = degrees(float2(atan(offset.x, depth), asin(offset.y)));
  half3 color = map.eval((0.5 + anglesDeg / float2(360.0, 180.0)) * mapSize).rgb;
  return half4(GAIN * color, 1.0);
}`;

function readImage(canvasKit: CanvasKit, path: string): Image {
  const image = canvasKit.MakeImageFromEncoded(readFileSync(path));
  if (image === null) {
    throw new Error(`path must name an image, received "${path}"`);
  }
  return image;
}

function writePicture(
  canvasKit: CanvasKit,
  name: string,
  sizePx: number,
  drawPicture: (canvas: Canvas) => void,
): void {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  if (surface === null) {
    throw new Error(`CanvasKit could not create a surface with sizePx ${sizePx}`);
  }
  drawPicture(surface.getCanvas());
  const bytes = surface.makeImageSnapshot().encodeToBytes(canvasKit.ImageFormat.JPEG, JPEG_QUALITY);
  if (bytes === null) {
    throw new Error(`CanvasKit could not encode "${name}" as JPEG`);
  }
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.jpg`, bytes);
}

function writePhotographs(canvasKit: CanvasKit, sourceDirectory: string): void {
  for (const { name, sourceName, crop } of PHOTOGRAPHS) {
    const image = readImage(canvasKit, `${sourceDirectory}/nebulae/default/${sourceName}.png`);
    const cropSizePx = Math.round(crop.side * image.width());
    const [leftPx, topPx] = [crop.x, crop.y].map((center) =>
      Math.round(center * image.width() - cropSizePx / 2),
    );
    const sizesPx = { [name]: cropSizePx, [`${name}-thumbnail`]: THUMBNAIL_SIZE_PX };
    for (const [outputName, sizePx] of Object.entries(sizesPx)) {
      writePicture(canvasKit, outputName, sizePx, (canvas) =>
        canvas.drawImageRectOptions(
          image.makeCopyWithDefaultMipmaps(),
          canvasKit.XYWHRect(leftPx, topPx, cropSizePx, cropSizePx),
          canvasKit.XYWHRect(0, 0, sizePx, sizePx),
          canvasKit.FilterMode.Linear,
          canvasKit.MipmapMode.Linear,
          null,
        ),
      );
    }
  }
}

function writeMoon(canvasKit: CanvasKit, sourceDirectory: string): void {
  const map = readImage(canvasKit, `${sourceDirectory}/textures/moon.png`);
  const effect = canvasKit.RuntimeEffect.Make(NEAR_SIDE_SOURCE);
  if (effect === null) {
    throw new Error('CanvasKit could not compile NEAR_SIDE_SOURCE');
  }
  const { Clamp } = canvasKit.TileMode;
  // B = 0 and C = 0.5 select Catmull-Rom interpolation.
  const mapShader = map.makeShaderCubic(Clamp, Clamp, 0, 0.5);
  const paint = new canvasKit.Paint();
  paint.setShader(
    effect.makeShaderWithChildren([map.width(), map.height(), MOON_SIZE_PX / 2], [mapShader]),
  );
  writePicture(canvasKit, 'moon', MOON_SIZE_PX, (canvas) => canvas.drawPaint(paint));
}

runCommand(async () => {
  const [sourceDirectory] = process.argv.slice(2);
  if (sourceDirectory === undefined) {
    throw new Error('Usage: pictures.ts STELLARIUM_DATA_DIRECTORY');
  }
  const canvasKit = await initializeCanvasKit();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writePhotographs(canvasKit, sourceDirectory);
  writeMoon(canvasKit, sourceDirectory);
});

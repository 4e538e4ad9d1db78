import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkRuntimeEffect,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import type { Vector3 } from '../../../../core/math/vector3';
import {
  MILKY_WAY_HEIGHT_PX,
  MILKY_WAY_WIDTH_PX,
  rasterizeMilkyWay,
} from '../../../../core/projection/sky/rasterizeMilkyWay';
import type { SkyFrame, SkyFrameInputs } from '../../../../core/projection/sky/SkyFrame';
import type { ViewAxes } from '../../../../core/projection/viewRotation';
import type { SkyPalette } from './skyPalette';
import { GROUND_SOURCE, SKY_SOURCE } from './skyShaders';

const LEVEL_SKYLINE_DEG = Float32Array.of(0);

function compileEffect(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (effect === null) {
    throw new Error('Skia.RuntimeEffect.Make returned null for a sky map shader');
  }
  return effect;
}

function createMilkyWayShader(): SkShader {
  const image = Skia.Image.MakeImage(
    {
      width: MILKY_WAY_WIDTH_PX,
      height: MILKY_WAY_HEIGHT_PX,
      colorType: ColorType.Gray_8,
      alphaType: AlphaType.Opaque,
    },
    Skia.Data.fromBytes(rasterizeMilkyWay()),
    MILKY_WAY_WIDTH_PX,
  );
  if (image === null) {
    throw new Error('Skia.Image.MakeImage returned null for the Milky Way image');
  }
  return image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
}

/** One pixel for each altitude. Red and green are its two bytes, from -90° to 90°. */
function createSkylineShader(skylineDeg: Float32Array): SkShader {
  const pixels = new Uint8Array(4 * skylineDeg.length).fill(255);
  const pixelView = new DataView(pixels.buffer);
  skylineDeg.forEach((altitudeDeg, index) =>
    pixelView.setUint16(4 * index, Math.round((altitudeDeg / 180 + 0.5) * 2 ** 16)),
  );
  const image = Skia.Image.MakeImage(
    {
      width: skylineDeg.length,
      height: 1,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    Skia.Data.fromBytes(pixels),
    pixels.length,
  );
  if (image === null) {
    throw new Error('Skia.Image.MakeImage returned null for the skyline image');
  }
  return image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
}

function flattenVector({ x, y, z }: Vector3): number[] {
  return [x, y, z];
}

function flattenAxes({ right, up, forward }: ViewAxes): number[] {
  return [right, up, forward].flatMap(flattenVector);
}

function flattenColors(colors: readonly string[]): number[] {
  return colors.flatMap((color) => Array.from(Skia.Color(color)).slice(0, 3));
}

function listProjectionUniforms({ projection }: SkyFrame): number[] {
  const { center, focalLength, axes } = projection;
  return [center.x, center.y, focalLength, ...flattenAxes(axes)];
}

/** The parts of the map that the GPU computes per pixel: sky, Milky Way, ground and horizon. */
export class Backdrop {
  private readonly skyEffect = compileEffect(SKY_SOURCE);
  private readonly groundEffect = compileEffect(GROUND_SOURCE);
  private readonly milkyWayShader = createMilkyWayShader();
  private readonly paint = Skia.Paint();
  private readonly skyColors: number[];
  private readonly groundColors: number[];
  private skylineDeg: Float32Array = LEVEL_SKYLINE_DEG;
  private skylineShader = createSkylineShader(LEVEL_SKYLINE_DEG);

  constructor(palette: SkyPalette) {
    const { zenith, lowSky, horizon, daylight, twilight, milkyWay } = palette;
    this.skyColors = flattenColors([zenith, lowSky, horizon, daylight, twilight, milkyWay]);
    this.groundColors = flattenColors([
      palette.ground,
      palette.groundAtHorizon,
      palette.horizonLine,
    ]);
    this.paint.setDither(true);
  }

  drawSky(canvas: SkCanvas, frame: SkyFrame, { scene, hiddenLayers }: SkyFrameInputs): void {
    const milkyWayOpacity = hiddenLayers.includes('milkyWay') ? 0 : 1;
    const uniforms = [
      ...listProjectionUniforms(frame),
      ...flattenAxes(frame.equatorialAxes),
      ...flattenVector(scene.sunDirection),
      milkyWayOpacity,
      MILKY_WAY_WIDTH_PX,
      MILKY_WAY_HEIGHT_PX,
      ...this.skyColors,
    ];
    this.fillCanvas(canvas, this.skyEffect.makeShaderWithChildren(uniforms, [this.milkyWayShader]));
  }

  drawGround(
    canvas: SkCanvas,
    frame: SkyFrame,
    { skylineDeg = LEVEL_SKYLINE_DEG }: SkyFrameInputs,
  ): void {
    if (skylineDeg !== this.skylineDeg) {
      this.skylineShader.dispose();
      this.skylineShader = createSkylineShader(skylineDeg);
      this.skylineDeg = skylineDeg;
    }
    const uniforms = [
      ...listProjectionUniforms(frame),
      frame.groundOpacity,
      skylineDeg.length,
      ...this.groundColors,
    ];
    this.fillCanvas(
      canvas,
      this.groundEffect.makeShaderWithChildren(uniforms, [this.skylineShader]),
    );
  }

  private fillCanvas(canvas: SkCanvas, shader: SkShader): void {
    this.paint.setShader(shader);
    canvas.drawPaint(this.paint);
    shader.dispose();
  }
}

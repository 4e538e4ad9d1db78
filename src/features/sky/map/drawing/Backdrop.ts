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

  drawGround(canvas: SkCanvas, frame: SkyFrame): void {
    const uniforms = [...listProjectionUniforms(frame), frame.groundOpacity, ...this.groundColors];
    this.fillCanvas(canvas, this.groundEffect.makeShader(uniforms));
  }

  private fillCanvas(canvas: SkCanvas, shader: SkShader): void {
    this.paint.setShader(shader);
    canvas.drawPaint(this.paint);
    shader.dispose();
  }
}

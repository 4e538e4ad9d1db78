import CanvasKitInit, { type Canvas, type CanvasKit, type Font, type Paint } from 'canvaskit-wasm';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ICON_KINDS } from '../../src/core/map/style/labelLayers';
import type { MapPalette } from '../../src/core/map/style/MapPalette';
import { MAP_PALETTES } from '../../src/features/map/canvas/mapPalettes';
import { PLACE_ICON_NAMES } from '../../src/features/map/places/placeIcons';

const ICON_PACKAGE_DIRECTORY = path.join(
  __dirname,
  '../../node_modules/@react-native-vector-icons/material-design-icons',
);
const CODE_POINTS: Record<string, number> = JSON.parse(
  readFileSync(path.join(ICON_PACKAGE_DIRECTORY, 'glyphmaps/MaterialDesignIcons.json'), 'utf8'),
);
const SPRITE_NAMES = [...ICON_KINDS, 'peak', 'dot', 'scree'] as const;
const CELL_SIZE_DP = 20;
const GLYPH_SIZE_DP = 13;
/** MapLibre requests `@2x` on every dense screen, and reads the ratio from the index. */
const PIXEL_RATIOS_BY_SUFFIX = { '': 1, '@2x': 3 };
/** Offsets from the centre of the cell. */
const SCREE_DOTS = [
  [-7, -6],
  [0, -8],
  [6, -4],
  [-3, -1],
  [3, 2],
  [-8, 4],
  [-1, 7],
  [7, 7],
];

interface DrawingTools {
  readonly canvasKit: CanvasKit;
  readonly font: Font;
  readonly palette: MapPalette;
}

/** Draws around the origin of `canvas`, in dp. */
function drawSprite(
  canvas: Canvas,
  name: (typeof SPRITE_NAMES)[number],
  { canvasKit, font, palette }: DrawingTools,
): void {
  function createPaint(color: string): Paint {
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(true);
    paint.setColor(canvasKit.parseColorString(color));
    return paint;
  }

  function drawGlyph(iconName: string, paint: Paint): void {
    const { ascent, descent } = font.getMetrics();
    canvas.drawText(
      String.fromCodePoint(CODE_POINTS[iconName]),
      -GLYPH_SIZE_DP / 2,
      -(ascent + descent) / 2,
      paint,
      font,
    );
  }

  if (name === 'scree') {
    SCREE_DOTS.forEach(([x, y]) => canvas.drawCircle(x, y, 0.6, createPaint(palette.caption)));
  } else if (name === 'dot') {
    canvas.drawCircle(0, 0, 4, createPaint(palette.halo));
    canvas.drawCircle(0, 0, 2.5, createPaint(palette.caption));
  } else if (name === 'peak') {
    const haloPaint = createPaint(palette.halo);
    haloPaint.setStyle(canvasKit.PaintStyle.Stroke);
    haloPaint.setStrokeWidth(2.5);
    haloPaint.setStrokeJoin(canvasKit.StrokeJoin.Round);
    canvas.scale(0.85, 0.85);
    drawGlyph('triangle', haloPaint);
    drawGlyph('triangle', createPaint(palette.label));
  } else {
    const accentColors: Partial<Record<string, string>> = {
      hut: palette.hutLabel,
      drinkingWater: palette.waterLabel,
    };
    canvas.drawCircle(0, 0, 9.5, createPaint(palette.halo));
    drawGlyph(PLACE_ICON_NAMES[name], createPaint(accentColors[name] ?? palette.caption));
  }
}

function writeSpriteSheet(basePath: string, pixelRatio: number, tools: DrawingTools): void {
  const cellSizePx = CELL_SIZE_DP * pixelRatio;
  const surface = tools.canvasKit.MakeSurface(cellSizePx * SPRITE_NAMES.length, cellSizePx);
  if (surface === null) {
    throw new Error(`CanvasKit created no surface for ${basePath}`);
  }
  const canvas = surface.getCanvas();
  SPRITE_NAMES.forEach((name, index) => {
    canvas.save();
    canvas.translate((index + 0.5) * cellSizePx, cellSizePx / 2);
    canvas.scale(pixelRatio, pixelRatio);
    drawSprite(canvas, name, tools);
    canvas.restore();
  });
  const cells = SPRITE_NAMES.map((name, index) => [
    name,
    { x: index * cellSizePx, y: 0, width: cellSizePx, height: cellSizePx, pixelRatio },
  ]);
  writeFileSync(`${basePath}.png`, surface.makeImageSnapshot().encodeToBytes() ?? '');
  writeFileSync(`${basePath}.json`, `${JSON.stringify(Object.fromEntries(cells))}\n`);
}

/** Writes one sprite sheet per theme and pixel ratio. */
export async function writeMapSprites(outputDirectory: string): Promise<void> {
  const canvasKit = await CanvasKitInit();
  const fontBytes = readFileSync(
    path.join(ICON_PACKAGE_DIRECTORY, 'fonts/MaterialDesignIcons.ttf'),
  );
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(new Uint8Array(fontBytes).buffer);
  const font = new canvasKit.Font(typeface, GLYPH_SIZE_DP);
  font.setSubpixel(true);
  mkdirSync(outputDirectory, { recursive: true });
  for (const palette of Object.values(MAP_PALETTES)) {
    for (const [suffix, pixelRatio] of Object.entries(PIXEL_RATIOS_BY_SUFFIX)) {
      writeSpriteSheet(path.join(outputDirectory, palette.spriteName + suffix), pixelRatio, {
        canvasKit,
        font,
        palette,
      });
    }
  }
}

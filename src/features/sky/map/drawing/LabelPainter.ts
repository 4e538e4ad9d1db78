import {
  FontWeight,
  Skia,
  type SkParagraph,
  type SkTypefaceFontProvider,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import type { ScreenSize } from '../../../../core/projection/screenGeometry';
import {
  getSkyLabelId,
  type SkyLabel,
  type SkyLabelContent,
} from '../../../../core/projection/sky/layoutSkyLabels';
import type { Localization } from '../../../../i18n/Localization';
import { getFilledDiscContentColor } from '../../../../ui/guidance/GuidanceDisc';
import type { AppTheme } from '../../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH } from '../../../../ui/theme/metrics';
import { formatSkyObjectName } from '../../model/skyNames';
import { type DrawingContext, drawSvgPath, drawTransformed } from './DrawingContext';
import { selectSkyPalette } from './skyPalette';

type LabelStyle = SkyLabelContent['style'];

const FONTS: Record<LabelStyle, { readonly size: number; readonly isBold: boolean }> = {
  object: { size: 13, isBold: false },
  constellation: { size: 11, isBold: false },
  selection: { size: 16, isBold: true },
  found: { size: 15, isBold: true },
  compassPoint: { size: 14, isBold: true },
  azimuth: { size: 11, isBold: false },
};
const CONSTELLATION_LETTER_SPACING = 2;
/** Arabic has no capitals, so its constellation names need a larger size to be as legible. */
const ARABIC_CONSTELLATION_FONT_SIZE = 13;
/** Larger labels would crowd each other off the map. */
const MAXIMUM_FONT_SCALE = 1.4;
const MAXIMUM_TEXT_WIDTH = 240;
const PILL_PADDING = { left: 32, right: 14, vertical: 5 };
const CHECK_MARK_PATH = 'M12 0.5l3.5 3.5l7 -7.5';

export interface LabelAppearance {
  readonly fonts: SkTypefaceFontProvider;
  readonly fontScale: number;
  readonly localization: Localization;
  readonly theme: AppTheme;
}

interface ShapedLabel {
  readonly paragraph: SkParagraph;
  readonly size: ScreenSize;
}

function formatLabel(content: SkyLabelContent, localization: Localization): string {
  if ('object' in content) {
    const name = formatSkyObjectName(content.object, localization);
    return content.style === 'constellation' ? name.toUpperCase() : name;
  }
  const { value, unit } = localization.formatter.formatBearing(content.azimuthDeg);
  return content.style === 'compassPoint' ? unit : value;
}

function selectTextColor(style: LabelStyle, theme: AppTheme): string {
  const { colors } = theme;
  const palette = selectSkyPalette(theme.isNight);
  return {
    object: palette.objectName,
    constellation: palette.constellationName,
    selection: colors.primary,
    found: colors[getFilledDiscContentColor(theme)],
    compassPoint: colors.onSurface,
    azimuth: colors.onSurfaceVariant,
  }[style];
}

function shapeLabel(content: SkyLabelContent, appearance: LabelAppearance): ShapedLabel {
  const { fonts, fontScale, localization, theme } = appearance;
  const { style } = content;
  const isArabic = theme.script === 'arabic';
  const fontSize =
    style === 'constellation' && isArabic ? ARABIC_CONSTELLATION_FONT_SIZE : FONTS[style].size;
  const textDirection = localization.isRightToLeft ? TextDirection.RTL : TextDirection.LTR;
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Left, textDirection }, fonts)
    .pushStyle({
      color: Skia.Color(selectTextColor(style, theme)),
      fontFamilies: [theme.script, 'latin'],
      fontSize: fontSize * Math.min(fontScale, MAXIMUM_FONT_SCALE),
      fontStyle: { weight: FONTS[style].isBold ? FontWeight.SemiBold : FontWeight.Normal },
      letterSpacing: style === 'constellation' && !isArabic ? CONSTELLATION_LETTER_SPACING : 0,
    })
    .addText(formatLabel(content, localization))
    .build();
  paragraph.layout(MAXIMUM_TEXT_WIDTH);
  const width = paragraph.getLongestLine();
  const height = paragraph.getHeight();
  const { left, right, vertical } = PILL_PADDING;
  const size =
    style === 'found'
      ? { width: width + left + right, height: height + 2 * vertical }
      : { width, height };
  return { paragraph, size };
}

function drawPill(
  { canvas, paints, theme }: DrawingContext,
  { rectangle, request }: SkyLabel,
): void {
  const { colors, isNight } = theme;
  const radius = request.size.height / 2;
  const pill = {
    rect: { x: rectangle.left, y: rectangle.top, ...request.size },
    rx: radius,
    ry: radius,
  };
  canvas.drawRRect(pill, paints.getFill(isNight ? colors.primaryContainer : colors.primary));
  canvas.drawRRect(pill, paints.getStroke(colors.primary, NIGHT_OUTLINE_WIDTH));
  drawTransformed(canvas, { origin: { x: rectangle.left, y: rectangle.top + radius } }, () =>
    drawSvgPath(canvas, CHECK_MARK_PATH, paints.getStroke(selectTextColor('found', theme), 1.75)),
  );
}

/** Shapes each label once, when it first comes into view. */
export class LabelPainter {
  private readonly shapedLabels = new Map<string, ShapedLabel>();

  constructor(private readonly appearance: LabelAppearance) {}

  measureLabel(content: SkyLabelContent): ScreenSize {
    return this.getShapedLabel(content).size;
  }

  drawLabel(context: DrawingContext, label: SkyLabel): void {
    const { content } = label.request;
    const { left, top } = label.rectangle;
    const { paragraph } = this.getShapedLabel(content);
    if (content.style === 'found') {
      drawPill(context, label);
      paragraph.paint(context.canvas, left + PILL_PADDING.left, top + PILL_PADDING.vertical);
    } else {
      paragraph.paint(context.canvas, left, top);
    }
  }

  private getShapedLabel(content: SkyLabelContent): ShapedLabel {
    const id = getSkyLabelId(content);
    const shapedLabel = this.shapedLabels.get(id) ?? shapeLabel(content, this.appearance);
    this.shapedLabels.set(id, shapedLabel);
    return shapedLabel;
  }
}

import { Skia, type SkPicture } from '@shopify/react-native-skia';

import type { ScreenRectangle } from '../../../../core/projection/screenGeometry';
import { layoutSkyLabels, type SkyLabel } from '../../../../core/projection/sky/layoutSkyLabels';
import { projectSky } from '../../../../core/projection/sky/projectSky';
import type { SkyFrame, SkyFrameInputs } from '../../../../core/projection/sky/SkyFrame';
import type { SceneColorMapper } from '../../glyphs/glyphColors';
import type { Backdrop } from './Backdrop';
import { drawBodies } from './drawBodies';
import type { DrawingContext } from './DrawingContext';
import { drawSelection } from './drawSelection';
import {
  drawDeepSkyObjects,
  drawFigures,
  drawHorizonTicks,
  drawSatellites,
  drawStars,
} from './drawSymbols';
import { type LabelAppearance, LabelPainter } from './LabelPainter';
import { PaintCache } from './PaintCache';
import { selectSkyPalette } from './skyPalette';

export interface RenderedSky {
  readonly frame: SkyFrame;
  readonly labels: readonly SkyLabel[];
  /** The caller disposes of it. */
  readonly picture: SkPicture;
}

export class SkyRenderer {
  private readonly paints = new PaintCache();
  private readonly labelPainter: LabelPainter;
  private previousLabels: readonly SkyLabel[] = [];

  constructor(
    private readonly appearance: LabelAppearance,
    private readonly mapColor: SceneColorMapper,
    private readonly backdrop: Backdrop,
  ) {
    this.labelPainter = new LabelPainter(appearance);
  }

  renderFrame(inputs: SkyFrameInputs, labelBounds: ScreenRectangle): RenderedSky {
    const frame = projectSky(inputs);
    const labels = layoutSkyLabels(frame, {
      hiddenLayers: inputs.hiddenLayers,
      bounds: labelBounds,
      previousLabels: this.previousLabels,
      measureLabel: (content) => this.labelPainter.measureLabel(content),
    });
    this.previousLabels = labels;
    return { frame, labels, picture: this.recordPicture(inputs, frame, labels) };
  }

  private recordPicture(
    inputs: SkyFrameInputs,
    frame: SkyFrame,
    labels: readonly SkyLabel[],
  ): SkPicture {
    const { paints, mapColor, backdrop, labelPainter } = this;
    const { theme } = this.appearance;
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...inputs.size });
    const palette = selectSkyPalette(theme.isNight);
    const context: DrawingContext = { canvas, frame, paints, palette, theme, mapColor };

    backdrop.drawSky(canvas, frame, inputs);
    drawFigures(context);
    drawDeepSkyObjects(context);
    drawStars(context);
    drawBodies(context, inputs.scene.moonIlluminatedFraction);
    drawSatellites(context);
    backdrop.drawGround(canvas, frame, inputs);
    drawHorizonTicks(context);
    drawSelection(context);
    labels.forEach((label) => labelPainter.drawLabel(context, label));

    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }
}

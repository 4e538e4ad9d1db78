import {
  ImageFormat,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  StrokeCap,
} from '@shopify/react-native-skia';

import { type OverlayShapes, projectOverlay } from '../../../core/measure/projectOverlay';
import { erasePhotoMetadata } from '../../../core/photos/photoMetadata';
import { exportFile } from '../../../runtime/exportFile';
import type { Runtime } from '../../../runtime/Runtime';
import type { Measurement } from '../../../store/measurements';
import { PALETTES } from '../../../ui/theme/colors';
import { createShareText } from './describeMeasurement';

const JPEG_QUALITY = 90;
/** The outline has the proportions that it has in a view of this width. */
const OUTLINE_VIEW_WIDTH_DP = 360;
/** A dark casing keeps the line visible on a bright surface. */
const OUTLINE_STROKES = [
  { color: PALETTES.dark.background, widthDp: 4 },
  { color: PALETTES.dark.onSurface, widthDp: 2.5 },
];

function drawOutline(canvas: SkCanvas, { segmentPath, pointPath }: OverlayShapes): void {
  const path = Skia.Path.MakeFromSVGString(segmentPath + pointPath);
  if (path === null) {
    return;
  }
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  for (const { color, widthDp } of OUTLINE_STROKES) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(widthDp);
    canvas.drawPath(path, paint);
  }
  paint.setStyle(PaintStyle.Fill);
  canvas.drawPath(path, paint);
}

/** The JPEG has no metadata. That of an AR snapshot shows the measured outline. */
function renderJpeg(image: SkImage, { photoCamera, points, kind }: Measurement): Uint8Array {
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (surface === null) {
    throw new Error(`Cannot allocate a surface of ${image.width()} × ${image.height()} pixels`);
  }
  const canvas = surface.getCanvas();
  canvas.drawImage(image, 0, 0);
  if (photoCamera !== null) {
    const scale = image.width() / OUTLINE_VIEW_WIDTH_DP;
    const shapes = projectOverlay(
      { camera: photoCamera, pointsM: points, isClosed: kind === 'area', reticle: null },
      { width: OUTLINE_VIEW_WIDTH_DP, height: image.height() / scale },
    );
    canvas.scale(scale, scale);
    drawOutline(canvas, shapes);
  }
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return bytes;
}

/** Shares the figures as text, with the photo if there is one. The photo's position is removed. */
export async function shareMeasurement(runtime: Runtime, measurement: Measurement): Promise<void> {
  const { services, localization } = runtime;
  const { name, photoUri } = measurement;
  const caption = createShareText(measurement, localization.getValue());
  if (photoUri === null) {
    return services.shareSheet.shareText(caption);
  }
  const bytes = await services.fileStorage.readBytes(photoUri);
  // Skia has no HEIC decoder, so such a photo keeps its format.
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const content = image ? renderJpeg(image, measurement) : erasePhotoMetadata(bytes);
  const extension = image ? 'jpeg' : photoUri.slice(photoUri.lastIndexOf('.') + 1);
  image?.dispose();
  const mimeType = `image/${extension}`;
  return exportFile(runtime, { baseName: name, extension, mimeType, content, caption });
}

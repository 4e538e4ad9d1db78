import type { ScreenPoint } from '../../../../core/projection/screenGeometry';
import { RETICLE_RADIUS, SELECTION_RADII } from '../../../../core/projection/sky/layoutSkyLabels';
import type { ProjectedSelection } from '../../../../core/projection/sky/SkyFrame';
import { createTickPath } from '../../../../ui/instruments/polarGeometry';
import { type DrawingContext, drawSvgPath, drawTransformed } from './DrawingContext';

const RETICLE_TICK_PATH = createTickPath([0, 90, 180, 270], RETICLE_RADIUS, 5);
/** Points up, from just outside the reticle. */
const ARROW_PATH = 'M0 -52L7.5 -33L0 -37L-7.5 -33Z';
const ARROW_TIP_DISTANCE = 52;
const TRAIL_GAP = 7;
const MAXIMUM_TRAIL_DISTANCE = 500;
const TRAIL_DASH_INTERVALS = [0.1, 7];
const BRACKET_START_ANGLES_DEG = [14, 104, 194, 284];
const BRACKET_SWEEP_DEG = 62;

function drawBrackets({ canvas, paints, theme }: DrawingContext, { x, y }: ScreenPoint): void {
  const radius = SELECTION_RADII.identified - 2;
  const oval = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  const paint = paints.getStroke(theme.colors.primary, 2);
  for (const startAngleDeg of BRACKET_START_ANGLES_DEG) {
    canvas.drawArc(oval, startAngleDeg, BRACKET_SWEEP_DEG, false, paint);
  }
}

function drawReticle(context: DrawingContext, { point, screenAngleDeg }: ProjectedSelection): void {
  const { canvas, frame, paints, theme } = context;
  const { primary } = theme.colors;
  const origin = frame.projection.center;
  drawTransformed(canvas, { origin }, () => {
    canvas.drawCircle(0, 0, RETICLE_RADIUS, paints.getStroke(primary, 1.5));
    drawSvgPath(canvas, RETICLE_TICK_PATH, paints.getStroke(primary, 1.5));
  });

  const objectDistance =
    point === null ? Infinity : Math.hypot(point.x - origin.x, point.y - origin.y);
  const freeDistance = Math.min(objectDistance - SELECTION_RADII.guiding, MAXIMUM_TRAIL_DISTANCE);
  const trailStartDistance = ARROW_TIP_DISTANCE + TRAIL_GAP;
  drawTransformed(canvas, { origin, rotationDeg: screenAngleDeg }, () => {
    if (freeDistance > ARROW_TIP_DISTANCE) {
      drawSvgPath(canvas, ARROW_PATH, paints.getFill(primary));
    }
    if (freeDistance > trailStartDistance) {
      canvas.drawLine(
        0,
        -trailStartDistance,
        0,
        -freeDistance,
        paints.getStroke(primary, 2, 0.9, TRAIL_DASH_INTERVALS),
      );
    }
  });
}

function drawFoundRing({ canvas, paints, theme }: DrawingContext, { x, y }: ScreenPoint): void {
  const { primary } = theme.colors;
  const haloWidth = SELECTION_RADII.found - RETICLE_RADIUS;
  canvas.drawCircle(
    x,
    y,
    RETICLE_RADIUS + haloWidth / 2,
    paints.getStroke(primary, haloWidth, 0.2),
  );
  canvas.drawCircle(x, y, RETICLE_RADIUS, paints.getStroke(primary, 2.5));
}

export function drawSelection(context: DrawingContext): void {
  const { selection } = context.frame;
  if (selection?.state === 'guiding') {
    drawReticle(context, selection);
  }
  if (selection?.point) {
    const drawMark = selection.state === 'found' ? drawFoundRing : drawBrackets;
    drawMark(context, selection.point);
  }
}

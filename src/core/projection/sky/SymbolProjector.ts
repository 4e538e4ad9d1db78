import type { SkyObject } from '../../astronomy/SkyObject';
import { computeDotProduct, type Vector3 } from '../../math/vector3';
import { projectDirection, type Projection } from '../Projection';
import {
  containsPoint,
  type ScreenPoint,
  type ScreenRectangle,
  type ScreenSize,
} from '../screenGeometry';
import type { ProjectedSymbol } from './SkyFrame';
import type { ConstellationFigure, SkySymbol } from './SkySymbol';

/** The glow of a symbol whose centre is up to 24 dp off the screen can still be visible. */
const SCREEN_OVERSCAN_DP = 24;
/** The space between a star and the end of a constellation line. */
const LINE_END_GAP_DP = 4;

/** Culls and projects the symbols of one coordinate frame for a stereographic view. */
export class SymbolProjector {
  private readonly viewport: ScreenRectangle;
  /** The half-angle of a cone around the line of sight that contains `viewport`. */
  private readonly extentRad: number;

  /** Symbols whose direction satisfies `isHidden` are omitted. */
  constructor(
    private readonly projection: Projection,
    { width, height }: ScreenSize,
    private readonly isHidden: ((direction: Vector3) => boolean) | null,
  ) {
    const { center, focalLength } = projection;
    this.viewport = {
      left: -SCREEN_OVERSCAN_DP,
      top: -SCREEN_OVERSCAN_DP,
      right: width + SCREEN_OVERSCAN_DP,
      bottom: height + SCREEN_OVERSCAN_DP,
    };
    const cornerDistance = Math.hypot(
      Math.max(center.x, width - center.x) + SCREEN_OVERSCAN_DP,
      Math.max(center.y, height - center.y) + SCREEN_OVERSCAN_DP,
    );
    this.extentRad = 2 * Math.atan(cornerDistance / (2 * focalLength));
  }

  /** Projects the first `symbolCount` of `symbols`, and keeps their order. */
  projectSymbols<Subject extends SkyObject>(
    symbols: readonly SkySymbol<Subject>[],
    symbolCount = symbols.length,
  ): ProjectedSymbol<Subject>[] {
    const { projection, viewport, isHidden } = this;
    const { x: forwardX, y: forwardY, z: forwardZ } = projection.axes.forward;
    const { x: rightX, y: rightY, z: rightZ } = projection.axes.right;
    const minimumCosine = Math.cos(this.extentRad);
    // `rightward` is the horizontal offset from the centre, in units of twice the focal length.
    const minimumRightward = (viewport.left - projection.center.x) / (2 * projection.focalLength);
    const maximumRightward = (viewport.right - projection.center.x) / (2 * projection.focalLength);
    const projectedSymbols: ProjectedSymbol<Subject>[] = [];
    for (let index = 0; index < symbolCount; index++) {
      const { direction } = symbols[index];
      const { x, y, z } = direction;
      // The dot products are inlined, because this runs 5,000 times a frame on an interpreter.
      const cosine = x * forwardX + y * forwardY + z * forwardZ;
      if (cosine < minimumCosine) {
        continue;
      }
      const rightward = (x * rightX + y * rightY + z * rightZ) / (1 + cosine);
      const isBesideViewport = rightward > maximumRightward || rightward < minimumRightward;
      if (isBesideViewport || isHidden?.(direction)) {
        continue;
      }
      const point = projectDirection(projection, direction);
      if (point !== null && containsPoint(viewport, point)) {
        const { object, radius } = symbols[index];
        projectedSymbols.push({ object, radius, x: point.x, y: point.y });
      }
    }
    return projectedSymbols;
  }

  /** Returns the two ends of each line segment, consecutively. */
  projectFigures(figures: readonly ConstellationFigure[]): ScreenPoint[] {
    const endpoints: ScreenPoint[] = [];
    const lines = figures
      .filter((figure) => this.isFigureInView(figure))
      .flatMap((figure) => figure.lines);
    for (const line of lines) {
      let start: ScreenPoint | null = null;
      for (const vertex of line) {
        const end = projectDirection(this.projection, vertex);
        if (start !== null && end !== null && !isSegmentBeside(this.viewport, start, end)) {
          appendSegment(endpoints, start, end);
        }
        start = end;
      }
    }
    return endpoints;
  }

  private isFigureInView({ axis, extentRad }: ConstellationFigure): boolean {
    const maximumAngleRad = Math.min(Math.PI, this.extentRad + extentRad);
    return computeDotProduct(axis, this.projection.axes.forward) >= Math.cos(maximumAngleRad);
  }
}

function isSegmentBeside(
  { left, right }: ScreenRectangle,
  start: ScreenPoint,
  end: ScreenPoint,
): boolean {
  return (start.x < left && end.x < left) || (start.x > right && end.x > right);
}

function appendSegment(endpoints: ScreenPoint[], start: ScreenPoint, end: ScreenPoint): void {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const gapFraction = LINE_END_GAP_DP / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  if (gapFraction < 0.5) {
    const gapX = deltaX * gapFraction;
    const gapY = deltaY * gapFraction;
    endpoints.push({ x: start.x + gapX, y: start.y + gapY }, { x: end.x - gapX, y: end.y - gapY });
  }
}

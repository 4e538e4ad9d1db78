import { toRadians } from '../math/angles';

// Screen lengths are in dp. The origin is the top left corner in every language, and y points down.

export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

export interface ScreenSize {
  readonly width: number;
  readonly height: number;
}

export interface ScreenRectangle {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function createCenteredRectangle(
  { x, y }: ScreenPoint,
  { width, height }: ScreenSize,
): ScreenRectangle {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function createBoundingSquare(center: ScreenPoint, radius: number): ScreenRectangle {
  return createCenteredRectangle(center, { width: 2 * radius, height: 2 * radius });
}

/** SVG path data. */
export function createPolylinePath(points: readonly ScreenPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** SVG path data. Empty when `center` is null. */
export function createCirclePath(center: ScreenPoint | null, radius: number): string {
  if (center === null) {
    return '';
  }
  const arc = `a${radius} ${radius} 0 1 0`;
  const start = createPolylinePath([{ x: center.x - radius, y: center.y }]);
  return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Clockwise about `center`. */
export function rotatePoint(
  point: ScreenPoint,
  angleDeg: number,
  center: ScreenPoint = { x: 0, y: 0 },
): ScreenPoint {
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  const x = point.x - center.x;
  const y = point.y - center.y;
  return { x: center.x + x * cosine - y * sine, y: center.y + x * sine + y * cosine };
}

/** Clockwise about `center`. `angleDeg` is a multiple of 90. */
export function rotateRectangle(
  { left, top, right, bottom }: ScreenRectangle,
  angleDeg: number,
  center: ScreenPoint,
): ScreenRectangle {
  const first = rotatePoint({ x: left, y: top }, angleDeg, center);
  const second = rotatePoint({ x: right, y: bottom }, angleDeg, center);
  return {
    left: Math.min(first.x, second.x),
    top: Math.min(first.y, second.y),
    right: Math.max(first.x, second.x),
    bottom: Math.max(first.y, second.y),
  };
}

export function containsPoint(rectangle: ScreenRectangle, { x, y }: ScreenPoint): boolean {
  return x >= rectangle.left && x <= rectangle.right && y >= rectangle.top && y <= rectangle.bottom;
}

export function containsRectangle(outer: ScreenRectangle, inner: ScreenRectangle): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

/** Whether `rectangle` is at least `gap` from each of `others`, on one axis or both. */
export function isClearOf(
  rectangle: ScreenRectangle,
  others: readonly ScreenRectangle[],
  gap = 0,
): boolean {
  const left = rectangle.left - gap;
  const top = rectangle.top - gap;
  const right = rectangle.right + gap;
  const bottom = rectangle.bottom + gap;
  for (const other of others) {
    if (top < other.bottom && other.top < bottom && left < other.right && other.left < right) {
      return false;
    }
  }
  return true;
}

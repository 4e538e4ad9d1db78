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

/** Whether the rectangles overlap or are less than `gap` apart on both axes. */
export function hasOverlap(first: ScreenRectangle, second: ScreenRectangle, gap: number): boolean {
  return (
    first.left < second.right + gap &&
    second.left < first.right + gap &&
    first.top < second.bottom + gap &&
    second.top < first.bottom + gap
  );
}

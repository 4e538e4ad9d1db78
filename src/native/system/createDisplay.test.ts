import { createDisplay } from './createDisplay';

const createDimensions = (scale: number) => ({ get: () => ({ width: 400, height: 800, scale }) });

test('reports pixels and the density that Android measures', () => {
  const display = createDisplay(createDimensions(2.5), { getVerticalPxPerInch: () => 411 });

  expect(display.getMetrics()).toEqual({
    widthPx: 1000,
    heightPx: 2000,
    pxPerDp: 2.5,
    reportedPxPerInch: 411,
  });
});

test.each([
  [2, 326],
  [3, 460],
])('estimates the density of an iPhone at scale %d as %d px per inch', (scale, expected) => {
  expect(createDisplay(createDimensions(scale), null).getMetrics().reportedPxPerInch).toBe(
    expected,
  );
});

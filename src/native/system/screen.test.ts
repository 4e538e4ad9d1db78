import { createDisplay } from './screen';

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
  ['SE', 375, 667, 2, 2, 4.7],
  ['SE with Display Zoom', 320, 568, 2, 2.34375, 4.7],
  ['8 Plus', 414, 736, 3, 2.6087, 5.5],
  ['11 with Display Zoom', 375, 812, 2, 2.208, 6.06],
  ['11 Pro', 375, 812, 3, 3, 5.85],
  ['13 mini', 375, 812, 3, 2.88, 5.42],
  ['13 mini with Display Zoom', 320, 693, 3, 3.375, 5.42],
  ['13 with Display Zoom', 320, 693, 3, 3.65625, 6.06],
  ['15', 393, 852, 3, 3, 6.12],
])(
  'gives the diagonal of an iPhone %s',
  (_model, width, height, scale, nativeScale, expectedInches) => {
    const dimensions = { get: () => ({ width, height, scale }) };
    const display = createDisplay(dimensions, null, { getNativeScale: () => nativeScale });

    const { widthPx, heightPx, reportedPxPerInch } = display.getMetrics();

    expect(Math.hypot(widthPx, heightPx) / reportedPxPerInch / expectedInches).toBeCloseTo(1, 2);
  },
);

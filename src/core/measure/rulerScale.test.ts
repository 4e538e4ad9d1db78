import { computeRulerScale, createRulerCalibration } from './rulerScale';

const DISPLAY = { widthPx: 1440, heightPx: 3120, pxPerDp: 4, reportedPxPerInch: 508 };
/** 21 px per mm. */
const CALIBRATION = createRulerCalibration(5.25, DISPLAY, '2027-01-15T00:00:00.000Z');

test('uses the reported density until it is calibrated', () => {
  expect(computeRulerScale(DISPLAY, null)).toEqual({
    dpPerMm: expect.closeTo(5),
    isCalibrated: false,
  });
});

test.each([0, 160, 1500, NaN])('assumes 160 dp per inch for a reported %d px per inch', (value) => {
  const { dpPerMm } = computeRulerScale({ ...DISPLAY, reportedPxPerInch: value }, null);

  expect(dpPerMm).toBeCloseTo(160 / 25.4);
});

test('keeps the physical scale after a change of display size', () => {
  expect(computeRulerScale({ ...DISPLAY, pxPerDp: 3 }, CALIBRATION)).toEqual({
    dpPerMm: expect.closeTo(7),
    isCalibrated: true,
  });
});

test('keeps the physical scale after a change of resolution', () => {
  const display = { ...DISPLAY, widthPx: 1080, heightPx: 2340, pxPerDp: 3 };

  expect(computeRulerScale(display, CALIBRATION).dpPerMm).toBeCloseTo(5.25);
});

test('is uncalibrated on a display with another aspect ratio', () => {
  const display = { ...DISPLAY, widthPx: 1812, heightPx: 2176 };

  expect(computeRulerScale(display, CALIBRATION).isCalibrated).toBe(false);
});

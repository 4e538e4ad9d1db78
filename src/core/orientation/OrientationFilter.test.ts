import {
  addMotionSamples,
  createOrientation,
  EXPECTED_FIELD,
  getFigureEightOrientation,
  getWalkingAccelerationMps2,
  HARD_IRON_OFFSET_UT,
  measureOrientationErrors,
} from '../../../test/support/data/syntheticMotion';
import { classifyHeadingAccuracy } from './heading';
import { OrientationFilter } from './OrientationFilter';

const HELD_ORIENTATION = createOrientation(130, 30, 10);
const STILL = { getOrientation: () => HELD_ORIENTATION };
/** Deflects the field's north by 51°. */
const DISTURBED = { ...STILL, getDisturbanceUt: () => ({ x: 30, y: 0, z: -20 }) };
const MAGNETOMETERS = ['magnetometer', 'magnetometer_uncalibrated'];
const LARGE_OFFSET_UT = { x: 0, y: 21, z: 0 };

function createFilter({
  hasGyroscope = true,
  expectedField = EXPECTED_FIELD,
  calibration = null,
} = {}) {
  const filter = new OrientationFilter({ hasGyroscope });
  filter.setExpectedField(expectedField);
  filter.setCalibration(calibration);
  return filter;
}

function createCalibration(yOffsetErrorUt = 0) {
  const { x, y, z } = HARD_IRON_OFFSET_UT;
  return { offsetUt: [x, y + yOffsetErrorUt, z], softIronMatrix: [1, 0, 0, 0, 1, 0, 0, 0, 1] };
}

function measureErrors(filter, expectedOrientation = HELD_ORIENTATION) {
  return measureOrientationErrors(filter, expectedOrientation);
}

function getAccuracy(filter) {
  return classifyHeadingAccuracy(filter.getEstimate().headingErrorDeg ?? NaN);
}

describe.each([true, false])('with hasGyroscope %s', (hasGyroscope) => {
  test('finds the heading within 200 ms', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...STILL, endS: 0.2 });
    expect(measureErrors(filter).headingDeg).toBeLessThan(3);
  });

  test.each([EXPECTED_FIELD, null])(
    'is good after 1 s in a clean field, expecting %j',
    (expectedField) => {
      const filter = createFilter({ hasGyroscope, expectedField });
      addMotionSamples(filter, { ...STILL, endS: 1 });
      expect(getAccuracy(filter)).toBe('good');
    },
  );

  test('follows a turn through north', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, {
      getOrientation: (timeS) => createOrientation(330 + 15 * timeS),
      endS: 4,
    });
    expect(measureErrors(filter, createOrientation(30)).headingDeg).toBeLessThan(4);
  });

  test('stays poor while it has seen only a disturbed field', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...DISTURBED, endS: 60 });
    expect(getAccuracy(filter)).toBe('poor');
  });

  test('reports a disturbance', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...STILL, endS: 5 });
    addMotionSamples(filter, { ...DISTURBED, startS: 5, endS: 7 });
    expect(filter.getEstimate().isFieldDisturbed).toBe(true);
  });

  test('stops reporting a disturbance after it ends', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...DISTURBED, endS: 5 });
    addMotionSamples(filter, { ...STILL, startS: 5, endS: 8 });
    expect(filter.getEstimate().isFieldDisturbed).toBe(false);
  });

  test('recovers within 2 s of leaving the disturbance in which it started', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...DISTURBED, endS: 30 });
    addMotionSamples(filter, { ...STILL, startS: 30, endS: 32 });
    expect(measureErrors(filter).headingDeg).toBeLessThan(3);
  });

  test('is good again within 8 s of a disturbance', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...STILL, endS: 10 });
    addMotionSamples(filter, { ...DISTURBED, startS: 10, endS: 20 });
    addMotionSamples(filter, { ...STILL, startS: 20, endS: 28 });
    expect(getAccuracy(filter)).toBe('good');
  });

  test.each([0.5, 30])('recovers within 1 s of a rotation during a gap of %d s', (gapS) => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { getOrientation: () => createOrientation(300, -20), endS: 10 });
    addMotionSamples(filter, { ...STILL, startS: 10 + gapS, endS: 11 + gapS });
    expect(measureErrors(filter).headingDeg).toBeLessThan(3);
  });

  test('estimates the tilt without a magnetometer', () => {
    const filter = createFilter({ hasGyroscope });
    addMotionSamples(filter, { ...STILL, endS: 2, omittedSensors: MAGNETOMETERS });
    expect(measureErrors(filter).tiltDeg).toBeLessThan(0.1);
  });
});

describe('availability', () => {
  test('has no estimate before an accelerometer sample', () => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, endS: 1, omittedSensors: ['accelerometer'] });
    expect(filter.getEstimate()).toBeNull();
  });

  test('has no heading error before a magnetometer sample', () => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, endS: 1, omittedSensors: MAGNETOMETERS });
    expect(filter.getEstimate().headingErrorDeg).toBeNull();
  });

  test('has no heading error after the magnetometer stops', () => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, endS: 1 });
    addMotionSamples(filter, { ...STILL, startS: 1, endS: 4, omittedSensors: MAGNETOMETERS });
    expect(filter.getEstimate().headingErrorDeg).toBeNull();
  });

  test('takes no heading from a zero field', () => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, endS: 1, omittedSensors: MAGNETOMETERS });
    filter.addSample({ sensor: 'magnetometer', timestampMs: 1000, x: 0, y: 0, z: 0 });
    expect(filter.getEstimate().headingErrorDeg).toBeNull();
  });

  test.each(['accelerometer', 'gyroscope', 'magnetometer'])('ignores NaN from the %s', (sensor) => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, endS: 1 });
    filter.addSample({ sensor, timestampMs: 990, x: NaN, y: 0, z: 0 });
    addMotionSamples(filter, { ...STILL, startS: 1, endS: 2 });
    expect(measureErrors(filter).headingDeg).toBeLessThan(2);
  });
});

describe('tilt', () => {
  test('starts exactly face down', () => {
    const filter = createFilter();
    filter.addSample({ sensor: 'accelerometer', timestampMs: 0, x: 0, y: 0, z: -9.81 });
    expect(measureErrors(filter, createOrientation(0, 180)).tiltDeg).toBeLessThan(0.01);
  });

  test('ignores the accelerations of a walk', () => {
    const filter = createFilter();
    addMotionSamples(filter, {
      ...STILL,
      getAccelerationMps2: getWalkingAccelerationMps2,
      endS: 10,
    });
    expect(measureErrors(filter).tiltDeg).toBeLessThan(0.5);
  });

  test('removes a gyroscope bias of 0.6°/s at rest', () => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, gyroscopeBiasRadPerS: { x: 0.01, y: 0, z: 0 }, endS: 10 });
    expect(measureErrors(filter).tiltDeg).toBeLessThan(0.2);
  });

  test('recovers within 4 s from a rotation that the gyroscope missed', () => {
    const filter = createFilter();
    addMotionSamples(filter, { getOrientation: () => createOrientation(130, -30), endS: 10 });
    addMotionSamples(filter, { ...STILL, startS: 10, endS: 14 });
    expect(measureErrors(filter).tiltDeg).toBeLessThan(1);
  });
});

describe('disturbance rejection', () => {
  test.each([EXPECTED_FIELD, null])('holds the heading for 5 s, expecting %j', (expectedField) => {
    const filter = createFilter({ expectedField });
    const gyroscopeBiasRadPerS = { x: 0, y: 0, z: 0.005 };
    addMotionSamples(filter, { ...STILL, gyroscopeBiasRadPerS, endS: 20 });
    addMotionSamples(filter, { ...DISTURBED, gyroscopeBiasRadPerS, startS: 20, endS: 25 });
    expect(measureErrors(filter).headingDeg).toBeLessThan(2);
  });

  test('covers the error throughout a disturbance of 2 min', () => {
    const filter = createFilter();
    addMotionSamples(filter, { ...STILL, endS: 20 });
    for (let startS = 20; startS < 140; startS += 5) {
      addMotionSamples(filter, { ...DISTURBED, startS, endS: startS + 5 });
      expect(measureErrors(filter).headingDeg).toBeLessThan(filter.getEstimate().headingErrorDeg);
    }
  });

  test('ignores a plausible but rotated field of 3 s after a long disturbance', () => {
    const filter = createFilter();
    const addDisturbance = (disturbanceUt, startS, endS) =>
      addMotionSamples(filter, { ...STILL, getDisturbanceUt: () => disturbanceUt, startS, endS });
    addMotionSamples(filter, { ...STILL, endS: 30 });
    addDisturbance({ x: 0, y: 0, z: 40 }, 30, 80);
    // Rotates the horizontal field by 60°.
    addDisturbance({ x: 20.8, y: -12, z: 0 }, 80, 83);
    expect(measureErrors(filter).headingDeg).toBeLessThan(5);
  });

  test('accepts a plausible field that contradicts the gyroscope for 15 s', () => {
    const filter = createFilter();
    addMotionSamples(filter, { getOrientation: () => createOrientation(310, 30, 10), endS: 60 });
    addMotionSamples(filter, { ...STILL, startS: 60, endS: 75 });
    expect(measureErrors(filter).headingDeg).toBeLessThan(2);
  });
});

describe('calibration', () => {
  const FIGURE_EIGHT = { getOrientation: getFigureEightOrientation, endS: 10 };

  test.each([EXPECTED_FIELD, null])(
    'is preferred to a wrong system calibration, expecting %j',
    (expectedField) => {
      const filter = createFilter({ expectedField, calibration: createCalibration() });
      addMotionSamples(filter, { ...STILL, systemCalibrationErrorUt: LARGE_OFFSET_UT, endS: 10 });
      expect(measureErrors(filter).headingDeg).toBeLessThan(1);
    },
  );

  test('is not outdated by a disturbance', () => {
    const filter = createFilter({ calibration: createCalibration() });
    addMotionSamples(filter, { ...DISTURBED, endS: 10 });
    expect(filter.getEstimate().isCalibrationOutdated).toBe(false);
  });

  test('is outdated within 3 s when the offset has moved by 21 µT', () => {
    const filter = createFilter({ calibration: createCalibration(21) });
    addMotionSamples(filter, { ...STILL, endS: 3 });
    expect(filter.getEstimate().isCalibrationOutdated).toBe(true);
  });

  test('is replaced through rotation when it is outdated and no field is expected', () => {
    const filter = createFilter({ expectedField: null, calibration: createCalibration(21) });
    addMotionSamples(filter, FIGURE_EIGHT);
    expect(measureErrors(filter, getFigureEightOrientation(9.98)).headingDeg).toBeLessThan(3);
  });

  test('is replaced by the system calibration when outdated', () => {
    const filter = createFilter({ calibration: createCalibration(21) });
    addMotionSamples(filter, { ...STILL, endS: 4 });
    expect(measureErrors(filter).headingDeg).toBeLessThan(2);
  });

  test('is replaced by the system calibration when the uncalibrated stream stops', () => {
    const filter = createFilter({ calibration: createCalibration() });
    addMotionSamples(filter, { ...STILL, endS: 1 });
    addMotionSamples(filter, {
      ...STILL,
      startS: 1,
      endS: 5,
      omittedSensors: ['magnetometer_uncalibrated'],
    });
    expect(getAccuracy(filter)).toBe('good');
  });

  test.each([
    ['a new', false, createCalibration()],
    ['an equal', true, createCalibration(21)],
  ])('setting %s calibration leaves isCalibrationOutdated %s', (_, expected, calibration) => {
    const filter = createFilter({ calibration: createCalibration(21) });
    addMotionSamples(filter, { ...STILL, endS: 3 });
    filter.setCalibration(calibration);
    expect(filter.getEstimate().isCalibrationOutdated).toBe(expected);
  });

  describe('from ordinary motion', () => {
    const TURN = { getOrientation: (timeS) => createOrientation(45 * timeS), endS: 6 };

    test('replaces a wrong system calibration within one turn', () => {
      const filter = createFilter();
      addMotionSamples(filter, { ...TURN, systemCalibrationErrorUt: LARGE_OFFSET_UT });
      expect(measureErrors(filter, createOrientation(270)).headingDeg).toBeLessThan(3);
    });

    test('is kept when the system calibration becomes wrong', () => {
      const filter = createFilter();
      addMotionSamples(filter, TURN);
      addMotionSamples(filter, {
        getOrientation: () => createOrientation(270),
        systemCalibrationErrorUt: LARGE_OFFSET_UT,
        startS: 6,
        endS: 60,
      });
      expect(measureErrors(filter, createOrientation(270)).headingDeg).toBeLessThan(3);
    });

    test('replaces an outdated calibration', () => {
      const filter = createFilter({ calibration: createCalibration(21) });
      addMotionSamples(filter, { ...TURN, endS: 10 });
      expect(filter.getEstimate().isCalibrationOutdated).toBe(false);
    });

    test('is not learned in a varying field', () => {
      const filter = createFilter({ calibration: createCalibration(21) });
      addMotionSamples(filter, { ...TURN, endS: 3 });
      const getDisturbanceUt = (timeS) => ({ x: 15 * Math.sin(4 * timeS), y: 0, z: 0 });
      addMotionSamples(filter, { ...TURN, getDisturbanceUt, startS: 3, endS: 12 });
      expect(filter.getEstimate().isCalibrationOutdated).toBe(true);
    });
  });

  test('has a remaining offset of 6 µT removed through rotation', () => {
    const filter = createFilter({ calibration: createCalibration(6) });
    const getOrientation = (timeS) => createOrientation(45 * Math.min(timeS, 18));
    addMotionSamples(filter, { getOrientation, endS: 60 });
    expect(measureErrors(filter, createOrientation(90)).headingDeg).toBeLessThan(3);
  });
});

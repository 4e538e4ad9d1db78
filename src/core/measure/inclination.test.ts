import { toRadians } from '../math/angles';
import { createAxisRotation, rotateVector } from '../math/quaternion';
import {
  computeInclination,
  computeLevelOffset,
  computeSlopeDeg,
  subtractOffset,
} from './inclination';

const computeSine = (angleDeg: number) => Math.sin(toRadians(angleDeg));
const computeCosine = (angleDeg: number) => Math.cos(toRadians(angleDeg));

describe('computeInclination', () => {
  test.each([
    ['back', { x: -computeSine(5), y: 0, z: computeCosine(5) }],
    ['bottom', { x: -computeSine(5), y: computeCosine(5), z: 0 }],
    ['left', { x: computeCosine(5), y: computeSine(5), z: 0 }],
    ['top', { x: computeSine(5), y: -computeCosine(5), z: 0 }],
    ['right', { x: -computeCosine(5), y: -computeSine(5), z: 0 }],
  ])('reports a positive roll when the right is lower, on the %s side', (side, up) => {
    expect(computeInclination(up, 'back')).toEqual({
      side,
      pitchDeg: expect.closeTo(0),
      rollDeg: expect.closeTo(5),
    });
  });

  test.each(['back', 'bottom'])('stays on the %s side at 77° of pitch', (side) => {
    const up = { x: 0, y: computeSine(77), z: computeCosine(77) };

    expect(computeInclination(up, side).side).toBe(side);
  });
});

describe('computeSlopeDeg', () => {
  test('is the angle from the vertical for a flat phone', () => {
    const up = { x: 0.6 * computeSine(30), y: 0.8 * computeSine(30), z: computeCosine(30) };

    expect(computeSlopeDeg(computeInclination(up, 'back'))).toBeCloseTo(30, 9);
  });

  test.each(['back', 'bottom'])('is 52° on a 52° slope, after resting on the %s side', (side) => {
    const up = { x: 0, y: computeSine(52), z: computeCosine(52) };

    expect(computeSlopeDeg(computeInclination(up, side))).toBeCloseTo(52, 9);
  });

  test('ignores how far an upright phone leans back', () => {
    expect(computeSlopeDeg({ side: 'bottom', pitchDeg: 20, rollDeg: -2 })).toBe(2);
  });
});

describe('zeroing', () => {
  const reading = { side: 'back', pitchDeg: 3.5, rollDeg: -1 };
  const reversedReading = { side: 'back', pitchDeg: -0.5, rollDeg: 2 };

  function zeroLevel(secondReading, turnDeg = 180) {
    const createTurn = (angleDeg) => createAxisRotation({ x: 0, y: 0, z: 1 }, toRadians(angleDeg));
    return computeLevelOffset(
      { ...reading, deviceToMagneticEnu: createTurn(250) },
      { ...secondReading, deviceToMagneticEnu: createTurn(250 + turnDeg) },
    );
  }

  test.each([180, -175])('separates the offset from the slope after a turn of %d°', (turnDeg) => {
    expect(zeroLevel(reversedReading, turnDeg)).toEqual({
      offset: { pitchDeg: 1.5, rollDeg: 0.5 },
    });
  });

  test.each([0, 90, 360])('rejects a turn of %d°', (turnDeg) => {
    expect(zeroLevel(reading, turnDeg)).toEqual({ error: 'not_turned' });
  });

  test('rejects an inexact turn that leaves a part of the slope in the offset', () => {
    expect(zeroLevel(reversedReading, 165)).toEqual({ error: 'too_steep' });
  });

  test('rejects readings on different sides', () => {
    expect(zeroLevel({ ...reading, side: 'screen' })).toEqual({ error: 'different_sides' });
  });

  test('rejects an offset that no camera bump causes', () => {
    expect(zeroLevel({ ...reading, pitchDeg: 15 })).toEqual({ error: 'too_steep' });
  });

  test('removes an offset of 4° on a diagonal slope of 70°', () => {
    const up = { x: 0.6 * computeSine(70), y: 0.8 * computeSine(70), z: computeCosine(70) };
    const bump = createAxisRotation({ x: -1, y: 0, z: 0 }, toRadians(4));
    const inclination = computeInclination(rotateVector(bump, up), 'back');

    const corrected = subtractOffset(inclination, { back: { pitchDeg: 4, rollDeg: 0 } });

    expect(computeSlopeDeg(corrected)).toBeCloseTo(70, 2);
  });

  test('does not apply the offset of another side', () => {
    expect(subtractOffset(reading, { left: { pitchDeg: 0, rollDeg: 1 } })).toEqual(reading);
  });
});

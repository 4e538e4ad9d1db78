import { toRadians } from '../math/angles';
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

  test.each(['back', 'bottom'])('stays on the %s side at 47° of pitch', (side) => {
    const up = { x: 0, y: computeSine(47), z: computeCosine(47) };

    expect(computeInclination(up, side).side).toBe(side);
  });
});

describe('computeSlopeDeg', () => {
  test('is the angle from the vertical for a flat phone', () => {
    const up = { x: 0.6 * computeSine(30), y: 0.8 * computeSine(30), z: computeCosine(30) };

    expect(computeSlopeDeg(computeInclination(up, 'back'))).toBeCloseTo(30, 9);
  });

  test('ignores how far an upright phone leans back', () => {
    expect(computeSlopeDeg({ side: 'bottom', pitchDeg: 20, rollDeg: -2 })).toBe(2);
  });
});

describe('zeroing', () => {
  const reading = { side: 'back', pitchDeg: 3.5, rollDeg: -1 };

  test('separates the offset from the slope of the surface', () => {
    expect(computeLevelOffset(reading, { side: 'back', pitchDeg: -0.5, rollDeg: 2 })).toEqual({
      offset: { pitchDeg: 1.5, rollDeg: 0.5 },
    });
  });

  test('rejects readings on different sides', () => {
    expect(computeLevelOffset(reading, { ...reading, side: 'screen' })).toEqual({
      error: 'different_sides',
    });
  });

  test('rejects an offset that no camera bump causes', () => {
    expect(computeLevelOffset(reading, { ...reading, pitchDeg: 15 })).toEqual({
      error: 'too_steep',
    });
  });

  test('does not apply the offset of another side', () => {
    expect(subtractOffset(reading, { left: { pitchDeg: 0, rollDeg: 1 } })).toEqual(reading);
  });
});

import { simulateEpochs, solveEpochs } from '../../../../test/support/data/syntheticRtk';

const BASE = simulateEpochs({ seed: 1, epochCount: 32 });
const ROVER = simulateEpochs({ seed: 3, epochCount: 32, startEnuM: { x: 1500, y: -800, z: 40 } });

function shiftStatedPosition(baseEpochs, errorEnuM) {
  const [{ positionEcefM }] = simulateEpochs({ seed: 1, epochCount: 1, startEnuM: errorEnuM });
  return baseEpochs.map((epoch) => ({ ...epoch, positionEcefM }));
}

test.each([
  ['9 m east', { x: 9, y: 0, z: 0 }, 9],
  ['48 m low, as a height above sea level is', { x: 0, y: 0, z: -48 }, 48],
])('rejects a base position that is %s, and reports the error', (_name, errorEnuM, expectedM) => {
  const solution = solveEpochs(ROVER, shiftStatedPosition(BASE, errorEnuM)).at(-1);
  expect(solution.fixType).toBe('single');
  expect(Math.abs(solution.basePositionErrorM - expectedM)).toBeLessThan(1.5);
});

test('gives no corrected solution for a base position that is 15 m off', () => {
  const solutions = solveEpochs(ROVER, shiftStatedPosition(BASE, { x: 0, y: 15, z: 0 }));
  expect(solutions.filter(({ fixType }) => fixType !== 'single')).toEqual([]);
});

test('accepts the offset of 2 m between a national reference frame and WGS 84', () => {
  const solutions = solveEpochs(ROVER, shiftStatedPosition(BASE, { x: 1.5, y: -1, z: 1 }));
  expect(solutions.filter(({ fixType }) => fixType !== 'fixed')).toEqual([]);
});

test('fixes as soon as the base corrects its position', () => {
  const base = [...shiftStatedPosition(BASE.slice(0, 3), { x: 0, y: 15, z: 0 }), BASE[3]];
  expect(solveEpochs(ROVER.slice(0, 4), base).at(-1).fixType).toBe('fixed');
});

import { createPlaneVector } from '../math/planeVector';
import { ErrorAccumulator } from './positionError';

function computeFinalErrorM(legBearingsDeg) {
  const accumulator = new ErrorAccumulator();
  let errorM = 1;
  for (const bearingDeg of legBearingsDeg) {
    for (let distanceM = 0; distanceM < 500; distanceM++) {
      errorM = accumulator.addDisplacement(errorM, createPlaneVector(bearingDeg, 1), 0.1, 0);
    }
  }
  return errorM;
}

test('the error of a straight kilometre is proportional to its length', () => {
  expect(computeFinalErrorM([0, 0])).toBeCloseTo(100, 6);
});

test('the error partly cancels on the way back', () => {
  expect(computeFinalErrorM([0, 180])).toBeLessThan(65);
});

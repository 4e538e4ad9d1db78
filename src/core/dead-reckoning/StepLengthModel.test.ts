import { StepLengthModel } from './StepLengthModel';

test('gives a full length to a first step that follows unconfirmed peaks', () => {
  expect(new StepLengthModel().addStep({ amplitudeMps2: 5, intervalMs: 550 }, 90)).toBe(1);
});

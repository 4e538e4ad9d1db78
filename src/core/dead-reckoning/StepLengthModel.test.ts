import { StepLengthModel } from './StepLengthModel';

const CYCLE = { amplitudeMps2: 5, intervalMs: 550, strideDurationMs: 1100 };

test('gives a full length to a first step that follows unconfirmed peaks', () => {
  expect(new StepLengthModel().addStep(CYCLE, 'viewed', 0)).toBe(1);
});

test('shortens a step in a turn', () => {
  expect(new StepLengthModel().addStep(CYCLE, 'viewed', -45)).toBeLessThan(0.9);
});

test('keeps the full length in view after harder impacts in a pocket', () => {
  const model = new StepLengthModel();
  model.addStep({ ...CYCLE, amplitudeMps2: 8 }, 'pocket', 0);
  expect(model.addStep(CYCLE, 'viewed', 0)).toBe(1);
});

test('lengthens the steps of a swinging hand with the cadence', () => {
  const model = new StepLengthModel();
  const briskFactor = model.addStep({ ...CYCLE, strideDurationMs: 900 }, 'swinging', 0);
  expect(briskFactor).toBeGreaterThan(model.addStep(CYCLE, 'swinging', 0));
});

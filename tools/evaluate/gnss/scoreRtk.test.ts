import { scoreRtk } from './scoreRtk';

/** The last epoch has no truth. */
const EPOCHS = [
  { fixType: 'float', errorM: 1 },
  { fixType: 'fixed', errorM: 0.29 },
  { fixType: 'fixed', errorM: 0.31 },
  { fixType: 'fixed', errorM: 5 },
];

const results = EPOCHS.map(({ fixType, errorM }, timeOfWeekS) => ({
  solution: {
    time: { week: 0, timeOfWeekS },
    fixType,
    position: { lat: 0, lon: 0 },
    positionEcefM: { x: errorM, y: 0, z: 0 },
  },
}));
const score = scoreRtk(
  { roverRecords: results.map(({ solution }) => ({ epoch: { time: solution.time } })) },
  results,
  {
    maximumFixErrorM: 0.3,
    findPositionEcefM: ({ timeOfWeekS }) => (timeOfWeekS < 3 ? { x: 0, y: 0, z: 0 } : undefined),
  },
);

test('counts a fix with a vertical error above the limit as false', () => {
  expect(score.falseFixCount).toBe(1);
});

test('counts a fix without truth as correct', () => {
  expect(score.correctFixPercent).toBe(50);
});

test('measures the first fix from the first rover epoch', () => {
  expect(score.firstFixS).toBe(1);
});

import { Simulator } from '../../../dev/simulator/Simulator';
import { computeDestination } from '../../../src/core/geodesy/bearing';
import { hasTrueArrival, isFalseConfirmation, isSeverelyFalse, Scorer } from './Scorer';

/** The destination is `distanceM` north of the phone and `depthM` below it, with floors of 3 m. */
function createScorer({ distanceM = 0, depthM = 0 }) {
  const simulator = new Simulator();
  const scorer = new Scorer(simulator);
  const { position, altitudeM } = simulator.getState();
  scorer.setDestination({
    position: computeDestination(position, 0, distanceM),
    altitudeM: altitudeM - depthM,
    floorHeightM: 3,
  });
  return { simulator, scorer };
}

test.each([
  { distanceM: 19, depthM: 1, expected: { isFalse: false, isSevere: false } },
  { distanceM: 21, depthM: 0, expected: { isFalse: true, isSevere: false } },
  { distanceM: 51, depthM: 0, expected: { isFalse: true, isSevere: true } },
  { distanceM: 0, depthM: 3, expected: { isFalse: true, isSevere: true } },
])(
  'classifies an arrival within 10 m that is $distanceM m off and $depthM m above',
  ({ expected, ...offset }) => {
    const { scorer } = createScorer(offset);

    scorer.recordArrival(10);

    const [arrival] = scorer.getScore().confirmations;
    expect({ isFalse: isFalseConfirmation(arrival), isSevere: isSeverelyFalse(arrival) }).toEqual(
      expected,
    );
  },
);

test('does not let a later arrival correct a false one', () => {
  const { scorer } = createScorer({ distanceM: 30 });

  scorer.recordArrival(5);
  scorer.recordArrival(30);

  expect(hasTrueArrival(scorer.getScore())).toBe(false);
});

test('measures a saved position against the destination', () => {
  const { simulator, scorer } = createScorer({ distanceM: 30 });

  scorer.recordSave(computeDestination(simulator.getState().position, 0, 18), 4);

  expect(scorer.getScore().confirmations[0].errorM).toBeCloseTo(12, 3);
});

test('counts only the distance walked under guidance', () => {
  const { simulator, scorer } = createScorer({});
  simulator.walkSteps(10);

  scorer.startGuidance(10);
  simulator.walkSteps(20);

  expect(scorer.getScore().distanceRatio).toBeCloseTo(1.5, 6);
});

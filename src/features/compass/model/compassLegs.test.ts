import { computeDestination } from '../../../core/geodesy/bearing';
import { findClosestToHeading, selectCompassLegs, selectPinCandidates } from './compassLegs';

const ORIGIN = { lat: 48.853, lon: 2.3055 };

function createDestination(kind: string, distanceM: number) {
  return { ...computeDestination(ORIGIN, 90, distanceM), kind, showOnCompass: true };
}

function selectLegs(destinations, accuracyM = 4) {
  const positionState = { status: 'active', position: { ...ORIGIN, accuracyM } };
  return selectCompassLegs(positionState, selectPinCandidates(destinations));
}

function selectDistancesM(accuracyM: number, distancesM: number[]) {
  const targets = distancesM.map((distanceM) => createDestination('target', distanceM));
  const legs = selectLegs(targets, accuracyM);
  return {
    here: legs.filter(({ isHere }) => isHere).map(({ distanceM }) => Math.round(distanceM)),
    pinned: legs.filter(({ isHere }) => !isHere).map(({ distanceM }) => Math.round(distanceM)),
  };
}

test('pins the 8 nearest targets, nearest first', () => {
  const { pinned } = selectDistancesM(4, [900, 800, 700, 600, 500, 400, 300, 200, 100]);
  expect(pinned).toEqual([100, 200, 300, 400, 500, 600, 700, 800]);
});

test('a target within the position error is here', () => {
  expect(selectDistancesM(20, [19, 21])).toEqual({ here: [19], pinned: [21] });
});

test('a coarse fix puts no target beyond 50 m here', () => {
  expect(selectDistancesM(2000, [49, 51])).toEqual({ here: [49], pinned: [51] });
});

test('targets that are here do not count toward the pin limit', () => {
  expect(selectDistancesM(4, [...Array(20).fill(1), 100]).pinned).toEqual([100]);
});

test('a peer keeps its pin beside 8 nearer targets', () => {
  const peer = createDestination('peer', 900);
  const targets = [10, 20, 30, 40, 50, 60, 70, 80].map((distanceM) =>
    createDestination('target', distanceM),
  );

  const legs = selectLegs([...targets, peer]);

  expect(legs.map(({ destination }) => destination)).toEqual([...targets.slice(0, 7), peer]);
});

test.each([
  [true, 'target'],
  [false, 'meeting-point'],
])(
  'a meeting point at a target with showOnCompass %s gives one %s pin',
  (showOnCompass, expected) => {
    const target = { ...createDestination('target', 100), showOnCompass };

    const legs = selectLegs([createDestination('meeting-point', 100), target]);

    expect(legs.map(({ destination }) => destination.kind)).toEqual([expected]);
  },
);

test('finds the leg closest to the heading across north', () => {
  const legs = [{ trueBearingDeg: 330 }, { trueBearingDeg: 5 }];
  expect(findClosestToHeading(legs, 355)).toBe(legs[1]);
});

test('finds no leg closest to the heading in an empty list', () => {
  expect(findClosestToHeading([], 0)).toBeUndefined();
});

import { expectWithin } from '../../../../test/support/data/trailFixtures';
import { startGuide } from '../../../../test/support/scenarios/startGuide';

const SATELLITE = { source: 'gnss', accuracyM: 4 };
const ELEVATOR = [
  [0, 0, 0],
  [0, 30, 0],
  [0, 30, 6],
  [30, 30, 6],
];

describe('floors', () => {
  test('announces an elevator with its distance', () => {
    expect(startGuide(ELEVATOR).readGuidance().nextFloorChange).toEqual({
      distanceM: expect.closeTo(30),
      floorCount: -2,
      heightChangeM: expect.closeTo(-6),
    });
  });

  test('announces flights of stairs as one floor change', () => {
    const stairs = [
      [0, 0, 0],
      [0, 20, 0],
      [0, 26, -3],
      [2, 26, -3],
      [2, 20, -6],
      [32, 20, -6],
    ];
    const { nextFloorChange } = startGuide(stairs).readGuidance();
    expect(nextFloorChange.floorCount).toBe(2);
    expectWithin(nextFloorChange.distanceM, 30, 1);
  });

  test('announces a ramp with a level section of 10 m as one floor change', () => {
    const ramp = [
      [0, 0, 0],
      [0, 20, 0],
      [0, 35, 1.7],
      [0, 45, 1.7],
      [0, 60, 3.4],
      [0, 80, 3.4],
    ];
    expect(startGuide(ramp).readGuidance().nextFloorChange.floorCount).toBe(-1);
  });

  test('widens the search radius for a loop that is cut after the elevator', () => {
    const elevator = [
      [0, 10, 0],
      [0, 10, 6],
      [30, 10, 6],
    ];
    const loop = [
      [0, 5, 0],
      [20, 5, 0],
      [20, -15, 0],
      [-10, -15, 0],
      [-10, 5, 0],
      [0, 5, 0],
    ];
    const readRadiusM = (corners) =>
      startGuide([[0, 0, 0], ...corners]).walkAlong([...elevator].reverse()).searchRadiusM;
    expect(readRadiusM([...loop, ...elevator])).toBeGreaterThan(readRadiusM(elevator) + 3);
  });

  test('does not announce a hill as floors', () => {
    expect(
      startGuide(
        [
          [0, 0, 0],
          [0, 90, 20],
        ],
        { values: SATELLITE },
      ).readGuidance().nextFloorChange,
    ).toBeNull();
  });

  test('does not arrive above the start', () => {
    expect(
      startGuide([
        [0, 0, 0],
        [0, 0, 6],
      ]).readGuidance().status,
    ).toBe('on_trail');
  });

  test('sends the user back after a ride past the floor', () => {
    const guidance = startGuide(ELEVATOR).walkAlong([
      [30, 30, 6],
      [0, 30, 6],
      [0, 30, -3],
    ]);
    expect(guidance.nextFloorChange).toMatchObject({ distanceM: 0, floorCount: 1 });
  });

  test('removes the position error at an elevator', () => {
    const guidance = startGuide(ELEVATOR).walkAlong([
      [30, 30, 6],
      [9, 30, 6],
      [9, 30, 0],
    ]);
    expect(guidance).toMatchObject({
      remainingDistanceM: expect.closeTo(30),
      nextFloorChange: null,
    });
  });
});

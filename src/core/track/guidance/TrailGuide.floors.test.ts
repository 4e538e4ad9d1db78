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

  test('announces a ramp of 2.4 m that noise interrupts', () => {
    const ramp = [
      [0, 0, 0],
      [0, 60, 0],
      [0, 68, 1.2],
      [0, 71, 0.6],
      [0, 81, 2.4],
      [0, 120, 2.4],
    ];
    expect(startGuide(ramp).readGuidance().nextFloorChange.floorCount).toBe(-1);
  });

  test('announces a ramp at its top, below a street with a slope of 4%', () => {
    const corners = [
      [0, 0, 0],
      [0, 20, 0],
      [0, 70, 6],
      [0, 120, 8],
    ];
    expectWithin(startGuide(corners).readGuidance().nextFloorChange.distanceM, 50, 5);
  });

  test('does not join a pressure step on the street to the stairs 20 m beyond it', () => {
    const corners = [
      [0, 0, 0],
      [0, 20, 0],
      [0, 56, 9],
      [0, 76, 9],
      [0, 78, 10.4],
      [0, 106, 10.4],
    ];
    expectWithin(startGuide(corners).readGuidance().nextFloorChange.distanceM, 50, 3);
  });

  test('stays on a ramp that passes the height of a distant level', () => {
    const ramp = [
      [0, 0, 0],
      [0, 20, 0],
      [0, 120, 12],
    ];
    const street = [
      [200, 120, 12],
      [200, 120, 6],
    ];
    const guidance = startGuide([...ramp, ...street]).walkAlong([
      ...[...street].reverse(),
      [0, 120, 12],
      [0, 65, 5.4],
    ]);
    expectWithin(guidance.remainingDistanceM, 65, 8);
  });

  test('counts the way to the floor below as a detour after a ramp', () => {
    const ramp = [
      [0, 0, 0],
      [0, 60, 0],
      [0, 90, 3.6],
      [0, 110, 3.6],
    ];
    const guidance = startGuide(ramp).walkAlong([
      [0, 110, 3.6],
      [0, 90, 3.6],
      [0, 60, 0],
      [0, 90, -3.6],
      [0, 60, 0],
    ]);
    expectWithin(guidance.remainingDistanceM, 60, 6);
  });

  test('does not return to the elevator for a recorded height error near the start', () => {
    const corners = [
      [0, 0, 1.8],
      [0, 6, 1.8],
      [0, 8, 0],
      [20, 8, 0],
      [20, 8, 6],
    ];
    const guidance = startGuide(corners).walkAlong([
      [20, 8, 6],
      [20, 8, 0],
      [0, 8, 0],
      [0, 5, 0],
      [0, 4, -0.4],
    ]);
    expect(guidance.remainingDistanceM).toBeLessThan(10);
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

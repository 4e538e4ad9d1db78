import { createPathPoints, expectWithin } from '../../../../test/support/data/trailFixtures';
import { startGuide } from '../../../../test/support/scenarios/startGuide';
import { rotatePlaneVector } from '../../math/planeVector';

const SATELLITE = { source: 'gnss', accuracyM: 4 };
const CORNER = [
  [0, 0],
  [0, 30],
  [30, 30],
];
const LOOP = [
  [0, 0],
  [0, 60],
  [30, 60],
  [30, 30],
  [-12, 30],
];

describe('along the trail', () => {
  test('measures the remaining distance along the trail', () => {
    expectWithin(startGuide(CORNER).readGuidance().remainingDistanceM, 60, 0.1);
  });

  test('points along the last leg', () => {
    expectWithin(startGuide(CORNER).readGuidance().bearingDeg, 270, 1);
  });

  test('announces the next turn with its side and distance', () => {
    const { nextTurn } = startGuide(CORNER).walkAlong([
      [30, 30],
      [12, 30],
    ]);
    expectWithin(nextTurn.angleDeg, -90, 5);
    expectWithin(nextTurn.distanceM, 12, 1);
  });

  test('announces no turn after the last one', () => {
    expect(
      startGuide(CORNER).walkAlong([
        [30, 30],
        [0, 30],
        [0, 24],
      ]).nextTurn,
    ).toBeNull();
  });

  test('arrives at the start', () => {
    expect(startGuide(CORNER).walkAlong([...CORNER].reverse()).status).toBe('arrived');
  });

  test('gives a search radius from the accuracies of a fix and of the destination', () => {
    const { resumeAt } = startGuide(CORNER, { values: { source: 'gnss', accuracyM: 12 } });
    expectWithin(resumeAt({ eastM: 30, northM: 30, accuracyM: 9 }).searchRadiusM, 15, 0.1);
  });

  test('has arrived on a trail of one point', () => {
    expect(startGuide([[0, 0]]).readGuidance().status).toBe('arrived');
  });

  test('stays on the trail for 200 m with a heading error of 10°', () => {
    const points = createPathPoints([
      [0, 0],
      [0, 200],
    ]).map((point) => ({ ...point, ...rotatePlaneVector(point, 10) }));
    const statuses = startGuide([
      [0, 200],
      [0, 0],
    ])
      .followPoints(points)
      .map((guidance) => guidance.status);
    expect([...new Set(statuses)]).toEqual(['on_trail', 'arrived']);
  });
});

describe('off the trail', () => {
  test('points back to the trail after a missed turn', () => {
    const guidance = startGuide(CORNER).walkAlong([
      [30, 30],
      [-15, 30],
    ]);
    expect(guidance.status).toBe('off_trail');
    expectWithin(guidance.bearingDeg, 90, 5);
  });

  test('rejoins the trail after a shortcut', () => {
    const guidance = startGuide([
      [0, 0],
      [0, 90],
      [30, 90],
      [30, 21],
    ]).walkAlong([
      [30, 21],
      [0, 21],
    ]);
    expect(guidance.status).toBe('on_trail');
    expectWithin(guidance.remainingDistanceM, 21, 2);
  });
});

describe('checkpoints', () => {
  test('are listed in reverse with their distances', () => {
    expect(startGuide(CORNER, { checkpointIndices: [20, 60] }).readGuidance().checkpoints).toEqual([
      { trailIndex: 60, distanceM: expect.closeTo(15) },
      { trailIndex: 20, distanceM: expect.closeTo(45) },
    ]);
  });

  test('are dropped when reached', () => {
    const { checkpoints } = startGuide(CORNER, { checkpointIndices: [20, 60] }).walkAlong([
      [30, 30],
      [16, 30],
    ]);
    expect(checkpoints).toMatchObject([{ trailIndex: 20 }]);
  });

  test('keep the loop that they lie on', () => {
    expectWithin(
      startGuide(LOOP, { checkpointIndices: [120] }).readGuidance().remainingDistanceM,
      162,
      1,
    );
  });

  test('release their loop when skipped', () => {
    const { guide, readGuidance } = startGuide(LOOP, { checkpointIndices: [120] });
    guide.skipCheckpoint();
    expectWithin(readGuidance().remainingDistanceM, 42, 2);
  });

  test('at a dead end lead out again', () => {
    const { walkAlong } = startGuide(
      [
        [0, 0],
        [0, 60],
        [0, 30],
      ],
      { checkpointIndices: [80] },
    );
    expectWithin(
      walkAlong([
        [0, 30],
        [0, 58],
        [0, 45],
      ]).remainingDistanceM,
      45,
      2,
    );
  });
});

describe('loops', () => {
  test('are cut where the trail crosses itself', () => {
    expectWithin(startGuide(LOOP).readGuidance().remainingDistanceM, 42, 2);
  });

  test('are kept if the crossing is on another floor', () => {
    const corners = [
      [0, 0],
      [0, 60],
      [30, 60, 3],
      [30, 30, 3],
      [-12, 30, 3],
    ];
    expectWithin(startGuide(corners).readGuidance().remainingDistanceM, 162, 1);
  });

  test('are kept indoors without a barometer', () => {
    expectWithin(
      startGuide(LOOP, { hasBarometer: false }).readGuidance().remainingDistanceM,
      162,
      1,
    );
  });

  test.each([
    { source: 'dr', accuracyM: 20, expectedM: 1242 },
    { source: 'gnss', accuracyM: 4, expectedM: 42 },
  ])(
    'of 1,200 m leave $expectedM m to walk with the source $source',
    ({ expectedM, ...values }) => {
      const corners = [
        [0, 0],
        [0, 330],
        [300, 330],
        [300, 30],
        [-12, 30],
      ];
      expectWithin(startGuide(corners, { values }).readGuidance().remainingDistanceM, expectedM, 2);
    },
  );

  test('of 3 km through the aisles of a shop leave less than 200 m to walk', () => {
    const corners = Array.from({ length: 60 }, (_, index) => {
      const aisleEastM = 5 * ((index * 7) % 11);
      return [
        [aisleEastM, 30 * (index % 2)],
        [aisleEastM, 30 * ((index + 1) % 2)],
      ];
    }).flat();
    expect(startGuide(corners).readGuidance().remainingDistanceM).toBeLessThan(200);
  });
});

describe('a saved track', () => {
  test.each([
    { direction: 'to_start', expectedM: 12 },
    { direction: 'to_end', expectedM: 48 },
  ])('is followed $direction from the point nearest to a fix', ({ direction, expectedM }) => {
    const guidance = startGuide(CORNER, { direction, values: SATELLITE }).resumeAt({
      eastM: 2,
      northM: 12,
    });
    expect(guidance).toMatchObject({ status: 'on_trail', isPositionUncertain: false });
    expectWithin(guidance.remainingDistanceM, expectedM, 1);
  });

  test('is approached from a distant fix', () => {
    const guidance = startGuide(CORNER, { values: SATELLITE }).resumeAt({
      eastM: -500,
      northM: 12,
    });
    expect(guidance).toMatchObject({ status: 'off_trail', bearingDeg: expect.closeTo(90, 0) });
  });

  test('that is circular is entered at its start', () => {
    const { resumeAt } = startGuide(
      [
        [0, 0],
        [0, 60],
        [60, 60],
        [60, 0],
        [3, 0],
      ],
      { direction: 'to_end', values: SATELLITE },
    );
    expectWithin(resumeAt({ eastM: 3, northM: 0 }).remainingDistanceM, 237, 2);
  });

  test('starts at its end, marked as uncertain, without a fix', () => {
    expect(startGuide(CORNER).resumeAt({ eastM: 30, northM: 30 })).toMatchObject({
      remainingDistanceM: expect.closeTo(60),
      isPositionUncertain: true,
    });
  });

  test('restarts at its end when the user confirms to be there', () => {
    const { guide, resumeAt, walkAlong, readGuidance } = startGuide(CORNER);
    resumeAt({ eastM: 30, northM: 30 });
    walkAlong([
      [30, 30, 0],
      [70, 50, 4],
    ]);
    guide.confirmPosition();
    expect(readGuidance()).toMatchObject({
      status: 'on_trail',
      remainingDistanceM: expect.closeTo(60),
      nextFloorChange: null,
      isPositionUncertain: false,
    });
  });
});

describe('an out-and-back', () => {
  function turnBackAt300M(endNorthM) {
    const { resumeAt, followPoints } = startGuide(
      [
        [0, 0],
        [0, 400],
        [0, 0],
      ],
      { direction: 'to_end', values: SATELLITE },
    );
    resumeAt({ eastM: 0, northM: 0 });
    return followPoints(
      createPathPoints(
        [
          [0, 0],
          [0, 300],
          [0, endNorthM],
        ],
        SATELLITE,
      ),
    );
  }

  test('is not shortened by a few steps backward', () => {
    expectWithin(turnBackAt300M(288).at(-1).remainingDistanceM, 512, 3);
  });

  test('leads home after a longer way back', () => {
    expectWithin(turnBackAt300M(255).at(-1).remainingDistanceM, 255, 3);
  });

  test('is ambiguous in between', () => {
    expect(turnBackAt300M(255).some(({ isAmbiguous }) => isAmbiguous)).toBe(true);
  });
});

test('confirms no arrival after 600 m without a fix', () => {
  expect(
    startGuide([
      [0, 0],
      [0, 600],
    ]).walkAlong([
      [0, 600],
      [0, 0],
    ]),
  ).toMatchObject({ status: 'nearby', certainty: 'approximate' });
});

test('keeps the second lobe of a figure eight after a detour at its crossing', () => {
  const firstLobe = [
    [0, 0],
    [-70, -70],
    [70, -70],
    [0, 0],
  ];
  const secondLobe = [
    [-100, 100],
    [100, 100],
    [0, 0],
  ];
  const { walkAlong } = startGuide([...firstLobe, ...secondLobe], {
    direction: 'to_end',
    values: { source: 'gnss', accuracyM: 6 },
  });
  const guidance = walkAlong([...firstLobe, [10, -10], [30, 20], [0, 0]]);
  expectWithin(guidance.remainingDistanceM, 483, 15);
});

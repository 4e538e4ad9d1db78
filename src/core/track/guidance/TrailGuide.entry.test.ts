import {
  createPathPoints,
  createPoint,
  createTrail,
  expectWithin,
  getGuidance,
} from '../../../../test/support/data/trailFixtures';
import { createTrackState } from '../TrackState';
import { createGuideState } from './GuideState';
import { TrailGuide } from './TrailGuide';

const SATELLITE = { source: 'gnss', accuracyM: 4 };
const HOUR_MS = 3_600_000;

function startReturn(points, { hasBarometer = true } = {}) {
  const trail = createTrail(points);
  const guide = new TrailGuide(trail, createGuideState(trail));
  const altimeter = hasBarometer ? { heightM: 0, pressureAltitudeM: 0 } : null;
  const state = { ...createTrackState(), altimeter };
  const readGuidance = (position = trail.getLastPoint()) => getGuidance(guide, { position, state });
  const followPoints = (path) =>
    path
      .map((point) => {
        trail.appendPoint(point);
        return readGuidance();
      })
      .at(-1);
  readGuidance();
  return { guide, readGuidance, followPoints };
}

test('a fix skips a gap and the floors that were recorded after it without a fix', () => {
  const { followPoints } = startReturn([
    ...createPathPoints(
      [
        [0, 0],
        [0, 100],
      ],
      SATELLITE,
    ),
    createPoint({ northM: 300, unixTimeMs: HOUR_MS, isAfterGap: true }),
    ...createPathPoints(
      [
        [0, 301],
        [0, 310],
        [0, 310, 4],
        [0, 315, 4],
      ],
      { unixTimeMs: HOUR_MS },
    ),
  ]);
  const guidance = followPoints(
    createPathPoints(
      [
        [0, 315, 4],
        [0, 313, 4],
      ],
      SATELLITE,
    ),
  );
  expect(guidance).toMatchObject({ nextFloorChange: null, trailDistanceM: expect.closeTo(213) });
});

test('a walk along the line of a skipped gap still leads to the trail', () => {
  const { followPoints } = startReturn([
    ...createPathPoints(
      [
        [0, 0],
        [0, 100],
      ],
      SATELLITE,
    ),
    createPoint({ northM: 1500, unixTimeMs: HOUR_MS, isAfterGap: true }),
    createPoint({ eastM: 200, unixTimeMs: 2 * HOUR_MS, isAfterGap: true, ...SATELLITE }),
  ]);
  const path = createPathPoints(
    [
      [200, 0],
      [184, 120],
    ],
    { ...SATELLITE, unixTimeMs: 2 * HOUR_MS },
  );
  expect(followPoints(path).remainingDistanceM).toBeLessThan(300);
});

test('the first accurate fix after a coarse one anchors the height again', () => {
  const { followPoints } = startReturn([
    ...createPathPoints([
      [0, 0, 0],
      [0, 30, 0],
      [0, 30, 9],
    ]),
    ...createPathPoints(
      [
        [0, 31, 9],
        [0, 100, 9],
      ],
      SATELLITE,
    ),
  ]);
  const { nextFloorChange } = followPoints([
    createPoint({
      northM: 60,
      eastM: 150,
      heightM: 9,
      unixTimeMs: HOUR_MS,
      isAfterGap: true,
      source: 'gnss',
      accuracyM: 25,
    }),
    createPoint({ northM: 60, eastM: 150, heightM: 0, unixTimeMs: HOUR_MS, accuracyM: 25 }),
    createPoint({ northM: 60, eastM: 150, heightM: 0, unixTimeMs: HOUR_MS, ...SATELLITE }),
  ]);
  expect(nextFloorChange.floorCount).toBe(-3);
});

test('a lost user on a street that slopes down to the car’s floor stays lost', () => {
  const { followPoints } = startReturn([
    ...createPathPoints([
      [0, 0, 0],
      [0, 30, 0],
      [0, 30, 3],
    ]),
    ...createPathPoints(
      [
        [0, 31, 3],
        [0, 100, 0.8],
      ],
      SATELLITE,
    ),
  ]);
  const values = { northM: 100, unixTimeMs: HOUR_MS, accuracyM: 100 };
  const guidance = followPoints([
    createPoint({ ...values, heightM: 0.8, isAfterGap: true }),
    createPoint({ ...values, heightM: 0.4 }),
  ]);
  expect(guidance.isPositionUncertain).toBe(true);
});

describe('without a barometer', () => {
  /** The first fix is 55 m after `indoorPoints`, which end at (0, 0). */
  function startReturnAfterColdStart(indoorPoints) {
    const unixTimeMs = indoorPoints.at(-1).unixTimeMs;
    const points = [
      ...indoorPoints,
      ...createPathPoints(
        [
          [0, 1],
          [0, 55],
        ],
        { unixTimeMs },
      ),
      ...createPathPoints(
        [
          [0, 56],
          [0, 100],
        ],
        { ...SATELLITE, unixTimeMs },
      ),
    ];
    return startReturn(points, { hasBarometer: false });
  }

  test('the floor changes where the flights of a stairwell start', () => {
    const stairwell = [
      [40, 0],
      [4, 0],
      [4, -10],
      [2, -10],
      [2, 0],
      [1, 0],
      [1, -10],
      [0, -10],
      [0, 0],
    ];
    const { readGuidance } = startReturnAfterColdStart(createPathPoints(stairwell));
    expectWithin(readGuidance().nextFloorChange.distanceM, 100, 10);
  });

  test('a floor that is confirmed at the recorded stop keeps a part of the position error', () => {
    const { guide, readGuidance, followPoints } = startReturnAfterColdStart([
      ...createPathPoints([
        [0, -20],
        [0, -1],
      ]),
      createPoint({ unixTimeMs: 20_000 }),
    ]);
    const wayBack = [
      [0, 100],
      [0, 0],
    ];
    followPoints(createPathPoints(wayBack, { ...SATELLITE, accuracyM: 14 }));
    guide.confirmFloor();
    expect(readGuidance().searchRadiusM).toBeGreaterThan(8);
  });

  test('a floor that is confirmed 25 m from the recorded stop widens the search radius', () => {
    const { guide, readGuidance, followPoints } = startReturnAfterColdStart([
      ...createPathPoints([
        [0, -20],
        [0, -1],
      ]),
      createPoint({ unixTimeMs: 20_000 }),
    ]);
    followPoints(
      createPathPoints(
        [
          [0, 100],
          [0, 60],
        ],
        SATELLITE,
      ),
    );
    followPoints(
      createPathPoints([
        [0, 60],
        [0, 0],
        [25, 0],
      ]),
    );
    guide.confirmFloor();
    expect(readGuidance().searchRadiusM).toBeGreaterThan(12.5);
  });
});

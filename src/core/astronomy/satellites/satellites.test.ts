import fc from 'fast-check';
import { ecfToLookAngles, eciToEcf, gstime, propagate, twoline2satrec } from 'satellite.js';

import { ISS_RECORD, ISS_TLE_LINES } from '../../../../test/support/data/satelliteElements';
import { LONGYEARBYEN, PARIS, SYDNEY } from '../../../../test/support/data/skySites';
import { toDegrees, toRadians } from '../../math/angles';
import { completeWork } from '../../state/SlicedWork';
import { MS_PER_DAY } from '../../units/time';
import { computeHorizontalPosition } from '../horizontalPosition';
import { getBody } from '../SkyObject';
import { classifyEpoch, mergeSatellites, summarizeElements } from './elementAge';
import { findVisiblePasses, PassPredictor, selectLeadingPass } from './PassPredictor';
import { createSatellite } from './Satellite';

const ISS = createSatellite(ISS_RECORD);
const EPOCH_MS = ISS.epochTimeMs;

function createInterval(dayCount) {
  return { startTimeMs: EPOCH_MS, endTimeMs: EPOCH_MS + dayCount * MS_PER_DAY };
}

function createAgedSatellite(NORAD_CAT_ID, ageDays) {
  return createSatellite({
    ...ISS_RECORD,
    NORAD_CAT_ID,
    EPOCH: new Date(EPOCH_MS - ageDays * MS_PER_DAY).toISOString(),
  });
}

test('agrees with the look angles of satellite.js', () => {
  const date = new Date(EPOCH_MS + MS_PER_DAY);
  const { position } = propagate(twoline2satrec(ISS_TLE_LINES[1], ISS_TLE_LINES[2]), date);
  const site = { latitude: toRadians(SYDNEY.lat), longitude: toRadians(SYDNEY.lon), height: 0 };
  const expected = ecfToLookAngles(site, eciToEcf(position, gstime(date)));

  expect(computeHorizontalPosition(ISS, SYDNEY, date.getTime())).toMatchObject({
    airlessAltitudeDeg: expect.closeTo(toDegrees(expected.elevation), 3),
    azimuthDeg: expect.closeTo(toDegrees(expected.azimuth), 3),
  });
});

test.each([
  [14, 'fresh'],
  [14.01, 'stale'],
  [30, 'stale'],
  [30.01, 'expired'],
  [-31, 'expired'],
])('classifies an age of %d days as %s', (ageDays, expected) => {
  expect(classifyEpoch(EPOCH_MS, EPOCH_MS + ageDays * MS_PER_DAY)).toBe(expected);
});

test('gives no position from elements older than 30 days', () => {
  expect(computeHorizontalPosition(ISS, PARIS, EPOCH_MS + 31 * MS_PER_DAY)).toBeNull();
});

test('gives no position after decay, also where SGP4 returns one again', () => {
  const satellite = createSatellite({ ...ISS_RECORD, MEAN_MOTION: 16, BSTAR: 0.01 });

  const positions = [5, 12, 20, 29].map((dayCount) =>
    computeHorizontalPosition(satellite, PARIS, EPOCH_MS + dayCount * MS_PER_DAY),
  );

  expect(positions).toEqual([null, null, null, null]);
});

test('a time is inside a pass exactly when the satellite is above 10°', () => {
  const passes = new PassPredictor(PARIS, EPOCH_MS).findPasses(ISS, createInterval(2));
  const property = fc.property(fc.noBias(fc.nat(2 * MS_PER_DAY)), (offsetMs) => {
    const timeMs = EPOCH_MS + offsetMs;
    const isInPass = passes.some(
      ({ start, end }) => start.timeMs <= timeMs && timeMs <= end.timeMs,
    );
    expect(isInPass).toBe(computeHorizontalPosition(ISS, PARIS, timeMs).airlessAltitudeDeg > 10);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('every visible pass is after civil dusk', () => {
  const passes = completeWork(findVisiblePasses([ISS], PARIS, createInterval(12)));

  const sunAltitudesDeg = passes.map(
    ({ peak }) => computeHorizontalPosition(getBody('sun'), PARIS, peak.timeMs).airlessAltitudeDeg,
  );

  expect(passes.length).toBeGreaterThan(3);
  expect(Math.max(...sunAltitudesDeg)).toBeLessThan(-5.99);
});

test('an evening pass can end high in the sky, at the edge of the shadow', () => {
  const passes = completeWork(findVisiblePasses([ISS], PARIS, createInterval(12)));

  const { end } = passes.find((pass) => pass.end.altitudeDeg > 20);

  expect(new PassPredictor(PARIS, EPOCH_MS).computeShadowClearanceKm(ISS, end.timeMs)).toBeCloseTo(
    0,
    1,
  );
});

test('the Space Station has no pass over a polar site', () => {
  expect(completeWork(findVisiblePasses([ISS], LONGYEARBYEN, createInterval(3)))).toEqual([]);
});

test('a merge keeps the newer of two element sets', () => {
  expect(mergeSatellites([ISS], [createAgedSatellite(25544, 5)], EPOCH_MS)).toEqual([ISS]);
});

test('a merge drops the old sets that have expired', () => {
  const recentSatellite = createAgedSatellite(1, 5);

  expect(mergeSatellites([recentSatellite, createAgedSatellite(2, 40)], [ISS], EPOCH_MS)).toEqual([
    ISS,
    recentSatellite,
  ]);
});

test('the summary age ignores expired sets while another is usable', () => {
  const satellites = [ISS, createAgedSatellite(1, 70), createAgedSatellite(2, 70)];

  expect(summarizeElements(satellites, EPOCH_MS)).toEqual({
    epochTimeMs: EPOCH_MS,
    freshness: 'fresh',
    usableCount: 1,
    expiredCount: 2,
    outdatedSatellite: null,
  });
});

test.each([20, 40])(
  'the summary reports a Space Station of %d days among fresh sets',
  (ageDays) => {
    const station = createAgedSatellite(25544, ageDays);
    const satellites = mergeSatellites(
      [station],
      [createAgedSatellite(1, 0), createAgedSatellite(2, 0)],
      EPOCH_MS,
    );

    expect(summarizeElements(satellites, EPOCH_MS).outdatedSatellite).toBe(station);
  },
);

test.each([
  { leadDeg: 0, expected: [25544] },
  { leadDeg: 0.5, expected: [25544] },
  { leadDeg: 20, expected: [25544, 36086] },
])(
  'a craft $leadDeg° ahead of the Space Station gives passes of $expected',
  ({ leadDeg, expected }) => {
    const craft = createSatellite({
      ...ISS_RECORD,
      NORAD_CAT_ID: 36086,
      MEAN_ANOMALY: ISS_RECORD.MEAN_ANOMALY + leadDeg,
    });

    const passes = completeWork(findVisiblePasses([craft, ISS], PARIS, createInterval(12)));

    expect(new Set(passes.map(({ satellite }) => satellite.elements.NORAD_CAT_ID))).toEqual(
      new Set(expected),
    );
  },
);

test.each([
  { delayDays: 0.1, expectedIndex: 1 },
  { delayDays: 0.9, expectedIndex: 0 },
])(
  'with the Space Station $delayDays days after another pass, index $expectedIndex leads',
  ({ delayDays, expectedIndex }) => {
    const passes = [
      { satellite: createAgedSatellite(1, 0), start: { timeMs: 0 } },
      { satellite: ISS, start: { timeMs: delayDays * MS_PER_DAY } },
    ];

    expect(selectLeadingPass(passes)).toBe(passes[expectedIndex]);
  },
);

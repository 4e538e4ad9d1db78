import { createTerrain } from '../../../test/support/data/createTerrain';
import { computeDestination } from '../geodesy/bearing';
import { completeWork } from '../state/SlicedWork';
import { computeHorizon } from './Horizon';
import { createViewpoint } from './surroundings';
import { findVisiblePeaks, locateVisiblePeak } from './visiblePeaks';

const ORIGIN = { lat: 47, lon: 11 };

/** Ridges from west to east, with slopes of 45°. */
const RIDGES = [
  { northM: 2000, heightM: 500 },
  { northM: 5000, heightM: 1000 },
  { northM: 8000, heightM: 2500 },
];

function computeHeightM(eastM, northM) {
  return Math.max(0, ...RIDGES.map((ridge) => ridge.heightM - Math.abs(northM - ridge.northM)));
}

function createPeak({ northM, heightM }) {
  return {
    ...computeDestination(ORIGIN, 0, northM),
    name: `${heightM}`,
    kind: 'peak',
    altitudeM: heightM,
  };
}

const viewpoint = createViewpoint(createTerrain(ORIGIN, computeHeightM), ORIGIN);

test('lists the peak on the skyline before the one in front, and omits the hidden one', () => {
  const horizon = completeWork(computeHorizon(viewpoint));

  const peaks = completeWork(findVisiblePeaks(viewpoint, horizon, RIDGES.map(createPeak)));

  expect(peaks.map(({ place }) => place.name)).toEqual(['2500', '500']);
});

test('a height in feet does not reveal a hidden peak', () => {
  expect(locateVisiblePeak(viewpoint, { ...createPeak(RIDGES[1]), altitudeM: 3281 })).toBeNull();
});

test('a peak without a surveyed height is on the terrain', () => {
  // atan(498 / 2000) is 14°.
  expect(
    locateVisiblePeak(viewpoint, { ...createPeak(RIDGES[0]), altitudeM: null }).altitudeDeg,
  ).toBeCloseTo(14, 0);
});

test('omits a peak behind missing terrain', () => {
  const grids = createTerrain(ORIGIN, (eastM, northM) =>
    northM > 3000 && northM < 6000 ? NaN : computeHeightM(eastM, northM),
  );

  expect(locateVisiblePeak(createViewpoint(grids, ORIGIN), createPeak(RIDGES[2]))).toBeNull();
});

import { createTerrain } from '../../../test/support/data/createTerrain';
import { completeWork } from '../state/SlicedWork';
import { computeHorizon, isSkylineKnown, sampleAltitudeDeg } from './Horizon';
import { createViewpoint } from './surroundings';

const ORIGIN = { lat: 47, lon: 11 };

function createHorizon(computeHeightM, viewer = ORIGIN) {
  return completeWork(
    computeHorizon(createViewpoint(createTerrain(viewer, computeHeightM), viewer)),
  );
}

/** A plateau of 500 m that starts 2 km to the east. From the eye, atan(498 / 2000) is 13.98°. */
function computePlateauHeightM(eastM) {
  return eastM > 2000 ? 500 : 0;
}

test.each([ORIGIN, { lat: -16.8, lon: 179.995 }, { lat: 0, lon: -179.995 }])(
  'finds the edge of a cliff from $lat, $lon',
  (viewer) => {
    const { altitudesDeg } = createHorizon(computePlateauHeightM, viewer);

    expect(Math.abs(sampleAltitudeDeg(altitudesDeg, 90) - 13.98)).toBeLessThan(0.2);
  },
);

test('shows the dip of the sea horizon from a tower', () => {
  const { altitudesDeg } = createHorizon(() => 0, {
    ...ORIGIN,
    altitudeM: 81,
    verticalAccuracyM: 5,
  });

  // The Nautical Almanac's dip is 1.76′ × √81, with slightly more refraction.
  expect(60 * sampleAltitudeDeg(altitudesDeg, 359.9)).toBeCloseTo(-15.84, 0);
});

test('keeps the eye on the terrain when the altitude is within its error', () => {
  const viewer = { ...ORIGIN, altitudeM: 81, verticalAccuracyM: 30 };

  expect(
    createViewpoint(
      createTerrain(ORIGIN, () => 0),
      viewer,
    ).altitudeM,
  ).toBe(2);
});

test('has no viewpoint on coarse terrain alone', () => {
  const grids = createTerrain(ORIGIN, (eastM, northM, zoom) => (zoom === 12 ? NaN : 0));

  expect(createViewpoint(grids, ORIGIN)).toBeNull();
});

test('continues in a coarser grid where the finest has no heights', () => {
  const { altitudesDeg } = createHorizon((eastM, northM, zoom) =>
    zoom === 12 && eastM > 500 ? NaN : computePlateauHeightM(eastM),
  );

  expect(Math.abs(sampleAltitudeDeg(altitudesDeg, 90) - 13.98)).toBeLessThan(0.6);
});

describe('with no terrain beyond 20 km', () => {
  const horizon = createHorizon((eastM) =>
    Math.abs(eastM) > 20_000 ? NaN : computePlateauHeightM(eastM),
  );

  test('a low skyline is unknown', () => {
    expect(isSkylineKnown(horizon, 270)).toBe(false);
  });

  test('a skyline that hides the missing terrain is known', () => {
    expect(isSkylineKnown(horizon, 90)).toBe(true);
  });
});

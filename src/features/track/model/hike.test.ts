import {
  createPoint,
  createTrail,
  expectWithin,
} from '../../../../test/support/data/trailFixtures';
import { startTrack, walkSteps } from '../../../../test/support/scenarios/startTrack';
import { samplePolyline } from '../../../core/geodesy/samplePolyline';
import { createRouteArea } from '../../../core/map/tiles/downloadArea';
import { countIndoorFloors, findOutdoorHeightM } from '../../../core/track/countIndoorFloors';
import { createTrackState } from '../../../core/track/TrackState';
import { findNextSunEvent, isRouteDownloaded } from './hike';
import { loadElevation } from './loadElevation';

const INNSBRUCK = { lat: 47.27, lon: 11.39 };

/** Rises by 10% along any line, and is downloaded up to `coveredLengthM`. */
function createTerrain(coveredLengthM = Infinity) {
  return {
    readHeightM: async () => 600,
    readProfile: async (points, spacingM) =>
      samplePolyline(points, spacingM).map((sample) => ({
        ...sample,
        heightM: sample.distanceM > coveredLengthM ? null : 600 + sample.distanceM / 10,
      })),
  };
}

async function loadRouteProfile(terrain, heightsM) {
  const trail = createTrail(
    heightsM.map((heightM, index) =>
      createPoint({ northM: 1000 * index, heightM, unixTimeMs: null }),
    ),
  );
  const state = { ...createTrackState(), origin: INNSBRUCK };
  return (await loadElevation(terrain, { trail, state, gapPolicy: 'skip_gaps' })).profile;
}

function readFloorCount({ status, trail }) {
  const outdoorHeightM = findOutdoorHeightM(trail, status.getValue().state.anchorIndex);
  return countIndoorFloors(status.getValue(), outdoorHeightM);
}

/** 450 m at a slope of 20%. */
async function climbHill(state = {}) {
  const { runtime, simulator } = await startTrack({
    hasSatelliteSignal: true,
    groundSlope: 0.2,
    ...state,
  });
  simulator.advanceTime(20_000);
  walkSteps(simulator, 600);
  return { simulator, track: runtime.track.getActiveTrack() };
}

test.each([
  ['no heights', [null, null]],
  ['heights that are all 0', [0, 0]],
])('a route with %s takes them from the terrain', async (_, heightsM) => {
  expectWithin((await loadRouteProfile(createTerrain(), heightsM)).ascentM, 100, 1);
});

test('a route keeps its own heights where there is terrain', async () => {
  expectWithin((await loadRouteProfile(createTerrain(), [0, 40])).ascentM, 40, 1);
});

test('a route that leaves the downloaded terrain has no profile', async () => {
  expect(await loadRouteProfile(createTerrain(700), [null, null])).toBeNull();
});

test.each([
  { hasBarometer: true, toleranceM: 5 },
  { hasBarometer: false, toleranceM: 15 },
])('a hill has 90 m of ascent with realistic sensors: %j', async ({ hasBarometer, toleranceM }) => {
  const { track } = await climbHill({ hasRealisticSensors: true, hasBarometer });
  const request = {
    trail: track.trail,
    state: track.status.getValue().state,
    gapPolicy: 'skip_gaps',
  };
  expectWithin((await loadElevation(null, request)).profile.ascentM, 90, toleranceM);
});

test('a hill has no floors', async () => {
  expect(readFloorCount((await climbHill()).track)).toBeNull();
});

test('floors in a building on a hill count from its door', async () => {
  const { simulator, track } = await climbHill();
  simulator.setState({ hasSatelliteSignal: false, groundSlope: 0 });
  walkSteps(simulator, 30);
  simulator.rideElevator(-6);
  simulator.advanceTime(3000);
  expect(readFloorCount(track)).toBe(-2);
});

test('an elevator that leaves from the street starts at the outdoor height', () => {
  const ride = [9, 6, 3, 0].map((heightM) => createPoint({ northM: 10, heightM, source: 'fused' }));
  expect(findOutdoorHeightM(createTrail([createPoint(), ...ride]), 4)).toBe(9);
});

test.each([
  ['2027-01-16T12:00Z', 'sunset'],
  ['2027-01-16T20:00Z', 'sunrise'],
])('at %s, the next event of the Sun is the %s', (time, expectedKind) => {
  expect(findNextSunEvent(INNSBRUCK, Date.parse(time)).kind).toBe(expectedKind);
});

test('a polar day has no event of the Sun', () => {
  expect(findNextSunEvent({ lat: 78.2, lon: 15.6 }, Date.parse('2027-06-21T12:00Z'))).toBeNull();
});

describe('isRouteDownloaded', () => {
  const route = [INNSBRUCK, { lat: 47.3, lon: 11.39 }];
  const area = createRouteArea(route);
  const map = { ...area.bounds, area, hasTerrain: true, maximumZoom: 14, schema: 'openmaptiles' };

  test('accepts the download along the route', () => {
    expect(isRouteDownloaded([map], route)).toBe(true);
  });

  test('rejects a route that leaves the download between its ends', () => {
    expect(isRouteDownloaded([map], [route[0], { lat: 47.28, lon: 11.6 }, route[1]])).toBe(false);
  });

  test('rejects a download without terrain', () => {
    expect(isRouteDownloaded([{ ...map, hasTerrain: false }], route)).toBe(false);
  });
});

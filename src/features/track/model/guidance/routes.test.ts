import { readFileSync } from 'node:fs';

import { expectWithin } from '../../../../../test/support/data/trailFixtures';
import {
  followFirstTrack,
  importTrackFile,
  walkSteps,
} from '../../../../../test/support/scenarios/startTrack';
import { startRuntime } from '../../../../../test/support/startRuntime';
import { convertToLatLon } from '../../../../core/track/trailFrame';

const FIXTURE_DIRECTORY = 'test/fixtures/reported-inputs/routes';
const CASES = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/expected.json`, 'utf8'));
const STEP_LENGTH_M = 0.75;

async function followFile(name, position, direction) {
  const phone = await startRuntime({ position });
  await importTrackFile(phone, {
    name,
    bytes: new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/${name}`)),
  });
  await followFirstTrack(phone, direction);
  return phone;
}

test.each(CASES)('follows $file', async ({ file, startPosition, legs, expected }) => {
  const { simulator, runtime } = await followFile(file, startPosition, 'to_end');
  legs.forEach((leg) => walkSteps(simulator, leg.distanceM / STEP_LENGTH_M, leg.headingDeg));
  const { status, remainingDistanceM } = runtime.track.guidance.getValue();
  expect(status).toBe(expected.status);
  expectWithin(remainingDistanceM, expected.remainingDistanceM, expected.toleranceM);
});

test.each([
  ['circular-start.gpx', 1585],
  ['early-turnaround.gpx', 320],
])('follows the whole of %s in reverse', async (file, expectedM) => {
  const { runtime } = await followFile(file, { lat: 46.2, lon: 7.3 }, 'to_start');
  expectWithin(runtime.track.guidance.getValue().remainingDistanceM, expectedM, 25);
});

test('arrives at home after turning back 10 m before the end of an out-and-back', async () => {
  const { simulator, runtime } = await followFile(
    'early-turnaround.gpx',
    { lat: 46.2, lon: 7.3 },
    'to_end',
  );
  walkSteps(simulator, 200, 0);
  walkSteps(simulator, 200, 180);
  expect(runtime.track.guidance.getValue().status).toBe('arrived');
});

test('keeps the far end of an out-and-back for a user who walks back 25 m', async () => {
  const { simulator, runtime } = await followFile(
    'early-turnaround.gpx',
    { lat: 46.2, lon: 7.3 },
    'to_end',
  );
  walkSteps(simulator, 130, 0);
  walkSteps(simulator, 34, 180);
  expectWithin(runtime.track.guidance.getValue().remainingDistanceM, 248, 10);
});

describe('on a route that crosses itself', () => {
  function locatePoint([eastM, northM]) {
    return convertToLatLon({ lat: 46.2, lon: 7.3 }, { eastM, northM });
  }

  async function followCorners(corners, start, simulatorState = {}) {
    const elements = corners
      .map(locatePoint)
      .map(({ lat, lon }) => `<rtept lat="${lat}" lon="${lon}"/>`);
    const bytes = new TextEncoder().encode(`<gpx><rte>${elements.join('')}</rte></gpx>`);
    const phone = await startRuntime({ ...simulatorState, position: locatePoint(start) });
    await importTrackFile(phone, { name: 'crossing.gpx', bytes });
    await followFirstTrack(phone, 'to_end');
    return phone;
  }

  const LOOP_CORNERS = [
    [0, 100],
    [-100, 100],
    [-100, 0],
  ];

  test('does not repeat the loop for a user who strays onto its first branch', async () => {
    const corners = [[0, -60], ...LOOP_CORNERS, [100, 0]];
    const { simulator, runtime } = await followCorners(corners, [-60, 0]);

    walkSteps(simulator, 80, 90);
    walkSteps(simulator, 36, 0);

    expectWithin(runtime.track.guidance.getValue().remainingDistanceM, 125, 20);
  });

  test('starts before the loop for a user who joins at the crossing', async () => {
    const corners = [[0, -200], ...LOOP_CORNERS, [500, 0]];
    const { runtime } = await followCorners(corners, [20, 0]);

    expectWithin(runtime.track.guidance.getValue().remainingDistanceM, 910, 25);
  });

  test('does not take a few steps backward at the crossing for turning back', async () => {
    const corners = [[0, 0], ...LOOP_CORNERS, [500, 0]];
    const { simulator, runtime } = await followCorners(corners, [-20, 24], { fixAccuracyM: 12 });

    walkSteps(simulator, 30, 180);
    walkSteps(simulator, 80, 90);

    expectWithin(runtime.track.guidance.getValue().remainingDistanceM, 935, 20);
  });

  test('does not skip the loop for a user who strays on the way to its start', async () => {
    const corners = [[0, 0], ...LOOP_CORNERS, [500, 0]];
    const { simulator, runtime } = await followCorners(corners, [0, -25]);

    walkSteps(simulator, 62, 60);

    expectWithin(runtime.track.guidance.getValue().remainingDistanceM, 940, 20);
  });
});

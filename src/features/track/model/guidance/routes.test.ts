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

test('does not repeat a loop for a user who strays onto its first branch at the crossing', async () => {
  const locatePoint = ([eastM, northM]) =>
    convertToLatLon({ lat: 46.2, lon: 7.3 }, { eastM, northM });
  const points = [
    [0, -60],
    [0, 100],
    [-100, 100],
    [-100, 0],
    [100, 0],
  ].map(locatePoint);
  const elements = points.map(({ lat, lon }) => `<rtept lat="${lat}" lon="${lon}"/>`);
  const bytes = new TextEncoder().encode(`<gpx><rte>${elements.join('')}</rte></gpx>`);
  const phone = await startRuntime({ position: locatePoint([-60, 0]) });
  await importTrackFile(phone, { name: 'crossing.gpx', bytes });
  await followFirstTrack(phone, 'to_end');

  walkSteps(phone.simulator, 80, 90);
  walkSteps(phone.simulator, 36, 0);

  expectWithin(phone.runtime.track.guidance.getValue().remainingDistanceM, 125, 20);
});

test('keeps the far end of an out-and-back after a detour that starts obliquely backward', async () => {
  const { simulator, runtime } = await followFile(
    'early-turnaround.gpx',
    { lat: 46.2, lon: 7.3 },
    'to_end',
  );
  simulator.setState({ fixAccuracyM: 9 });
  walkSteps(simulator, 75, 0);
  walkSteps(simulator, 60, 148);
  expect(runtime.track.guidance.getValue().remainingDistanceM).toBeGreaterThan(250);
});

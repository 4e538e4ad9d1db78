import { createHikeFile, HIKE_POINTS } from '../../../../test/support/data/hikeRoute';
import { expectWithin } from '../../../../test/support/data/trailFixtures';
import { readExportedFile } from '../../../../test/support/readExportedFile';
import {
  followFirstTrack,
  importTrackFile,
  startTrack,
  walkSteps,
} from '../../../../test/support/scenarios/startTrack';
import { startRuntime } from '../../../../test/support/startRuntime';
import { trackMetadataSchema } from '../../../store/tracks';
import { exportTrack } from './exportTrack';
import { loadTrack } from './loadTrack';
import { MAXIMUM_IMPORTED_TRACK_COUNT } from './planTrackImport';

/** From the simulator's default position, 111 m to the north by default. */
function formatRoute(endLat = 48.854) {
  return `<rte><rtept lat="48.853" lon="2.3055"/><rtept lat="${endLat}" lon="2.3055"/></rte>`;
}

function createGpxFile(content) {
  return { name: 'Quay.gpx', bytes: new TextEncoder().encode(`<gpx>${content}</gpx>`) };
}

async function recordTrack(state) {
  const phone = await startTrack(state);
  walkSteps(phone.simulator, 20);
  phone.runtime.track.stopTrack();
  return { ...phone, trackId: phone.runtime.store.tracks.getValue()[0].id };
}

test('leads back along a saved track', async () => {
  const phone = await recordTrack();
  await followFirstTrack(phone, 'to_start');
  walkSteps(phone.simulator, 20, 180);
  expect(phone.runtime.track.guidance.getValue().status).toBe('arrived');
});

test('does not change a saved track that is followed in another city', async () => {
  const phone = await recordTrack();
  const { simulator, runtime, trackId } = phone;
  const expected = await loadTrack(runtime, trackId);
  simulator.setState({ hasSatelliteSignal: true, position: { lat: 45.76, lon: 4.84 } });
  await followFirstTrack(phone, 'to_start');
  walkSteps(simulator, 20);
  runtime.track.stopTrack();
  const actual = await loadTrack(runtime, trackId);
  expect([actual.metadata, actual.trail.getPoints()]).toEqual([
    expected.metadata,
    expected.trail.getPoints(),
  ]);
});

test('adds nothing to History when the user did not move during guidance', async () => {
  const phone = await recordTrack();
  await followFirstTrack(phone, 'to_start');
  phone.runtime.track.stopTrack();
  expect(phone.runtime.store.tracks.getValue()).toMatchObject([{ id: phone.trackId }]);
});

test('does not save a walk of 0 m', async () => {
  const { runtime } = await startTrack();
  runtime.track.stopTrack();
  expect(runtime.store.tracks.getValue()).toEqual([]);
});

test('makes checkpoints of the waypoints beside a route, in the order of travel', async () => {
  const phone = await startRuntime();
  const waypoints = `<wpt lat="48.8541" lon="2.3055"><name>Bridge</name></wpt>
    <wpt lat="48.86" lon="2.3055"><name>Elsewhere</name></wpt>
    <wpt lat="48.853" lon="2.3056"><name>Gate</name></wpt>`;
  await importTrackFile(phone, createGpxFile(waypoints + formatRoute()));
  expect(phone.runtime.store.checkpoints.getValue()).toMatchObject([
    { index: 0, pointRef: 0, label: 'Gate' },
    { index: 1, pointRef: 1, label: 'Bridge' },
  ]);
});

test.each([
  ['to_end', 'Seegrube'],
  ['to_start', 'Arzler Alm'],
])('halfway along a route %s, the next waypoint is %s', async (direction, expectedLabel) => {
  const { lat, lon } = HIKE_POINTS[141];
  const phone = await startRuntime({ position: { lat, lon } });
  await importTrackFile(phone, createHikeFile());
  await followFirstTrack(phone, direction);
  expect(phone.runtime.track.guidance.getValue().nextCheckpoint.label).toBe(expectedLabel);
});

test('saves only the walked part of a followed route', async () => {
  const phone = await startRuntime({ trueHeadingDeg: 0 });
  await importTrackFile(phone, createGpxFile(formatRoute()));
  await followFirstTrack(phone, 'to_end');
  walkSteps(phone.simulator, 40);
  phone.runtime.track.stopTrack();
  const { metadata, simplifier } = await loadTrack(
    phone.runtime,
    phone.runtime.store.tracks.getValue()[1].id,
  );
  expectWithin(metadata.distanceM, 30, 3);
  expectWithin(simplifier.getBounds().northEast.northM, 30, 3);
});

test('locates a standing user at the start of a 5 km route within 4 s', async () => {
  const phone = await startRuntime();
  await importTrackFile(phone, createGpxFile(formatRoute(48.898)));
  await followFirstTrack(phone, 'to_end');
  expect(phone.runtime.track.guidance.getValue()).toMatchObject({
    status: 'on_trail',
    isPositionUncertain: false,
  });
});

test('imports an unnamed route as a valid track with the name of its file', async () => {
  const phone = await startRuntime();
  await importTrackFile(phone, createGpxFile(formatRoute()));
  const [metadata] = phone.runtime.store.tracks.getValue();
  expect(trackMetadataSchema.validateSync(metadata, { strict: true }).name).toBe('Quay');
});

test('does not import a route twice', async () => {
  const phone = await startRuntime();
  await importTrackFile(phone, createGpxFile(formatRoute() + formatRoute()));
  await importTrackFile(phone, createGpxFile(formatRoute()));
  expect(phone.runtime.store.tracks.getValue()).toHaveLength(1);
});

test('recognises the export of a recorded track as a duplicate', async () => {
  const phone = await recordTrack({ hasSatelliteSignal: true });
  await exportTrack(phone.runtime, phone.trackId);
  const plan = await importTrackFile(phone, await readExportedFile(phone.runtime));
  expect(plan).toMatchObject({ newTracks: [], duplicateTrackCount: 1 });
});

test('counts the tracks beyond the limit of one import', async () => {
  const routes = Array.from({ length: MAXIMUM_IMPORTED_TRACK_COUNT + 2 }, (_, index) =>
    formatRoute(49 + index / 1024),
  );
  const plan = await importTrackFile(await startRuntime(), createGpxFile(routes.join('')));
  expect(plan.excessTrackCount).toBe(2);
});

test('exports no file for a track without coordinates', async () => {
  const { runtime, trackId } = await recordTrack();
  expect(await exportTrack(runtime, trackId)).toBe(false);
  expect(runtime.pendingExport.getValue()).toBeNull();
});

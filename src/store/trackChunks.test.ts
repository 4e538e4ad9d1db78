import { startTrack, waitUntilOpened, walkSteps } from '../../test/support/scenarios/startTrack';
import { startRuntime } from '../../test/support/startRuntime';
import { queueChunkCopy, queueChunkDeletion, queueChunkWrites, readChunks } from './trackChunks';

function createChunk(chunkIndex, value) {
  return { chunkIndex, bytes: Uint8Array.of(value) };
}

/** The track `walk` has two chunks on disk, and no further write succeeds. */
async function startFullPhone() {
  const { simulator, runtime } = await startRuntime();
  const { services, store } = runtime;
  queueChunkWrites(store, 'walk', [createChunk(0, 1), createChunk(1, 2)]);
  await store.requireFlush();
  simulator.setState({ isDiskFull: true });
  async function readValues(trackId) {
    await store.flushChanges();
    const chunks = await readChunks(services.database, store, trackId);
    return chunks.map(({ bytes }) => bytes[0]);
  }
  return { store, readValues };
}

test('an unwritten chunk replaces the stored one of its index', async () => {
  const { store, readValues } = await startFullPhone();

  queueChunkWrites(store, 'walk', [createChunk(1, 3), createChunk(2, 4)]);

  expect(await readValues('walk')).toEqual([1, 3, 4]);
});

test('an unwritten deletion hides the stored chunks', async () => {
  const { store, readValues } = await startFullPhone();

  queueChunkDeletion(store, 'walk');
  queueChunkWrites(store, 'walk', [createChunk(0, 3)]);

  expect(await readValues('walk')).toEqual([3]);
});

test('an unwritten copy has the chunks that its source had at that time', async () => {
  const { store, readValues } = await startFullPhone();

  queueChunkWrites(store, 'walk', [createChunk(2, 3)]);
  queueChunkCopy(store, 'walk', 'copy');
  queueChunkDeletion(store, 'walk');

  expect(await readValues('copy')).toEqual([1, 2, 3]);
});

test('a walk that ended on a full disk can be followed', async () => {
  const { simulator, runtime } = await startTrack();
  simulator.setState({ isDiskFull: true });
  walkSteps(simulator, 20);
  runtime.track.stopTrack();

  runtime.track.followTrack(runtime.store.tracks.getValue()[0].id, 'to_start');
  await waitUntilOpened(runtime);

  expect(runtime.track.getPhase()).toBe('returning');
});

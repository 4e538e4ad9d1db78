import { TileType } from 'pmtiles';

import { createFakeFileStorage } from '../../../../dev/fakes/storage/fakeFileStorage';
import { Simulator } from '../../../../dev/simulator/Simulator';
import { listTiles } from '../../../core/map/tiles/tileGrid';
import { ArchiveWriter, JOURNAL_SUFFIX, openArchive } from './archiveFiles';

const PATH = 'test.pmtiles';
const DESCRIPTION = {
  tileType: TileType.Mvt,
  bounds: { west: 0, south: 0, east: 1, north: 1 },
  minimumZoom: 0,
  maximumZoom: 14,
};

test('each of 3,000 tiles is read back', async () => {
  const fileStorage = createFakeFileStorage(new Simulator());
  const tiles = listTiles({ zoom: 14, left: 0, top: 0, right: 59, bottom: 49 });
  const writer = await ArchiveWriter.openWriter(fileStorage, PATH);
  for (const tile of tiles) {
    await writer.addTile(tile, Uint8Array.of(tile.x, tile.y));
  }
  await writer.finishArchive(DESCRIPTION);

  const contents = await Promise.all(tiles.map(openArchive(fileStorage, PATH)));
  expect(contents.map(String)).toEqual(tiles.map(({ x, y }) => `${x},${y}`));
});

test('a reopened writer overwrites the remains of an interrupted write', async () => {
  const fileStorage = createFakeFileStorage(new Simulator());
  const tiles = [0, 1].map((x) => ({ zoom: 1, x, y: 0 }));
  const firstWriter = await ArchiveWriter.openWriter(fileStorage, PATH);
  await firstWriter.addTile(tiles[0], Uint8Array.of(1));
  await firstWriter.flushTiles();
  await fileStorage.appendBytes(PATH, Uint8Array.of(9, 9, 9));
  await fileStorage.appendBytes(PATH + JOURNAL_SUFFIX, Uint8Array.of(9, 9, 9));

  const secondWriter = await ArchiveWriter.openWriter(fileStorage, PATH);
  await secondWriter.addTile(tiles[1], Uint8Array.of(2));
  await secondWriter.finishArchive(DESCRIPTION);

  expect((await Promise.all(tiles.map(openArchive(fileStorage, PATH)))).map(String)).toEqual([
    '1',
    '2',
  ]);
});

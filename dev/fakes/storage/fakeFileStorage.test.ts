import { createFakeServices } from '../../createFakeServices';
import { Simulator } from '../../simulator/Simulator';

async function createStorageWithFiles(...paths) {
  const simulator = new Simulator();
  const { fileStorage } = createFakeServices(simulator);
  for (const path of paths) {
    await fileStorage.writeBytes(path, Uint8Array.of(1, 2, 3));
  }
  return { simulator, fileStorage };
}

test('truncates a range at the end of the file', async () => {
  const { fileStorage } = await createStorageWithFiles('a.bin');

  const bytes = await fileStorage.readBytes('a.bin', { offset: 1, length: 9 });

  expect(bytes).toEqual(Uint8Array.of(2, 3));
});

test('applies concurrent appends in call order', async () => {
  const { fileStorage } = await createStorageWithFiles();

  await Promise.all([4, 5].map((byte) => fileStorage.appendBytes('a.bin', Uint8Array.of(byte))));

  expect(await fileStorage.readBytes('a.bin')).toEqual(Uint8Array.of(4, 5));
});

test('lists only the files directly in a directory', async () => {
  const { fileStorage } = await createStorageWithFiles('maps/a', 'maps/old/b', 'maps2/c');

  expect(await fileStorage.listFiles('maps')).toEqual(['maps/a']);
});

test('deletes a directory with its content', async () => {
  const { simulator, fileStorage } = await createStorageWithFiles('maps/a', 'maps/old/b', 'maps2');

  await fileStorage.deletePath('maps');

  expect(await simulator.host.disk.listKeys()).toEqual(['files/maps2']);
});

test('rejects a write while the disk is full', async () => {
  const { simulator, fileStorage } = await createStorageWithFiles();
  simulator.setState({ isDiskFull: true });

  await expect(fileStorage.writeBytes('a.bin', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
});

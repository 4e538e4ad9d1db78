import { readExportedFile } from '../../test/support/readExportedFile';
import { startRuntime } from '../../test/support/startRuntime';
import { createSafeFileName, exportFile } from './exportFile';

test.each([
  ['Paris weekend', 'Paris weekend.gpx'],
  ['رحلة مكة', 'رحلة مكة.gpx'],
  ['../../photos/a', 'photos a.gpx'],
  ['12:30 #1 100%?\n', '12 30 1 100.gpx'],
  ['///', 'export.gpx'],
  ['x'.repeat(300), `${'x'.repeat(63)}….gpx`],
])('converts %j to a safe file name', (baseName, expected) => {
  expect(createSafeFileName(baseName, 'gpx')).toBe(expected);
});

test('offers text as a UTF-8 file', async () => {
  const { runtime } = await startRuntime();

  await exportFile(runtime, {
    baseName: 'Trip',
    extension: 'csv',
    mimeType: 'text/csv',
    content: 'é',
  });

  expect(await readExportedFile(runtime)).toEqual({
    name: 'Trip.csv',
    bytes: Uint8Array.of(0xc3, 0xa9),
  });
});

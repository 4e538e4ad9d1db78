import { startRuntime } from '../../test/support/startRuntime';
import { createSafeFileName, shareFile } from './shareFile';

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

test('shares text as a UTF-8 file', async () => {
  const { runtime, simulator } = await startRuntime();

  await shareFile(runtime.services, {
    baseName: 'Trip',
    extension: 'csv',
    mimeType: 'text/csv',
    content: 'é',
  });

  expect(simulator.sharedFiles).toEqual([{ name: 'Trip.csv', bytes: Uint8Array.of(0xc3, 0xa9) }]);
});

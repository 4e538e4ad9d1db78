import { strToU8 } from 'fflate';

import { loadRecording } from './loadRecording';

const HEADER = 'timestamp_s,sensor,x,y,z,w';
const LOG_FILE = createFile('a.csv', HEADER, '0,pressure,990,,,', '0.5,accelerometer,0,0,9.8,');

function createFile(name, ...lines) {
  return { name, bytes: strToU8(lines.join('\r\n')) };
}

test('merges the pressure and motion rows in time order', () => {
  expect(loadRecording([LOG_FILE]).rows).toEqual([
    { sensor: 'pressure', timestampMs: 0, pressureHpa: 990 },
    { sensor: 'accelerometer', timestampMs: 500, x: 0, y: 0, z: 9.8 },
  ]);
});

test('takes the site from the truth file', () => {
  const truthFile = createFile('a.truth.json', '{"latitude_deg": 45.19, "longitude_deg": 5.73}');

  expect(loadRecording([truthFile, LOG_FILE]).site).toEqual({ lat: 45.19, lon: 5.73 });
});

test('has no site when the truth file names none', () => {
  expect(loadRecording([LOG_FILE, createFile('a.truth.json', '{}')]).site).toBeNull();
});

test('ignores the motion-capture file that accompanies a log', () => {
  expect(loadRecording([createFile('a.truth.csv.gz'), LOG_FILE]).name).toBe('a.csv');
});

test.each([
  ['sensor log, received 2', [LOG_FILE, LOG_FILE]],
  ['a.csv.gz is not a sensor log: invalid gzip data', [createFile('a.csv.gz', HEADER)]],
  ['timestamp_s must be a number', [createFile('a.csv', 'name,lat,lon', 'Home,1,2')]],
  ['no sensor row', [createFile('a.csv', HEADER)]],
  ['a.json is not a truth file', [LOG_FILE, createFile('a.json', '{"latitude_deg": 91}')]],
])('rejects a selection with the message "%s"', (expectedMessage, files) => {
  expect(() => loadRecording(files)).toThrow(expectedMessage);
});

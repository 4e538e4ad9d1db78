import { strToU8 } from 'fflate';

import { computeMagneticField } from '../../../src/core/geodesy/magneticField';
import { convertFieldToEnu } from '../../../src/core/orientation/ExpectedField';
import { DEFAULT_UNIX_TIME_MS } from '../SimulatedClock';
import { loadRecording } from './loadRecording';

const PARIS = { lat: 48.853, lon: 2.3055 };
const GRENOBLE_FIELD = { inclinationDeg: 61, intensityUt: 47.1 };
const HANGZHOU_FIELD = { inclinationDeg: 46, intensityUt: 48.8 };
const HEADER = 'timestamp_s,sensor,x,y,z,w';

function createFile(name, ...lines) {
  return { name, bytes: strToU8(lines.join('\r\n')) };
}

function createLogFile(field) {
  const { y, z } = convertFieldToEnu(field);
  return createFile('a.csv', HEADER, '0,accelerometer,0,0,9.8,', `0,magnetometer,0,${y},${z},`);
}

function loadInParis(...files) {
  return loadRecording(files, PARIS, DEFAULT_UNIX_TIME_MS);
}

test('takes the site from the truth file', () => {
  const truthFile = createFile('a.truth.json', '{"latitude_deg": 45.19, "longitude_deg": 5.73}');

  const { site } = loadInParis(truthFile, createLogFile(GRENOBLE_FIELD));

  expect(site).toEqual({ lat: 45.19, lon: 5.73 });
});

test('keeps the current position when its field is close to the recorded one', () => {
  expect(loadInParis(createLogFile(GRENOBLE_FIELD)).site).toEqual(PARIS);
});

test('chooses a site with the recorded field when the current one differs', () => {
  const { site } = loadInParis(createLogFile(HANGZHOU_FIELD));

  const field = computeMagneticField(site, 0, DEFAULT_UNIX_TIME_MS);
  expect(Math.abs(field.inclinationDeg - HANGZHOU_FIELD.inclinationDeg)).toBeLessThan(3);
  expect(Math.abs(field.intensityUt - HANGZHOU_FIELD.intensityUt)).toBeLessThan(3);
});

test.each([
  ['sensor log, received 0', createFile('a.truth.csv.gz')],
  ['a.csv.gz is not a sensor log: invalid gzip data', createFile('a.csv.gz', HEADER)],
  ['timestamp_s must be a number', createFile('a.csv', 'name,lat,lon', 'Home,1,2')],
  ['no sensor row', createFile('a.csv', HEADER)],
])('rejects a file with the message "%s"', (expectedMessage, file) => {
  expect(() => loadInParis(file)).toThrow(expectedMessage);
});

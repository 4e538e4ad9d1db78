import { parseSensorLog } from './parseSensorLog';

const HEADER = 'timestamp_s,sensor,x,y,z,w\n';

test.each([
  ['0.5,gyroscope,1,2,3,', 'motionSamples', { sensor: 'gyroscope', x: 1, y: 2, z: 3 }],
  ['0.5,pressure,1013.25,,,', 'pressureSamples', { pressureHpa: 1013.25 }],
  [
    '0.5,os_rotation_vector,0,0,0.6,0.8',
    'osOrientations',
    { deviceToEnu: { x: 0, y: 0, z: 0.6, w: 0.8 } },
  ],
])('parses %s into %s', (row, key, expected) => {
  expect(parseSensorLog(`${HEADER}${row}\n`)[key]).toEqual([{ timestampMs: 500, ...expected }]);
});

test.each([
  ['0.5,gyroscope,1,,3,', 'Column y must be a number'],
  ['0.5,thermometer,1,,,', 'Unknown sensor'],
])('rejects %s', (row, expectedMessage) => {
  expect(() => parseSensorLog(HEADER + row)).toThrow(expectedMessage);
});

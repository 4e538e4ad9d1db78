import { formatGga } from './formatGga';

const UNIX_TIME_MS = Date.UTC(2027, 0, 15, 8, 5, 9, 250);

test('formats a southern and western position', () => {
  const position = { lat: -5.5, lon: -70.05, altitudeM: 100, ellipsoidHeightM: 120.5 };
  expect(formatGga(position, UNIX_TIME_MS)).toBe(
    '$GPGGA,080509.25,0530.00000,S,07003.00000,W,1,12,1.0,100.0,M,20.5,M,,*66\r\n',
  );
});

test('carries minutes that round to 60 into the degrees', () => {
  const position = { lat: 48.99999999, lon: 2, altitudeM: null, ellipsoidHeightM: null };
  expect(formatGga(position, UNIX_TIME_MS)).toContain(',4900.00000,N,');
});

import fc from 'fast-check';

import { formatGga, formatRequest } from './clientMessages';

const REQUEST = {
  host: 'caster.example.org',
  port: 2101,
  mountpoint: 'BASE',
  user: '',
  password: '',
};

test('encodes credentials as in RFC 7617, section 2.1', () => {
  expect(formatRequest({ ...REQUEST, user: 'test', password: '123£' })).toContain(
    '\r\nAuthorization: Basic dGVzdDoxMjPCow==\r\n',
  );
});

test('omits the authorization without credentials', () => {
  expect(formatRequest(REQUEST)).not.toContain('Authorization');
});

test('brackets an IPv6 host', () => {
  expect(formatRequest({ ...REQUEST, host: '::1' })).toContain('Host: [::1]:2101');
});

test('rejects a host with a line break', () => {
  expect(() => formatRequest({ ...REQUEST, host: 'a\r\nName: value' })).toThrow(RangeError);
});

test('has six lines whatever the other fields contain', () => {
  const texts = fc.string({
    unit: fc.constantFrom('\r', '\n', ' ', ':', 'a', '\ud800'),
    minLength: 1,
  });
  fc.assert(
    fc.property(texts, (text) => {
      const request = formatRequest({ ...REQUEST, mountpoint: text, user: text, password: text });
      expect(request).toMatch(/^GET \S+ HTTP\/1\.1\r\n(.+\r\n){5}\r\n$/);
    }),
    { seed: 1 },
  );
});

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

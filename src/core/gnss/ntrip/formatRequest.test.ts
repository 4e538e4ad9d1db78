import fc from 'fast-check';

import { formatRequest } from './formatRequest';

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

import { isLocalHost, splitAddress } from './address';

test.each([
  [' Caster.Example.org ', { host: 'caster.example.org' }],
  ['example.org:2101', { host: 'example.org', port: '2101' }],
  ['http://example.org/', { host: 'example.org' }],
  ['١٩٢.١٦٨.٤.١', { host: '192.168.4.1' }],
  ['fe80::1', { host: 'fe80::1' }],
  ['[::1]:2101', { host: '::1', port: '2101' }],
  [
    'ntrip://me@example.com:secret@example.org:2101/Base',
    {
      host: 'example.org',
      port: '2101',
      mountpoint: 'Base',
      user: 'me@example.com',
      password: 'secret',
    },
  ],
])('splits %j', (text, expected) => {
  expect(splitAddress(text)).toStrictEqual(expected);
});

test.each([
  ['192.168.4.1', true],
  ['172.31.0.1', true],
  ['receiver.local', true],
  ['172.32.0.1', false],
  ['10.example.org', false],
])('isLocalHost(%j) is %s', (host, expected) => {
  expect(isLocalHost(host)).toBe(expected);
});

import { isLocalHost, splitAddress, splitCasterAddress } from './address';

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
  [
    'ntrip://me%40mail.example:p%2Fw%3A@example.org/My%20Base/',
    { host: 'example.org', mountpoint: 'My Base', user: 'me@mail.example', password: 'p/w:' },
  ],
  ['me:100%+@example.org', { host: 'example.org', user: 'me', password: '100%+' }],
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

test.each([
  ['ntrip://example.org/MOUNT', '2101', false],
  ['http://example.org:8080', '8080', false],
  ['ntrip://example.org:443/MOUNT', '443', true],
  ['NTRIPS://example.org/MOUNT', '443', true],
  ['https://example.org:2102', '2102', true],
])('the caster address %j has port %s and usesTls %s', (text, port, usesTls) => {
  expect(splitCasterAddress(text)).toMatchObject({ port, usesTls });
});

test('a caster address without a scheme determines neither the port nor usesTls', () => {
  expect(splitCasterAddress('example.org')).toStrictEqual({ host: 'example.org' });
});

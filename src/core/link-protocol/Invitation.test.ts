import { getRandomBytes } from '../../../test/support/data/linkFixtures';
import { createWifiCredentials } from './HostedNetwork';
import { formatInvitation, parseInvitation } from './Invitation';

const INVITATION = {
  endpoint: { address: '192.168.1.20', port: 41_847 },
  secret: new Uint8Array(32).fill(251),
  credentials: null,
};
const TEXT = formatInvitation(INVITATION);

test.each([null, createWifiCredentials(getRandomBytes)])(
  'round-trips invitation %#',
  (credentials) => {
    const invitation = { ...INVITATION, credentials };
    expect(parseInvitation(formatInvitation(invitation))).toEqual(invitation);
  },
);

test('ignores surrounding white space', () => {
  expect(parseInvitation(` ${TEXT}\r\n`)).toEqual(INVITATION);
});

test('recognizes another version, whatever its fields are', () => {
  expect(parseInvitation('ontlink:1;{}')).toBe('other_version');
});

test.each([
  ['a geo URI', 'geo:40.0,-3.0'],
  ['a host name', TEXT.replace('192.168.1.20', 'example.org')],
  ['an octal address', TEXT.replace('192.168.1.20', '010.8.8.8')],
  ['an octet above 255', TEXT.replace('192.168.1.20', '192.168.1.256')],
  ['port 0', TEXT.replace('41847', '0')],
  ['port 65536', TEXT.replace('41847', '65536')],
  ['a short secret', TEXT.slice(0, -4)],
  ['the name of an ordinary network', `${TEXT};Home;password123`],
  ['a short passphrase', `${TEXT};DIRECT-ab;1234567`],
  ['a network name without a passphrase', `${TEXT};DIRECT-ab`],
])('rejects %s', (_description, text) => {
  expect(parseInvitation(text)).toBe('not_an_invitation');
});

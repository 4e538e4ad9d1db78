import { isOnSubnet } from './ipv4';

test.each([
  ['192.168.1.200', '192.168.1.20', 24, true],
  ['192.168.2.1', '192.168.1.20', 24, false],
  ['10.255.0.1', '10.0.0.2', 8, true],
  ['172.20.10.16', '172.20.10.1', 28, false],
  ['192.0.2.1', '192.0.2.1', 32, true],
  ['203.0.113.1', '192.168.1.20', 0, false],
  ['example.org', '192.168.1.20', 24, false],
])('%s is on the subnet of %s/%i: %s', (remoteAddress, address, prefixLength, expected) => {
  expect(isOnSubnet(remoteAddress, { address, prefixLength })).toBe(expected);
});

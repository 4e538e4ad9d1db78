const ADDRESS_PATTERN = /^(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})\.(0|[1-9]\d{0,2})$/;
/** The largest private network of RFC 1918 is 10.0.0.0/8. */
const MINIMUM_PREFIX_LENGTH = 8;
const MAXIMUM_PORT = 65_535;

export interface Endpoint {
  /** Dotted decimal. */
  readonly address: string;
  readonly port: number;
}

/** The device's own address on a Wi-Fi network. */
export interface InterfaceAddress {
  readonly address: string;
  readonly prefixLength: number;
}

/** Returns null unless `text` is dotted decimal. Resolvers read an octet such as 010 as octal. */
export function parseIpv4Address(text: string): number | null {
  const octets = ADDRESS_PATTERN.exec(text)?.slice(1).map(Number);
  return octets?.every((octet) => octet <= 255)
    ? octets.reduce((value, octet) => value * 256 + octet)
    : null;
}

export function formatIpv4Address(value: number): string {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff).join('.');
}

export function isValidEndpoint({ address, port }: Endpoint): boolean {
  const isValidPort = Number.isInteger(port) && port >= 1 && port <= MAXIMUM_PORT;
  return isValidPort && parseIpv4Address(address) !== null;
}

export function isOnSubnet(address: string, subnet: InterfaceAddress): boolean {
  const value = parseIpv4Address(address);
  const subnetValue = parseIpv4Address(subnet.address);
  if (value === null || subnetValue === null || subnet.prefixLength < MINIMUM_PREFIX_LENGTH) {
    return false;
  }
  const hostBitCount = 32 - subnet.prefixLength;
  return value >>> hostBitCount === subnetValue >>> hostBitCount;
}

/** Whether a packet to `address` stays on Wi-Fi and passes no router. */
export function isLocalAddress(address: string, subnets: readonly InterfaceAddress[]): boolean {
  return subnets.some((subnet) => isOnSubnet(address, subnet));
}

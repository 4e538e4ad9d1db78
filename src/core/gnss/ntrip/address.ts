import { decodePercentEncoding } from '../../coordinates/links/splitLink';
import { normalizeDigits } from '../../text/unicode';

const MAXIMUM_HOST_LENGTH = 253;
const DNS_NAME = /^[\w-]{1,63}(\.[\w-]{1,63})*\.?$/;
const IPV6_ADDRESS = /^([\da-f]{0,4}:){2,7}[\da-f]{0,4}$/i;
/** Groups: scheme, user, password, host, port, path. */
const URL_PARTS =
  /^(?:([a-z]+):\/\/)?(?:([^:/]*)(?::(.*))?@)?([^:/@[\]]+|\[[\da-f:]+\])(?::(\d+))?(?:\/(.*?)\/?)?$/i;
/** Private and link-local addresses (RFC 1918, 3927, 4193, 4291), and names that only a LAN resolves. */
const LOCAL_HOST =
  /^(10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$|^(f[cd][\da-f]{2}|fe80):|\.(local|lan|home\.arpa)\.?$|^[\w-]+$/i;

export const DEFAULT_CASTER_PORTS = { tls: '443', plain: '2101' };
const TLS_SCHEMES = ['ntrips', 'https'];

export interface AddressParts {
  readonly host: string;
  readonly port?: string;
  readonly mountpoint?: string;
  readonly user?: string;
  readonly password?: string;
}

export function isValidHost(host: string): boolean {
  return host.length <= MAXIMUM_HOST_LENGTH && (DNS_NAME.test(host) || IPV6_ADDRESS.test(host));
}

/** Whether a connection to `host` needs the local network permission. */
export function isLocalHost(host: string): boolean {
  return LOCAL_HOST.test(host);
}

/**
 * Splits an address as providers publish it: a host, `host:port`, or
 * `ntrip://user:password@host:port/mountpoint`. The result has only the parts that `text` has.
 */
export function splitAddress(text: string): AddressParts {
  const address = text.trim();
  const match = URL_PARTS.exec(address);
  if (match === null) {
    return { host: address };
  }
  const [, , user, password, host, port, mountpoint] = match;
  return {
    host: normalizeDigits(host).replace(/[[\]]/g, '').toLowerCase(),
    ...(port ? { port } : {}),
    ...(mountpoint ? { mountpoint: decodePercentEncoding(mountpoint) } : {}),
    ...(user ? { user: decodePercentEncoding(user) } : {}),
    ...(password ? { password: decodePercentEncoding(password) } : {}),
  };
}

/** As `splitAddress`. A scheme also determines `usesTls`, and the port if `text` has none. */
export function splitCasterAddress(text: string): AddressParts & { readonly usesTls?: boolean } {
  const parts = splitAddress(text);
  const scheme = URL_PARTS.exec(text.trim())?.[1];
  if (scheme === undefined) {
    return parts;
  }
  const usesTls =
    TLS_SCHEMES.includes(scheme.toLowerCase()) || parts.port === DEFAULT_CASTER_PORTS.tls;
  return {
    port: usesTls ? DEFAULT_CASTER_PORTS.tls : DEFAULT_CASTER_PORTS.plain,
    ...parts,
    usesTls,
  };
}

import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';

import { replaceUnpairedSurrogates } from '../../text/unicode';
import { isValidHost } from './address';

export interface NtripRequest {
  readonly host: string;
  readonly port: number;
  /** An empty mountpoint requests the source table. */
  readonly mountpoint: string;
  readonly user: string;
  readonly password: string;
}

/**
 * An NTRIP 2 request, which a version 1 caster answers in its own version. No value can add a
 * header: `host` is validated, `mountpoint` is percent-encoded and the credentials are Base64.
 */
export function formatRequest({ host, port, mountpoint, user, password }: NtripRequest): string {
  if (!isValidHost(host)) {
    throw new RangeError(
      `host must be a DNS name or an IP address, received ${JSON.stringify(host)}`,
    );
  }
  const lines = [
    `GET /${encodeURI(replaceUnpairedSurrogates(mountpoint))} HTTP/1.1`,
    `Host: ${host.includes(':') ? `[${host}]` : host}:${port}`,
    'Ntrip-Version: Ntrip/2.0',
    'User-Agent: NTRIP OfflineNavigation/1.0',
    'Connection: close',
  ];
  if (user !== '' || password !== '') {
    lines.push(`Authorization: Basic ${fromByteArray(utf8ToBytes(`${user}:${password}`))}`);
  }
  return `${lines.join('\r\n')}\r\n\r\n`;
}

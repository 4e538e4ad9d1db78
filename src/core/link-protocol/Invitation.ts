import { fromByteArray, toByteArray } from 'base64-js';

import { areCredentialsValid, type WifiCredentials } from './HostedNetwork';
import { type Endpoint, isValidEndpoint } from './ipv4';
import { PROTOCOL_VERSION } from './protocolConstants';

/** In every protocol version, an invitation starts with the scheme and the version. */
const PREFIX_PATTERN = /^ontlink:(\d{1,3});/;
/** Address, port, 32 bytes in Base64, and optionally a network name and its passphrase. */
const FIELDS_PATTERN =
  /^([\d.]{7,15});(\d{1,5});([a-zA-Z\d+/]{43}=)(?:;([^;]{1,32});([^;]{1,63}))?$/;

/** The content of a QR code or an NFC tag. Its `secret` lets a phone join without the join code. */
export interface Invitation {
  readonly endpoint: Endpoint;
  readonly secret: Uint8Array;
  /** Null if the session uses an existing Wi-Fi network. */
  readonly credentials: WifiCredentials | null;
}

export type InvitationProblem = 'not_an_invitation' | 'other_version';

export function formatInvitation({ endpoint, secret, credentials }: Invitation): string {
  return [
    `ontlink:${PROTOCOL_VERSION}`,
    endpoint.address,
    endpoint.port,
    fromByteArray(secret),
    ...(credentials === null ? [] : [credentials.networkName, credentials.passphrase]),
  ].join(';');
}

/** `text` is untrusted. Whether its address is local is checked before connecting. */
export function parseInvitation(text: string): Invitation | InvitationProblem {
  const trimmedText = text.trim();
  const prefixMatch = PREFIX_PATTERN.exec(trimmedText);
  if (prefixMatch === null) {
    return 'not_an_invitation';
  }
  const [prefix, version] = prefixMatch;
  if (Number(version) !== PROTOCOL_VERSION) {
    return 'other_version';
  }
  const fieldsMatch = FIELDS_PATTERN.exec(trimmedText.slice(prefix.length));
  if (fieldsMatch === null) {
    return 'not_an_invitation';
  }
  const [, address, port, secret, networkName, passphrase] = fieldsMatch;
  const endpoint = { address, port: Number(port) };
  const credentials = networkName === undefined ? null : { networkName, passphrase };
  if (!isValidEndpoint(endpoint) || (credentials !== null && !areCredentialsValid(credentials))) {
    return 'not_an_invitation';
  }
  return { endpoint, secret: toByteArray(secret), credentials };
}

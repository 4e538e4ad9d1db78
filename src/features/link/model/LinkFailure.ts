/**
 * Why a session did not start.
 *
 * - `no-wifi-to-host`: there is no Wi-Fi network, and the phone cannot create one.
 * - `other-network`: the address of the invitation is on none of the phone's subnets.
 * - `not-inviting`: members answered, but none has a usable code on screen.
 * - `expired-invitation`: the device at the address of the invitation is in another session.
 * - `unreachable`: a member on the subnet does not answer, as when the network isolates clients.
 */
export type LinkFailure =
  | 'local-network-denied'
  | 'nearby-devices-denied'
  | 'wifi-off'
  | 'no-wifi-to-host'
  | 'no-wifi-to-join'
  | 'create-network-failed'
  | 'join-network-failed'
  | 'other-network'
  | 'not-found'
  | 'not-inviting'
  | 'wrong-code'
  | 'expired-invitation'
  | 'unreachable'
  | 'other-version'
  | 'full'
  | 'unexpected';

export class LinkError extends Error {
  constructor(readonly failure: LinkFailure) {
    super(`The link session did not start: ${failure}`);
  }
}

import { CodedError } from '../../../core/errors/CodedError';

/**
 * Why a session did not start.
 *
 * - `no_wifi_to_host`: there is no Wi-Fi network, and the phone cannot create one.
 * - `other_network`: the address of the invitation is on none of the phone's subnets.
 * - `not_inviting`: members answered, but none has a usable code on screen.
 * - `expired_invitation`: the device at the address of the invitation is in another session.
 * - `unreachable`: a member on the subnet does not answer, as when the network isolates clients.
 */
export type LinkFailure =
  | 'local_network_denied'
  | 'nearby_devices_denied'
  | 'wifi_off'
  | 'no_wifi_to_host'
  | 'no_wifi_to_join'
  | 'create_network_failed'
  | 'join_network_failed'
  | 'other_network'
  | 'not_found'
  | 'not_inviting'
  | 'wrong_code'
  | 'expired_invitation'
  | 'unreachable'
  | 'other_version'
  | 'full'
  | 'unexpected';

export class LinkError extends CodedError<LinkFailure> {}

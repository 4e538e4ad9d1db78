import type { NfcStatus } from '../../../src/services/link/Nfc';

export interface LinkState {
  /** An iPhone creates no network, emulates no tag and reads tags in a system sheet. */
  readonly linkPlatform: 'android' | 'ios';
  /** The access point that the phone uses while `hasWifiNetwork` is true. */
  readonly accessPoint: 'campsite' | 'cafe';
  /** The access point forwards no TCP packet from or to this phone. */
  readonly isClientIsolated: boolean;
  /** The access point forwards no DNS-SD packet from or to this phone. */
  readonly isMulticastBlocked: boolean;
  /** Out of range of every network. */
  readonly isOutOfRange: boolean;
  /** Creating or joining a Wi-Fi Direct group fails. */
  readonly hasWifiDirectFault: boolean;
  /** The protocol version in each handshake that this phone starts is incremented. */
  readonly sendsOtherLinkVersion: boolean;
  readonly nfcStatus: NfcStatus;
}

export const DEFAULT_LINK_STATE: LinkState = {
  linkPlatform: 'android',
  accessPoint: 'campsite',
  isClientIsolated: false,
  isMulticastBlocked: false,
  isOutOfRange: false,
  hasWifiDirectFault: false,
  sendsOtherLinkVersion: false,
  nfcStatus: 'enabled',
};

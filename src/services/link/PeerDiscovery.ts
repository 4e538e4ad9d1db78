import type { Unsubscribe } from '../Unsubscribe';

export interface Advertisement {
  readonly sessionId: string;
  readonly peerId: string;
  readonly port: number;
}

/** Untrusted: any device on the network can advertise. */
export interface DiscoveredPeer extends Advertisement {
  readonly address: string;
}

/** DNS-SD for the members of link sessions. No event occurs before its method has returned. */
export interface PeerDiscovery {
  /** Shows the local network prompt of iOS if it is due. False if the user has refused access. */
  requestAccess(): Promise<boolean>;
  startAdvertising(advertisement: Advertisement, onFailure: () => void): Unsubscribe;
  /** Reports each IPv4 address of each advertiser at least once. At most one runs at a time. */
  startBrowsing(listener: (peer: DiscoveredPeer) => void): Unsubscribe;
}

import type { WifiCredentials } from '../../core/link-protocol/HostedNetwork';
import type { InterfaceAddress } from '../../core/link-protocol/ipv4';
import type { Connection } from '../network/Connection';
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
  requestAccess(timeoutS?: number): Promise<boolean>;
  startAdvertising(advertisement: Advertisement, onFailure: () => void): Unsubscribe;
  /** Reports each IPv4 address of each advertiser at least once. At most one runs at a time. */
  startBrowsing(listener: (peer: DiscoveredPeer) => void): Unsubscribe;
}

export interface TcpServerListener {
  readonly onListening: (port: number) => void;
  /** The listener subscribes to `connection`, or closes it, before it returns. */
  readonly onConnection: (connection: Connection, remoteAddress: string) => void;
  /** The socket could not be opened, or the system closed it, as iOS does for a suspended app. */
  readonly onFailure: () => void;
}

export interface TcpServer {
  /**
   * Listens on `preferredPort`, or on any port if that one is taken. At most one socket listens at
   * a time, and no event occurs before this method returns. Accepted connections outlive it.
   */
  startListening(preferredPort: number, listener: TcpServerListener): Unsubscribe;
}

export interface WifiState {
  /** Always true on iOS, which does not report the switch. */
  readonly isEnabled: boolean;
  /** On Wi-Fi, Wi-Fi Direct and the phone's hotspot, whichever network carries the internet. */
  readonly addresses: readonly InterfaceAddress[];
}

/** What the owner of a Wi-Fi Direct group, or a candidate for that role, tells the others. */
export interface OwnerAdvertisement {
  readonly peerId: string;
  /** The phones in the group, including its owner. 0 for a candidate. */
  readonly memberCount: number;
}

export interface Wifi {
  /**
   * True on Android, which creates and joins Wi-Fi Direct groups. Other phones join a group as an
   * ordinary network, and their system reconnects to it.
   */
  supportsWifiDirect(): boolean;
  readState(): Promise<WifiState>;
  /** Resolves when the system has accepted the request; the address appears later. */
  createNetwork(credentials: WifiCredentials): Promise<void>;
  /** Resolves when the system has accepted the request; the address appears later, or never. */
  joinNetwork(credentials: WifiCredentials): Promise<void>;
  /** Ends or leaves the network of the last request. The system keeps nothing about it. */
  leaveNetwork(): void;
  /**
   * Advertises `local` through Wi-Fi Direct service discovery, which needs no common network, and
   * reports the untrusted advertisements in range. At most one runs at a time. Android only.
   */
  startOwnerDiscovery(
    local: OwnerAdvertisement,
    listener: (other: OwnerAdvertisement) => void,
  ): Unsubscribe;
  /** Null where no link leads to the system's Wi-Fi settings. */
  readonly openSettings: (() => Promise<void>) | null;
}

import type { WifiCredentials } from '../../core/link-protocol/HostedNetwork';
import type { InterfaceAddress } from '../../core/link-protocol/ipv4';

export interface WifiState {
  /** Always true on iOS, which does not report the switch. */
  readonly isEnabled: boolean;
  /** On Wi-Fi, Wi-Fi Direct and the phone's hotspot, whichever network carries the internet. */
  readonly addresses: readonly InterfaceAddress[];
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
  /** Null where no link leads to the system's Wi-Fi settings. */
  readonly openSettings: (() => Promise<void>) | null;
}

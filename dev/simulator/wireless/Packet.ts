import type { DiscoveredPeer, OwnerAdvertisement } from '../../../src/services/link/localNetwork';

/** The ID of a Wi-Fi Direct group consists of its name, its passphrase and the radio of its owner. */
interface NetworkPacket {
  readonly networkId: string;
}

export interface ConnectPacket extends NetworkPacket {
  readonly type: 'connect';
  readonly sourceAddress: string;
  readonly address: string;
  readonly port: number;
  readonly clientSocketId: string;
  readonly serverSocketId: string;
}

/** Every phone receives every packet, including its own, and ignores those that are not for it. */
export type Packet =
  | ConnectPacket
  | { readonly type: 'data'; readonly socketId: string; readonly bytes: Uint8Array }
  | { readonly type: 'close'; readonly socketId: string }
  | (NetworkPacket & { readonly type: 'beacon' })
  | (NetworkPacket & { readonly type: 'query' })
  | (NetworkPacket & { readonly type: 'announcement'; readonly peer: DiscoveredPeer })
  | { readonly type: 'owner-advertisement'; readonly owner: OwnerAdvertisement }
  | { readonly type: 'nfc-tap' }
  | { readonly type: 'nfc-text'; readonly text: string };

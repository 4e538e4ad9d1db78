import {
  type Endpoint,
  type InterfaceAddress,
  isLocalAddress,
} from '../../../../core/link-protocol/ipv4';
import type { PeerRecord } from '../../../../core/link-protocol/Peer';
import { classifyPeerAge } from '../../../../core/link-protocol/PeerTable';
import type { DiscoveredPeer } from '../../../../services/link/localNetwork';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import type { LinkServices } from '../LinkDependencies';
import type { ConnectionPool, PoolIdentity } from './ConnectionPool';
import { openLocalConnection } from './openLocalConnection';

/** A handshake blocks the JavaScript thread, so those of a large group are spread over time. */
const MAXIMUM_DIALS_PER_TICK = 3;
const RETRY_DELAY_MS = 2000;
const LOST_PEER_RETRY_DELAY_MS = 15_000;
/** The member with the higher ID waits this much longer, so that two rarely dial each other. */
const HIGHER_ID_DELAY_MS = 3000;

interface DialState {
  isDialing: boolean;
  nextDialTimeMs: number;
  /** Untrusted, so it is tried once and never replaces the endpoint of the peer's record. */
  discoveredEndpoint: Endpoint | null;
}

/** Connects to the peers that have no connection. */
export class PeerDialer {
  private readonly states = new Map<string, DialState>();
  private stopBrowsing: Unsubscribe | null = null;

  constructor(
    private readonly services: Pick<LinkServices, 'clock' | 'peerDiscovery' | 'tcpClient'>,
    private readonly identity: PoolIdentity,
    private readonly pool: ConnectionPool,
    private readonly getLocalAddresses: () => readonly InterfaceAddress[],
  ) {}

  /** Call it once per tick, with the records of the peers that need a direct connection. */
  dialPeers(records: readonly PeerRecord[]): void {
    const nowMs = this.services.clock.getMonotonicTimeMs();
    const dueRecords: PeerRecord[] = [];
    for (const record of records) {
      const state = this.getState(record.peerId);
      if (state.isDialing || this.pool.isConnectedTo(record.peerId)) {
        state.nextDialTimeMs = nowMs + this.selectRetryDelayMs(record);
      } else if (nowMs >= state.nextDialTimeMs) {
        dueRecords.push(record);
      }
    }
    const getDialTimeMs = ({ peerId }: PeerRecord): number => this.getState(peerId).nextDialTimeMs;
    dueRecords
      .sort((first, second) => getDialTimeMs(first) - getDialTimeMs(second))
      .slice(0, MAXIMUM_DIALS_PER_TICK)
      .forEach((record) => this.dialPeer(record, nowMs));
    // Any connected peer supplies the endpoints of the others, and browsing drains the battery.
    const isIsolated = records.length > 0 && this.pool.countConnectedPeers() === 0;
    this.setBrowsing(isIsolated && this.getLocalAddresses().length > 0);
  }

  stopDialer(): void {
    this.setBrowsing(false);
  }

  private getState(peerId: string): DialState {
    const state = this.states.get(peerId) ?? {
      isDialing: false,
      nextDialTimeMs: 0,
      discoveredEndpoint: null,
    };
    this.states.set(peerId, state);
    return state;
  }

  private selectRetryDelayMs({ peerId, ageMs }: PeerRecord): number {
    const delayMs = classifyPeerAge(ageMs) === 'lost' ? LOST_PEER_RETRY_DELAY_MS : RETRY_DELAY_MS;
    return this.identity.peerId > peerId ? delayMs + HIGHER_ID_DELAY_MS : delayMs;
  }

  private dialPeer(record: PeerRecord, nowMs: number): void {
    const state = this.getState(record.peerId);
    const endpoint = state.discoveredEndpoint ?? record.endpoint;
    const socket =
      endpoint && openLocalConnection(this.services.tcpClient, endpoint, this.getLocalAddresses());
    state.discoveredEndpoint = null;
    if (socket === null) {
      // No packet was sent, so the peer is due again as soon as the phone is back on its subnet.
      state.nextDialTimeMs = nowMs;
      return;
    }
    state.isDialing = true;
    state.nextDialTimeMs = nowMs + this.selectRetryDelayMs(record);
    this.pool.addOutgoingConnection(socket, () => {
      state.isDialing = false;
    });
  }

  private setBrowsing(isEnabled: boolean): void {
    if (isEnabled) {
      this.stopBrowsing ??= this.services.peerDiscovery.startBrowsing(this.handleDiscoveredPeer);
    } else {
      this.stopBrowsing?.();
      this.stopBrowsing = null;
    }
  }

  private readonly handleDiscoveredPeer = (peer: DiscoveredPeer): void => {
    const state = this.states.get(peer.peerId);
    const isLocal = isLocalAddress(peer.address, this.getLocalAddresses());
    if (state !== undefined && isLocal && peer.sessionId === this.identity.sessionId) {
      state.discoveredEndpoint = peer;
    }
  };
}

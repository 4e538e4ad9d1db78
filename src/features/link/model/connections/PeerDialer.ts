import {
  type Endpoint,
  type InterfaceAddress,
  isLocalAddress,
} from '../../../../core/link-protocol/ipv4';
import type { PeerRecord } from '../../../../core/link-protocol/Peer';
import { classifyPeerAge, MINIMUM_INTERRUPTION_MS } from '../../../../core/link-protocol/PeerTable';
import type { DiscoveredPeer } from '../../../../services/link/localNetwork';
import type { LinkServices } from '../LinkDependencies';
import type { ConnectionPool, PoolIdentity } from './ConnectionPool';
import { openLocalConnection } from './openLocalConnection';
import { RepeatedSearch } from './RepeatedSearch';

/** A handshake blocks the JavaScript thread, so those of a large group are spread over time. */
const MAXIMUM_DIALS_PER_TICK = 3;
const RETRY_DELAY_MS = 2000;
const LOST_PEER_RETRY_DELAY_MS = 15_000;
/** The member with the higher ID waits this much longer, so that two rarely dial each other. */
const HIGHER_ID_DELAY_MS = 3000;

interface DialState {
  isDialing: boolean;
  /** The last tick at which the peer was connected or being dialled. */
  lastActivityTimeMs: number;
  /** Untrusted, so it is tried once and never replaces the endpoint of the peer's record. */
  discoveredEndpoint: Endpoint | null;
}

/** Connects to the peers that have no connection, on the subnets of `getLocalAddresses`. */
export class PeerDialer {
  private readonly states = new Map<string, DialState>();
  private readonly search: RepeatedSearch;

  constructor(
    private readonly services: Pick<LinkServices, 'clock' | 'peerDiscovery' | 'tcpClient'>,
    private readonly identity: PoolIdentity,
    private readonly pool: ConnectionPool,
    private readonly getLocalAddresses: () => readonly InterfaceAddress[],
  ) {
    this.search = new RepeatedSearch(services.clock, () =>
      services.peerDiscovery.startBrowsing((peer) => this.handleDiscoveredPeer(peer)),
    );
  }

  /** Call it once per tick, with the records of the peers that need a direct connection. */
  dialPeers(records: readonly PeerRecord[]): void {
    const nowMs = this.services.clock.getMonotonicTimeMs();
    const dueDials: { state: DialState; endpoint: Endpoint }[] = [];
    for (const record of records) {
      const state = this.getState(record.peerId);
      const endpoint = state.discoveredEndpoint ?? record.endpoint;
      if (state.isDialing || this.pool.isConnectedTo(record.peerId)) {
        state.lastActivityTimeMs = nowMs;
      } else if (
        nowMs - state.lastActivityTimeMs >= this.selectRetryDelayMs(record, state) &&
        endpoint !== null &&
        isLocalAddress(endpoint.address, this.getLocalAddresses())
      ) {
        dueDials.push({ state, endpoint });
      }
    }
    dueDials
      .sort((first, second) => first.state.lastActivityTimeMs - second.state.lastActivityTimeMs)
      .slice(0, MAXIMUM_DIALS_PER_TICK)
      .forEach(({ state, endpoint }) => this.dialEndpoint(endpoint, state, nowMs));
    // Browsing drains the battery, and a peer that is in contact supplies its own endpoint.
    const hasMissingPeer = records.some(({ ageMs }) => ageMs >= MINIMUM_INTERRUPTION_MS);
    this.search.setActive(hasMissingPeer && this.getLocalAddresses().length > 0);
  }

  stopDialer(): void {
    this.search.setActive(false);
  }

  private getState(peerId: string): DialState {
    const state = this.states.get(peerId) ?? {
      isDialing: false,
      lastActivityTimeMs: Number.MIN_SAFE_INTEGER,
      discoveredEndpoint: null,
    };
    this.states.set(peerId, state);
    return state;
  }

  private selectRetryDelayMs({ peerId, ageMs }: PeerRecord, state: DialState): number {
    const isLost = classifyPeerAge(ageMs) === 'lost' && state.discoveredEndpoint === null;
    const delayMs = isLost ? LOST_PEER_RETRY_DELAY_MS : RETRY_DELAY_MS;
    return this.identity.peerId > peerId ? delayMs + HIGHER_ID_DELAY_MS : delayMs;
  }

  private dialEndpoint(endpoint: Endpoint, state: DialState, nowMs: number): void {
    const socket = openLocalConnection(this.services.tcpClient, endpoint, this.getLocalAddresses());
    state.discoveredEndpoint = null;
    state.lastActivityTimeMs = nowMs;
    if (socket !== null) {
      state.isDialing = true;
      this.pool.addOutgoingConnection(socket, () => {
        state.isDialing = false;
      });
    }
  }

  private handleDiscoveredPeer(peer: DiscoveredPeer): void {
    const state = this.states.get(peer.peerId);
    const isNeeded = state !== undefined && !this.pool.isConnectedTo(peer.peerId);
    const isLocal = isLocalAddress(peer.address, this.getLocalAddresses());
    if (isNeeded && isLocal && peer.sessionId === this.identity.sessionId) {
      state.discoveredEndpoint = peer;
    }
  }
}

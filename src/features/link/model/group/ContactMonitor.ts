import type { Peer } from '../../../../core/link-protocol/Peer';

/** Twice the time in which a group reconnects, so that a repair causes no alert. */
const CONTACT_TIMEOUT_MS = 60_000;
/** Peers whose last contacts are this close together are reported together. */
const GROUPING_INTERVAL_MS = 10_000;

/** Detects each loss of contact once. */
export class ContactMonitor {
  /** The peers that have been live since they were last reported. */
  private readonly monitoredPeerIds = new Set<string>();

  /** Call it once per tick. */
  takeLostPeers(peers: readonly Peer[]): Peer[] {
    peers
      .filter(({ status }) => status === 'live')
      .forEach(({ id }) => this.monitoredPeerIds.add(id));
    const silentPeers = peers.filter(
      ({ id, lastSeenAgeMs }) =>
        lastSeenAgeMs >= CONTACT_TIMEOUT_MS - GROUPING_INTERVAL_MS && this.monitoredPeerIds.has(id),
    );
    if (silentPeers.every(({ lastSeenAgeMs }) => lastSeenAgeMs < CONTACT_TIMEOUT_MS)) {
      return [];
    }
    silentPeers.forEach(({ id }) => this.monitoredPeerIds.delete(id));
    return silentPeers;
  }
}

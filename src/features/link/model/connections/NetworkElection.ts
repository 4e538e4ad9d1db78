import {
  GROUP_OWNER_ADDRESS,
  type WifiCredentials,
} from '../../../../core/link-protocol/HostedNetwork';
import type { PeerRecord } from '../../../../core/link-protocol/Peer';
import { classifyPeerAge, MINIMUM_INTERRUPTION_MS } from '../../../../core/link-protocol/PeerTable';
import type { OwnerAdvertisement } from '../../../../services/link/localNetwork';
import type { LinkServices } from '../LinkDependencies';
import type { GroupNetwork } from '../SessionNetwork';
import { RepeatedSearch } from './RepeatedSearch';

/** The time to rejoin the network, or to join another copy of it, before an election. */
const REJOIN_TIMEOUT_MS = 6000;
/** The time to join, and then to connect to, an owner that is known to exist or to be elected. */
const JOIN_TIMEOUT_MS = 14_000;
/** The time in which candidates discover each other. */
const CANDIDACY_DURATION_MS = 6000;
/** A network that ends sooner has probably resigned to another, so it needs no successor. */
const MINIMUM_STABLE_DURATION_MS = 20_000;
/** An owner that has no address for this long has failed to create the network, or has lost it. */
const OWNER_ADDRESS_TIMEOUT_MS = 8000;
/** An owner without clients tries to join after 30 to 55.5 s, in case owner discovery fails. */
const IDLE_OWNER_TIMEOUT_MS = 30_000;
const IDLE_OWNER_JITTER_STEP_MS = 100;

export interface ElectionInput {
  /** Of the peers that have not left. */
  readonly records: readonly PeerRecord[];
  readonly connectionCount: number;
  readonly isConnectedToOwner: boolean;
  /** An owner keeps its network while its invitation is on screen. */
  readonly isInviting: boolean;
}

/** `inactive` is the phase while Wi-Fi is off, and before the first update. */
type Phase = 'inactive' | 'joining' | 'client' | 'candidate' | 'owner';

/**
 * Keeps one owner of the hosted network among the Android members that are in range of each other.
 * Every owner uses the same credentials, so iPhones rejoin by themselves.
 *
 * When the owner is lost, its successor creates the network at once. The others try to join, and
 * become candidates if that fails. A candidate or an owner that discovers a better one joins it.
 */
export class NetworkElection {
  private phase: Phase = 'inactive';
  private phaseStartTimeMs = 0;
  private deadlineMs = 0;
  private idleStartTimeMs = 0;
  private idleTimeoutMs = 0;
  private hadClientAddress = false;
  private memberCount = 0;
  /** The peers that are out of contact and may own another copy of the network. */
  private possibleOwnerIds: readonly string[] = [];
  private readonly ownerSearch: RepeatedSearch;

  constructor(
    private readonly services: Pick<LinkServices, 'clock' | 'randomSource' | 'wifi'>,
    private readonly network: GroupNetwork,
    private readonly credentials: WifiCredentials,
    private readonly localPeerId: string,
  ) {
    this.ownerSearch = new RepeatedSearch(services.clock, () => {
      const local = { peerId: localPeerId, memberCount: this.memberCount };
      return services.wifi.startOwnerDiscovery(local, (other) => this.compareOwners(local, other));
    });
    if (network.getHostedRole() === 'owner') {
      this.enterOwnerPhase();
    }
  }

  /** Call it at least once per tick. */
  updateElection(input: ElectionInput): void {
    this.memberCount = this.phase === 'owner' ? input.connectionCount + 1 : 0;
    this.possibleOwnerIds = input.records
      .filter(({ canOwnNetwork, ageMs }) => canOwnNetwork && ageMs >= MINIMUM_INTERRUPTION_MS)
      .map(({ peerId }) => peerId);
    const hasClientAddress = this.network.getHostedRole() === 'client';
    if (!this.network.getState().isEnabled) {
      this.stopElection();
    } else if (this.phase === 'owner') {
      this.updateOwner(input);
    } else if (!hasClientAddress || !input.isConnectedToOwner) {
      this.searchForOwner(input.records, hasClientAddress);
    } else if (this.phase !== 'client') {
      this.enterPhase('client', Infinity);
    }
    this.hadClientAddress = hasClientAddress;
  }

  stopElection(): void {
    this.enterPhase('inactive', Infinity);
  }

  private enterPhase(phase: Phase, timeoutMs: number): void {
    this.phase = phase;
    this.phaseStartTimeMs = this.services.clock.getMonotonicTimeMs();
    this.deadlineMs = this.phaseStartTimeMs + timeoutMs;
    this.ownerSearch.setActive(false);
  }

  private searchForOwner(records: readonly PeerRecord[], hasAddress: boolean): void {
    const nowMs = this.services.clock.getMonotonicTimeMs();
    const wasStableClient =
      this.phase === 'client' && nowMs - this.phaseStartTimeMs >= MINIMUM_STABLE_DURATION_MS;
    if (this.phase === 'candidate') {
      if (nowMs >= this.deadlineMs) {
        this.createNetwork();
      }
    } else if (wasStableClient && !hasAddress && this.isSuccessor(records)) {
      this.createNetwork();
    } else if (this.phase !== 'joining' || hasAddress !== this.hadClientAddress) {
      const hasNewAddress = hasAddress && !this.hadClientAddress;
      this.startJoining(hasNewAddress ? JOIN_TIMEOUT_MS : REJOIN_TIMEOUT_MS);
    } else if (nowMs >= this.deadlineMs) {
      this.startCandidacy();
    }
  }

  private updateOwner({ connectionCount, isInviting }: ElectionInput): void {
    const nowMs = this.services.clock.getMonotonicTimeMs();
    const hasAddress = this.network.getHostedRole() === 'owner';
    if (hasAddress) {
      this.deadlineMs = nowMs + OWNER_ADDRESS_TIMEOUT_MS;
    }
    if (connectionCount > 0 || isInviting || this.possibleOwnerIds.length === 0) {
      this.idleStartTimeMs = nowMs;
    }
    if (nowMs >= this.deadlineMs || nowMs - this.idleStartTimeMs >= this.idleTimeoutMs) {
      this.startJoining(REJOIN_TIMEOUT_MS);
    } else {
      this.ownerSearch.setActive(hasAddress && this.possibleOwnerIds.length > 0);
    }
  }

  /** The successor has the lowest ID of the Android clients that were in contact until now. */
  private isSuccessor(records: readonly PeerRecord[]): boolean {
    return !records.some(
      ({ peerId, canOwnNetwork, endpoint, ageMs }) =>
        canOwnNetwork &&
        peerId < this.localPeerId &&
        endpoint?.address !== GROUP_OWNER_ADDRESS &&
        classifyPeerAge(ageMs) === 'live',
    );
  }

  private startJoining(timeoutMs: number): void {
    this.enterPhase('joining', timeoutMs);
    if (this.network.getHostedRole() !== 'client') {
      this.network.requestNetwork({ role: 'client', credentials: this.credentials });
    }
  }

  private startCandidacy(): void {
    if (this.possibleOwnerIds.length === 0) {
      this.createNetwork();
      return;
    }
    this.enterPhase('candidate', CANDIDACY_DURATION_MS);
    // A pending request to join occupies the radio that discovery needs.
    this.network.leaveHostedNetwork();
    this.ownerSearch.setActive(true);
  }

  private createNetwork(): void {
    this.enterOwnerPhase();
    this.network.requestNetwork({ role: 'owner', credentials: this.credentials });
  }

  private enterOwnerPhase(): void {
    const [randomByte] = this.services.randomSource.getRandomBytes(1);
    this.enterPhase('owner', OWNER_ADDRESS_TIMEOUT_MS);
    this.idleStartTimeMs = this.phaseStartTimeMs;
    this.idleTimeoutMs = IDLE_OWNER_TIMEOUT_MS + randomByte * IDLE_OWNER_JITTER_STEP_MS;
  }

  private compareOwners(local: OwnerAdvertisement, other: OwnerAdvertisement): void {
    const isOtherBetter =
      other.memberCount === local.memberCount
        ? other.peerId < local.peerId
        : other.memberCount > local.memberCount;
    if (isOtherBetter && this.possibleOwnerIds.includes(other.peerId)) {
      this.startJoining(JOIN_TIMEOUT_MS);
    }
  }
}

import { ClientHandshake } from '../../../core/link-protocol/handshake/ClientHandshake';
import { GROUP_OWNER_ADDRESS } from '../../../core/link-protocol/HostedNetwork';
import type { Endpoint } from '../../../core/link-protocol/ipv4';
import { encodeCodePassword } from '../../../core/link-protocol/JoinCode';
import { encodeMessage, type LinkMessage } from '../../../core/link-protocol/LinkMessage';
import {
  derivePeerId,
  EMPTY_SESSION_CONTENT,
  type Membership,
} from '../../../core/link-protocol/Membership';
import { PREFERRED_PORT } from '../../../core/link-protocol/protocolConstants';
import { createRandomId } from '../../../core/link-protocol/randomValues';
import type { Unsubscribe } from '../../../services/Unsubscribe';
import { openLocalConnection } from './connections/openLocalConnection';
import { type CloseCause, SecureConnection } from './connections/SecureConnection';
import type { GroupOptions } from './group/LinkGroup';
import type { LinkFailure } from './LinkFailure';
import type { JoinMethod } from './LinkRequest';
import { createFirstRecord, type MemberProfile } from './LocalMember';

const JOIN_TIMEOUT_MS = 10_000;
/** By then the advertisers on the network have normally been resolved. */
const DISCOVERY_DURATION_MS = 4000;
/** Each handshake lets the advertiser test one guess of the code. */
const MAXIMUM_CODE_HANDSHAKE_COUNT = 5;
const MAXIMUM_CANDIDATE_COUNT = 100;

/** The causes that another connection to the same endpoint can overcome. */
const TRANSIENT_CAUSES: readonly CloseCause[] = ['busy', 'closed', 'unreachable'];

export type JoinOutcome =
  | { readonly type: 'admitted'; readonly membership: Membership }
  | { readonly type: 'failed'; readonly failure: LinkFailure };

interface Candidate {
  readonly endpoint: Endpoint;
  connection: SecureConnection | null;
  /** Of the last connection that has ended. */
  closeCause: CloseCause;
}

/** Asks the inviter, or for a code each advertiser, for admission. It reports one outcome. */
export class JoinAttempt {
  private readonly candidates = new Map<string, Candidate>();
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly startTimeMs: number;
  private codeHandshakeCount = 0;

  constructor(
    private readonly options: GroupOptions,
    private readonly profile: MemberProfile,
    private readonly method: JoinMethod,
    private readonly onOutcome: (outcome: JoinOutcome) => void,
  ) {
    const { clock, peerDiscovery, ticker } = options.services;
    this.startTimeMs = clock.getMonotonicTimeMs();
    this.subscriptions.push(ticker.subscribeToTicks(() => this.handleTick()));
    if (method.type === 'invitation') {
      this.addCandidate(method.invitation.endpoint);
    } else {
      // DNS-SD does not work on the Wi-Fi Direct interface of every phone.
      this.addCandidate({ address: GROUP_OWNER_ADDRESS, port: PREFERRED_PORT });
      this.subscriptions.push(peerDiscovery.startBrowsing((peer) => this.addCandidate(peer)));
    }
  }

  cancelAttempt(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.candidates.forEach(({ connection }) => connection?.closeConnection());
  }

  private finishAttempt(outcome: JoinOutcome): void {
    this.cancelAttempt();
    this.onOutcome(outcome);
  }

  private addCandidate(endpoint: Endpoint): void {
    const key = `${endpoint.address}:${endpoint.port}`;
    if (this.candidates.has(key) || this.candidates.size >= MAXIMUM_CANDIDATE_COUNT) {
      return;
    }
    const candidate: Candidate = { endpoint, connection: null, closeCause: 'unreachable' };
    this.connectCandidate(candidate);
    if (candidate.connection !== null) {
      this.candidates.set(key, candidate);
    }
  }

  private connectCandidate(candidate: Candidate): void {
    const { services, network } = this.options;
    const { addresses } = network.getState();
    const socket = openLocalConnection(services.tcpClient, candidate.endpoint, addresses);
    if (socket === null) {
      return;
    }
    const handshake = new ClientHandshake({
      purpose: this.method.type,
      // The ID of the member depends on the session ID, which only the handshake reveals.
      peerId: createRandomId(services.randomSource.getRandomBytes),
      takePassword: () => this.takePassword(),
      getRandomBytes: services.randomSource.getRandomBytes,
    });
    candidate.connection = new SecureConnection(services, socket, handshake, {
      onEstablished: ({ sessionId }) => {
        const record = createFirstRecord(this.profile, sessionId, this.options);
        candidate.connection?.sendPlaintext(encodeMessage({ type: 'join', record }));
      },
      onMessage: (message, { sessionId }) => this.handleJoinResponse(message, sessionId),
      onClose: (cause) => {
        candidate.connection = null;
        candidate.closeCause = cause;
      },
    });
  }

  private takePassword(): Uint8Array | null {
    if (this.method.type === 'invitation') {
      return this.method.invitation.secret;
    }
    this.codeHandshakeCount += 1;
    return this.codeHandshakeCount <= MAXIMUM_CODE_HANDSHAKE_COUNT
      ? encodeCodePassword(this.method.digits)
      : null;
  }

  private handleJoinResponse(message: LinkMessage, sessionId: string): void {
    if (message.type === 'welcome') {
      const { secret, hostedNetwork, sessionAgeMs, records } = message;
      const localPeerId = derivePeerId(this.profile.deviceKey, sessionId);
      const localRecord = records.find(({ peerId }) => peerId === localPeerId);
      if (localRecord === undefined) {
        throw new Error(`The welcome message has no record of peer ${localPeerId}`);
      }
      const membership: Membership = {
        ...EMPTY_SESSION_CONTENT,
        sessionId,
        secret,
        hostedNetwork,
        sessionAgeMs,
        localRecord,
        records,
      };
      this.finishAttempt({ type: 'admitted', membership });
    } else if (message.type === 'full') {
      this.finishAttempt({ type: 'failed', failure: 'full' });
    } else {
      throw new Error(`Expected message type welcome or full, received ${message.type}`);
    }
  }

  private handleTick(): void {
    const elapsedMs = this.options.services.clock.getMonotonicTimeMs() - this.startTimeMs;
    const undecidedCandidates = Array.from(this.candidates.values()).filter(({ closeCause }) =>
      TRANSIENT_CAUSES.includes(closeCause),
    );
    const haveAllRefused = this.candidates.size > 0 && undecidedCandidates.length === 0;
    const isDiscovering = this.method.type === 'code' && elapsedMs < DISCOVERY_DURATION_MS;
    if (elapsedMs >= JOIN_TIMEOUT_MS || (haveAllRefused && !isDiscovering)) {
      this.finishAttempt({ type: 'failed', failure: this.selectFailure() });
      return;
    }
    undecidedCandidates
      .filter(({ connection }) => connection === null)
      .forEach((candidate) => this.connectCandidate(candidate));
  }

  /** Reports the answer that came closest to admission. */
  private selectFailure(): LinkFailure {
    const causes = Array.from(this.candidates.values(), ({ closeCause }) => closeCause);
    if (causes.includes('wrong_password')) {
      return this.method.type === 'code' ? 'wrong_code' : 'expired_invitation';
    }
    if (causes.includes('other_version')) {
      return 'other_version';
    }
    if (causes.includes('not_inviting')) {
      return 'not_inviting';
    }
    return causes.length === 0 ? 'not_found' : 'unreachable';
  }
}

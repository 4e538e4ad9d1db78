import { ClientHandshake } from '../../../../core/link-protocol/handshake/ClientHandshake';
import type { HandshakeResult } from '../../../../core/link-protocol/handshake/Handshake';
import { ServerHandshake } from '../../../../core/link-protocol/handshake/ServerHandshake';
import type { JoinCode } from '../../../../core/link-protocol/JoinCode';
import { encodeMessage, type LinkMessage } from '../../../../core/link-protocol/LinkMessage';
import type { PeerRecord } from '../../../../core/link-protocol/Peer';
import type { Connection } from '../../../../services/network/Connection';
import type { LinkServices } from '../LinkDependencies';
import { SecureConnection } from './SecureConnection';

/** With this many open connections, an incoming one is closed at once. */
const MAXIMUM_CONNECTION_COUNT = 80;
/** Bounds the processor time that devices without a password can consume. */
const MAXIMUM_HANDSHAKES_PER_TICK = 5;

export interface PoolIdentity {
  readonly sessionId: string;
  readonly peerId: string;
  readonly secret: Uint8Array;
}

export interface PoolDelegate {
  /** Returns `welcome` or `full`. */
  handleJoinRequest(record: PeerRecord): LinkMessage;
  /** Returns the first messages for a member that has connected, or null to refuse it. */
  createInitialMessages(peerId: string): LinkMessage[] | null;
  /** An exception closes the connection that carried `message`. */
  receiveMessage(message: LinkMessage): void;
}

interface MemberConnection {
  readonly connection: SecureConnection;
  /** The member that opened it. */
  readonly clientId: string;
}

/** All connections of a member: at most one to each peer, and those in a handshake or a join. */
export class ConnectionPool {
  private readonly connections = new Set<SecureConnection>();
  private readonly memberConnections = new Map<string, MemberConnection>();
  private tickHandshakeCount = 0;
  private onEmpty: (() => void) | null = null;

  constructor(
    private readonly services: Pick<LinkServices, 'clock' | 'randomSource' | 'ticker'>,
    private readonly identity: PoolIdentity,
    private readonly delegate: PoolDelegate,
  ) {}

  isConnectedTo(peerId: string): boolean {
    return this.memberConnections.has(peerId);
  }

  countConnectedPeers(): number {
    return this.memberConnections.size;
  }

  resetRateLimit(): void {
    this.tickHandshakeCount = 0;
  }

  addIncomingConnection(socket: Connection, code: JoinCode): void {
    if (this.connections.size >= MAXIMUM_CONNECTION_COUNT) {
      socket.closeConnection();
      return;
    }
    const handshake = new ServerHandshake({
      ...this.identity,
      code,
      takeRateLimitToken: () => this.tickHandshakeCount++ < MAXIMUM_HANDSHAKES_PER_TICK,
      getRandomBytes: this.services.randomSource.getRandomBytes,
    });
    this.addConnection(socket, handshake, () => handshake.abortHandshake());
  }

  addOutgoingConnection(socket: Connection, onClose: () => void): void {
    const handshake = new ClientHandshake({
      purpose: 'member',
      peerId: this.identity.peerId,
      takePassword: () => this.identity.secret,
      getRandomBytes: this.services.randomSource.getRandomBytes,
    });
    this.addConnection(socket, handshake, onClose);
  }

  broadcastMessage(message: LinkMessage): void {
    const plaintext = encodeMessage(message);
    this.memberConnections.forEach(({ connection }) => connection.sendPlaintext(plaintext));
  }

  disconnectPeer(peerId: string): void {
    this.memberConnections.get(peerId)?.connection.closeConnection();
  }

  closeConnections(): void {
    this.connections.forEach((connection) => connection.closeConnection());
  }

  /** Resolves when each peer has read the last message and closed, or has timed out. */
  drainConnections(): Promise<void> {
    const drainingConnections = new Set(
      Array.from(this.memberConnections.values(), ({ connection }) => connection),
    );
    this.connections.forEach((connection) =>
      drainingConnections.has(connection)
        ? connection.drainConnection()
        : connection.closeConnection(),
    );
    return new Promise((resolve) => {
      this.onEmpty = resolve;
      this.reportIfEmpty();
    });
  }

  private addConnection(
    socket: Connection,
    handshake: ClientHandshake | ServerHandshake,
    onClose: () => void,
  ): void {
    const connection: SecureConnection = new SecureConnection(this.services, socket, handshake, {
      onEstablished: ({ purpose, remotePeerId }) => {
        if (purpose === 'member') {
          const isClient = handshake instanceof ClientHandshake;
          const clientId = isClient ? this.identity.peerId : remotePeerId;
          this.registerMember(remotePeerId, { connection, clientId });
        }
      },
      onMessage: (message, result) => this.routeMessage(connection, message, result),
      onClose: () => {
        this.removeConnection(connection);
        onClose();
      },
    });
    this.connections.add(connection);
  }

  /** Of two connections, both sides keep the one with the lower `clientId`, or else the newer. */
  private registerMember(peerId: string, candidate: MemberConnection): void {
    const existing = this.memberConnections.get(peerId);
    const isRedundant = existing !== undefined && existing.clientId < candidate.clientId;
    const initialMessages = isRedundant ? null : this.delegate.createInitialMessages(peerId);
    if (initialMessages === null) {
      candidate.connection.closeConnection();
      return;
    }
    existing?.connection.closeConnection();
    this.memberConnections.set(peerId, candidate);
    initialMessages.forEach((message) =>
      candidate.connection.sendPlaintext(encodeMessage(message)),
    );
  }

  private routeMessage(
    connection: SecureConnection,
    message: LinkMessage,
    { purpose }: HandshakeResult,
  ): void {
    if (purpose === 'member') {
      this.delegate.receiveMessage(message);
    } else if (message.type === 'join') {
      connection.sendPlaintext(encodeMessage(this.delegate.handleJoinRequest(message.record)));
      connection.drainConnection();
    } else {
      throw new Error(`Expected message type join, received ${message.type}`);
    }
  }

  private removeConnection(closedConnection: SecureConnection): void {
    this.connections.delete(closedConnection);
    this.memberConnections.forEach(({ connection }, peerId) => {
      if (connection === closedConnection) {
        this.memberConnections.delete(peerId);
      }
    });
    this.reportIfEmpty();
  }

  private reportIfEmpty(): void {
    if (this.connections.size === 0) {
      this.onEmpty?.();
    }
  }
}

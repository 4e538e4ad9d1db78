import { FrameSplitter, prefixFrame } from '../../../../core/link-protocol/framing';
import type {
  Handshake,
  HandshakeResult,
  RefusalReason,
} from '../../../../core/link-protocol/handshake/Handshake';
import { decodeMessage, type LinkMessage } from '../../../../core/link-protocol/LinkMessage';
import { combineSubscriptions } from '../../../../core/state/EventStream';
import type { Connection } from '../../../../services/network/Connection';
import type { Unsubscribe } from '../../../../services/Unsubscribe';
import type { LinkServices } from '../LinkDependencies';

const HANDSHAKE_TIMEOUT_MS = 6000;
/** Five missed broadcasts. */
const IDLE_TIMEOUT_MS = 10_000;
const DRAIN_TIMEOUT_MS = 2000;
/** A member sends one frame per 2 s, and one per change of the membership or the meeting point. */
const MAXIMUM_FRAMES_PER_TICK = 100;

/** `unreachable`: no byte was received. `invalid`: the peer broke the protocol. */
export type CloseCause = RefusalReason | 'unreachable' | 'invalid' | 'closed';

export interface SecureConnectionListener {
  readonly onEstablished: (result: HandshakeResult) => void;
  /** An exception closes the connection as `invalid`. */
  readonly onMessage: (message: LinkMessage, result: HandshakeResult) => void;
  /** Called exactly once, whichever side closes. */
  readonly onClose: (cause: CloseCause) => void;
}

/** Runs `handshake` on a byte stream, then carries encrypted messages. Any failure closes it. */
export class SecureConnection {
  private readonly splitter = new FrameSplitter();
  private readonly unsubscribe: Unsubscribe;
  private result: HandshakeResult | null = null;
  private state: 'open' | 'draining' | 'closed' = 'open';
  private closeCause: CloseCause = 'unreachable';
  private deadlineMs = 0;
  private tickFrameCount = 0;

  constructor(
    private readonly services: Pick<LinkServices, 'clock' | 'ticker'>,
    private readonly connection: Connection,
    private readonly handshake: Handshake,
    private readonly listener: SecureConnectionListener,
  ) {
    this.setDeadline(HANDSHAKE_TIMEOUT_MS);
    this.unsubscribe = combineSubscriptions(
      connection.subscribeToData((chunk) => this.receiveChunk(chunk)),
      connection.subscribeToClose(() => this.closeConnection()),
      services.ticker.subscribeToTicks(() => this.handleTick()),
    );
    if (handshake.firstFrame !== null) {
      connection.writeBytes(prefixFrame(handshake.firstFrame));
    }
  }

  /** `plaintext` comes from `encodeMessage`. Has no effect unless the connection is established. */
  sendPlaintext(plaintext: Uint8Array): void {
    if (this.state === 'open' && this.result !== null) {
      this.connection.writeBytes(prefixFrame(this.result.cipher.encryptFrame(plaintext)));
    }
  }

  /** Closing discards unsent bytes, so this lets the peer read the last frame and close first. */
  drainConnection(): void {
    if (this.state === 'open') {
      this.state = 'draining';
      this.setDeadline(DRAIN_TIMEOUT_MS);
    }
  }

  closeConnection(): void {
    if (this.state !== 'closed') {
      this.state = 'closed';
      this.unsubscribe();
      this.connection.closeConnection();
      this.listener.onClose(this.closeCause);
    }
  }

  private setDeadline(timeoutMs: number): void {
    this.deadlineMs = this.services.clock.getMonotonicTimeMs() + timeoutMs;
  }

  private handleTick(): void {
    this.tickFrameCount = 0;
    if (this.services.clock.getMonotonicTimeMs() >= this.deadlineMs) {
      this.closeConnection();
    }
  }

  private receiveChunk(chunk: Uint8Array): void {
    if (this.state !== 'open') {
      return;
    }
    this.closeCause = 'closed';
    try {
      this.splitter.splitChunk(chunk).forEach((frame) => this.receiveFrame(frame));
    } catch {
      this.closeCause = 'invalid';
      this.closeConnection();
    }
  }

  private receiveFrame(frame: Uint8Array): void {
    if (this.state !== 'open') {
      return;
    }
    this.tickFrameCount += 1;
    if (this.tickFrameCount > MAXIMUM_FRAMES_PER_TICK) {
      throw new RangeError(`The peer sent more than ${MAXIMUM_FRAMES_PER_TICK} frames in one tick`);
    }
    if (this.result === null) {
      this.continueHandshake(frame);
    } else {
      const message = decodeMessage(this.result.cipher.decryptFrame(frame));
      this.setDeadline(IDLE_TIMEOUT_MS);
      this.listener.onMessage(message, this.result);
    }
  }

  private continueHandshake(frame: Uint8Array): void {
    const { reply, result, refusal } = this.handshake.receiveFrame(frame);
    if (reply !== undefined) {
      this.connection.writeBytes(prefixFrame(reply));
    }
    if (result !== undefined) {
      this.result = result;
      this.setDeadline(IDLE_TIMEOUT_MS);
      this.listener.onEstablished(result);
    } else if (refusal !== undefined) {
      this.closeCause = refusal;
      if (reply === undefined) {
        this.closeConnection();
      } else {
        this.drainConnection();
      }
    }
  }
}

import { equalBytes } from '@noble/ciphers/utils.js';

import { FrameCipher } from '../FrameCipher';
import { encodeCodePassword, type JoinCode } from '../JoinCode';
import type { RandomByteGenerator } from '../randomValues';
import { computeShare, computeSharedPoint, sampleScalar } from './cpace';
import type { Handshake, HandshakeStep, RefusalReason } from './Handshake';
import {
  type Challenge,
  type ChallengeResponse,
  decodeHandshakeFrame,
  encodeHandshakeFrame,
  type Hello,
  NONCE_BYTE_COUNT,
} from './handshakeFrames';
import { createCpaceInput, deriveConnectionKeys } from './keySchedule';

export interface ServerOptions {
  readonly sessionId: string;
  readonly peerId: string;
  readonly secret: Uint8Array;
  readonly code: JoinCode;
  /** Called before the curve arithmetic. False refuses the client as `busy`. */
  readonly takeRateLimitToken: () => boolean;
  readonly getRandomBytes: RandomByteGenerator;
}

interface PendingChallenge {
  readonly hello: Hello;
  readonly challenge: Challenge;
  readonly scalar: bigint;
}

function refuseClient(reason: RefusalReason): HandshakeStep {
  return { reply: encodeHandshakeFrame({ type: 'refusal', reason }), refusal: reason };
}

/**
 * The side that accepted the connection. It sends its tag only after it has verified the client's,
 * so a client cannot test a password without the failure being counted.
 */
export class ServerHandshake implements Handshake {
  readonly firstFrame = null;
  private pendingChallenge: PendingChallenge | null = null;

  constructor(private readonly options: ServerOptions) {}

  receiveFrame(bytes: Uint8Array): HandshakeStep {
    const frame = decodeHandshakeFrame(bytes);
    if (frame === null) {
      return refuseClient('other_version');
    }
    if (frame.type === 'hello' && this.pendingChallenge === null) {
      return this.sendChallenge(frame);
    }
    if (frame.type === 'response' && this.pendingChallenge !== null) {
      return this.verifyResponse(frame, this.pendingChallenge);
    }
    throw new Error(`The server did not expect a frame of type ${frame.type}`);
  }

  /** Counts an unfinished handshake against the code. Call it when the connection closes. */
  abortHandshake(): void {
    if (this.pendingChallenge?.hello.purpose === 'code') {
      this.options.code.recordFailure();
    }
    this.pendingChallenge = null;
  }

  private isCodeRefused({ purpose }: Hello): boolean {
    return purpose === 'code' && !this.options.code.isAccepted();
  }

  private sendChallenge(hello: Hello): HandshakeStep {
    const { sessionId, peerId, secret, code, takeRateLimitToken, getRandomBytes } = this.options;
    if (this.isCodeRefused(hello)) {
      return refuseClient('not_inviting');
    }
    if (!takeRateLimitToken()) {
      return refuseClient('busy');
    }
    const password = hello.purpose === 'code' ? encodeCodePassword(code.digits) : secret;
    const nonce = getRandomBytes(NONCE_BYTE_COUNT);
    const scalar = sampleScalar(getRandomBytes);
    const share = computeShare(createCpaceInput(password, hello, { sessionId, nonce }), scalar);
    const challenge: Challenge = { type: 'challenge', sessionId, peerId, nonce, share };
    this.pendingChallenge = { hello, challenge, scalar };
    return { reply: encodeHandshakeFrame(challenge) };
  }

  private verifyResponse(
    { share, tag }: ChallengeResponse,
    { hello, challenge, scalar }: PendingChallenge,
  ): HandshakeStep {
    // Concurrent handshakes can have used up the attempts since the challenge was sent.
    if (this.isCodeRefused(hello)) {
      return refuseClient('not_inviting');
    }
    const keys = deriveConnectionKeys(computeSharedPoint(scalar, share), hello, challenge, share);
    if (!equalBytes(tag, keys.clientTag)) {
      this.abortHandshake();
      return refuseClient('wrong_password');
    }
    this.pendingChallenge = null;
    return {
      reply: encodeHandshakeFrame({ type: 'confirmation', tag: keys.serverTag }),
      result: {
        purpose: hello.purpose,
        sessionId: challenge.sessionId,
        remotePeerId: hello.peerId,
        cipher: new FrameCipher(keys.serverKey, keys.clientKey),
      },
    };
  }
}

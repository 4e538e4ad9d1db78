import { equalBytes } from '@noble/ciphers/utils.js';

import { FrameCipher } from '../FrameCipher';
import type { RandomByteGenerator } from '../randomValues';
import { computeShare, computeSharedPoint, sampleScalar } from './cpace';
import type { ConnectionPurpose, Handshake, HandshakeStep } from './Handshake';
import {
  type Challenge,
  decodeHandshakeFrame,
  encodeHandshakeFrame,
  type Hello,
  NONCE_BYTE_COUNT,
} from './handshakeFrames';
import { type ConnectionKeys, createCpaceInput, deriveConnectionKeys } from './keySchedule';

export interface ClientOptions {
  readonly purpose: ConnectionPurpose;
  readonly peerId: string;
  /** Called before the first frame that depends on the password. Null ends the handshake. */
  readonly takePassword: () => Uint8Array | null;
  readonly getRandomBytes: RandomByteGenerator;
}

interface AnsweredChallenge {
  readonly challenge: Challenge;
  readonly keys: ConnectionKeys;
}

/** The side that opened the connection. */
export class ClientHandshake implements Handshake {
  readonly firstFrame: Uint8Array;
  private readonly hello: Hello;
  private answeredChallenge: AnsweredChallenge | null = null;

  constructor(private readonly options: ClientOptions) {
    const { purpose, peerId, getRandomBytes } = options;
    this.hello = { type: 'hello', purpose, peerId, nonce: getRandomBytes(NONCE_BYTE_COUNT) };
    this.firstFrame = encodeHandshakeFrame(this.hello);
  }

  receiveFrame(bytes: Uint8Array): HandshakeStep {
    const frame = decodeHandshakeFrame(bytes);
    if (frame === null) {
      return { refusal: 'other_version' };
    }
    if (frame.type === 'refusal') {
      return { refusal: frame.reason };
    }
    if (frame.type === 'challenge' && this.answeredChallenge === null) {
      return this.answerChallenge(frame);
    }
    if (frame.type === 'confirmation' && this.answeredChallenge !== null) {
      return this.verifyConfirmation(frame.tag, this.answeredChallenge);
    }
    throw new Error(`The client did not expect a frame of type ${frame.type}`);
  }

  private answerChallenge(challenge: Challenge): HandshakeStep {
    const password = this.options.takePassword();
    if (password === null) {
      return { refusal: 'wrong_password' };
    }
    const scalar = sampleScalar(this.options.getRandomBytes);
    const sharedPoint = computeSharedPoint(scalar, challenge.share);
    const share = computeShare(createCpaceInput(password, this.hello, challenge), scalar);
    const keys = deriveConnectionKeys(sharedPoint, this.hello, challenge, share);
    this.answeredChallenge = { challenge, keys };
    return { reply: encodeHandshakeFrame({ type: 'response', share, tag: keys.clientTag }) };
  }

  private verifyConfirmation(
    tag: Uint8Array,
    { challenge, keys }: AnsweredChallenge,
  ): HandshakeStep {
    if (!equalBytes(tag, keys.serverTag)) {
      return { refusal: 'wrong_password' };
    }
    return {
      result: {
        purpose: this.hello.purpose,
        sessionId: challenge.sessionId,
        remotePeerId: challenge.peerId,
        cipher: new FrameCipher(keys.clientKey, keys.serverKey),
      },
    };
  }
}

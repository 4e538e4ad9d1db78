import { hkdf } from '@noble/hashes/hkdf.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { PROTOCOL_VERSION } from '../protocolConstants';
import { computeIntermediateKey, type CpaceInput } from './cpace';
import type { Challenge, Hello } from './handshakeFrames';

const KEY_BYTE_COUNT = 32;

export interface ConnectionKeys {
  /** Each side sends its tag to prove that it derived the same keys. */
  readonly clientTag: Uint8Array;
  readonly serverTag: Uint8Array;
  /** Encrypts the frames that the client sends. */
  readonly clientKey: Uint8Array;
  readonly serverKey: Uint8Array;
}

function createRunId(hello: Hello, challenge: Pick<Challenge, 'nonce'>): Uint8Array {
  return concatBytes(hello.nonce, challenge.nonce);
}

export function createCpaceInput(
  password: Uint8Array,
  hello: Hello,
  challenge: Pick<Challenge, 'sessionId' | 'nonce'>,
): CpaceInput {
  return {
    password,
    channelId: utf8ToBytes(`ontlink/${PROTOCOL_VERSION}/${hello.purpose}/${challenge.sessionId}`),
    runId: createRunId(hello, challenge),
  };
}

/** The server sends the first share, so it is CPace's initiator. */
export function deriveConnectionKeys(
  sharedPoint: Uint8Array,
  hello: Hello,
  challenge: Challenge,
  clientShare: Uint8Array,
): ConnectionKeys {
  const intermediateKey = computeIntermediateKey(sharedPoint, {
    runId: createRunId(hello, challenge),
    initiator: { share: challenge.share, associatedData: hexToBytes(challenge.peerId) },
    responder: { share: clientShare, associatedData: hexToBytes(hello.peerId) },
  });
  const deriveKey = (label: string): Uint8Array =>
    hkdf(sha512, intermediateKey, undefined, utf8ToBytes(label), KEY_BYTE_COUNT);
  return {
    clientTag: deriveKey('client tag'),
    serverTag: deriveKey('server tag'),
    clientKey: deriveKey('client key'),
    serverKey: deriveKey('server key'),
  };
}

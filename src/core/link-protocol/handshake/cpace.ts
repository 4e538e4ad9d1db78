// CPace with ristretto255 and SHA-512, in the initiator-responder setting of draft-irtf-cfrg-cpace.
// A name in parentheses is the draft's symbol.

import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { RandomByteGenerator } from '../randomValues';

export const SHARE_BYTE_COUNT = 32;
const SCALAR_BYTE_COUNT = 32;
/** The domain separation identifier (DSI) of the group. */
const DOMAIN_SEPARATOR = 'CPaceRistretto255';
/** The largest length whose LEB128 encoding is the one byte that `prependLengths` writes. */
const MAXIMUM_FIELD_BYTE_COUNT = 127;

type Point = typeof ristretto255.Point.BASE;

export interface CpaceInput {
  /** The password-related string (PRS). */
  readonly password: Uint8Array;
  /** The channel identifier (CI). */
  readonly channelId: Uint8Array;
  /** The session identifier (sid), which is unique to one handshake. */
  readonly runId: Uint8Array;
}

export interface CpaceMessage {
  /** The sender's public share (Ya or Yb). */
  readonly share: Uint8Array;
  /** The sender's associated data (ADa or ADb). */
  readonly associatedData: Uint8Array;
}

export interface CpaceTranscript {
  readonly runId: Uint8Array;
  readonly initiator: CpaceMessage;
  readonly responder: CpaceMessage;
}

/** Concatenates `fields`, each prefixed with its length (lv_cat). */
function prependLengths(...fields: Uint8Array[]): Uint8Array {
  if (fields.some((field) => field.length > MAXIMUM_FIELD_BYTE_COUNT)) {
    throw new RangeError(`Each of fields must have at most ${MAXIMUM_FIELD_BYTE_COUNT} bytes`);
  }
  return concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]));
}

/** The generator (g). Padding makes the domain separator and password fill the first hash block. */
export function computeGenerator({ password, channelId, runId }: CpaceInput): Point {
  const domainSeparator = utf8ToBytes(DOMAIN_SEPARATOR);
  const paddingByteCount = sha512.blockLen - prependLengths(domainSeparator, password).length - 1;
  const padding = new Uint8Array(Math.max(0, paddingByteCount));
  if (ristretto255_hasher.deriveToCurve === undefined) {
    throw new Error('ristretto255_hasher.deriveToCurve is missing from @noble/curves');
  }
  return ristretto255_hasher.deriveToCurve(
    sha512(prependLengths(domainSeparator, password, padding, channelId, runId)),
  );
}

/** A secret scalar (ya or yb) of 252 random bits. */
export function sampleScalar(getRandomBytes: RandomByteGenerator): bigint {
  const bytes = getRandomBytes(SCALAR_BYTE_COUNT);
  bytes[SCALAR_BYTE_COUNT - 1] &= 0x0f;
  return bytesToNumberLE(bytes);
}

export function computeShare(input: CpaceInput, scalar: bigint): Uint8Array {
  return computeGenerator(input).multiply(scalar).toBytes();
}

/** The shared point (K). Throws if `remoteShare` is invalid or the identity, which noble accepts. */
export function computeSharedPoint(scalar: bigint, remoteShare: Uint8Array): Uint8Array {
  const point = ristretto255.Point.fromBytes(remoteShare);
  if (point.is0()) {
    throw new RangeError('remoteShare must not be the identity element');
  }
  return point.multiply(scalar).toBytes();
}

/** The intermediate session key (ISK). */
export function computeIntermediateKey(
  sharedPoint: Uint8Array,
  { runId, initiator, responder }: CpaceTranscript,
): Uint8Array {
  return sha512(
    concatBytes(
      prependLengths(utf8ToBytes(`${DOMAIN_SEPARATOR}_ISK`), runId, sharedPoint),
      prependLengths(initiator.share, initiator.associatedData),
      prependLengths(responder.share, responder.associatedData),
    ),
  );
}

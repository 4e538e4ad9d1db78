import { ByteReader, ByteWriter } from '../byteCodec';
import { PROTOCOL_VERSION } from '../protocolConstants';
import { SHARE_BYTE_COUNT } from './cpace';
import {
  CONNECTION_PURPOSES,
  type ConnectionPurpose,
  REFUSAL_REASONS,
  type RefusalReason,
} from './Handshake';

export const NONCE_BYTE_COUNT = 16;
const TAG_BYTE_COUNT = 32;

/** "ONTL" in ASCII. In every protocol version, a handshake frame starts with it and the version. */
const MAGIC_NUMBER = 0x4f4e544c;
const FRAME_TYPES = ['hello', 'challenge', 'response', 'confirmation', 'refusal'] as const;

export interface Hello {
  readonly type: 'hello';
  readonly purpose: ConnectionPurpose;
  readonly peerId: string;
  readonly nonce: Uint8Array;
}

export interface Challenge {
  readonly type: 'challenge';
  readonly sessionId: string;
  readonly peerId: string;
  readonly nonce: Uint8Array;
  readonly share: Uint8Array;
}

export interface ChallengeResponse {
  readonly type: 'response';
  readonly share: Uint8Array;
  readonly tag: Uint8Array;
}

export type HandshakeFrame =
  | Hello
  | Challenge
  | ChallengeResponse
  | { readonly type: 'confirmation'; readonly tag: Uint8Array }
  | { readonly type: 'refusal'; readonly reason: RefusalReason };

export function encodeHandshakeFrame(frame: HandshakeFrame): Uint8Array {
  const writer = new ByteWriter();
  writer.writeUint32(MAGIC_NUMBER);
  writer.writeUint8(PROTOCOL_VERSION);
  writer.writeEnum(FRAME_TYPES, frame.type);
  switch (frame.type) {
    case 'hello':
      writer.writeEnum(CONNECTION_PURPOSES, frame.purpose);
      writer.writeId(frame.peerId);
      writer.writeBytes(frame.nonce);
      break;
    case 'challenge':
      writer.writeId(frame.sessionId);
      writer.writeId(frame.peerId);
      writer.writeBytes(frame.nonce);
      writer.writeBytes(frame.share);
      break;
    case 'response':
      writer.writeBytes(frame.share);
      writer.writeBytes(frame.tag);
      break;
    case 'confirmation':
      writer.writeBytes(frame.tag);
      break;
    case 'refusal':
      writer.writeEnum(REFUSAL_REASONS, frame.reason);
  }
  return writer.getBytes();
}

function readFrameBody(reader: ByteReader): HandshakeFrame {
  const type = reader.readEnum(FRAME_TYPES);
  switch (type) {
    case 'hello':
      return {
        type,
        purpose: reader.readEnum(CONNECTION_PURPOSES),
        peerId: reader.readId(),
        nonce: reader.readBytes(NONCE_BYTE_COUNT),
      };
    case 'challenge':
      return {
        type,
        sessionId: reader.readId(),
        peerId: reader.readId(),
        nonce: reader.readBytes(NONCE_BYTE_COUNT),
        share: reader.readBytes(SHARE_BYTE_COUNT),
      };
    case 'response':
      return {
        type,
        share: reader.readBytes(SHARE_BYTE_COUNT),
        tag: reader.readBytes(TAG_BYTE_COUNT),
      };
    case 'confirmation':
      return { type, tag: reader.readBytes(TAG_BYTE_COUNT) };
    case 'refusal':
      return { type, reason: reader.readEnum(REFUSAL_REASONS) };
  }
}

/** Returns null for a frame of another protocol version. Throws on an invalid frame. */
export function decodeHandshakeFrame(bytes: Uint8Array): HandshakeFrame | null {
  const reader = new ByteReader(bytes);
  if (reader.readUint32() !== MAGIC_NUMBER) {
    throw new RangeError('The handshake frame does not start with the magic number');
  }
  if (reader.readUint8() !== PROTOCOL_VERSION) {
    return null;
  }
  const frame = readFrameBody(reader);
  reader.assertEnd();
  return frame;
}

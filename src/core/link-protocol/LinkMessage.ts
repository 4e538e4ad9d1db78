import { ByteReader, ByteWriter } from './byteCodec';
import type { HostedNetwork } from './HostedNetwork';
import type { MeetingPoint } from './MeetingPoint';
import {
  readHostedNetwork,
  readMeetingPoint,
  readRecord,
  writeHostedNetwork,
  writeMeetingPoint,
  writeRecord,
} from './messageFields';
import type { PeerRecord } from './Peer';
import { SECRET_BYTE_COUNT } from './protocolConstants';

const MESSAGE_TYPES = ['join', 'welcome', 'full', 'records', 'meeting-point'] as const;

/** The plaintext of a frame after the handshake. `welcome` or `full` answers `join`. */
export type LinkMessage =
  | { readonly type: 'join'; readonly record: PeerRecord }
  | {
      readonly type: 'welcome';
      readonly secret: Uint8Array;
      readonly hostedNetwork: HostedNetwork | null;
      readonly records: readonly PeerRecord[];
    }
  | { readonly type: 'full' }
  | { readonly type: 'records'; readonly records: readonly PeerRecord[] }
  | { readonly type: 'meeting-point'; readonly point: MeetingPoint };

function writeRecords(writer: ByteWriter, records: readonly PeerRecord[]): void {
  writer.writeUint8(records.length);
  records.forEach((record) => writeRecord(writer, record));
}

function readRecords(reader: ByteReader): PeerRecord[] {
  return Array.from({ length: reader.readUint8() }, () => readRecord(reader));
}

export function encodeMessage(message: LinkMessage): Uint8Array {
  const writer = new ByteWriter();
  writer.writeEnum(MESSAGE_TYPES, message.type);
  switch (message.type) {
    case 'join':
      writeRecord(writer, message.record);
      break;
    case 'welcome':
      writer.writeBytes(message.secret);
      writeHostedNetwork(writer, message.hostedNetwork);
      writeRecords(writer, message.records);
      break;
    case 'full':
      break;
    case 'records':
      writeRecords(writer, message.records);
      break;
    case 'meeting-point':
      writeMeetingPoint(writer, message.point);
  }
  return writer.getBytes();
}

function readMessage(reader: ByteReader): LinkMessage {
  const type = reader.readEnum(MESSAGE_TYPES);
  switch (type) {
    case 'join':
      return { type, record: readRecord(reader) };
    case 'welcome':
      return {
        type,
        secret: reader.readBytes(SECRET_BYTE_COUNT),
        hostedNetwork: readHostedNetwork(reader),
        records: readRecords(reader),
      };
    case 'full':
      return { type };
    case 'records':
      return { type, records: readRecords(reader) };
    case 'meeting-point':
      return { type, point: readMeetingPoint(reader) };
  }
}

/** Throws unless `bytes` is exactly one valid message. */
export function decodeMessage(bytes: Uint8Array): LinkMessage {
  const reader = new ByteReader(bytes);
  const message = readMessage(reader);
  reader.assertEnd();
  return message;
}

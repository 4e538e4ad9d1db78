import { ByteReader, ByteWriter } from './byteCodec';
import type { WifiCredentials } from './HostedNetwork';
import type { MeetingPoint } from './MeetingPoint';
import {
  readHostedNetwork,
  readMeetingPoint,
  readRecord,
  readSignal,
  writeAge,
  writeHostedNetwork,
  writeMeetingPoint,
  writeRecord,
  writeSignal,
} from './messageFields';
import type { PeerRecord } from './Peer';
import { SECRET_BYTE_COUNT } from './protocolConstants';
import type { Signal } from './Signal';

/** That many signals fit in one frame, even with `MAXIMUM_ENTRY_COUNT` recipients each. */
export const MAXIMUM_SIGNALS_PER_MESSAGE = 16;

const MESSAGE_TYPES = ['join', 'welcome', 'full', 'records', 'meeting-point', 'signals'] as const;

/** The plaintext of a frame after the handshake. `welcome` or `full` answers `join`. */
export type LinkMessage =
  | { readonly type: 'join'; readonly record: PeerRecord }
  | {
      readonly type: 'welcome';
      readonly secret: Uint8Array;
      readonly hostedNetwork: WifiCredentials | null;
      readonly sessionAgeMs: number;
      /** Includes the record of the joiner, with its join index and sequence number. */
      readonly records: readonly PeerRecord[];
    }
  | { readonly type: 'full' }
  | { readonly type: 'records'; readonly records: readonly PeerRecord[] }
  | { readonly type: 'meeting-point'; readonly point: MeetingPoint }
  | { readonly type: 'signals'; readonly signals: readonly Signal[] };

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
      writeAge(writer, message.sessionAgeMs);
      writer.writeList(message.records, writeRecord);
      break;
    case 'full':
      break;
    case 'records':
      writer.writeList(message.records, writeRecord);
      break;
    case 'meeting-point':
      writeMeetingPoint(writer, message.point);
      break;
    case 'signals':
      writer.writeList(message.signals, writeSignal);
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
        sessionAgeMs: reader.readUint32(),
        records: reader.readList(readRecord),
      };
    case 'full':
      return { type };
    case 'records':
      return { type, records: reader.readList(readRecord) };
    case 'meeting-point':
      return { type, point: readMeetingPoint(reader) };
    case 'signals':
      return { type, signals: reader.readList(readSignal) };
  }
}

/** Throws unless `bytes` is exactly one valid message. */
export function decodeMessage(bytes: Uint8Array): LinkMessage {
  const reader = new ByteReader(bytes);
  const message = readMessage(reader);
  reader.assertEnd();
  return message;
}

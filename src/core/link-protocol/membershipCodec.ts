import { MS_PER_SECOND } from '../units/time';
import { ByteReader, ByteWriter } from './byteCodec';
import type { Membership } from './Membership';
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
import { LOST_AGE_MS } from './PeerTable';
import { PROTOCOL_VERSION, SECRET_BYTE_COUNT } from './protocolConstants';

const MAXIMUM_SIGNAL_KEY_LENGTH = 64;

/** The monotonic clock restarts with the phone, so the stored ages refer to `unixTimeMs`. */
export function encodeMembership(membership: Membership, unixTimeMs: number): Uint8Array {
  const writer = new ByteWriter();
  writer.writeUint8(PROTOCOL_VERSION);
  writer.writeUint32(Math.floor(unixTimeMs / MS_PER_SECOND));
  writer.writeId(membership.sessionId);
  writer.writeBytes(membership.secret);
  writeHostedNetwork(writer, membership.hostedNetwork);
  writeAge(writer, membership.sessionAgeMs);
  writeRecord(writer, membership.localRecord);
  writer.writeList(membership.records, writeRecord);
  writer.writeBoolean(membership.meetingPoint !== null);
  if (membership.meetingPoint !== null) {
    writeMeetingPoint(writer, membership.meetingPoint);
  }
  writer.writeBoolean(membership.isMeetingPointPending);
  writer.writeList(membership.signals, writeSignal);
  writer.writeList(membership.unreadSignalKeys, (_writer, key) => writer.writeText(key));
  return writer.getBytes();
}

/** Advances every age to `unixTimeMs`. Throws unless this protocol version wrote `bytes`. */
export function decodeMembership(bytes: Uint8Array, unixTimeMs: number): Membership {
  const reader = new ByteReader(bytes);
  const version = reader.readUint8();
  if (version !== PROTOCOL_VERSION) {
    throw new RangeError(`version must be ${PROTOCOL_VERSION}, received ${version}`);
  }
  const differenceMs = unixTimeMs - reader.readUint32() * MS_PER_SECOND;
  // After the clock was set back, the elapsed time is unknown, and no position may look current.
  const elapsedMs = differenceMs < 0 ? LOST_AGE_MS : differenceMs;
  const addElapsedTime = <Item extends { ageMs: number }>(item: Item): Item => ({
    ...item,
    ageMs: item.ageMs + elapsedMs,
  });
  const membership = {
    sessionId: reader.readId(),
    secret: reader.readBytes(SECRET_BYTE_COUNT),
    hostedNetwork: readHostedNetwork(reader),
    sessionAgeMs: reader.readUint32() + elapsedMs,
    localRecord: readRecord(reader),
    records: reader.readList(readRecord).map(addElapsedTime),
    meetingPoint: reader.readBoolean() ? readMeetingPoint(reader) : null,
    isMeetingPointPending: reader.readBoolean(),
    signals: reader.readList(readSignal).map(addElapsedTime),
    unreadSignalKeys: reader.readList(() => reader.readText(MAXIMUM_SIGNAL_KEY_LENGTH)),
  };
  reader.assertEnd();
  return membership;
}

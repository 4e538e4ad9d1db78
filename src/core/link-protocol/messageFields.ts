import type { LatLon } from '../geodesy/LatLon';
import { clampToRange } from '../math/numbers';
import { CM_PER_METRE } from '../units/length';
import type { ByteReader, ByteWriter } from './byteCodec';
import {
  areCredentialsValid,
  MAXIMUM_NETWORK_NAME_LENGTH,
  MAXIMUM_PASSPHRASE_LENGTH,
  type WifiCredentials,
} from './HostedNetwork';
import { type Endpoint, formatIpv4Address, parseIpv4Address } from './ipv4';
import type { MeetingPoint } from './MeetingPoint';
import type { PeerFix, PeerRecord } from './Peer';
import { MAXIMUM_MEETING_POINT_NAME_LENGTH, MAXIMUM_PEER_NAME_LENGTH } from './protocolConstants';
import { type Signal, SIGNAL_KINDS, type SignalRecipient } from './Signal';

/** The fixed-point scale of latitude and longitude. One unit, 1e-7°, is at most 1.2 cm. */
const UNITS_PER_DEGREE = 1e7;
const MAXIMUM_LENGTH_M = 10_000_000;
const MAXIMUM_AGE_MS = 2 ** 32 - 1;

interface Place extends LatLon {
  readonly altitudeM: number | null;
}

export function writeAge(writer: ByteWriter, ageMs: number): void {
  writer.writeUint32(clampToRange(Math.round(ageMs), 0, MAXIMUM_AGE_MS));
}

function writeLength(writer: ByteWriter, lengthM: number): void {
  writer.writeFixedPoint(clampToRange(lengthM, -MAXIMUM_LENGTH_M, MAXIMUM_LENGTH_M), CM_PER_METRE);
}

function writePlace(writer: ByteWriter, { lat, lon, altitudeM }: Place): void {
  writer.writeFixedPoint(lat, UNITS_PER_DEGREE);
  writer.writeFixedPoint(lon, UNITS_PER_DEGREE);
  writer.writeBoolean(altitudeM !== null);
  if (altitudeM !== null) {
    writeLength(writer, altitudeM);
  }
}

function readPlace(reader: ByteReader): Place {
  return {
    lat: reader.readFixedPoint(UNITS_PER_DEGREE, -90, 90),
    lon: reader.readFixedPoint(UNITS_PER_DEGREE, -180, 180),
    altitudeM: reader.readBoolean()
      ? reader.readFixedPoint(CM_PER_METRE, -MAXIMUM_LENGTH_M, MAXIMUM_LENGTH_M)
      : null,
  };
}

function writeFix(writer: ByteWriter, fix: PeerFix | null): void {
  writer.writeBoolean(fix !== null);
  if (fix !== null) {
    writePlace(writer, fix);
    writeLength(writer, fix.accuracyM);
    writeAge(writer, fix.ageMs);
    writer.writeBoolean(fix.isCurrent);
  }
}

function readFix(reader: ByteReader): PeerFix | null {
  if (!reader.readBoolean()) {
    return null;
  }
  const { lat, lon, altitudeM } = readPlace(reader);
  return {
    lat,
    lon,
    altitudeM,
    accuracyM: reader.readFixedPoint(CM_PER_METRE, 0, MAXIMUM_LENGTH_M),
    ageMs: reader.readUint32(),
    isCurrent: reader.readBoolean(),
  };
}

/** Port 0 encodes a null `endpoint`. */
function writeEndpoint(writer: ByteWriter, endpoint: Endpoint | null): void {
  writer.writeUint32((endpoint && parseIpv4Address(endpoint.address)) ?? 0);
  writer.writeUint16(endpoint?.port ?? 0);
}

function readEndpoint(reader: ByteReader): Endpoint | null {
  const address = formatIpv4Address(reader.readUint32());
  const port = reader.readUint16();
  return port === 0 ? null : { address, port };
}

export function writeRecord(writer: ByteWriter, record: PeerRecord): void {
  writer.writeId(record.peerId);
  writer.writeUint32(record.sequenceNumber);
  writeAge(writer, record.ageMs);
  writer.writeText(record.name);
  writer.writeUint16(record.joinIndex);
  writer.writeBoolean(record.canOwnNetwork);
  writeEndpoint(writer, record.endpoint);
  writeFix(writer, record.fix);
  writer.writeBoolean(record.hasLeft);
}

export function readRecord(reader: ByteReader): PeerRecord {
  return {
    peerId: reader.readId(),
    sequenceNumber: reader.readUint32(),
    ageMs: reader.readUint32(),
    name: reader.readText(MAXIMUM_PEER_NAME_LENGTH),
    joinIndex: reader.readUint16(),
    canOwnNetwork: reader.readBoolean(),
    endpoint: readEndpoint(reader),
    fix: readFix(reader),
    hasLeft: reader.readBoolean(),
  };
}

export function writeMeetingPoint(writer: ByteWriter, point: MeetingPoint): void {
  writePlace(writer, point);
  writer.writeText(point.name);
  writer.writeId(point.senderId);
  writer.writeText(point.senderName);
  writer.writeUint32(point.revision);
}

export function readMeetingPoint(reader: ByteReader): MeetingPoint {
  return {
    ...readPlace(reader),
    name: reader.readText(MAXIMUM_MEETING_POINT_NAME_LENGTH),
    senderId: reader.readId(),
    senderName: reader.readText(MAXIMUM_PEER_NAME_LENGTH),
    revision: reader.readUint32(),
  };
}

export function writeHostedNetwork(writer: ByteWriter, network: WifiCredentials | null): void {
  writer.writeBoolean(network !== null);
  if (network !== null) {
    writer.writeText(network.networkName);
    writer.writeText(network.passphrase);
  }
}

export function readHostedNetwork(reader: ByteReader): WifiCredentials | null {
  if (!reader.readBoolean()) {
    return null;
  }
  const network = {
    networkName: reader.readText(MAXIMUM_NETWORK_NAME_LENGTH),
    passphrase: reader.readText(MAXIMUM_PASSPHRASE_LENGTH),
  };
  if (!areCredentialsValid(network)) {
    throw new RangeError('networkName and passphrase must be those of a Wi-Fi Direct group');
  }
  return network;
}

function writeRecipient(writer: ByteWriter, { peerId, hasReceived }: SignalRecipient): void {
  writer.writeId(peerId);
  writer.writeBoolean(hasReceived);
}

function readRecipient(reader: ByteReader): SignalRecipient {
  return { peerId: reader.readId(), hasReceived: reader.readBoolean() };
}

export function writeSignal(writer: ByteWriter, signal: Signal): void {
  writer.writeId(signal.senderId);
  writer.writeUint32(signal.sequenceNumber);
  writer.writeEnum(SIGNAL_KINDS, signal.kind);
  writer.writeBoolean(signal.addresseeId !== null);
  if (signal.addresseeId !== null) {
    writer.writeId(signal.addresseeId);
  }
  writeAge(writer, signal.ageMs);
  writer.writeList(signal.recipients, writeRecipient);
}

export function readSignal(reader: ByteReader): Signal {
  return {
    senderId: reader.readId(),
    sequenceNumber: reader.readUint32(),
    kind: reader.readEnum(SIGNAL_KINDS),
    addresseeId: reader.readBoolean() ? reader.readId() : null,
    ageMs: reader.readUint32(),
    recipients: reader.readList(readRecipient),
  };
}

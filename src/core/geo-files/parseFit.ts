import FitParser, { type ParsedFit } from 'fit-file-parser';

import { getErrorMessage } from '../errors/getErrorMessage';
import type { SlicedWork } from '../state/SlicedWork';
import type { GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_FIT_BYTE_COUNT } from './GeoFileError';
import { createPoint } from './pointFields';

type FitRecord = NonNullable<ParsedFit['records']>[number];

const SIGNATURE = '.FIT';
const SIGNATURE_OFFSET = 8;
const CHECKSUM_BYTE_COUNT = 2;
/** A message can be one byte in the file, and over 100 in memory. */
const MAXIMUM_MESSAGE_COUNT = 400_000;

/** The bits of a record header. */
const HEADER_FLAGS = { compressedTime: 0x80, definition: 0x40, developerData: 0x20 };
/** Reserved byte, byte order and global message number. */
const DEFINITION_PREFIX_BYTE_COUNT = 4;

export function isFitFile(bytes: Uint8Array): boolean {
  const signatureBytes = bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length);
  return String.fromCharCode(...signatureBytes) === SIGNATURE;
}

/** Follows only the record lengths, because the decoder has no limit and cannot be interrupted. */
function countMessages(bytes: Uint8Array): number {
  const dataByteCounts = new Map<number, number>();
  let offset = bytes[0];
  let messageCount = 0;

  /** Reads a count and that many field definitions of three bytes. Returns the sum of their sizes. */
  function readFieldSizes(): number {
    let byteCount = 0;
    for (let fieldCount = bytes[offset++]; fieldCount > 0; fieldCount--) {
      byteCount += bytes[offset + 1];
      offset += 3;
    }
    return byteCount;
  }

  for (; offset < bytes.length - CHECKSUM_BYTE_COUNT; messageCount++) {
    const header = bytes[offset++];
    const isCompressed = (header & HEADER_FLAGS.compressedTime) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    if (isCompressed || (header & HEADER_FLAGS.definition) === 0) {
      offset += dataByteCounts.get(localType) ?? 0;
    } else {
      offset += DEFINITION_PREFIX_BYTE_COUNT;
      const nativeByteCount = readFieldSizes();
      const developerByteCount = header & HEADER_FLAGS.developerData ? readFieldSizes() : 0;
      dataByteCounts.set(localType, nativeByteCount + developerByteCount);
    }
  }
  return messageCount;
}

function decodeMessages(bytes: Uint8Array): NonNullable<ParsedFit['messages']> {
  let messages: ParsedFit['messages'];
  try {
    // `force` would skip the checksum. The callback is synchronous.
    new FitParser({ force: false }).parse(new Uint8Array(bytes).buffer, (cause, content) => {
      if (cause !== undefined) {
        throw new Error(cause);
      }
      messages = content?.messages;
    });
  } catch (error) {
    throw new GeoFileError('malformed', `Invalid FIT: ${getErrorMessage(error)}`);
  }
  return messages ?? {};
}

function readPoint(message: FitRecord): PointResult {
  return createPoint(
    message.position_lat ?? NaN,
    message.position_long ?? NaN,
    message.enhanced_altitude ?? message.altitude ?? NaN,
    Number(message.timestamp),
  );
}

/** Reads an activity or a course as one track, and each course point as a waypoint. */
export function* parseFit(bytes: Uint8Array, builder: GeoFileBuilder): SlicedWork {
  if (bytes.length > MAXIMUM_FIT_BYTE_COUNT) {
    const message = `The FIT file has ${bytes.length} bytes; the limit is ${MAXIMUM_FIT_BYTE_COUNT}`;
    throw new GeoFileError('fit_too_large', message);
  }
  if (countMessages(bytes) > MAXIMUM_MESSAGE_COUNT) {
    throw new GeoFileError('too_complex', `More than ${MAXIMUM_MESSAGE_COUNT} FIT messages`);
  }
  const messages = decodeMessages(bytes);
  messages.course_point?.forEach((coursePoint, index) => {
    const name = String(coursePoint.name ?? '').trim();
    builder.addWaypoint(
      { entryNumber: index + 1, name, note: '', group: '' },
      readPoint(coursePoint),
    );
  });
  // A record without a position is a sample of another sensor, such as the heart rate.
  const records = (messages.record ?? []).filter((record) => record.position_lat !== undefined);
  for (let index = 0; index < records.length; index++) {
    builder.addPolylinePoint({ entryNumber: index + 1, name: '' }, readPoint(records[index]));
    yield index / records.length;
  }
  builder.endTrack({ name: String(messages.course?.[0].name ?? '').trim(), note: '' });
}

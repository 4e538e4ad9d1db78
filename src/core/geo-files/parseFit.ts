import FitParser, { type ParsedFit } from 'fit-file-parser';

import { getErrorMessage } from '../errors/getErrorMessage';
import type { SlicedWork } from '../state/SlicedWork';
import type { GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_FIT_BYTE_COUNT } from './GeoFileError';
import { createPoint } from './pointFields';

type FitRecord = NonNullable<ParsedFit['records']>[number];

const SIGNATURE = '.FIT';
const SIGNATURE_OFFSET = 8;

export function isFitFile(bytes: Uint8Array): boolean {
  const signatureBytes = bytes.subarray(SIGNATURE_OFFSET, SIGNATURE_OFFSET + SIGNATURE.length);
  return String.fromCharCode(...signatureBytes) === SIGNATURE;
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

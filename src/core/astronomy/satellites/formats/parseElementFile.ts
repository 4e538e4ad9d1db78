import type { SlicedWork } from '../../../state/SlicedWork';
import { findExceededJsonLimit, type JsonLimits } from '../../../text/findExceededJsonLimit';
import { decodeUtf8 } from '../../../text/unicode';
import { createSatellite, type Satellite } from '../Satellite';
import { ElementFileError, MAXIMUM_SATELLITE_COUNT } from './ElementFileError';
import { findCsvHeaderIndex, readCsvRecords } from './readCsvRecords';
import { readTleRecords } from './readTleRecords';
import { type RawRecord, validateOmmRecord } from './validateOmmRecord';

/** Space-Track's records have 40 members each. */
const JSON_LIMITS: JsonLimits = { depth: 10, memoryByteCount: 2400 * MAXIMUM_SATELLITE_COUNT };
/** A three-line set with an empty line after each of its lines. */
const MAXIMUM_LINE_COUNT = 6 * MAXIMUM_SATELLITE_COUNT;

function* readJsonRecords(text: string): SlicedWork<RawRecord[]> {
  const exceededLimit = yield* findExceededJsonLimit(text, JSON_LIMITS);
  if (exceededLimit !== null) {
    throw new ElementFileError(
      exceededLimit === 'depth' ? 'unsupported_format' : 'too_many_satellites',
    );
  }
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    throw new ElementFileError('malformed');
  }
  // One record above the limit is enough for the caller to refuse the file.
  const records = (Array.isArray(content) ? content : [content])
    .slice(0, MAXIMUM_SATELLITE_COUNT + 1)
    .map((fields, index): RawRecord => ({ fields: fields ?? {}, entryNumber: index + 1 }));
  return records.some(({ fields }) => fields.MEAN_MOTION !== undefined) ? records : [];
}

function* readRecords(text: string): SlicedWork<RawRecord[]> {
  if (/^\s*[[{]|"MEAN_MOTION"\s*:/.test(text)) {
    return yield* readJsonRecords(text);
  }
  // The XML and key-value encodings of OMM have the keywords of a CSV header.
  if (/^\s*(?:<|CCSDS_OMM_VERS\s*=)/.test(text)) {
    return [];
  }
  const lines = text.split(/\r\n?|\n/, MAXIMUM_LINE_COUNT + 1);
  if (lines.length > MAXIMUM_LINE_COUNT) {
    throw new ElementFileError('too_many_satellites');
  }
  const headerIndex = findCsvHeaderIndex(lines);
  return yield* headerIndex === -1 ? readTleRecords(lines) : readCsvRecords(lines, headerIndex);
}

export function decodeElementFile(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes);
  } catch {
    throw new ElementFileError('not_utf8');
  }
}

/**
 * Reads OMM JSON, OMM CSV or TLE, as the content selects. The result is not empty. One invalid
 * record rejects the whole text with an `ElementFileError`.
 */
export function* parseElementFile(text: string): SlicedWork<Satellite[]> {
  if (!/\S/.test(text)) {
    throw new ElementFileError('empty');
  }
  const records = yield* readRecords(text);
  if (records.length === 0) {
    throw new ElementFileError('unsupported_format');
  }
  if (records.length > MAXIMUM_SATELLITE_COUNT) {
    throw new ElementFileError('too_many_satellites');
  }
  const satellites: Satellite[] = [];
  for (const record of records) {
    satellites.push(createSatellite(validateOmmRecord(record)));
    yield satellites.length / records.length;
  }
  return satellites;
}

/** OMM JSON with one record a line. */
export function formatElementFile(satellites: readonly Satellite[]): string {
  return `[\n${satellites.map(({ elements }) => JSON.stringify(elements)).join(',\n')}\n]\n`;
}

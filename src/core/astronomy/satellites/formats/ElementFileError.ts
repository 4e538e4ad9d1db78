import { CodedError } from '../../../errors/CodedError';

/** CelesTrak's largest group has about 15,000 objects, in 7 MB of JSON. */
export const MAXIMUM_ELEMENT_FILE_MEGABYTES = 50;
export const MAXIMUM_SATELLITE_COUNT = 50_000;

export type ElementFileErrorCode =
  | 'too_large'
  | 'too_many_satellites'
  | 'not_utf8'
  | 'empty'
  | 'unsupported_format'
  | 'malformed'
  | 'missing_columns'
  | 'invalid_row'
  | 'invalid_field'
  | 'invalid_epoch'
  | 'invalid_tle_line';

interface ErrorLocation {
  /** Counted from 1: the line of a TLE or CSV file, or the record of a JSON file. */
  readonly entryNumber?: number;
  /** An OMM keyword. */
  readonly field?: string;
}

export class ElementFileError extends CodedError<ElementFileErrorCode> {
  constructor(
    code: ElementFileErrorCode,
    readonly location: ErrorLocation = {},
  ) {
    super(code, `Invalid element file: ${code} ${JSON.stringify(location)}`);
  }
}

import { CodedError } from '../errors/CodedError';

export type BackupErrorCode =
  /** The bytes differ from those that were written. */
  | 'corrupted'
  /** The bytes are authentic, but a parameter or record breaks a rule of the format. */
  | 'invalid_content'
  | 'unsupported_version'
  | 'unsupported_format'
  | 'too_large'
  | 'truncated';

export class BackupError extends CodedError<BackupErrorCode> {
  /** `recordName` is the user's name for the record that caused `invalid_content`, if it has one. */
  constructor(
    code: BackupErrorCode,
    message: string,
    readonly recordName: string | null = null,
  ) {
    super(code, message);
  }
}

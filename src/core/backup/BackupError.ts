export type BackupErrorCode =
  /** The bytes differ from those that were written. */
  | 'corrupted'
  /** The bytes are authentic, but a parameter or record breaks a rule of the format. */
  | 'invalid_content'
  | 'newer_version'
  | 'not_a_backup'
  | 'too_large'
  | 'truncated';

export class BackupError extends Error {
  /** `recordName` is the user's name for the record that caused `invalid_content`, if it has one. */
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    readonly recordName: string | null = null,
  ) {
    super(message);
  }
}

import { BackupError, type BackupErrorCode } from '../../../core/backup/BackupError';
import { getErrorMessage } from '../../../core/errors/getErrorMessage';

/** The libraries give no error code: these are the texts of errno, SQLite and Foundation. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|out of space|enough space/i;

export interface BackupFailure {
  readonly code: BackupErrorCode | 'disk_full' | 'unexpected';
  /** The technical error message, for a bug report. */
  readonly cause: string;
  readonly recordName: string | null;
}

export function classifyFailure(error: unknown): BackupFailure {
  const cause = getErrorMessage(error);
  if (error instanceof BackupError) {
    return { code: error.code, cause, recordName: error.recordName };
  }
  const code = DISK_FULL_PATTERN.test(cause) ? 'disk_full' : 'unexpected';
  return { code, cause, recordName: null };
}

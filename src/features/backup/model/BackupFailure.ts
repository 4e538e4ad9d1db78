import { BackupError, type BackupErrorCode } from '../../../core/backup/BackupError';
import { MAXIMUM_BYTE_COUNTS } from '../../../core/backup/payloadLayout';
import { getErrorMessage } from '../../../core/errors/getErrorMessage';
import type { Localization } from '../../../i18n/Localization';
import { BACKUP_EXTENSION } from './BackupFile';

/** The libraries give no error code: these are the texts of errno, SQLite and Foundation. */
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|out of space|enough space/i;
const MAXIMUM_FILE_SIZE_GB = MAXIMUM_BYTE_COUNTS.file / 1e9;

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

/** The cause of a failure that has no message of its own. */
export function getFailureDetails({ code, cause }: BackupFailure): string | undefined {
  return code === 'unexpected' ? cause : undefined;
}

export function describeRestoreFailure(
  { code }: BackupFailure,
  { t, formatter }: Localization,
): { readonly title: string; readonly message: string } {
  const extension = formatter.isolateText(BACKUP_EXTENSION);
  return {
    title: t(`backup.failures.${code}.title`),
    message: t(`backup.failures.${code}.message`, {
      extension,
      gigabytes: MAXIMUM_FILE_SIZE_GB,
    }),
  };
}

export function describeExportFailure(
  { code, recordName }: BackupFailure,
  { t }: Localization,
): string {
  if (code === 'disk_full') {
    return t('backup.failures.disk_full.message');
  }
  if (code === 'too_large') {
    return t('backup.save.tooLarge', { gigabytes: MAXIMUM_FILE_SIZE_GB });
  }
  return recordName === null
    ? t('backup.failures.unexpected.message')
    : t('backup.save.damagedRecord', { name: recordName });
}

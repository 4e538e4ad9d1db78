import { MAXIMUM_BYTE_COUNTS } from '../../core/backup/payloadLayout';
import type { Localization } from '../../i18n/Localization';
import type { BackupFailure } from './model/BackupFailure';
import { BACKUP_EXTENSION } from './model/ExportSession';

const MAXIMUM_FILE_SIZE_GB = MAXIMUM_BYTE_COUNTS.file / 1e9;

export function describeRestoreFailure(
  { code, cause }: BackupFailure,
  { t, formatter }: Localization,
): { readonly title: string; readonly message: string } {
  const extension = formatter.isolateText(BACKUP_EXTENSION);
  return {
    title: t(`backup.failures.${code}.title`),
    message: t(`backup.failures.${code}.message`, {
      cause,
      extension,
      gigabytes: MAXIMUM_FILE_SIZE_GB,
    }),
  };
}

export function describeExportFailure(
  { code, cause, recordName }: BackupFailure,
  { t }: Localization,
): string {
  if (code === 'disk_full') {
    return t('backup.failures.disk_full.message');
  }
  if (code === 'too_large') {
    return t('backup.save.tooLarge', { gigabytes: MAXIMUM_FILE_SIZE_GB });
  }
  return recordName === null
    ? t('backup.failures.unexpected.message', { cause })
    : t('backup.save.damagedRecord', { name: recordName });
}

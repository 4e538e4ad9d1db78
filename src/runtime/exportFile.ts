import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { MutableObservable } from '../core/state/Observable';
import { replaceUnpairedSurrogates, truncateText } from '../core/text/unicode';
import type { ShareOutcome } from '../services/media/fileExchange';
import type { Services } from '../services/Services';
import { TEMPORARY_DIRECTORY } from '../services/storage/FileStorage';

/** At three UTF-8 bytes per code unit, the name stays below the file systems' 255 bytes. */
const MAXIMUM_BASE_NAME_LENGTH = 64;
const DEFAULT_BASE_NAME = 'export';
/** Reserved in a path on Windows, Android or iOS, or in a file URI; also control characters. */
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069]|[^ -~\u00a0-\uffff]/;

export interface ExportContent {
  /** Any text, such as the name of a collection. */
  readonly baseName: string;
  /** Without the dot. */
  readonly extension: string;
  readonly mimeType: string;
  /** A string is written as UTF-8. */
  readonly content: Uint8Array | string;
  /** Text that is sent with the file. */
  readonly caption?: string;
}

export interface ExportedFile extends Pick<ExportContent, 'mimeType' | 'caption'> {
  /** The last segment of `path`. */
  readonly name: string;
  /** A `FileStorage` path below `temporary/`. */
  readonly path: string;
}

export type DeliveryMethod = 'save' | 'share';

interface ExportDependencies {
  readonly services: Pick<Services, 'fileStorage'>;
  readonly pendingExport: MutableObservable<ExportedFile | null>;
}

export function createSafeFileName(baseName: string, extension: string): string {
  const words = replaceUnpairedSurrogates(baseName).split(UNSAFE_CHARACTERS).filter(Boolean);
  // A leading dot would hide the file.
  const safeName = words.join(' ').replace(/^[. ]+/, '');
  return `${truncateText(safeName, MAXIMUM_BASE_NAME_LENGTH) || DEFAULT_BASE_NAME}.${extension}`;
}

/**
 * Writes a file and offers the user to save or share it. The file stays until the next launch,
 * because a recipient can read it after the share sheet closes.
 */
export async function exportFile(
  { services, pendingExport }: ExportDependencies,
  { baseName, extension, mimeType, content, caption }: ExportContent,
): Promise<void> {
  const name = createSafeFileName(baseName, extension);
  const path = `${TEMPORARY_DIRECTORY}/shared/${name}`;
  const bytes = typeof content === 'string' ? utf8ToBytes(content) : content;
  await services.fileStorage.writeBytes(path, bytes);
  pendingExport.setValue({ name, path, mimeType, caption });
}

/** Opens the system's save dialog or share sheet. Every file leaves the app through this function. */
export async function deliverFile(
  { filePicker, shareSheet }: Pick<Services, 'filePicker' | 'shareSheet'>,
  { path, mimeType, caption }: ExportedFile,
  method: DeliveryMethod,
): Promise<ShareOutcome | 'saved'> {
  if (method === 'share') {
    return shareSheet.shareFile(path, mimeType, caption);
  }
  return (await filePicker.saveFile(path, mimeType)) ? 'saved' : 'cancelled';
}

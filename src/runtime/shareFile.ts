import { utf8ToBytes } from '@noble/hashes/utils.js';

import { replaceUnpairedSurrogates, truncateText } from '../core/text/unicode';
import type { Services } from '../services/Services';
import { TEMPORARY_DIRECTORY } from '../services/storage/FileStorage';

/** At three UTF-8 bytes per code unit, the name stays below the file systems' 255 bytes. */
const MAXIMUM_BASE_NAME_LENGTH = 64;
const DEFAULT_BASE_NAME = 'export';
/** Reserved in a path on Windows, Android or iOS, or in a file URI; also control characters. */
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069]|[^ -~\u00a0-\uffff]/;

export interface SharedFile {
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

export function createSafeFileName(baseName: string, extension: string): string {
  const words = replaceUnpairedSurrogates(baseName).split(UNSAFE_CHARACTERS).filter(Boolean);
  // A leading dot would hide the file.
  const safeName = words.join(' ').replace(/^[. ]+/, '');
  return `${truncateText(safeName, MAXIMUM_BASE_NAME_LENGTH) || DEFAULT_BASE_NAME}.${extension}`;
}

/** The file stays until the next launch, because the recipient can read it after the sheet closes. */
export async function shareFile(
  { fileStorage, shareSheet }: Pick<Services, 'fileStorage' | 'shareSheet'>,
  { baseName, extension, mimeType, content, caption }: SharedFile,
): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/shared/${createSafeFileName(baseName, extension)}`;
  await fileStorage.writeBytes(path, typeof content === 'string' ? utf8ToBytes(content) : content);
  await shareSheet.shareFile(path, mimeType, caption);
}

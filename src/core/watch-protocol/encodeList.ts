import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Language } from '../locale/Language';
import { encodeMessage } from './messageCodec';
import type { WatchEntry } from './messages';

export const MAXIMUM_WATCH_TARGET_COUNT = 2000;

/** 50 entries of the maximum length stay below WatchConnectivity's limit of 65,536 bytes. */
const ENTRIES_PER_PAGE = 50;
/** `revision` is the first 8 bytes of the SHA-256 digest (docs/formats/watch-protocol.md). */
const REVISION_BYTE_COUNT = 8;

export interface EncodedList {
  readonly revision: string;
  /** Has at least one page, so that an empty list clears the watch. */
  readonly pageTexts: readonly string[];
}

export function encodeList(entries: readonly WatchEntry[], language: Language): EncodedList {
  const digest = sha256(utf8ToBytes(JSON.stringify([language, entries])));
  const revision = bytesToHex(digest.subarray(0, REVISION_BYTE_COUNT));
  const pageCount = Math.max(1, Math.ceil(entries.length / ENTRIES_PER_PAGE));
  const pageTexts = Array.from({ length: pageCount }, (_, pageIndex) =>
    encodeMessage({
      type: 'list',
      revision,
      language,
      pageIndex,
      pageCount,
      entries: entries.slice(pageIndex * ENTRIES_PER_PAGE, (pageIndex + 1) * ENTRIES_PER_PAGE),
    }),
  );
  return { revision, pageTexts };
}

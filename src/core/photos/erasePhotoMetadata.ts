import { load } from 'exifreader';

/** The block types that can hold a position. */
const ERASED_BLOCK_TYPES = ['exif', 'xmp'];

/** Returns a copy of the image file `bytes` with zeroed metadata, so that no offset in it changes. */
export function erasePhotoMetadata(bytes: Uint8Array): Uint8Array {
  const { metadataRange } = load(bytes, {
    expanded: true,
    includeOffsets: true,
    includeTags: { file: ['FileType'] },
  });
  const erasedBytes = new Uint8Array(bytes);
  for (const { type, start, end } of metadataRange?.blocks ?? []) {
    if (ERASED_BLOCK_TYPES.includes(type)) {
      erasedBytes.fill(0, start, end);
    }
  }
  return erasedBytes;
}

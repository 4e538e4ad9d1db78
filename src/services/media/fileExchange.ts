export interface PickedFile {
  /** The name that the user sees, such as `Favourites.gpx`. */
  readonly name: string;
  /** `FileStorage` path of a copy below `temporary/`. The caller moves or deletes it. */
  readonly path: string;
  readonly byteCount: number;
}

export type PickResult =
  | { readonly status: 'picked'; readonly file: PickedFile }
  | { readonly status: 'cancelled' }
  | { readonly status: 'too_large' };

export interface FilePicker {
  pickFile(maximumByteCount: number): Promise<PickResult>;
  /** Copies the original JPEG, HEIC or PNG bytes, with their EXIF GPS tags. */
  pickPhoto(maximumByteCount: number): Promise<PickResult>;
}

/** Each method resolves when the sheet closes, also when the user dismisses it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /**
   * `path` is a `FileStorage` path below `temporary/`. The recipient sees its last segment.
   * Resolves to whether the user chose a recipient.
   */
  shareFile(path: string, mimeType: string, caption?: string): Promise<boolean>;
}

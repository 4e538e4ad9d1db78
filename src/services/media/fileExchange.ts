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
  /**
   * Copies the `FileStorage` file at `path` to a location that the user picks, by default under the
   * last segment of `path`. Resolves to false when the user cancels.
   */
  saveFile(path: string, mimeType: string): Promise<boolean>;
}

/** `unknown` is Android's usual answer, both after a delivery and after a dismissal. */
export type ShareOutcome = 'sent' | 'cancelled' | 'unknown';

/** Each method resolves when the sheet closes, also when the user dismisses it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** `path` is a `FileStorage` path below `temporary/`. The recipient sees its last segment. */
  shareFile(path: string, mimeType: string, caption?: string): Promise<ShareOutcome>;
}

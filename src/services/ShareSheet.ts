/** Each method resolves when the sheet closes, also when the user dismisses it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** `path` is a `FileStorage` path below `temporary/`. The recipient sees its last segment. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

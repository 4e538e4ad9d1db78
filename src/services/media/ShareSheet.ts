/** Each method resolves when the sheet closes, also when the user dismisses it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /**
   * `path` is a `FileStorage` path below `temporary/`. The recipient sees its last segment.
   * Resolves to whether the user chose a recipient.
   */
  shareFile(path: string, mimeType: string, caption?: string): Promise<boolean>;
}

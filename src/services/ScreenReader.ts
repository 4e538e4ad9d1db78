export interface ScreenReader {
  /** Has no effect while no screen reader is running. */
  announceText(text: string): void;
}

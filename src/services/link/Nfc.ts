import type { Unsubscribe } from '../Unsubscribe';

export type NfcStatus = 'enabled' | 'disabled' | 'unsupported';

export interface NfcListener {
  /** `text` is empty for a tag that has no text record. */
  readonly onText: (text: string) => void;
  readonly onError: (error: unknown) => void;
}

export interface Nfc {
  /** True on Android. */
  canEmulateTag(): boolean;
  /** True on iOS, where each `startReading` covers the app with a sheet and reads one tag. */
  readsInSystemSheet(): boolean;
  readStatus(): Promise<NfcStatus>;
  /** `sheetMessage` is the instruction in the system sheet. Closing the sheet is not an error. */
  startReading(sheetMessage: string, listener: NfcListener): Unsubscribe;
  /** Presents `text` as an NFC Forum Type 4 tag. At most one emulation runs at a time. */
  startEmulating(text: string): Unsubscribe;
  /** Opens the system screen that has the NFC switch, for the status `disabled`. */
  openSettings(): Promise<void>;
}

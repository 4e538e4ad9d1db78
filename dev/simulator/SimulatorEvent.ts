/** What the app did to the outside world. The comments describe `detail`. */
export type SimulatorEventType =
  | 'announcement' // The text.
  | 'casterRequest' // The request line or the GGA sentence.
  | 'clipboardWrite' // The text.
  | 'geocoderRequest' // The search text or the coordinates.
  | 'haptic' // The pattern.
  | 'notification' // The title.
  | 'notificationRemoved' // The tag.
  | 'notificationShown' // The title and the text, on two lines.
  | 'permissionPrompt' // The permission name.
  | 'privacyPolicyOpened' // The publisher.
  | 'restart' // `rtl` or `ltr`.
  | 'ephemerisRequest' // The UTC date of the file.
  | 'satelliteRequest' // The outcome.
  | 'settingsOpened' // `app`, `location`, `nfc`, `voices` or `wifi`.
  | 'speech' // The text.
  | 'tone' // The measured frequency and pan, such as `740 Hz, pan -0.75`.
  | 'watchHaptic' // The pattern.
  | 'watchOpened' // `app` or `storeListing`.
  | 'savedFile' // The file name.
  | 'sharedFile' // The file name.
  | 'sharedText'; // The text.

export interface SimulatorEvent {
  readonly type: SimulatorEventType;
  readonly detail: string;
  readonly unixTimeMs: number;
}

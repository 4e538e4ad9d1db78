export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getPreferredLanguages(): string[];
  isMetric(): boolean;
  is24HourClock(): boolean;
  /** IANA name, such as `Europe/Paris`. */
  getTimeZone(): string;
}

export interface LayoutDirection {
  /** The direction that the running app was started with. */
  isRightToLeft(): boolean;
  /** Stores the direction and restarts the app, because React Native reads it only at startup. */
  restartWithDirection(isRightToLeft: boolean): void;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  getPreferredLanguages(): string[];
  isMetric(): boolean;
  is24HourClock(): boolean;
  /** IANA name, such as `Europe/Paris`. */
  getTimeZone(): string;
}

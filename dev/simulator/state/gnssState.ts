export const CASTER_MODES = [
  'online',
  'unresponsive',
  'down',
  'invalidCertificate',
  'wrongBasePosition',
] as const;

/** `noAccuracy` omits GST. `frozen` repeats one epoch. `silent` stays connected and sends nothing. */
export const NMEA_OUTPUT_MODES = ['normal', 'noAccuracy', 'frozen', 'silent'] as const;

export const EPHEMERIS_DOWNLOAD_OUTCOMES = [
  'success',
  'truncated',
  'outdated',
  'http_error',
] as const;

export interface GnssSimulatorState {
  /** `undeclared` is an Android 11 phone that reports its lack of support only when asked to measure. */
  readonly rawGnssSupport: 'supported' | 'unsupported' | 'undeclared';
  readonly hasDualFrequency: boolean;
  readonly hasCarrierPhase: boolean;
  readonly hasNavigationMessages: boolean;
  readonly casterMode: (typeof CASTER_MODES)[number];
  readonly isExternalReceiverOn: boolean;
  readonly nmeaOutputMode: (typeof NMEA_OUTPUT_MODES)[number];
  readonly isBluetoothOn: boolean;
  readonly ephemerisDownloadOutcome: (typeof EPHEMERIS_DOWNLOAD_OUTCOMES)[number];
  /** Every keychain call fails. */
  readonly isKeychainUnavailable: boolean;
}

export const DEFAULT_GNSS_STATE: GnssSimulatorState = {
  rawGnssSupport: 'supported',
  hasDualFrequency: true,
  hasCarrierPhase: true,
  hasNavigationMessages: true,
  casterMode: 'online',
  isExternalReceiverOn: true,
  nmeaOutputMode: 'normal',
  isBluetoothOn: true,
  ephemerisDownloadOutcome: 'success',
  isKeychainUnavailable: false,
};

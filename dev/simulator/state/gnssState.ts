export const CASTER_MODES = [
  'online',
  'unresponsive',
  'down',
  'invalidCertificate',
  'wrongBasePosition',
] as const;

export interface GnssSimulatorState {
  /** `undeclared` is an Android 11 phone that reports its lack of support only when asked to measure. */
  readonly rawGnssSupport: 'supported' | 'unsupported' | 'undeclared';
  readonly hasDualFrequency: boolean;
  readonly hasCarrierPhase: boolean;
  readonly hasNavigationMessages: boolean;
  readonly casterMode: (typeof CASTER_MODES)[number];
  readonly isExternalReceiverOn: boolean;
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
  isKeychainUnavailable: false,
};

import type { RawEpoch, RawNavigationMessage } from '../../core/gnss/android/RawMeasurement';
import type { Unsubscribe } from '../Unsubscribe';

/** One signal of Android's GnssStatus. The direction is 0, 0 until the chipset has computed it. */
export interface RawSatelliteStatus {
  readonly constellationType: number;
  readonly svid: number;
  readonly azimuthDeg: number;
  readonly elevationDeg: number;
  /** 0 for a satellite that is predicted but not received. */
  readonly cn0DbHz: number;
}

export interface RawGnssListener {
  /** About once a second. `timestampMs` is the time of the measurement on the monotonic clock. */
  onEpoch(epoch: RawEpoch, timestampMs: number): void;
  onNavigationMessage(message: RawNavigationMessage): void;
  onSatelliteStatus(satellites: readonly RawSatelliteStatus[]): void;
  /** Android 10 and 11 reveal the lack of raw measurements only after a subscription. */
  onUnsupported(): void;
}

/** The raw output of the phone's own satellite receiver. iOS exposes none. */
export interface RawGnss {
  /** Null when only a subscription can determine it. */
  hasMeasurements(): boolean | null;
  /**
   * Keeps the receiver on without duty cycling. Requires the precise location permission. At most
   * one subscription exists at a time, and `listener` is never called before this method returns.
   */
  subscribeToMeasurements(listener: RawGnssListener): Unsubscribe;
}

import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { scaleVector } from '../../../src/core/math/vector3';
import type { LocationFix } from '../../../src/core/position/LocationFix';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/core/units/time';
import { CorrelatedNoise, type Correlation } from '../CorrelatedNoise';
import { createNoiseStream, type NoiseGenerator, type Range } from '../NoiseGenerator';
import { displacePosition, type FixTruth, SatelliteFixModel } from './SatelliteFixModel';

const REACQUISITION_RANGE_MS: Range = [500, 2000];
const HOT_START_RANGE_MS: Range = [2000, 7000];
/** A GPS ephemeris takes 18 s to receive, and repeats every 30 s. */
const COLD_START_RANGE_MS: Range = [18_000, 36_000];
const MAXIMUM_TRACKING_GAP_MS = 1000;
const MAXIMUM_REACQUISITION_GAP_MS = MS_PER_MINUTE;
const EPHEMERIS_LIFETIME_MS = 4 * MS_PER_HOUR;

const NETWORK_FIX_INTERVAL_MS = 20_000;
/** The standard deviation per axis, over the radius of 68% confidence. */
const NETWORK_ERROR_PER_ACCURACY = 0.66;
const NETWORK_ERROR_CORRELATION: Correlation = { correlationTimeS: 300, smoothingTimeS: 0 };

export function createCoarseFix(
  position: LatLon,
  accuracyM: number,
  timestampMs: number,
): LocationFix {
  return {
    ...position,
    timestampMs,
    accuracyM,
    ellipsoidHeightM: null,
    verticalAccuracyM: null,
    speedMps: null,
    courseDeg: null,
    courseAccuracyDeg: null,
  };
}

/** The system's location service. Its cached fix and its ephemerides outlive the app. */
export class LocationReceiver {
  private readonly satelliteModel: SatelliteFixModel;
  private readonly noise: NoiseGenerator;
  private readonly networkError: CorrelatedNoise;
  private cachedFix: LocationFix | null = null;
  /** When the current search ends, or ended; null before it starts. */
  private acquisitionTimeMs: number | null = null;
  private signalTimeMs = -Infinity;
  private satelliteFixTimeMs = -Infinity;
  private networkFixTimeMs = -Infinity;

  constructor(seed: number) {
    this.satelliteModel = new SatelliteFixModel(seed);
    this.noise = createNoiseStream(seed, 'acquisition');
    this.networkError = new CorrelatedNoise(createNoiseStream(seed, 'networkError'));
  }

  /** The last realistic fix, with its original timestamp. */
  getCachedFix(): LocationFix | null {
    return this.cachedFix;
  }

  /** Called at each tick at which the receiver is on and has a signal. A gap loses the lock. */
  trackSignal(timestampMs: number): void {
    if (timestampMs - this.signalTimeMs > MAXIMUM_TRACKING_GAP_MS) {
      this.acquisitionTimeMs = null;
    }
    this.signalTimeMs = timestampMs;
  }

  /** Returns null while no fix is available. */
  measureFix(truth: FixTruth, isOnline: boolean): LocationFix | null {
    if (!truth.state.hasRealisticSensors) {
      return truth.state.hasSatelliteSignal ? this.satelliteModel.createIdealFix(truth) : null;
    }
    const fix =
      this.measureSatelliteFix(truth, isOnline) ?? this.measureNetworkFix(truth, isOnline);
    this.cachedFix = fix ?? this.cachedFix;
    return fix;
  }

  private measureSatelliteFix(truth: FixTruth, isOnline: boolean): LocationFix | null {
    const { state, timestampMs } = truth;
    if (!state.hasSatelliteSignal) {
      return null;
    }
    this.acquisitionTimeMs ??=
      timestampMs + this.noise.generateInRange(this.getAcquisitionRangeMs(timestampMs, isOnline));
    if (timestampMs < this.acquisitionTimeMs) {
      return null;
    }
    this.satelliteFixTimeMs = timestampMs;
    return this.satelliteModel.createRealisticFix(truth, timestampMs - this.acquisitionTimeMs);
  }

  private getAcquisitionRangeMs(timestampMs: number, isOnline: boolean): Range {
    const gapMs = timestampMs - this.satelliteFixTimeMs;
    if (gapMs <= MAXIMUM_REACQUISITION_GAP_MS) {
      return REACQUISITION_RANGE_MS;
    }
    return isOnline || gapMs <= EPHEMERIS_LIFETIME_MS ? HOT_START_RANGE_MS : COLD_START_RANGE_MS;
  }

  private measureNetworkFix(
    { state, timestampMs }: FixTruth,
    isOnline: boolean,
  ): LocationFix | null {
    const { networkFixAccuracyM: accuracyM, position } = state;
    const elapsedMs = timestampMs - this.networkFixTimeMs;
    if (!isOnline || accuracyM === null || elapsedMs < NETWORK_FIX_INTERVAL_MS) {
      return null;
    }
    this.networkFixTimeMs = timestampMs;
    const errorM = scaleVector(
      this.networkError.advanceTime(elapsedMs / MS_PER_SECOND, NETWORK_ERROR_CORRELATION),
      NETWORK_ERROR_PER_ACCURACY * accuracyM,
    );
    return createCoarseFix(displacePosition(position, errorM), accuracyM, timestampMs);
  }
}

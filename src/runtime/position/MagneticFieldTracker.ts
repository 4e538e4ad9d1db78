import { computeSphericalDistanceM } from '../../core/geodesy/distance';
import { computeMagneticField, type MagneticField } from '../../core/geodesy/magneticField';
import type { LocationFix } from '../../core/position/LocationFix';
import { createObservable, type Observable } from '../../core/state/Observable';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../core/units/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../../store/AppStore';

// `lastKnownPosition` is written again after this distance or this time.
const UPDATE_DISTANCE_M = 1000;
const UPDATE_INTERVAL_MS = 10 * MS_PER_MINUTE;

/** An older position may precede a flight, after which its declination would be wrong. */
const MAXIMUM_POSITION_AGE_MS = 3 * MS_PER_HOUR;

/** Stores the last known position and evaluates the World Magnetic Model there. */
export class MagneticFieldTracker {
  private readonly mutableField = createObservable<MagneticField | null>(null, () => {
    this.updateField();
    return this.store.lastKnownPosition.subscribe(() => this.updateField());
  });
  /** Null without a recent position. Subscribing does not start the location receiver. */
  readonly field: Observable<MagneticField | null> = this.mutableField;

  constructor(
    private readonly store: AppStore,
    private readonly services: Pick<Services, 'clock' | 'deviceLocale'>,
  ) {}

  recordFix({ lat, lon, ellipsoidHeightM, timestampMs }: LocationFix): void {
    const { clock, deviceLocale } = this.services;
    const unixTimeMs = clock.getUnixTimeMs() - (clock.getMonotonicTimeMs() - timestampMs);
    const knownPosition = this.store.lastKnownPosition.getValue();
    if (
      knownPosition === null ||
      Math.abs(unixTimeMs - knownPosition.unixTimeMs) > UPDATE_INTERVAL_MS ||
      computeSphericalDistanceM(knownPosition, { lat, lon }) > UPDATE_DISTANCE_M
    ) {
      this.store.lastKnownPosition.setValue({
        lat,
        lon,
        ellipsoidHeightM,
        unixTimeMs,
        deviceTimeZone: deviceLocale.getTimeZone(),
      });
    }
  }

  private updateField(): void {
    const position = this.store.lastKnownPosition.getValue();
    const nowMs = this.services.clock.getUnixTimeMs();
    const isRecent = position !== null && nowMs - position.unixTimeMs <= MAXIMUM_POSITION_AGE_MS;
    this.mutableField.setValue(
      isRecent ? computeMagneticField(position, position.ellipsoidHeightM ?? 0, nowMs) : null,
    );
  }
}

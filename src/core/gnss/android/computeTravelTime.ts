import {
  BEIDOU_TIME_OFFSET_S,
  GLONASS_UTC_OFFSET_S,
  SECONDS_PER_DAY,
  SECONDS_PER_WEEK,
} from '../model/GpsTime';
import type { SatelliteSystem } from '../model/SatelliteId';
import type { RawMeasurement } from './RawMeasurement';

export interface ReceiveTime {
  /** GPS time of week. */
  readonly timeOfWeekNanos: number;
  readonly leapSecondCount: number;
}

/** The transmit time wraps at `periodS` while the state has one of `stateFlags`. */
interface TransmitTimePeriod {
  readonly stateFlags: number;
  readonly periodS: number;
}

export const NANOS_PER_SECOND = 1e9;

// Flags of GnssMeasurement.getState().
const STATE_CODE_LOCK = 0x1;
const STATE_BIT_SYNC = 0x2;
const STATE_SUBFRAME_SYNC = 0x4;
const STATE_TIME_OF_WEEK_DECODED = 0x8;
const STATE_MILLISECOND_AMBIGUOUS = 0x10;
const STATE_GLONASS_STRING_SYNC = 0x40;
const STATE_GLONASS_TIME_OF_DAY_DECODED = 0x80;
const STATE_BEIDOU_D2_SUBFRAME_SYNC = 0x200;
const STATE_GALILEO_CODE_LOCK = 0x400;
const STATE_GALILEO_SECONDARY_CODE_LOCK = 0x800;
const STATE_GALILEO_PAGE_SYNC = 0x1000;
const STATE_TIME_OF_WEEK_KNOWN = 0x4000;
const STATE_GLONASS_TIME_OF_DAY_KNOWN = 0x8000;
const STATE_SECONDARY_CODE_LOCK = 0x10000;

/** A receiver sets each of these flags only while it tracks the ranging code. */
const TRACKING_FLAGS =
  STATE_CODE_LOCK |
  STATE_BIT_SYNC |
  STATE_GALILEO_CODE_LOCK |
  STATE_GALILEO_SECONDARY_CODE_LOCK |
  STATE_SECONDARY_CODE_LOCK;

const WEEK_PERIOD: TransmitTimePeriod = {
  stateFlags: STATE_TIME_OF_WEEK_DECODED | STATE_TIME_OF_WEEK_KNOWN,
  periodS: SECONDS_PER_WEEK,
};
const SUBFRAME_PERIOD: TransmitTimePeriod = { stateFlags: STATE_SUBFRAME_SYNC, periodS: 6 };

/** The first match applies. From the documentation of GnssMeasurement.getReceivedSvTimeNanos(). */
const TRANSMIT_TIME_PERIODS: Readonly<Record<SatelliteSystem, readonly TransmitTimePeriod[]>> = {
  gps: [WEEK_PERIOD, SUBFRAME_PERIOD],
  qzss: [WEEK_PERIOD, SUBFRAME_PERIOD],
  beidou: [
    WEEK_PERIOD,
    // A geostationary satellite has shorter subframes, and can have both subframe flags.
    { stateFlags: STATE_BEIDOU_D2_SUBFRAME_SYNC, periodS: 0.6 },
    SUBFRAME_PERIOD,
  ],
  galileo: [
    WEEK_PERIOD,
    { stateFlags: STATE_GALILEO_PAGE_SYNC, periodS: 2 },
    { stateFlags: STATE_GALILEO_SECONDARY_CODE_LOCK, periodS: 0.1 },
  ],
  glonass: [
    {
      stateFlags: STATE_GLONASS_TIME_OF_DAY_DECODED | STATE_GLONASS_TIME_OF_DAY_KNOWN,
      periodS: SECONDS_PER_DAY,
    },
    { stateFlags: STATE_GLONASS_STRING_SYNC, periodS: 2 },
  ],
};

/** The midpoint of the travel times (77 to 97 ms) of Galileo, which has the shortest `periodS`. */
const TYPICAL_TRAVEL_TIME_NANOS = 87e6;
/** A plausibility limit: 500 ns of transmit time uncertainty is 150 m of pseudorange. */
const MAXIMUM_TIME_UNCERTAINTY_NANOS = 500;

function isCodeTracked({ state, receivedSvTimeUncertaintyNanos }: RawMeasurement): boolean {
  return (
    (state & TRACKING_FLAGS) !== 0 &&
    (state & STATE_MILLISECOND_AMBIGUOUS) === 0 &&
    receivedSvTimeUncertaintyNanos <= MAXIMUM_TIME_UNCERTAINTY_NANOS
  );
}

/** The time scale of `system` minus GPS time. */
function getTimeScaleOffsetS(system: SatelliteSystem, leapSecondCount: number): number {
  if (system === 'glonass') {
    return GLONASS_UTC_OFFSET_S - leapSecondCount;
  }
  return system === 'beidou' ? -BEIDOU_TIME_OFFSET_S : 0;
}

/** The receive time minus the transmit time. Returns null while that is ambiguous. */
export function computeTravelTimeS(
  measurement: RawMeasurement,
  system: SatelliteSystem,
  { timeOfWeekNanos, leapSecondCount }: ReceiveTime,
): number | null {
  const period = TRANSMIT_TIME_PERIODS[system].find(
    ({ stateFlags }) => (measurement.state & stateFlags) !== 0,
  );
  if (period === undefined || !isCodeTracked(measurement)) {
    return null;
  }
  const periodNanos = period.periodS * NANOS_PER_SECOND;
  const offsetNanos = getTimeScaleOffsetS(system, leapSecondCount) * NANOS_PER_SECOND;
  const differenceNanos = timeOfWeekNanos - measurement.receivedSvTimeNanos + offsetNanos;
  const periodCount = Math.round((differenceNanos - TYPICAL_TRAVEL_TIME_NANOS) / periodNanos);
  const travelTimeNanos = differenceNanos - periodCount * periodNanos + measurement.timeOffsetNanos;
  return travelTimeNanos / NANOS_PER_SECOND;
}

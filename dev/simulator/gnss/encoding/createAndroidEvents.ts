import type {
  RawEpoch,
  RawMeasurement,
  RawNavigationMessage,
} from '../../../../src/core/gnss/android/RawMeasurement';
import { SPEED_OF_LIGHT_MPS } from '../../../../src/core/gnss/model/constants';
import { type GpsTime, toGpsSeconds } from '../../../../src/core/gnss/model/GpsTime';
import {
  getSatelliteNumber,
  getSatelliteSystem,
} from '../../../../src/core/gnss/model/SatelliteId';
import type { RawSatelliteStatus } from '../../../../src/services/location/RawGnss';
import type { GnssSimulatorState } from '../../state/gnssState';
import { getSystemTimeS } from '../gnssTime';
import type { MeasuredSatellite } from '../SyntheticReceiver';
import { encodeGpsSubframe } from './encodeGpsSubframe';

const CONSTELLATION_TYPES = { gps: 1, glonass: 3, qzss: 4, beidou: 5, galileo: 6 };
const GPS_L1_MESSAGE_TYPE = 0x0101;
/** Code lock, time of week decoded and GLONASS time of day decoded. */
const TRACKING_STATE = 0x1 | 0x8 | 0x80;
const PHASE_STATES = { valid: 0x11, reset: 0x2, halfCycleResolved: 0x8 };
/** The GPS time at which the hardware clock was 0. */
const CLOCK_START_GPS_S = 1_000_000_000;

export function createSatelliteStatus(satellite: MeasuredSatellite): RawSatelliteStatus {
  const { ephemeris, azimuthDeg, elevationDeg, signals } = satellite;
  return {
    constellationType: CONSTELLATION_TYPES[getSatelliteSystem(ephemeris.satelliteId)],
    svid: getSatelliteNumber(ephemeris.satelliteId),
    azimuthDeg,
    elevationDeg,
    cn0DbHz: signals[0].cn0DbHz,
  };
}

function createMeasurements(
  satellite: MeasuredSatellite,
  time: GpsTime,
  state: GnssSimulatorState,
): RawMeasurement[] {
  const { constellationType, svid } = createSatelliteStatus(satellite);
  const systemTimeS = getSystemTimeS(time, getSatelliteSystem(satellite.ephemeris.satelliteId));
  const phaseState =
    PHASE_STATES.valid |
    (satellite.lockTimeS === 0 ? PHASE_STATES.reset : 0) |
    (satellite.hasHalfCycleAmbiguity ? 0 : PHASE_STATES.halfCycleResolved);
  return satellite.signals.slice(0, state.hasDualFrequency ? 2 : 1).map((signal) => ({
    constellationType,
    svid,
    timeOffsetNanos: 0,
    state: TRACKING_STATE,
    receivedSvTimeNanos:
      systemTimeS * 1e9 - Math.round((signal.pseudorangeM / SPEED_OF_LIGHT_MPS) * 1e9),
    receivedSvTimeUncertaintyNanos: 10,
    cn0DbHz: signal.cn0DbHz,
    pseudorangeRateMetersPerSecond: satellite.rangeRateMps,
    pseudorangeRateUncertaintyMetersPerSecond: 0.05,
    accumulatedDeltaRangeState: state.hasCarrierPhase ? phaseState : 0,
    accumulatedDeltaRangeMeters: state.hasCarrierPhase ? signal.phaseRangeM : 0,
    carrierFrequencyHz: Math.fround(signal.frequencyHz),
    codeType: signal.signalCode.charAt(1),
  }));
}

/** `time` is a whole second. */
export function createRawEpoch(
  satellites: readonly MeasuredSatellite[],
  time: GpsTime,
  state: GnssSimulatorState,
): RawEpoch {
  return {
    clock: {
      timeNanos: `${toGpsSeconds(time) - CLOCK_START_GPS_S}000000000`,
      fullBiasNanos: `-${CLOCK_START_GPS_S}000000000`,
      biasNanos: 0,
      biasUncertaintyNanos: 10,
      leapSecond: null,
      hardwareClockDiscontinuityCount: 0,
    },
    measurements: satellites.flatMap((satellite) => createMeasurements(satellite, time, state)),
  };
}

/** One subframe a second from each GPS satellite, so an ephemeris takes 3 s instead of 30 s. */
export function createNavigationMessages(
  satellites: readonly MeasuredSatellite[],
  time: GpsTime,
): RawNavigationMessage[] {
  return satellites.flatMap(({ ephemeris }) =>
    ephemeris.kind === 'keplerian' && getSatelliteSystem(ephemeris.satelliteId) === 'gps'
      ? {
          type: GPS_L1_MESSAGE_TYPE,
          svid: getSatelliteNumber(ephemeris.satelliteId),
          data: encodeGpsSubframe(ephemeris, (time.timeOfWeekS % 3) + 1, time),
        }
      : [],
  );
}

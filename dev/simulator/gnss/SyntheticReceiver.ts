import {
  computeIonosphereDelayM,
  DEFAULT_IONOSPHERE_PARAMETERS,
  getIonosphereFrequencyFactor,
} from '../../../src/core/gnss/atmosphere/ionosphere';
import { computeTroposphereDelayM } from '../../../src/core/gnss/atmosphere/troposphere';
import type { Ephemeris } from '../../../src/core/gnss/ephemeris/Ephemeris';
import { SPEED_OF_LIGHT_MPS } from '../../../src/core/gnss/model/constants';
import { addSeconds, type GpsTime } from '../../../src/core/gnss/model/GpsTime';
import {
  getSatelliteNumber,
  getSatelliteSystem,
  type SatelliteId,
} from '../../../src/core/gnss/model/SatelliteId';
import { getCarrierFrequencyHz, type SignalCode } from '../../../src/core/gnss/model/signals';
import { computeSatelliteState } from '../../../src/core/gnss/orbit/computeSatelliteState';
import {
  computeSatelliteGeometry,
  createReceiverSite,
  type ReceiverSite,
  type SatelliteGeometry,
} from '../../../src/core/gnss/orbit/satelliteGeometry';
import { normalizeDegrees, toDegrees } from '../../../src/core/math/angles';
import { computeDotProduct, type Vector3 } from '../../../src/core/math/vector3';
import { NoiseGenerator } from '../NoiseGenerator';
import { listSyntheticEphemerides } from './listSyntheticEphemerides';

const SIGNAL_CODES = {
  gps: ['1C', '5Q'],
  galileo: ['1C', '5Q'],
  beidou: ['2I', '5P'],
  glonass: ['1C'],
  qzss: ['1C', '5Q'],
};
const MINIMUM_ELEVATION_DEG = 5;
const LIGHT_TIME_ITERATION_COUNT = 2;
/** A receiver learns the polarity of the carrier from the first complete subframe. */
const HALF_CYCLE_RESOLUTION_TIME_S = 6;

/** The noise values are standard deviations at the zenith. */
export const ANTENNAS = {
  phone: {
    codeNoiseM: 0.8,
    phaseNoiseM: 0.002,
    rateNoiseMps: 0.01,
    horizonCn0DbHz: 18,
    zenithCn0DbHz: 48,
  },
  survey: {
    codeNoiseM: 0.15,
    phaseNoiseM: 0.001,
    rateNoiseMps: 0.005,
    horizonCn0DbHz: 34,
    zenithCn0DbHz: 50,
  },
};

export interface AntennaState {
  readonly positionEcefM: Vector3;
  readonly velocityEnuMps: Vector3;
}

interface MeasuredSignal {
  readonly signalCode: SignalCode;
  readonly frequencyHz: number;
  readonly pseudorangeM: number;
  readonly phaseRangeM: number;
  readonly cn0DbHz: number;
}

export interface MeasuredSatellite {
  readonly ephemeris: Ephemeris;
  readonly azimuthDeg: number;
  readonly elevationDeg: number;
  readonly rangeRateMps: number;
  readonly lockTimeS: number;
  readonly hasHalfCycleAmbiguity: boolean;
  readonly signals: readonly MeasuredSignal[];
}

/** Returns null for a satellite below the horizon mask. */
function traceSignal(
  ephemeris: Ephemeris,
  time: GpsTime,
  site: ReceiverSite,
): SatelliteGeometry | null {
  let geometry = computeSatelliteGeometry(computeSatelliteState(ephemeris, time), site);
  if (toDegrees(geometry.elevationRad) < MINIMUM_ELEVATION_DEG) {
    return null;
  }
  for (let iteration = 0; iteration < LIGHT_TIME_ITERATION_COUNT; iteration += 1) {
    const transmitTime = addSeconds(time, -geometry.rangeM / SPEED_OF_LIGHT_MPS);
    geometry = computeSatelliteGeometry(computeSatelliteState(ephemeris, transmitTime), site);
  }
  return geometry;
}

/** Measures the synthetic systems, with atmospheric delays, noise and integer ambiguities. */
export class SyntheticReceiver {
  private readonly noise: NoiseGenerator;
  private lockTimesS = new Map<SatelliteId, number>();

  constructor(
    private readonly antenna: (typeof ANTENNAS)['phone'],
    private readonly seed: number,
  ) {
    this.noise = new NoiseGenerator(seed);
  }

  /** Call it once a second. A null `state` is an antenna without a view of the sky. */
  measureSatellites(time: GpsTime, state: AntennaState | null): MeasuredSatellite[] {
    const satellites = state === null ? [] : this.measureVisibleSatellites(time, state);
    this.lockTimesS = new Map(
      satellites.map(({ ephemeris, lockTimeS }) => [ephemeris.satelliteId, lockTimeS + 1]),
    );
    return satellites;
  }

  private measureVisibleSatellites(time: GpsTime, state: AntennaState): MeasuredSatellite[] {
    const site = createReceiverSite(state.positionEcefM);
    return listSyntheticEphemerides(time).flatMap((ephemeris) => {
      const geometry = traceSignal(ephemeris, time, site);
      if (geometry === null) {
        return [];
      }
      const lockTimeS = this.lockTimesS.get(ephemeris.satelliteId) ?? 0;
      const approachSpeedMps = computeDotProduct(state.velocityEnuMps, geometry.directionEnu);
      return {
        ephemeris,
        azimuthDeg: normalizeDegrees(toDegrees(geometry.azimuthRad)),
        elevationDeg: toDegrees(geometry.elevationRad),
        rangeRateMps:
          geometry.rangeRateMps -
          approachSpeedMps +
          this.noise.generateScalar(this.antenna.rateNoiseMps),
        lockTimeS,
        hasHalfCycleAmbiguity: lockTimeS < HALF_CYCLE_RESOLUTION_TIME_S,
        signals: this.measureSignals(ephemeris, time, site, geometry),
      };
    });
  }

  private measureSignals(
    ephemeris: Ephemeris,
    time: GpsTime,
    site: ReceiverSite,
    geometry: SatelliteGeometry,
  ): MeasuredSignal[] {
    const { codeNoiseM, phaseNoiseM, horizonCn0DbHz, zenithCn0DbHz } = this.antenna;
    const system = getSatelliteSystem(ephemeris.satelliteId);
    const satelliteNumber = getSatelliteNumber(ephemeris.satelliteId);
    const channel = ephemeris.kind === 'glonass' ? ephemeris.frequencyChannel : null;
    const gain = Math.sqrt(Math.sin(geometry.elevationRad));
    // This error of the broadcast clock is common to all receivers, so corrections remove it.
    const clockErrorM = Math.sin(satelliteNumber ** 2);
    const rangeM =
      geometry.rangeM +
      clockErrorM -
      ephemeris.clockBiasS * SPEED_OF_LIGHT_MPS +
      computeTroposphereDelayM(site.position, geometry.elevationRad);
    const l1DelayM = computeIonosphereDelayM(
      DEFAULT_IONOSPHERE_PARAMETERS,
      site.position,
      geometry,
      time,
    );

    return SIGNAL_CODES[system].map((signalCode, index) => {
      const frequencyHz = getCarrierFrequencyHz(system, signalCode, channel) ?? NaN;
      const delayM = l1DelayM * getIonosphereFrequencyFactor(frequencyHz);
      const ambiguityCycles = ((satelliteNumber + 7 * index) * (this.seed + 37)) % 101;
      const ambiguityM = (ambiguityCycles * SPEED_OF_LIGHT_MPS) / frequencyHz;
      return {
        signalCode,
        frequencyHz,
        // The L5 code has a third of the noise of the L1 code.
        pseudorangeM:
          rangeM + delayM + this.noise.generateScalar(codeNoiseM / gain / (1 + 2 * index)),
        phaseRangeM: rangeM - delayM + ambiguityM + this.noise.generateScalar(phaseNoiseM / gain),
        cn0DbHz:
          horizonCn0DbHz + (zenithCn0DbHz - horizonCn0DbHz) * gain + this.noise.generateScalar(0.4),
      };
    });
  }
}

import { computeIonosphereDelayM, getIonosphereFrequencyFactor } from '../atmosphere/ionosphere';
import {
  computeTroposphereSlantFactor,
  computeZenithTroposphereDelayM,
} from '../atmosphere/troposphere';
import type { Ephemeris, IonosphereParameters } from '../ephemeris/Ephemeris';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import type { GpsTime } from '../model/GpsTime';
import { getSignalId, type Observation } from '../model/ObservationEpoch';
import { getGroupDelayS } from '../orbit/groupDelay';
import {
  computeSatelliteGeometry,
  type ReceiverSite,
  type SatelliteGeometry,
} from '../orbit/satelliteGeometry';
import type { SelectedSatellite } from './selectSatellites';
import type { SignalBand } from './signalBands';

/**
 * The measurements of one signal minus what a receiver with a perfect clock, at rest at the assumed
 * site, would measure. What remains is the position error, the motion, the clock error and noise.
 */
export interface SignalResidual {
  /** The satellite ID and signal code. */
  readonly signalId: string;
  readonly observation: Observation;
  readonly ephemeris: Ephemeris;
  readonly signalBand: SignalBand;
  readonly geometry: SatelliteGeometry;
  readonly frequencyHz: number;
  readonly pseudorangeM: number;
  readonly carrierPhaseM: number | null;
  readonly rangeRateMps: number | null;
}

export interface RangeModel {
  readonly site: ReceiverSite;
  readonly time: GpsTime;
  readonly ionosphere: IonosphereParameters;
}

/** The observation equations of Misra and Enge, Global Positioning System, chapter 5. */
export function computeSignalResiduals(
  satellites: readonly SelectedSatellite[],
  { site, time, ionosphere }: RangeModel,
): SignalResidual[] {
  const zenithDelayM = computeZenithTroposphereDelayM(site.position);
  const residuals: SignalResidual[] = [];
  for (const { ephemeris, transmitState, signals } of satellites) {
    const geometry = computeSatelliteGeometry(transmitState, site);
    const troposphereM = zenithDelayM * computeTroposphereSlantFactor(geometry.elevationRad);
    const l1IonosphereM = computeIonosphereDelayM(ionosphere, site.position, geometry, time);
    const rangeM = geometry.rangeM + troposphereM - SPEED_OF_LIGHT_MPS * transmitState.clockBiasS;
    const rateMps = geometry.rangeRateMps - SPEED_OF_LIGHT_MPS * transmitState.clockDriftSPerS;

    for (const { observation, signalBand, pseudorangeM, frequencyHz } of signals) {
      const { carrierPhaseCycles, dopplerHz } = observation;
      const wavelengthM = SPEED_OF_LIGHT_MPS / frequencyHz;
      const ionosphereM = l1IonosphereM * getIonosphereFrequencyFactor(frequencyHz);
      const groupDelayM = SPEED_OF_LIGHT_MPS * getGroupDelayS(ephemeris, observation.signalCode);
      residuals.push({
        signalId: getSignalId(observation),
        observation,
        ephemeris,
        signalBand,
        geometry,
        frequencyHz,
        pseudorangeM: pseudorangeM - (rangeM + ionosphereM + groupDelayM),
        carrierPhaseM:
          carrierPhaseCycles === null
            ? null
            : carrierPhaseCycles * wavelengthM - (rangeM - ionosphereM),
        rangeRateMps: dopplerHz === null ? null : -dopplerHz * wavelengthM - rateMps,
      });
    }
  }
  return residuals;
}

import type { Ephemeris } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import type { Observation, ObservationEpoch } from '../model/ObservationEpoch';
import { getSatelliteSystem, type SatelliteId } from '../model/SatelliteId';
import { getBand, getCarrierFrequencyHz } from '../model/signals';
import { computeTransmitState } from '../orbit/computeSatelliteState';
import type { SatelliteState } from '../orbit/SatelliteState';
import { SIGNAL_BANDS, type SignalBand } from './signalBands';

export interface SelectedSignal {
  readonly observation: Observation;
  readonly signalBand: SignalBand;
  readonly pseudorangeM: number;
  readonly frequencyHz: number;
}

export interface SelectedSatellite {
  readonly ephemeris: Ephemeris;
  readonly transmitState: SatelliteState;
  /** One or two signals, each in a different band. */
  readonly signals: readonly SelectedSignal[];
}

/** Two bands measure the ionosphere. A third adds computation and almost no accuracy. */
const MAXIMUM_SIGNALS_PER_SATELLITE = 2;

/** One light-second, which covers the longest range plus a receiver clock bias of 0.8 s. */
const MAXIMUM_PSEUDORANGE_M = 3e8;

/** Groups the observations that have a pseudorange. */
export function groupBySatellite(epoch: ObservationEpoch): Map<SatelliteId, Observation[]> {
  const groups = new Map<SatelliteId, Observation[]>();
  for (const observation of epoch.observations) {
    const { satelliteId, pseudorangeM } = observation;
    if (pseudorangeM !== null && Math.abs(pseudorangeM) < MAXIMUM_PSEUDORANGE_M) {
      const group = groups.get(satelliteId) ?? [];
      group.push(observation);
      groups.set(satelliteId, group);
    }
  }
  return groups;
}

function selectSignals(
  observations: readonly Observation[],
  ephemeris: Ephemeris,
): SelectedSignal[] {
  const system = getSatelliteSystem(ephemeris.satelliteId);
  // The GLONASS channel of an observation can come from an outdated table.
  const channel = ephemeris.kind === 'glonass' ? ephemeris.frequencyChannel : null;
  const signals: SelectedSignal[] = [];
  for (const signalBand of SIGNAL_BANDS[system]) {
    const observation = observations.find(
      ({ signalCode }) => getBand(signalCode) === signalBand.band,
    );
    if (observation === undefined || observation.pseudorangeM === null) {
      continue;
    }
    const frequencyHz = getCarrierFrequencyHz(system, observation.signalCode, channel);
    if (frequencyHz !== null && signals.length < MAXIMUM_SIGNALS_PER_SATELLITE) {
      signals.push({
        observation,
        signalBand,
        pseudorangeM: observation.pseudorangeM,
        frequencyHz,
      });
    }
  }
  return signals;
}

/** Returns the satellites that have a supported signal and a usable ephemeris. */
export function selectSatellites(
  epoch: ObservationEpoch,
  ephemerides: EphemerisStore,
): SelectedSatellite[] {
  const satellites: SelectedSatellite[] = [];
  groupBySatellite(epoch).forEach((observations, satelliteId) => {
    const ephemeris = ephemerides.findEphemeris(satelliteId, epoch.time);
    const signals = ephemeris === null ? [] : selectSignals(observations, ephemeris);
    if (ephemeris === null || signals.length === 0) {
      return;
    }
    const transmitState = computeTransmitState(ephemeris, epoch.time, signals[0].pseudorangeM);
    if (Number.isFinite(transmitState.positionM.x) && Number.isFinite(transmitState.clockBiasS)) {
      satellites.push({ ephemeris, transmitState, signals });
    }
  });
  return satellites;
}

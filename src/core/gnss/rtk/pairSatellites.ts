import type { Ephemeris } from '../ephemeris/Ephemeris';
import type { EphemerisStore } from '../ephemeris/EphemerisStore';
import type { Observation, ObservationEpoch } from '../model/ObservationEpoch';
import { getSatelliteSystem } from '../model/SatelliteId';
import { getBand, getCarrierFrequencyHz } from '../model/signals';
import { computeTransmitState } from '../orbit/computeSatelliteState';
import {
  groupBySatellite,
  type SelectedSatellite,
  type SelectedSignal,
} from '../single-point/selectSatellites';
import { SIGNAL_BANDS } from '../single-point/signalBands';

export interface ReceiverPair<T> {
  readonly rover: T;
  readonly base: T;
}

/** Prefers a pair with carrier phases, then a pair with the same tracking mode. */
function rankPair(rover: Observation, base: Observation): number {
  const hasPhases = rover.carrierPhaseCycles !== null && base.carrierPhaseCycles !== null;
  return (hasPhases ? 2 : 0) + (rover.signalCode === base.signalCode ? 1 : 0);
}

function findBestPair(
  observations: ReceiverPair<readonly Observation[]>,
  band: string,
): ReceiverPair<Observation> | null {
  let best: ReceiverPair<Observation> | null = null;
  for (const rover of observations.rover) {
    if (getBand(rover.signalCode) !== band) {
      continue;
    }
    for (const base of observations.base) {
      if (
        getBand(base.signalCode) === band &&
        (best === null || rankPair(rover, base) > rankPair(best.rover, best.base))
      ) {
        best = { rover, base };
      }
    }
  }
  return best;
}

function pairSignals(
  observations: ReceiverPair<readonly Observation[]>,
  ephemeris: Ephemeris,
): ReceiverPair<SelectedSignal[]> {
  const system = getSatelliteSystem(ephemeris.satelliteId);
  const channel = ephemeris.kind === 'glonass' ? ephemeris.frequencyChannel : null;
  const signals: ReceiverPair<SelectedSignal[]> = { rover: [], base: [] };
  for (const signalBand of SIGNAL_BANDS[system]) {
    const pair = findBestPair(observations, signalBand.band);
    if (pair === null) {
      continue;
    }
    const { rover, base } = pair;
    const frequencyHz = getCarrierFrequencyHz(system, rover.signalCode, channel);
    if (frequencyHz !== null && rover.pseudorangeM !== null && base.pseudorangeM !== null) {
      signals.rover.push({
        observation: rover,
        signalBand,
        pseudorangeM: rover.pseudorangeM,
        frequencyHz,
      });
      signals.base.push({
        observation: base,
        signalBand,
        pseudorangeM: base.pseudorangeM,
        frequencyHz,
      });
    }
  }
  return signals;
}

/**
 * Returns the signals that both receivers track, one for each satellite and band, in the same order
 * for both. Both use the same ephemeris, so that its errors cancel.
 */
export function pairSatellites(
  epochs: ReceiverPair<ObservationEpoch>,
  ephemerides: EphemerisStore,
): ReceiverPair<SelectedSatellite[]> {
  const satellites: ReceiverPair<SelectedSatellite[]> = { rover: [], base: [] };
  const baseObservations = groupBySatellite(epochs.base);
  groupBySatellite(epochs.rover).forEach((rover, satelliteId) => {
    const base = baseObservations.get(satelliteId);
    const ephemeris = ephemerides.findEphemeris(satelliteId, epochs.rover.time);
    if (base === undefined || ephemeris === null) {
      return;
    }
    const signalPair = pairSignals({ rover, base }, ephemeris);
    if (signalPair.rover.length === 0) {
      return;
    }
    for (const receiver of ['rover', 'base'] as const) {
      const signals = signalPair[receiver];
      const { time } = epochs[receiver];
      const transmitState = computeTransmitState(ephemeris, time, signals[0].pseudorangeM);
      satellites[receiver].push({ ephemeris, transmitState, signals });
    }
  });
  return satellites;
}

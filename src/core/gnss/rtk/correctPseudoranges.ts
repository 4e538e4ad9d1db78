import { selectMedian } from '../estimation/selectMedian';
import type { Observation, ObservationEpoch } from '../model/ObservationEpoch';
import type { SelectedSatellite } from '../single-point/selectSatellites';
import {
  computeSignalResiduals,
  type RangeModel,
  type SignalResidual,
} from '../single-point/signalResiduals';
import type { ReceiverPair } from './pairSatellites';

/** Orbit, clock and atmosphere errors stay below this. A wrong base position does not. */
const MAXIMUM_MEDIAN_CORRECTION_M = 15;

/** The median residual of a band is the base's clock and hardware delay, which is removed. */
function computeCorrectionsM(baseResiduals: readonly SignalResidual[]): number[] {
  const bandMediansM = new Map<number, number>();
  return baseResiduals.map(({ pseudorangeM, signalBand: { biasIndex } }) => {
    const medianM =
      bandMediansM.get(biasIndex) ??
      selectMedian(
        baseResiduals
          .filter(({ signalBand }) => signalBand.biasIndex === biasIndex)
          .map((residual) => residual.pseudorangeM),
      );
    bandMediansM.set(biasIndex, medianM);
    return pseudorangeM - medianM;
  });
}

/**
 * Differential GNSS: subtracts the range errors that the base measures from the rover's pseudoranges.
 * Signals that the base lacks are unchanged. Returns null when the base's ranges contradict its
 * position, as they do between a change of station and the next position message.
 */
export function correctPseudoranges(
  roverEpoch: ObservationEpoch,
  satellites: ReceiverPair<readonly SelectedSatellite[]>,
  baseModel: RangeModel,
): ObservationEpoch | null {
  const correctionsM = computeCorrectionsM(computeSignalResiduals(satellites.base, baseModel));
  if (!(selectMedian(correctionsM.map(Math.abs)) <= MAXIMUM_MEDIAN_CORRECTION_M)) {
    return null;
  }
  const correctedRangesM = new Map<Observation, number>();
  satellites.rover
    .flatMap(({ signals }) => signals)
    .forEach(({ observation, pseudorangeM }, index) =>
      correctedRangesM.set(observation, pseudorangeM - correctionsM[index]),
    );
  return {
    time: roverEpoch.time,
    observations: roverEpoch.observations.map((observation) => ({
      ...observation,
      pseudorangeM: correctedRangesM.get(observation) ?? observation.pseudorangeM,
    })),
  };
}

import { selectMedian } from '../estimation/quantiles';
import type { Observation, ObservationEpoch } from '../model/ObservationEpoch';
import type { SelectedSatellite } from '../single-point/selectSatellites';
import {
  computeSignalResiduals,
  type RangeModel,
  type SignalResidual,
} from '../single-point/signalResiduals';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** Orbit, clock and atmosphere errors stay below 15 m. More indicates a wrong base position. */
const MAXIMUM_MEDIAN_CORRECTION_M = 15;

/** The median residual of a band is the base's clock and hardware delay. */
function removeBandMedians(baseResiduals: readonly SignalResidual[]): number[] {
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
 * The pseudorange error of each signal of `baseSatellites`. Returns null when the ranges contradict
 * the base position, as they do between a change of station and the next position message.
 */
export function computeCorrectionsM(
  baseSatellites: readonly SelectedSatellite[],
  baseModel: RangeModel,
): number[] | null {
  const correctionsM = removeBandMedians(computeSignalResiduals(baseSatellites, baseModel));
  return selectMedian(correctionsM.map(Math.abs)) <= MAXIMUM_MEDIAN_CORRECTION_M
    ? correctionsM
    : null;
}

/**
 * Differential GNSS: subtracts `correctionsM` from the signals of `pairedSatellites`. The other
 * signals of `roverEpoch` are unchanged.
 */
export function correctPseudoranges(
  roverEpoch: ObservationEpoch,
  pairedSatellites: readonly SelectedSatellite[],
  correctionsM: readonly number[],
): ObservationEpoch {
  const correctedRangesM = new Map<Observation, number>();
  pairedSatellites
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

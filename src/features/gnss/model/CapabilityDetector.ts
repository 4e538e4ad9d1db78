import type { ObservationEpoch } from '../../../core/gnss/model/ObservationEpoch';
import type { Capabilities } from './GnssState';

/** Two navigation frames of 30 s. */
const DECISION_EPOCH_COUNT = 60;
/** An epoch with fewer signals, as indoors, proves nothing about the hardware. */
const MINIMUM_OBSERVATION_COUNT = 4;
/** Every primary signal is above this frequency, and every second one below. */
const BAND_BOUNDARY_HZ = 1.4e9;

/** Infers what a rover can do from its output, because few phones declare it. */
export class CapabilityDetector {
  private epochCount = 0;
  private readonly observedNames = new Set<keyof Capabilities>();

  addEpoch({ observations }: ObservationEpoch): void {
    if (observations.length >= MINIMUM_OBSERVATION_COUNT) {
      this.epochCount += 1;
    }
    for (const { frequencyHz, carrierPhaseCycles } of observations) {
      this.observedNames.add('rawSignals');
      if (frequencyHz !== null && frequencyHz < BAND_BOUNDARY_HZ) {
        this.observedNames.add('dualFrequency');
      }
      if (carrierPhaseCycles !== null) {
        this.observedNames.add('carrierPhase');
      }
    }
  }

  addNavigationMessage(): void {
    this.observedNames.add('navigationMessages');
  }

  getCapabilities(): Capabilities {
    const unobserved = this.epochCount >= DECISION_EPOCH_COUNT ? false : null;
    return {
      rawSignals: this.observedNames.has('rawSignals') || unobserved,
      dualFrequency: this.observedNames.has('dualFrequency') || unobserved,
      carrierPhase: this.observedNames.has('carrierPhase') || unobserved,
      navigationMessages: this.observedNames.has('navigationMessages') || unobserved,
    };
  }
}

import { computeDotProduct, type Vector3 } from '../../math/vector3';
import type { SignalResidual } from './signalResiduals';

/** One signal in the previous epoch, relative to the final position of that epoch. */
export interface PreviousSignal {
  readonly signal: SignalResidual;
  readonly carrierPhaseM: number | null;
  /** The pseudorange minus its fitted value. It is large for a reflected signal. */
  readonly pseudorangeResidualM: number;
}

/** Stores the signals of the previous epoch. */
export class SignalHistory {
  private readonly previousSignals = new Map<string, PreviousSignal>();

  findPreviousSignal({ signalId }: SignalResidual): PreviousSignal | undefined {
    return this.previousSignals.get(signalId);
  }

  /** `correctionEnuM` is the final position minus the site that `signals` refer to. */
  recordEpoch(
    signals: readonly SignalResidual[],
    pseudorangeResidualsM: readonly number[],
    correctionEnuM: Vector3,
  ): void {
    this.previousSignals.clear();
    signals.forEach((signal, index) => {
      const correctionM = computeDotProduct(signal.geometry.directionEnu, correctionEnuM);
      this.previousSignals.set(signal.signalId, {
        signal,
        carrierPhaseM: signal.carrierPhaseM === null ? null : signal.carrierPhaseM + correctionM,
        pseudorangeResidualM: pseudorangeResidualsM[index],
      });
    });
  }
}

/** docs/accuracy/simulator.md gives each error model and the source of its values. */
export interface RealismState {
  /**
   * False gives exact fixes at once, an unbiased gyroscope, calm weather and identical steps. The
   * other keys of this interface then have no effect.
   */
  readonly hasRealisticSensors: boolean;
  /** Fixes jump at random times, and their reported accuracy does not change. */
  readonly hasMultipath: boolean;
  /** The accuracy of the fixes that an online phone gets without satellites; null for none. */
  readonly networkFixAccuracyM: number | null;
  /** The pressure steps at random times, as the fans of a building switch. */
  readonly hasVentilationSteps: boolean;
}

export const DEFAULT_REALISM_STATE: RealismState = {
  hasRealisticSensors: false,
  hasMultipath: false,
  networkFixAccuracyM: 500,
  hasVentilationSteps: false,
};

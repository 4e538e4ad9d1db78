declare module 'magvar' {
  /** Decimal years. The model is valid in [MODEL_EPOCH, MODEL_VALID_UNTIL). */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** Returns the north (`x`), east (`y`) and down (`z`) components, rounded to 0.1 nT. */
  export function calculateMagneticField(
    decimalYear: number,
    latitudeDeg: number,
    longitudeDeg: number,
    ellipsoidHeightKm: number,
  ): { x: number; y: number; z: number };
}

import { MM_PER_INCH } from '../units/length';

/** Android defines 1 dp as 1/160 inch. */
const NOMINAL_DP_PER_MM = 160 / MM_PER_INCH;

/** 0.6 to 1.5 times nominal covers every display size setting; other densities are misreported. */
export const MINIMUM_DP_PER_MM = 0.6 * NOMINAL_DP_PER_MM;
export const MAXIMUM_DP_PER_MM = 1.5 * NOMINAL_DP_PER_MM;

const ASPECT_RATIO_TOLERANCE = 0.01;

/** The short side of an ISO/IEC 7810 ID-1 card, and the diameters of coins. */
export const REFERENCE_SIZES_MM = {
  card: 53.98,
  oneEuro: 23.25,
  twoEuros: 25.75,
  usQuarter: 24.26,
  twoPounds: 28.4,
  tenPesos: 28,
  oneRiyal: 23,
} as const;
export type ReferenceObject = keyof typeof REFERENCE_SIZES_MM;

export interface DisplayMetrics {
  readonly widthPx: number;
  readonly heightPx: number;
  readonly pxPerDp: number;
  /** The pixel density according to the system. On some phones it is wrong by a large factor. */
  readonly reportedPxPerInch: number;
}

export interface RulerCalibration {
  readonly pxPerMm: number;
  /** The resolution at which `pxPerMm` was measured. */
  readonly displayWidthPx: number;
  readonly displayHeightPx: number;
  readonly calibratedAt: string;
}

export interface RulerScale {
  readonly dpPerMm: number;
  readonly isCalibrated: boolean;
}

export function createRulerCalibration(
  dpPerMm: number,
  display: DisplayMetrics,
  calibratedAt: string,
): RulerCalibration {
  return {
    pxPerMm: dpPerMm * display.pxPerDp,
    displayWidthPx: display.widthPx,
    displayHeightPx: display.heightPx,
    calibratedAt,
  };
}

/**
 * `calibration` holds at any display size setting and resolution. It does not apply to a display
 * with another aspect ratio, such as the second one of a foldable phone.
 */
export function computeRulerScale(
  display: DisplayMetrics,
  calibration: RulerCalibration | null,
): RulerScale {
  if (calibration !== null) {
    const widthRatio = display.widthPx / calibration.displayWidthPx;
    const heightRatio = display.heightPx / calibration.displayHeightPx;
    if (Math.abs(widthRatio / heightRatio - 1) <= ASPECT_RATIO_TOLERANCE) {
      return { dpPerMm: (calibration.pxPerMm * heightRatio) / display.pxPerDp, isCalibrated: true };
    }
  }
  const dpPerMm = display.reportedPxPerInch / MM_PER_INCH / display.pxPerDp;
  const isPlausible = dpPerMm >= MINIMUM_DP_PER_MM && dpPerMm <= MAXIMUM_DP_PER_MM;
  return { dpPerMm: isPlausible ? dpPerMm : NOMINAL_DP_PER_MM, isCalibrated: false };
}

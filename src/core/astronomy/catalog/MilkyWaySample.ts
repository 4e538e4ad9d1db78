import type { EquatorialPosition } from '../SkyObject';

/** Mean distance between neighbouring samples. Soft discs of twice this radius blend evenly. */
export const MILKY_WAY_SAMPLE_SPACING_DEG = 2.5;

export interface MilkyWaySample extends EquatorialPosition {
  /** In (0, 1], where 1 is the brightest star cloud. */
  readonly brightness: number;
}

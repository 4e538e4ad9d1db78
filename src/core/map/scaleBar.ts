import { METRES_PER_FOOT, METRES_PER_MILE, type UnitSystem } from '../units/length';

/** Largest first. */
const SCALE_UNITS = {
  metric: [
    { unitName: 'kilometre', unitLengthM: 1000 },
    { unitName: 'metre', unitLengthM: 1 },
  ],
  imperial: [
    { unitName: 'mile', unitLengthM: METRES_PER_MILE },
    { unitName: 'foot', unitLengthM: METRES_PER_FOOT },
  ],
} as const;

export interface ScaleBarLayout {
  readonly value: number;
  readonly unitName: (typeof SCALE_UNITS)[UnitSystem][number]['unitName'];
  readonly widthDp: number;
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed the positive `value`. */
export function floorToPreferredNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

/** The longest round distance that fits in `maximumWidthDp`, but at least 1 m or 1 ft. */
export function computeScaleBar(
  metresPerDp: number,
  maximumWidthDp: number,
  unitSystem: UnitSystem,
): ScaleBarLayout {
  const maximumLengthM = metresPerDp * maximumWidthDp;
  const [largeUnit, smallUnit] = SCALE_UNITS[unitSystem];
  const { unitName, unitLengthM } = maximumLengthM >= largeUnit.unitLengthM ? largeUnit : smallUnit;
  const value = Math.max(1, floorToPreferredNumber(maximumLengthM / unitLengthM));
  return { value, unitName, widthDp: (value * unitLengthM) / metresPerDp };
}

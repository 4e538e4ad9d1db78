import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../i18n/Localization';

/** Such as "2 down". */
export function describeFloorChange(
  floorChange: number,
  { t, formatter }: Localization,
): Omit<Quantity, 'text'> {
  const count = Math.abs(floorChange);
  const value = formatter.formatNumber(count);
  if (floorChange === 0) {
    return { value, unit: '', spokenText: t('track.floors.level') };
  }
  return floorChange > 0
    ? { value, unit: t('track.floors.up'), spokenText: t('track.floors.above', { count }) }
    : { value, unit: t('track.floors.down'), spokenText: t('track.floors.below', { count }) };
}

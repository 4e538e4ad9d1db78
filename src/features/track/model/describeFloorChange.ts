import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../../i18n/Localization';

/** Such as "2 down", which is spoken as "2 floors down". */
export function describeFloorChange(
  floorChange: number,
  { t, formatter }: Localization,
): Omit<Quantity, 'text'> {
  const count = Math.abs(floorChange);
  const value = formatter.formatNumber(count);
  if (floorChange === 0) {
    return { value, unit: '', spokenText: t('track.floors.level') };
  }
  return {
    value,
    unit: t(floorChange > 0 ? 'track.floors.up' : 'track.floors.down'),
    spokenText: t(floorChange > 0 ? 'track.floors.countUp' : 'track.floors.countDown', { count }),
  };
}

import type { Quantity } from '../../i18n/formatters/NumberFormatter';
import type { Localization } from '../../i18n/Localization';
import { describeFloorCount } from './model/parkedCar';

/** Such as "2 down". */
export function describeFloorChange(
  floorChange: number,
  { t, formatter }: Localization,
): Omit<Quantity, 'text'> {
  const value = formatter.formatNumber(Math.abs(floorChange));
  if (floorChange === 0) {
    return { value, unit: '', spokenText: t('track.floors.level') };
  }
  return {
    value,
    unit: t(floorChange > 0 ? 'track.floors.up' : 'track.floors.down'),
    spokenText: describeFloorCount(floorChange, { t }),
  };
}

import type { Runtime } from '../../../runtime/Runtime';
import { type Target, TARGET_COLOURS } from '../../../store/targets';

/** The first unused of "Parked car", "Parked car 2"… or of "Mark 1", "Mark 2"…, each in the next colour. */
export function createMarkAppearance(
  kind: 'car' | 'spot',
  { localization, store }: Pick<Runtime, 'localization' | 'store'>,
): Pick<Target, 'name' | 'icon' | 'colour'> {
  const { t } = localization.getValue();
  const usedNames = new Set(store.targets.getValue().map((target) => target.name));

  function formatName(markNumber: number): string {
    if (kind === 'spot') {
      return t('compass.mark.numberedName', { number: markNumber });
    }
    const carName = t('compass.mark.defaultName');
    return markNumber === 1 ? carName : `${carName} ${markNumber}`;
  }

  let usedCount = 0;
  while (usedNames.has(formatName(usedCount + 1))) {
    usedCount += 1;
  }
  return {
    name: formatName(usedCount + 1),
    icon: kind === 'car' ? 'car' : 'flag',
    colour: TARGET_COLOURS[usedCount % TARGET_COLOURS.length],
  };
}

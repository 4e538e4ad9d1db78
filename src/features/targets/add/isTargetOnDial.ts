import { selectCompassItems } from '../../../core/compass/selectCompassItems';
import type { Position } from '../../../runtime/position/PositionState';
import type { Target } from '../../../store/targets';

/** The dial shows only the nearest of `targets`, and none while `position` is null. */
export function isTargetOnDial(
  targetId: string,
  targets: readonly Target[],
  position: Position | null,
): boolean {
  if (position === null) {
    return false;
  }
  const shownTargets = targets.filter(({ showOnCompass }) => showOnCompass);
  const { hereItems, pinnedItems } = selectCompassItems(position, shownTargets);
  return [...hereItems, ...pinnedItems].some(({ item }) => item.id === targetId);
}

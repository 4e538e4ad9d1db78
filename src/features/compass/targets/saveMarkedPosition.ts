import type { Position } from '../../../runtime/position/PositionState';
import type { AppStore } from '../../../store/AppStore';
import { addTarget, type Target, TARGET_COLOURS } from '../../../store/targets';

/** Saves `position` as `baseName`, or as "`baseName` 2" and so on, each in the next colour. */
export function saveMarkedPosition(store: AppStore, position: Position, baseName: string): Target {
  const usedNames = new Set(store.targets.getValue().map((target) => target.name));
  let name = baseName;
  let duplicateCount = 0;
  while (usedNames.has(name)) {
    duplicateCount += 1;
    name = `${baseName} ${duplicateCount + 1}`;
  }
  return addTarget(store, {
    name,
    lat: position.lat,
    lon: position.lon,
    alt: position.altitudeM,
    accuracyM: position.accuracyM,
    source: 'here',
    icon: 'car',
    colour: TARGET_COLOURS[duplicateCount % TARGET_COLOURS.length],
  });
}

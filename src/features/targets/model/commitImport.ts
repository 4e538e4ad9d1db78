import type { Waypoint } from '../../../core/geo-files/GeoFile';
import { truncateText } from '../../../core/text/unicode';
import type { AppStore } from '../../../store/AppStore';
import { findOrAddCollection, MAXIMUM_COLLECTION_NAME_LENGTH } from '../../../store/collections';
import { addTarget, type Target, TARGET_COLOURS } from '../../../store/targets';
import { putTrack } from '../../../store/tracks';
import type { ImportPlan } from './planImport';

export type ImportDestination =
  /** One collection per group of the file. Waypoints without a group go to `defaultName`. */
  | { readonly kind: 'fileGroups'; readonly defaultName: string }
  | { readonly kind: 'collection'; readonly collectionId: string | null };

/** Empty when `fileName` has nothing before its extension. */
export function deriveCollectionName(fileName: string): string {
  const baseName = fileName
    .replace(/\.\w+$/, '')
    .replace(/[\s_]+/g, ' ')
    .trim();
  return truncateText(baseName, MAXIMUM_COLLECTION_NAME_LENGTH);
}

function resolveCollectionId(
  store: AppStore,
  group: string,
  destination: ImportDestination,
): string | null {
  if (destination.kind === 'collection') {
    return destination.collectionId;
  }
  const name = group || destination.defaultName;
  return name === '' ? null : findOrAddCollection(store, name).id;
}

/** The targets of one group share a colour. */
function addWaypoints(
  store: AppStore,
  waypoints: readonly Waypoint[],
  destination: ImportDestination,
): void {
  const fieldsByGroup = new Map<string, Pick<Target, 'collectionId' | 'colour'>>();
  for (const { name, lat, lon, alt, note, group } of waypoints) {
    const groupFields = fieldsByGroup.get(group) ?? {
      collectionId: resolveCollectionId(store, group, destination),
      colour: TARGET_COLOURS[fieldsByGroup.size % TARGET_COLOURS.length],
    };
    fieldsByGroup.set(group, groupFields);
    addTarget(store, { name, lat, lon, alt, note, source: 'file', ...groupFields });
  }
}

/**
 * The only place where an import changes the store. Everything is added in one transaction, so
 * all of it reaches the disk or none does.
 */
export function commitImport(
  store: AppStore,
  plan: ImportPlan,
  destination: ImportDestination,
): void {
  store.runTransaction(() => {
    addWaypoints(store, plan.newWaypoints, destination);
    plan.newTracks.forEach((track) => putTrack(store, track));
  });
}

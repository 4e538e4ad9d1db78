import type { Waypoint } from '../../../core/geo-files/GeoFile';
import type { SlicedWork } from '../../../core/state/SlicedWork';
import { truncateText } from '../../../core/text/unicode';
import type { Runtime } from '../../../runtime/Runtime';
import { completeInSlices } from '../../../runtime/Task';
import type { AppStore } from '../../../store/AppStore';
import { findOrAddCollection, MAXIMUM_COLLECTION_NAME_LENGTH } from '../../../store/collections';
import { addTarget, type Target, TARGET_COLOURS } from '../../../store/targets';
import { putTrack } from '../../../store/tracks';
import type { ImportPlan } from './planImport';

/** After each batch, the store's listeners process every target, so the count of batches is limited. */
const MAXIMUM_BATCH_COUNT = 20;
const MINIMUM_BATCH_SIZE = 250;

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
function* addWaypoints(
  store: AppStore,
  waypoints: readonly Waypoint[],
  destination: ImportDestination,
): SlicedWork {
  const fieldsByGroup = new Map<string, Pick<Target, 'collectionId' | 'colour'>>();

  function addWaypoint({ name, lat, lon, alt, note, group, survey }: Waypoint): void {
    const groupFields = fieldsByGroup.get(group) ?? {
      collectionId: resolveCollectionId(store, group, destination),
      colour: TARGET_COLOURS[fieldsByGroup.size % TARGET_COLOURS.length],
    };
    fieldsByGroup.set(group, groupFields);
    const { collectionId, colour } = groupFields;
    addTarget(store, {
      name,
      lat,
      lon,
      alt,
      note,
      source: 'file',
      collectionId,
      colour,
      ...survey,
    });
  }

  const batchSize = Math.max(MINIMUM_BATCH_SIZE, Math.ceil(waypoints.length / MAXIMUM_BATCH_COUNT));
  for (let startIndex = 0; startIndex < waypoints.length; startIndex += batchSize) {
    yield startIndex / waypoints.length;
    store.runTransaction(() =>
      waypoints.slice(startIndex, startIndex + batchSize).forEach(addWaypoint),
    );
  }
}

/** The collection for the waypoints of `plan` that have no group. Empty for no collection. */
export function getDefaultCollectionName(plan: ImportPlan, fileName: string): string {
  return plan.hasExplicitGroups ? '' : deriveCollectionName(fileName);
}

/**
 * The only place where an import changes the store. It adds the targets in batches, between which
 * the screen responds. Everything is written in one SQL transaction, so all of it reaches the disk
 * or none does.
 */
export function commitImport(
  { isForeground, store }: Pick<Runtime, 'isForeground' | 'store'>,
  plan: ImportPlan,
  destination: ImportDestination,
): Promise<void> {
  return store.deferWrites(async () => {
    await completeInSlices(addWaypoints(store, plan.newWaypoints, destination), isForeground);
    store.runTransaction(() => plan.newTracks.forEach((track) => putTrack(store, track)));
  });
}

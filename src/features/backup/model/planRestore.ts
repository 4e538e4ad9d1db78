import type { BackupData, BackupTables, BackupValues } from '../../../store/backupSchema';
import { type Collection, sortCollections } from '../../../store/collections';
import type { Entity } from '../../../store/Table';
import type { TrackMetadata } from '../../../store/tracks';

export const RESTORE_MODES = ['merge', 'replace'] as const;
export type RestoreMode = (typeof RESTORE_MODES)[number];

export interface RestorePlan {
  readonly deletedTables: Partial<BackupTables>;
  readonly writtenTables: BackupTables;
  readonly writtenValues: Partial<BackupValues>;
}

type TrackTables = Pick<BackupTables, 'tracks' | 'checkpoints'>;

function selectTracks(
  { tracks, checkpoints }: TrackTables,
  isSelected: (track: TrackMetadata) => boolean,
): TrackTables {
  const selectedTracks = tracks.filter(isSelected);
  const ids = collectIds(selectedTracks);
  return {
    tracks: selectedTracks,
    checkpoints: checkpoints.filter(({ sessionId }) => ids.has(sessionId)),
  };
}

function collectIds(entities: readonly Entity[]): Set<string> {
  return new Set(entities.map(({ id }) => id));
}

function indexById<Item extends Entity>(entities: readonly Item[]): Map<string, Item> {
  return new Map(entities.map((entity) => [entity.id, entity]));
}

/** Clears what was true only on the device that made the backup, the user's consents included. */
function resetDeviceState({ tables, values }: BackupData): BackupData {
  const { correctionSource, externalReceiver } = values;
  return {
    tables: {
      ...tables,
      targets: tables.targets.map((target) => ({ ...target, syncedToWatch: false })),
    },
    values: {
      ...values,
      correctionSource: correctionSource && {
        ...correctionSource,
        enabled: false,
        sendsPosition: false,
        usesTls: true,
      },
      externalReceiver: externalReceiver && { ...externalReceiver, enabled: false },
    },
  };
}

/**
 * An unfinished local track is kept, because the user can depend on it for the way back. The
 * language is kept, because a change can restart the app before it reports the restore.
 */
function planReplacement(local: BackupData, backup: BackupData): RestorePlan {
  const unfinishedIds = collectIds(local.tables.tracks.filter(({ state }) => state !== 'finished'));
  const isReplaceable = ({ id }: TrackMetadata): boolean => !unfinishedIds.has(id);
  const { language } = local.values.settings;
  return {
    deletedTables: { ...local.tables, ...selectTracks(local.tables, isReplaceable) },
    writtenTables: { ...backup.tables, ...selectTracks(backup.tables, isReplaceable) },
    writtenValues: { ...backup.values, settings: { ...backup.values.settings, language } },
  };
}

/**
 * A collection of the backup is a local one if it has that one's ID, or its name in any letter
 * case. `localIds` has the ID that each collection of the backup gets.
 */
function mergeCollections(
  local: readonly Collection[],
  backup: readonly Collection[],
): { newCollections: Collection[]; localIds: Map<string | null, string> } {
  const byId = indexById(local);
  const byName = new Map(local.map((collection) => [collection.name.toLowerCase(), collection]));
  const firstSortOrder = (sortCollections(local).pop()?.sortOrder ?? -1) + 1;
  const newCollections: Collection[] = [];
  const localIds = new Map<string | null, string>();
  for (const collection of sortCollections(backup)) {
    const match = byId.get(collection.id) ?? byName.get(collection.name.toLowerCase());
    localIds.set(collection.id, (match ?? collection).id);
    if (match === undefined) {
      newCollections.push({ ...collection, sortOrder: firstSortOrder + newCollections.length });
    }
  }
  return { newCollections, localIds };
}

/** Returns the values of `backup` that are unset in `local`. The settings never are. */
function selectMissingValues(local: BackupValues, backup: BackupValues): Partial<BackupValues> {
  const unsetNames = Object.entries(local)
    .filter(([, value]) => value === null || value === '')
    .map(([name]) => name);
  return Object.fromEntries(Object.entries(backup).filter(([name]) => unsetNames.includes(name)));
}

/** Of an entity in both, the later edit of a target and the longer recording of a track remain. */
function planMerge(local: BackupData, backup: BackupData): RestorePlan {
  const { newCollections, localIds } = mergeCollections(
    local.tables.collections,
    backup.tables.collections,
  );
  const localTargets = indexById(local.tables.targets);
  const targets = backup.tables.targets
    .filter(({ id, updatedAt }) => {
      const target = localTargets.get(id);
      return target === undefined || Date.parse(updatedAt) > Date.parse(target.updatedAt);
    })
    .map((target) => ({ ...target, collectionId: localIds.get(target.collectionId) ?? null }));

  const localMeasurementIds = collectIds(local.tables.measurements);
  const measurements = backup.tables.measurements.filter(({ id }) => !localMeasurementIds.has(id));

  const localTracks = indexById(local.tables.tracks);
  const trackTables = selectTracks(backup.tables, ({ id, pointCount }) => {
    const track = localTracks.get(id);
    return track === undefined || (track.state === 'finished' && pointCount > track.pointCount);
  });
  const writtenTrackIds = collectIds(trackTables.tracks);

  return {
    deletedTables: selectTracks(local.tables, ({ id }) => writtenTrackIds.has(id)),
    writtenTables: { targets, collections: newCollections, measurements, ...trackTables },
    writtenValues: selectMissingValues(local.values, backup.values),
  };
}

export function planRestore(mode: RestoreMode, local: BackupData, backup: BackupData): RestorePlan {
  const portableData = resetDeviceState(backup);
  return mode === 'merge' ? planMerge(local, portableData) : planReplacement(local, portableData);
}

import type { Runtime } from '../../../runtime/Runtime';
import type { SqlStatement } from '../../../services/storage/Database';
import {
  BACKUP_TABLE_NAMES,
  readBackupTables,
  readBackupValues,
} from '../../../store/backupSchema';
import type { StoreChanges } from '../../../store/StoreChanges';
import { createChunkDeletion, createChunkWrites } from '../../../store/trackChunks';
import { type BackupContent, listPhotoUris, replacePhotoUris } from './BackupContent';
import { planRestore, type RestoreMode, type RestorePlan } from './planRestore';
import { getExtension } from './readBackup';

export type RestoreDependencies = Pick<Runtime, 'photos' | 'services' | 'store'>;

function createTrailStatements(plan: RestorePlan, content: BackupContent): SqlStatement[] {
  const writtenIds = new Set(plan.writtenTables.tracks.map(({ id }) => id));
  return [
    ...(plan.deletedTables.tracks ?? []).map(({ id }) => createChunkDeletion(id)),
    ...content.manifest.tables.tracks.flatMap(({ id }, index) =>
      writtenIds.has(id) ? createChunkWrites(id, content.trails[index]) : [],
    ),
  ];
}

function convertPlanToChanges(plan: RestorePlan, content: BackupContent): StoreChanges {
  return {
    tables: BACKUP_TABLE_NAMES.map((tableName) => ({
      tableName,
      deletedIds: plan.deletedTables[tableName]?.map(({ id }) => id) ?? [],
      writtenEntities: plan.writtenTables[tableName],
    })),
    values: plan.writtenValues,
    statements: createTrailStatements(plan, content),
  };
}

/**
 * Stores the result of `readBackup`. The SQL transaction is the only step that changes existing
 * data: the photos get new names, and `PhotoStorage` deletes them at the next launch if the process
 * ends before that transaction.
 */
export async function commitRestore(
  { photos, services, store }: RestoreDependencies,
  content: BackupContent,
  mode: RestoreMode,
): Promise<void> {
  const localData = { tables: readBackupTables(store), values: readBackupValues(store) };
  const plan = planRestore(mode, localData, content.manifest);
  const photoUris = new Map<string, string>();
  try {
    for (const stagedPath of listPhotoUris(plan.writtenTables)) {
      photoUris.set(stagedPath, await photos.storePhoto(stagedPath, getExtension(stagedPath)));
    }
    const writtenTables = replacePhotoUris(plan.writtenTables, photoUris);
    await store.commitChanges(convertPlanToChanges({ ...plan, writtenTables }, content));
  } catch (error) {
    for (const photoUri of photoUris.values()) {
      await services.fileStorage.deletePath(photoUri);
    }
    throw error;
  }
}

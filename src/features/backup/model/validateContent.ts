import { array, object, type Schema, ValidationError } from 'yup';

import { BackupError } from '../../../core/backup/BackupError';
import type { SlicedWork } from '../../../core/state/SlicedWork';
import type { Trail } from '../../../core/track/Trail';
import { decodeTrail, type TrailChunk, TrailChunkError } from '../../../core/track/trailCodec';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_TABLE_SCHEMAS,
  BACKUP_VALUE_SCHEMAS,
  type BackupTableName,
  type BackupTables,
} from '../../../store/backupSchema';
import { timestampSchema } from '../../../store/fieldSchemas';
import type { Entity } from '../../../store/Table';
import type { TrackMetadata } from '../../../store/tracks';
import type { BackupContent, BackupManifest } from './BackupContent';

/** The records of the tables are validated one by one, so that the work can pause. */
const manifestSchema = object({
  createdAt: timestampSchema,
  tables: object(Object.fromEntries(BACKUP_TABLE_NAMES.map((name) => [name, array().required()]))),
  values: object(BACKUP_VALUE_SCHEMAS),
});

function createRecordError(record: unknown, message: string): BackupError {
  const hasName = typeof record === 'object' && record !== null && 'name' in record;
  const recordName = hasName && typeof record.name === 'string' ? record.name : null;
  return new BackupError('invalid_content', message, recordName);
}

/** The result has only the fields that `schema` declares. */
function validateRecord<Result>(schema: Schema<Result>, record: unknown, label: string): Result {
  try {
    return schema.validateSync(record, { stripUnknown: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? createRecordError(record, `${label}: ${error.message}`)
      : error;
  }
}

function* validateTable(name: BackupTableName, records: readonly unknown[]): SlicedWork<Entity[]> {
  const entities = new Map<string, Entity>();
  for (const record of records) {
    const label = `${name}[${entities.size}]`;
    const entity = validateRecord<Entity>(BACKUP_TABLE_SCHEMAS[name], record, label);
    // IDs become property names in the store, where `__proto__` and the like are taken.
    if (entities.has(entity.id) || entity.id in Object.prototype) {
      throw createRecordError(record, `${label}: the id ${entity.id} is repeated or reserved`);
    }
    entities.set(entity.id, entity);
    yield entities.size / records.length;
  }
  return [...entities.values()];
}

function validateTrackReferences({ tracks, checkpoints }: BackupTables): void {
  for (const track of tracks) {
    if (track.state !== 'finished' || track.guideState !== null || track.copiedPart !== null) {
      throw createRecordError(track, `Track ${track.id} is not finished`);
    }
    if (track.estimatorState.anchorIndex > track.pointCount) {
      throw createRecordError(track, `The anchorIndex of track ${track.id} is out of range`);
    }
  }
  const tracksById = new Map(tracks.map((track) => [track.id, track]));
  for (const { id, sessionId, pointRef } of checkpoints) {
    const track = tracksById.get(sessionId);
    if (track === undefined || pointRef >= track.pointCount) {
      throw createRecordError(track, `Checkpoint ${id} refers to no point of track ${sessionId}`);
    }
  }
}

/** Throws `BackupError` for the first invalid record. */
export function* validateManifest(input: unknown): SlicedWork<BackupManifest> {
  const manifest = validateRecord(manifestSchema, input, 'manifest');
  const tableEntries = [];
  for (const name of BACKUP_TABLE_NAMES) {
    tableEntries.push([name, yield* validateTable(name, manifest.tables[name])]);
  }
  const tables: BackupTables = Object.fromEntries(tableEntries);
  validateTrackReferences(tables);
  return { ...manifest, tables };
}

/** Throws `BackupError` unless `chunks` are the `track.pointCount` points of a trail. */
export function* decodeValidTrail(
  track: TrackMetadata,
  chunks: readonly TrailChunk[],
): SlicedWork<Trail> {
  try {
    const trail = yield* decodeTrail(chunks);
    if (trail.getPointCount() !== track.pointCount) {
      throw new TrailChunkError(`${trail.getPointCount()} points, expected ${track.pointCount}`);
    }
    return trail;
  } catch (error) {
    throw error instanceof TrailChunkError
      ? createRecordError(track, `Track ${track.id}: ${error.message}`)
      : error;
  }
}

/** Returns `content`. Only one decoded trail is in memory at a time. */
export function* validateTrails(content: BackupContent): SlicedWork<BackupContent> {
  for (const [index, track] of content.manifest.tables.tracks.entries()) {
    yield* decodeValidTrail(track, content.trails[index]);
  }
  return content;
}

// Every member of `StoreSchema` is either named in `DeviceOnlyName` or has a schema below. The type
// checker rejects this file until a new member is one or the other.

import { type Schema, string } from 'yup';

import { collectionSchema } from './collections';
import { correctionSourceSchema, externalReceiverSchema } from './correctionSource';
import { measurementSchema } from './measurements';
import { MemoryStore } from './MemoryStore';
import { bindSchema, type StoreSchema } from './schema';
import { type Settings, settingsSchema } from './settings';
import type { EntityOf, TableName, ValueName, ValueOf } from './StoreChanges';
import { skyPlaceSchema } from './storedPositions';
import { targetSchema } from './targets';
import { checkpointSchema, trackMetadataSchema } from './tracks';

/** A backup omits these, and a restore leaves them unchanged. */
type DeviceOnlyName =
  | 'activeGuidance'
  | 'bluetoothReceiver'
  | 'hasAcceptedArNotice'
  | 'hasCompletedOnboarding'
  | 'hasRequestedGuidancePermission'
  | 'hasRequestedTrackPermissions'
  | 'hiddenSkyLayers'
  | 'isDeletionPending'
  | 'lastBackupTimeMs'
  | 'lastKnownPosition'
  | 'levelOffsets'
  | 'lockedBearing'
  | 'magnetometerCalibration'
  | 'mapDownload'
  | 'nextSatelliteRequestTimeMs'
  | 'offlineMaps'
  | 'pendingGeoLink'
  | 'pendingLayoutDirection'
  | 'poleHeightM'
  | 'rulerCalibration'
  | 'surveyCollectionId'
  | 'targetSortOrder'
  | 'themeBeforeNight'
  | 'trailBackdrop'
  | 'unsavedDestination';

export type BackupTableName = Exclude<TableName, DeviceOnlyName>;
export type BackupValueName = Exclude<ValueName, DeviceOnlyName>;

export type BackupTables = { readonly [Name in BackupTableName]: readonly EntityOf<Name>[] };
export type BackupValues = { readonly [Name in BackupValueName]: ValueOf<Name> };

export const BACKUP_TABLE_SCHEMAS: { [Name in BackupTableName]: Schema<EntityOf<Name>> } = {
  targets: targetSchema,
  collections: collectionSchema,
  measurements: measurementSchema,
  tracks: trackMetadataSchema,
  checkpoints: checkpointSchema,
};

export const BACKUP_VALUE_SCHEMAS: { [Name in BackupValueName]: Schema<ValueOf<Name>> } = {
  settings: settingsSchema,
  correctionSource: correctionSourceSchema.nullable(),
  externalReceiver: externalReceiverSchema.nullable(),
  // The unvalidated text of a field. The link screen validates it before each use.
  linkName: string().defined(),
  skyPlace: skyPlaceSchema.nullable(),
};

export const BACKUP_TABLE_NAMES = Object.keys(BACKUP_TABLE_SCHEMAS) as BackupTableName[];
const BACKUP_VALUE_NAMES = Object.keys(BACKUP_VALUE_SCHEMAS) as BackupValueName[];

export function readBackupTables(store: StoreSchema): BackupTables {
  const entries = BACKUP_TABLE_NAMES.map((name) => [name, store[name].getValue()]);
  return Object.fromEntries(entries);
}

export function readBackupValues(store: StoreSchema): BackupValues {
  const entries = BACKUP_VALUE_NAMES.map((name) => [name, store[name].getValue()]);
  return Object.fromEntries(entries);
}

/** Every backup has these keys. Never extend the lists: an older backup lacks each newer key. */
const REQUIRED_KEYS = {
  tables: ['targets', 'collections', 'measurements', 'tracks', 'checkpoints'],
  values: ['settings', 'correctionSource', 'externalReceiver', 'linkName', 'skyPlace'],
};

export interface BackupData {
  readonly tables: BackupTables;
  readonly values: BackupValues;
}

/** Returns the data of a new installation. */
export function createBackupDefaults(defaultSettings: Settings): BackupData {
  const emptyStore = bindSchema(new MemoryStore(), defaultSettings);
  return { tables: readBackupTables(emptyStore), values: readBackupValues(emptyStore) };
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function addOptionalKeys(record: object, defaults: object, requiredKeys: string[]): object {
  const entries = Object.entries(defaults).filter(([key]) => !requiredKeys.includes(key));
  return { ...Object.fromEntries(entries), ...record };
}

/**
 * Adds the tables, values and settings that are newer than the unvalidated `manifest`. A malformed
 * one is returned unchanged, and its validation fails.
 */
export function addBackupDefaults(manifest: unknown, defaults: BackupData): unknown {
  if (!isRecord(manifest)) {
    return manifest;
  }
  const { tables, values } = manifest;
  if (!isRecord(tables) || !isRecord(values) || !isRecord(values.settings)) {
    return manifest;
  }
  const settings = { ...defaults.values.settings, ...values.settings };
  return {
    ...manifest,
    tables: addOptionalKeys(tables, defaults.tables, REQUIRED_KEYS.tables),
    values: addOptionalKeys({ ...values, settings }, defaults.values, REQUIRED_KEYS.values),
  };
}

/** Whether replacing the backed-up data would remove more than preferences. */
export function hasBackupData(store: StoreSchema): boolean {
  return (
    BACKUP_TABLE_NAMES.some((name) => store[name].getValue().length > 0) ||
    store.correctionSource.getValue() !== null ||
    store.externalReceiver.getValue() !== null
  );
}

import type { LevelOffsets } from '../core/measure/inclination';
import type { RulerCalibration } from '../core/measure/rulerScale';
import type { MagnetometerCalibration } from '../core/orientation/MagnetometerCalibration';
import type { SkyLayer } from '../core/projection/sky/SkyScene';
import type { MutableObservable } from '../core/state/Observable';
import type { BluetoothDevice } from '../services/network/Bluetooth';
import type { Collection } from './collections';
import type { CorrectionSource, ExternalReceiver } from './correctionSource';
import type { ActiveGuidance, LockedBearing, UnsavedDestination } from './guidanceState';
import type { Measurement } from './measurements';
import { createStoredValue, type MemoryStore } from './MemoryStore';
import type { MapDownload, OfflineMap } from './offlineMaps';
import type { Settings, ThemeSetting } from './settings';
import type { KnownPosition, SkyPlace } from './storedPositions';
import { createTable, type Table } from './Table';
import type { Target, TargetSortOrder } from './targets';
import type { Checkpoint, TrackMetadata } from './tracks';

/** A stored value that is null until it is first set. */
function createNullableValue<StoredValue>(
  store: MemoryStore,
  key: string,
): MutableObservable<StoredValue | null> {
  return createStoredValue<StoredValue | null>(store, key, null);
}

/** Everything in the store, each member under its own name. docs/architecture.md says how to add one. */
export interface StoreSchema {
  readonly targets: Table<Target>;
  readonly collections: Table<Collection>;
  readonly measurements: Table<Measurement>;
  /** Their points are in the SQL table `trail_chunks`; see trackChunks.ts. */
  readonly tracks: Table<TrackMetadata>;
  readonly checkpoints: Table<Checkpoint>;

  readonly settings: MutableObservable<Settings>;
  readonly correctionSource: MutableObservable<CorrectionSource | null>;
  readonly externalReceiver: MutableObservable<ExternalReceiver | null>;
  /** The text of the name field of link sessions, which can be invalid. */
  readonly linkName: MutableObservable<string>;
  readonly skyPlace: MutableObservable<SkyPlace | null>;

  // State of this device.
  readonly offlineMaps: Table<OfflineMap>;
  readonly mapDownload: MutableObservable<MapDownload | null>;
  readonly activeGuidance: MutableObservable<ActiveGuidance | null>;
  readonly unsavedDestination: MutableObservable<UnsavedDestination | null>;
  readonly lockedBearing: MutableObservable<LockedBearing | null>;
  readonly hasRequestedGuidancePermission: MutableObservable<boolean>;
  readonly hasCompletedOnboarding: MutableObservable<boolean>;
  readonly magnetometerCalibration: MutableObservable<MagnetometerCalibration | null>;
  readonly targetSortOrder: MutableObservable<TargetSortOrder>;
  /** The receiver in use. It takes precedence over `externalReceiver`. */
  readonly bluetoothReceiver: MutableObservable<BluetoothDevice | null>;
  /** From the ground to the antenna. */
  readonly poleHeightM: MutableObservable<number>;
  /** The collection of the last averaged point. It may have been deleted since. */
  readonly surveyCollectionId: MutableObservable<string | null>;
  readonly rulerCalibration: MutableObservable<RulerCalibration | null>;
  readonly levelOffsets: MutableObservable<LevelOffsets>;
  readonly hasAcceptedArNotice: MutableObservable<boolean>;
  readonly hasRequestedTrackPermissions: MutableObservable<boolean>;
  readonly trailBackdrop: MutableObservable<'auto' | 'grid' | 'map'>;
  readonly hiddenSkyLayers: MutableObservable<readonly SkyLayer[]>;
  /** The theme that the sky map's night switch returns to. */
  readonly themeBeforeNight: MutableObservable<ThemeSetting>;
  /** The Unix time of the last backup that another app received. */
  readonly lastBackupTimeMs: MutableObservable<number | null>;
  readonly lastKnownPosition: MutableObservable<KnownPosition | null>;
  /** The Unix time before which CelesTrak's rate policy forbids another request. */
  readonly nextSatelliteRequestTimeMs: MutableObservable<number>;
  /** The direction for which the app restarted; null once that direction is in effect. */
  readonly pendingLayoutDirection: MutableObservable<'ltr' | 'rtl' | null>;
  /** True from the start of "Delete all data" until it replaces the database. */
  readonly isDeletionPending: MutableObservable<boolean>;
  /** A `geo:` link or shared text that waits for the end of onboarding, even across a restart. */
  readonly pendingGeoLink: MutableObservable<string | null>;
}

export function bindSchema(store: MemoryStore, defaultSettings: Settings): StoreSchema {
  return {
    targets: createTable(store, 'targets'),
    collections: createTable(store, 'collections'),
    measurements: createTable(store, 'measurements'),
    tracks: createTable(store, 'tracks'),
    checkpoints: createTable(store, 'checkpoints'),

    settings: createStoredValue(store, 'settings', defaultSettings, (storedSettings) => ({
      ...defaultSettings,
      ...storedSettings,
    })),

    offlineMaps: createTable(store, 'offlineMaps'),
    mapDownload: createNullableValue(store, 'mapDownload'),
    correctionSource: createNullableValue(store, 'correctionSource'),
    externalReceiver: createNullableValue(store, 'externalReceiver'),
    activeGuidance: createNullableValue(store, 'activeGuidance'),
    unsavedDestination: createNullableValue(store, 'unsavedDestination'),
    lockedBearing: createNullableValue(store, 'lockedBearing'),
    hasRequestedGuidancePermission: createStoredValue(
      store,
      'hasRequestedGuidancePermission',
      false,
    ),
    hasCompletedOnboarding: createStoredValue(store, 'hasCompletedOnboarding', false),
    magnetometerCalibration: createNullableValue(store, 'magnetometerCalibration'),
    targetSortOrder: createStoredValue<TargetSortOrder>(store, 'targetSortOrder', 'distance'),
    bluetoothReceiver: createNullableValue(store, 'bluetoothReceiver'),
    poleHeightM: createStoredValue(store, 'poleHeightM', 0),
    surveyCollectionId: createNullableValue(store, 'surveyCollectionId'),
    rulerCalibration: createNullableValue(store, 'rulerCalibration'),
    levelOffsets: createStoredValue<LevelOffsets>(store, 'levelOffsets', {}),
    hasAcceptedArNotice: createStoredValue(store, 'hasAcceptedArNotice', false),
    hasRequestedTrackPermissions: createStoredValue(store, 'hasRequestedTrackPermissions', false),
    trailBackdrop: createStoredValue<'auto' | 'grid' | 'map'>(store, 'trailBackdrop', 'auto'),
    hiddenSkyLayers: createStoredValue<readonly SkyLayer[]>(store, 'hiddenSkyLayers', []),
    themeBeforeNight: createStoredValue<ThemeSetting>(store, 'themeBeforeNight', 'dark'),
    lastBackupTimeMs: createNullableValue(store, 'lastBackupTimeMs'),
    lastKnownPosition: createNullableValue(store, 'lastKnownPosition'),
    linkName: createStoredValue(store, 'linkName', ''),
    skyPlace: createNullableValue(store, 'skyPlace'),
    nextSatelliteRequestTimeMs: createStoredValue(store, 'nextSatelliteRequestTimeMs', 0),
    pendingLayoutDirection: createNullableValue(store, 'pendingLayoutDirection'),
    isDeletionPending: createStoredValue(store, 'isDeletionPending', false),
    pendingGeoLink: createNullableValue(store, 'pendingGeoLink'),
  };
}

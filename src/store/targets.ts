import { boolean, number, object, type ObjectSchema, string } from 'yup';

import type { Survey } from '../core/geo-files/GeoFile';
import { SURVEY_FIELDS } from '../core/geo-files/surveyFields';
import type { LatLon } from '../core/geodesy/LatLon';
import { FIX_TYPES, type FixType } from '../core/gnss/model/Solution';
import {
  createNameSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  photoUriSchema,
  timestampSchema,
} from './fieldSchemas';
import type { Entity, StoreOperations, Table } from './Table';

export const MAXIMUM_TARGET_NAME_LENGTH = 60;
export const MAXIMUM_NOTE_LENGTH = 10_000;

export const TARGET_SOURCES = [
  'map',
  'coords',
  'photo',
  'qr',
  'note',
  'library',
  'here',
  'file',
  'gnss',
  'link',
] as const;
export type TargetSource = (typeof TARGET_SOURCES)[number];

export const TARGET_COLOURS = ['blue', 'violet', 'pink', 'orange', 'yellow', 'gray'] as const;
export type TargetColour = (typeof TARGET_COLOURS)[number];

export const TARGET_ICONS = [
  'car',
  'home',
  'bed',
  'tent',
  'food',
  'water',
  'flag',
  'people',
  'tower',
  'landmark',
  'city',
  'mountain',
  'holySite',
] as const;
export type TargetIcon = (typeof TARGET_ICONS)[number];

export const TARGET_SORT_ORDERS = ['distance', 'name', 'newest'] as const;
export type TargetSortOrder = (typeof TARGET_SORT_ORDERS)[number];

export interface Target extends Entity, LatLon, Partial<Survey> {
  readonly name: string;
  /** Metres above mean sea level. */
  readonly alt: number | null;
  readonly source: TargetSource;
  readonly collectionId: string | null;
  readonly colour: TargetColour;
  /** With null, the pin shows the first letter of `name`. */
  readonly icon: TargetIcon | null;
  readonly note: string;
  /** A `FileStorage` path below `photos/`. */
  readonly photoUri: string | null;
  /** Horizontal accuracy, when the position was measured. */
  readonly accuracyM: number | null;
  /** Set when the position came from the positioning engine or an external receiver. */
  readonly fixType: FixType | null;
  readonly showOnCompass: boolean;
  /** Whether the user sent the target to the watch. */
  readonly showOnWatch: boolean;
  /** Whether the watch acknowledged the current version of the target. */
  readonly syncedToWatch: boolean;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export type TargetStore = StoreOperations & { readonly targets: Table<Target> };

export const targetNameSchema = createNameSchema(MAXIMUM_TARGET_NAME_LENGTH);
export const targetNoteSchema = string().defined().max(MAXIMUM_NOTE_LENGTH);

export const targetSchema: ObjectSchema<Target> = object({
  id: idSchema,
  name: targetNameSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  alt: number().nullable().defined(),
  source: string().required().oneOf(TARGET_SOURCES),
  collectionId: idSchema.nullable(),
  colour: string().required().oneOf(TARGET_COLOURS),
  icon: string().oneOf(TARGET_ICONS).nullable().defined(),
  note: targetNoteSchema,
  photoUri: photoUriSchema,
  accuracyM: number().min(0).nullable().defined(),
  fixType: string().oneOf(FIX_TYPES).nullable().defined(),
  measuredAt: timestampSchema.notRequired(),
  readingCount: number().integer().min(0).notRequired(),
  poleHeightM: number().min(0).notRequired(),
  showOnCompass: boolean().required(),
  showOnWatch: boolean().required(),
  syncedToWatch: boolean().required(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type TargetChanges = Partial<
  Omit<Target, 'id' | 'createdAt' | 'updatedAt' | 'syncedToWatch'>
>;
export type TargetDraft = TargetChanges & Pick<Target, 'name' | 'lat' | 'lon' | 'source'>;

/** The fields of a target whose position was entered instead of measured. */
export const NO_SURVEY: Survey = {
  accuracyM: null,
  fixType: null,
  measuredAt: null,
  readingCount: null,
  poleHeightM: null,
};

/** Undefined when `target` has none of `SURVEY_FIELDS`. */
export function getTargetSurvey(target: Target): Survey | undefined {
  const {
    accuracyM,
    fixType,
    measuredAt = target.createdAt,
    readingCount = null,
    poleHeightM = null,
  } = target;
  const isMeasured = SURVEY_FIELDS.some((field) => (target[field] ?? null) !== null);
  return isMeasured ? { accuracyM, fixType, measuredAt, readingCount, poleHeightM } : undefined;
}

/** The caller has validated `draft`. */
export function addTarget(store: TargetStore, draft: TargetDraft): Target {
  const timestamp = store.createTimestamp();
  const target: Target = {
    id: store.createId(),
    name: draft.name,
    lat: draft.lat,
    lon: draft.lon,
    alt: draft.alt ?? null,
    source: draft.source,
    collectionId: draft.collectionId ?? null,
    colour: draft.colour ?? 'blue',
    icon: draft.icon ?? null,
    note: draft.note ?? '',
    photoUri: draft.photoUri ?? null,
    accuracyM: draft.accuracyM ?? null,
    fixType: draft.fixType ?? null,
    measuredAt: draft.measuredAt,
    readingCount: draft.readingCount,
    poleHeightM: draft.poleHeightM,
    showOnCompass: draft.showOnCompass ?? true,
    showOnWatch: draft.showOnWatch ?? false,
    syncedToWatch: false,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  store.targets.putEntity(target);
  return target;
}

export function updateTarget(store: TargetStore, targetId: string, changes: TargetChanges): void {
  store.targets.updateEntity(targetId, {
    ...changes,
    syncedToWatch: false,
    updatedAt: store.createTimestamp(),
  });
}

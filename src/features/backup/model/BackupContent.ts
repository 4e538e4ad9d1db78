import type { TrailChunk } from '../../../core/track/trailCodec';
import type { BackupTables, BackupValues } from '../../../store/backupSchema';

/** The first entry of the payload, as JSON. */
export interface BackupManifest {
  readonly createdAt: string;
  readonly tables: BackupTables;
  readonly values: BackupValues;
}

/** Everything in a backup but the bytes of its photos, which are copied between files. */
export interface BackupContent {
  readonly manifest: BackupManifest;
  /** The chunks of each track, in the order of `manifest.tables.tracks`. */
  readonly trails: readonly (readonly TrailChunk[])[];
}

export const CONTENT_KINDS = [
  'targets',
  'collections',
  'tracks',
  'measurements',
  'photos',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];
export type ContentCounts = Readonly<Record<ContentKind, number>>;

/** Each `photoUri` once, in the order of the payload's photo entries. */
export function listPhotoUris({ targets, measurements }: BackupTables): string[] {
  return [...new Set([...targets, ...measurements].flatMap(({ photoUri }) => photoUri ?? []))];
}

/** Replaces each `photoUri` with its value in `newUris`, or with null if it has none. */
export function replacePhotoUris(
  tables: BackupTables,
  newUris: ReadonlyMap<string, string>,
): BackupTables {
  function replaceUri<Owner extends { readonly photoUri: string | null }>(owner: Owner): Owner {
    return owner.photoUri === null
      ? owner
      : { ...owner, photoUri: newUris.get(owner.photoUri) ?? null };
  }
  return {
    ...tables,
    targets: tables.targets.map(replaceUri),
    measurements: tables.measurements.map(replaceUri),
  };
}

export function countContent(tables: BackupTables): ContentCounts {
  return {
    targets: tables.targets.length,
    collections: tables.collections.length,
    tracks: tables.tracks.length,
    measurements: tables.measurements.length,
    photos: listPhotoUris(tables).length,
  };
}

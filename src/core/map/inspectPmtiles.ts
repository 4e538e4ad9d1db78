import { decodeHTML } from 'entities/lib/decode.js';
import { gunzipSync, strFromU8 } from 'fflate';
import { bytesToHeader, Compression, type Header, TileType } from 'pmtiles';
import { array, type InferType, object, string } from 'yup';

import type { TileSchemaName } from './style/tileSchemas';
import type { MapBounds } from './viewport';

// Format: PMTiles specification, version 3.
const HEADER_BYTE_COUNT = 127;
const MAGIC_NUMBER = 'PMTiles';
const SUPPORTED_VERSION = 3;
/** Versions 1 and 2 start with "PM" and a 16-bit version number. */
const LEGACY_SIGNATURES = ['PM\x01\x00', 'PM\x02\x00'];
/** MapLibre Native reads neither Brotli nor Zstandard. */
const SUPPORTED_COMPRESSIONS = [Compression.None, Compression.Gzip];
const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];

const MAXIMUM_METADATA_BYTE_COUNT = 4_000_000;
const MAXIMUM_ATTRIBUTION_LENGTH = 120;
const MAXIMUM_ATTRIBUTION_HTML_LENGTH = 2000;
/** Both vector schemas are built from OpenStreetMap data. */
const DEFAULT_VECTOR_ATTRIBUTION = '© OpenStreetMap';

const metadataSchema = object({
  attribution: string().nullable(),
  vector_layers: array(object({ id: string(), fields: object() })).default([]),
});
type Metadata = InferType<typeof metadataSchema>;

export type PmtilesError =
  | 'unsupported_format'
  | 'unsupported_version'
  | 'truncated'
  | 'corrupted'
  | 'unsupported_compression'
  | 'unsupported_content';

export interface PmtilesSummary extends MapBounds {
  readonly schema: TileSchemaName;
  readonly maximumZoom: number;
  /** Plain text. */
  readonly attribution: string;
}

type RangeReader = (offset: number, length: number) => Promise<Uint8Array>;

function findSignatureError(headerBytes: Uint8Array): PmtilesError | null {
  const text = String.fromCharCode(...headerBytes);
  if (LEGACY_SIGNATURES.some((signature) => text.startsWith(signature))) {
    return 'unsupported_version';
  }
  if (!text.startsWith(MAGIC_NUMBER)) {
    return 'unsupported_format';
  }
  if (headerBytes.length < HEADER_BYTE_COUNT) {
    return 'truncated';
  }
  return headerBytes[MAGIC_NUMBER.length] === SUPPORTED_VERSION ? null : 'unsupported_version';
}

/** Also true for the versions that `inspectPmtiles` refuses. */
export function hasPmtilesSignature(headerBytes: Uint8Array): boolean {
  return findSignatureError(headerBytes) !== 'unsupported_format';
}

function findHeaderError(header: Header, byteCount: number): PmtilesError | null {
  const expectedByteCount = Math.max(
    header.rootDirectoryOffset + header.rootDirectoryLength,
    header.jsonMetadataOffset + header.jsonMetadataLength,
    header.leafDirectoryOffset + (header.leafDirectoryLength ?? 0),
    header.tileDataOffset + (header.tileDataLength ?? 0),
  );
  if (expectedByteCount > byteCount) {
    return 'truncated';
  }
  const compressions = [header.internalCompression, header.tileCompression];
  if (!compressions.every((compression) => SUPPORTED_COMPRESSIONS.includes(compression))) {
    return 'unsupported_compression';
  }
  const { minLon, maxLon, minLat, maxLat } = header;
  const hasValidLongitudes = minLon >= -180 && minLon < maxLon && maxLon <= 180;
  const hasValidLatitudes = minLat >= -90 && minLat < maxLat && maxLat <= 90;
  const hasValidMetadataSize = header.jsonMetadataLength <= MAXIMUM_METADATA_BYTE_COUNT;
  return hasValidLongitudes && hasValidLatitudes && hasValidMetadataSize ? null : 'corrupted';
}

/** Returns null for invalid gzip or JSON. */
function parseMetadata(bytes: Uint8Array, compression: Compression): Metadata | null {
  try {
    const jsonBytes =
      compression === Compression.Gzip
        ? gunzipSync(bytes, { out: new Uint8Array(MAXIMUM_METADATA_BYTE_COUNT) })
        : bytes;
    return metadataSchema.validateSync(JSON.parse(strFromU8(jsonBytes)));
  } catch {
    return null;
  }
}

function detectSchema(tileType: TileType, metadata: Metadata): TileSchemaName | null {
  if (tileType !== TileType.Mvt) {
    return RASTER_TILE_TYPES.includes(tileType) ? 'raster' : null;
  }
  // Before version 4, Protomaps named this field `pmap:kind`.
  if (metadata.vector_layers.some(({ id, fields }) => id === 'roads' && 'kind' in fields)) {
    return 'protomaps';
  }
  return metadata.vector_layers.some(({ id }) => id === 'transportation') ? 'openmaptiles' : null;
}

function convertAttributionToText(html: string): string {
  const text = html.slice(0, MAXIMUM_ATTRIBUTION_HTML_LENGTH).replace(/<[^>]*>/g, '');
  return decodeHTML(text).replace(/\s+/g, ' ').trim().slice(0, MAXIMUM_ATTRIBUTION_LENGTH);
}

/** Validates an archive of `byteCount` bytes. It reads only the header and the metadata. */
export async function inspectPmtiles(
  readRange: RangeReader,
  byteCount: number,
): Promise<{ readonly summary: PmtilesSummary } | { readonly error: PmtilesError }> {
  const headerBytes = Uint8Array.from(await readRange(0, HEADER_BYTE_COUNT));
  const signatureError = findSignatureError(headerBytes);
  if (signatureError !== null) {
    return { error: signatureError };
  }
  const header = bytesToHeader(headerBytes.buffer);
  const headerError = findHeaderError(header, byteCount);
  if (headerError !== null) {
    return { error: headerError };
  }
  const metadataBytes = await readRange(header.jsonMetadataOffset, header.jsonMetadataLength);
  const metadata = parseMetadata(metadataBytes, header.internalCompression);
  if (metadata === null) {
    return { error: 'corrupted' };
  }
  const schema = detectSchema(header.tileType, metadata);
  if (schema === null) {
    return { error: 'unsupported_content' };
  }
  const defaultAttribution = schema === 'raster' ? '' : DEFAULT_VECTOR_ATTRIBUTION;
  return {
    summary: {
      schema,
      maximumZoom: header.maxZoom,
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
      attribution: convertAttributionToText(metadata.attribution ?? '') || defaultAttribution,
    },
  };
}

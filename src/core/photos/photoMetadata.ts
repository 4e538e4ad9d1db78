import { errors, type ExpandedTags, load } from 'exifreader';

import { isWgs84Compatible } from '../geodesy/datum';
import type { LatLon } from '../geodesy/LatLon';

interface PhotoLocation extends LatLon {
  /** Metres above mean sea level. */
  readonly alt: number | null;
}

export interface PhotoMetadata {
  /** From the content, such as `jpeg` or `heic`. The iOS picker names a HEIC file `.jpg`. */
  readonly fileType: string;
  /** Null when the GPS tags are missing, zeroed or invalid. */
  readonly location: PhotoLocation | null;
  /** Why the photo's coordinates are not used: the receiver had no fix, or another datum. */
  readonly locationProblem?: 'void_fix' | 'unsupported_crs';
}

type ExifTags = NonNullable<ExpandedTags['exif']>;

const GPS_TAG_NAMES = [
  'GPSLatitude',
  'GPSLatitudeRef',
  'GPSLongitude',
  'GPSLongitudeRef',
  'GPSAltitude',
  'GPSAltitudeRef',
  'GPSStatus',
  'GPSMapDatum',
];
/** Exif 3.0 adds the reference 3. */
const NEGATIVE_ALTITUDE_REFERENCES: readonly unknown[] = [1, 3];

/** The block types that can hold a position. */
const ERASED_BLOCK_TYPES = ['exif', 'xmp'];

/** JPEG, PNG, WebP, and the ISO media container of HEIC. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP|[^]{4}ftyp)/;

export function hasPhotoSignature(headerBytes: Uint8Array): boolean {
  return PHOTO_SIGNATURE.test(String.fromCharCode(...headerBytes));
}

/** NaN unless `rational` is a numerator and a denominator, and also for 0/0. */
function convertRational(rational: unknown): number {
  return Array.isArray(rational) ? rational[0] / rational[1] : NaN;
}

/**
 * `hemispheres` is the positive and then the negative reference. Without a reference the sign is
 * unknown, and the result is NaN. A negative value is redundant with S or W, and NaN with N or E.
 */
function convertAngleDeg(parts: unknown, reference: unknown, hemispheres: 'NS' | 'EW'): number {
  if (!Array.isArray(parts)) {
    return NaN;
  }
  const [degrees, minutes, seconds] = parts.map(convertRational);
  // Cameras that store fractional minutes write the seconds as 0/0.
  const fractionDeg = Math.abs(minutes || 0) / 60 + Math.abs(seconds || 0) / 3600;
  const magnitudeDeg = fractionDeg > 1 ? NaN : Math.abs(degrees) + fractionDeg;
  const hemisphere = String(reference).charAt(0).toUpperCase();
  if (hemisphere === hemispheres[1]) {
    return -magnitudeDeg;
  }
  return hemisphere === hemispheres[0] && degrees >= 0 ? magnitudeDeg : NaN;
}

function readLocation(tags: ExifTags): PhotoLocation | null {
  const lat = convertAngleDeg(tags.GPSLatitude?.value, tags.GPSLatitudeRef?.value, 'NS');
  const lon = convertAngleDeg(tags.GPSLongitude?.value, tags.GPSLongitudeRef?.value, 'EW');
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  // Cameras write 0, 0 when they have no fix.
  if (!isInRange || (lat === 0 && lon === 0)) {
    return null;
  }
  const altitudeSign = NEGATIVE_ALTITUDE_REFERENCES.includes(tags.GPSAltitudeRef?.value) ? -1 : 1;
  const altitudeM = altitudeSign * convertRational(tags.GPSAltitude?.value);
  return { lat, lon, alt: Number.isFinite(altitudeM) ? altitudeM : null };
}

function readValidLocation(tags: ExifTags): Omit<PhotoMetadata, 'fileType'> {
  const location = readLocation(tags);
  if (location === null) {
    return { location };
  }
  // With the status V (void), cameras repeat the last fix, which can be days old.
  if (String(tags.GPSStatus?.value).toUpperCase() === 'V') {
    return { location: null, locationProblem: 'void_fix' };
  }
  return isWgs84Compatible(String(tags.GPSMapDatum?.value ?? ''))
    ? { location }
    : { location: null, locationProblem: 'unsupported_crs' };
}

/**
 * Reads the EXIF position. `bytes` is the whole file, because HEIC can store its tags at the end.
 * Returns null when `bytes` is not an image.
 */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata | null {
  try {
    const includeTags = { file: ['FileType'], exif: GPS_TAG_NAMES };
    const { file, exif = {} } = load(bytes, { expanded: true, includeTags });
    const fileType = file?.FileType?.value;
    return fileType === undefined || fileType === 'xml'
      ? null
      : { fileType, ...readValidLocation(exif) };
  } catch (error) {
    if (error instanceof errors.UnsupportedFormatError) {
      return null;
    }
    throw error;
  }
}

/** Returns a copy of the image file `bytes` with zeroed metadata, so that no offset in it changes. */
export function erasePhotoMetadata(bytes: Uint8Array): Uint8Array {
  const { metadataRange } = load(bytes, {
    expanded: true,
    includeOffsets: true,
    includeTags: { file: ['FileType'] },
  });
  const erasedBytes = new Uint8Array(bytes);
  for (const { type, start, end } of metadataRange?.blocks ?? []) {
    if (ERASED_BLOCK_TYPES.includes(type)) {
      erasedBytes.fill(0, start, end);
    }
  }
  return erasedBytes;
}

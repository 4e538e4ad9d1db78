import { zlibSync } from 'fflate';
import { crc32 } from 'node:zlib';

type Rational = [numerator: number, denominator: number];

const WIDTH_PX = 480;
const HEIGHT_PX = 320;
const GPS_TAG_IDS = {
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
  status: 9,
  datum: 18,
};
const GPS_DIRECTORY_TAG_ID = 0x8825;
const GPS_DIRECTORY_OFFSET = 26;
const FIELD_TYPES = { byte: 1, ascii: 2, long: 4, rational: 5 };

export type GpsTags = Partial<Record<keyof typeof GPS_TAG_IDS, string | number | Rational[]>>;

/** 48.8867 N, 2.3431 E, 130 m. */
export const MONTMARTRE_TAGS: GpsTags = {
  latitudeRef: 'N',
  latitude: [
    [48, 1],
    [53, 1],
    [1212, 100],
  ],
  longitudeRef: 'E',
  longitude: [
    [2, 1],
    [20, 1],
    [3516, 100],
  ],
  altitude: [[130, 1]],
};

function encodeInteger(value: number, byteCount: number) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

function encodeEntry(tagId: number, fieldType: number, count: number, value: Buffer) {
  const header = [encodeInteger(tagId, 2), encodeInteger(fieldType, 2), encodeInteger(count, 4)];
  return Buffer.concat([...header, value], 12);
}

function encodeDirectory(entries: Buffer[]) {
  return Buffer.concat([encodeInteger(entries.length, 2), ...entries, encodeInteger(0, 4)]);
}

/** A big-endian TIFF structure whose first directory only points to the GPS directory. */
function encodeExif(tags: GpsTags) {
  // A value of more than four bytes follows the directory, and its entry holds the offset.
  const longValues: Buffer[] = [];
  const longValuesOffset = GPS_DIRECTORY_OFFSET + 6 + 12 * Object.keys(tags).length;
  const entries = Object.entries(tags).map(([name, value]) => {
    if (typeof value === 'number') {
      return encodeEntry(GPS_TAG_IDS[name], FIELD_TYPES.byte, 1, Buffer.of(value));
    }
    const isText = typeof value === 'string';
    const bytes = isText
      ? Buffer.from(`${value}\0`)
      : Buffer.concat(value.flat().map((integer) => encodeInteger(integer, 4)));
    const fieldType = isText ? FIELD_TYPES.ascii : FIELD_TYPES.rational;
    const count = isText ? bytes.length : value.length;
    if (bytes.length <= 4) {
      return encodeEntry(GPS_TAG_IDS[name], fieldType, count, bytes);
    }
    const offset = encodeInteger(longValuesOffset + Buffer.concat(longValues).length, 4);
    longValues.push(bytes);
    return encodeEntry(GPS_TAG_IDS[name], fieldType, count, offset);
  });
  const pointer = encodeInteger(GPS_DIRECTORY_OFFSET, 4);
  return Buffer.concat([
    Buffer.from('4d4d002a00000008', 'hex'),
    encodeDirectory([encodeEntry(GPS_DIRECTORY_TAG_ID, FIELD_TYPES.long, 1, pointer)]),
    encodeDirectory(entries),
    ...longValues,
  ]);
}

/** A sunset behind hills. */
function computePixel(x: number, y: number) {
  if (y > 205 + 14 * Math.sin(x / 55) + 6 * Math.sin(x / 19)) {
    return [38, 30, 58];
  }
  return Math.hypot(x - 300, y - 175) < 34
    ? [255, 232, 170]
    : [80 + 0.75 * y, 70 + 0.4 * y, 150 - 0.3 * y];
}

function encodeChunk(type: string, data: Uint8Array) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeInteger(data.length, 4), body, encodeInteger(crc32(body), 4)]);
}

/** A PNG photo, with EXIF data if `tags` is given. */
export function createPhoto(tags?: GpsTags) {
  const scanlines = Array.from({ length: HEIGHT_PX }, (_row, y) => [
    0,
    ...Array.from({ length: WIDTH_PX }, (_column, x) => computePixel(x, y)).flat(),
  ]);
  const rgbFormat = Buffer.of(8, 2, 0, 0, 0);
  const bytes = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk(
      'IHDR',
      Buffer.concat([encodeInteger(WIDTH_PX, 4), encodeInteger(HEIGHT_PX, 4), rgbFormat]),
    ),
    ...(tags ? [encodeChunk('eXIf', encodeExif(tags))] : []),
    encodeChunk('IDAT', zlibSync(Uint8Array.from(scanlines.flat()))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
  return { name: 'photo.png', bytes: new Uint8Array(bytes) };
}

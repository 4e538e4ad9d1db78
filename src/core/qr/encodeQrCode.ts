import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { zlibSync } from 'fflate';
import { encodeQR } from 'qr';

/** ISO/IEC 18004 requires a light border of this width. */
const QUIET_ZONE_MODULE_COUNT = 4;
/** `qr` writes no ECI designator. Without this mark, ZBar takes some UTF-8 for Shift JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;

/** Rows of modules, quiet zone included. `true` is dark. */
export type QrMatrix = readonly (readonly boolean[])[];

// Format: W3C PNG Specification, third edition, sections 5 and 11.2.
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth 1, greyscale, deflate, adaptive filtering, no interlacing. */
const PIXEL_FORMAT_FIELDS = [1, 0, 0, 0, 0];
const FILTER_TYPE_NONE = 0;
const CRC32_POLYNOMIAL = 0xedb88320;

const MODULE_SIZE_PX = 16;
const DARK_MODULE_BYTES = [0x00, 0x00];
const LIGHT_MODULE_BYTES = [0xff, 0xff];

/** Throws when `text` exceeds the capacity of a QR code, about 2,300 bytes of UTF-8. */
export function createQrMatrix(text: string): QrMatrix {
  const payload = NON_ASCII_CHARACTER.test(text) ? BYTE_ORDER_MARK + text : text;
  return encodeQR(payload, 'raw', {
    ecc: 'medium',
    encoding: 'byte',
    border: QUIET_ZONE_MODULE_COUNT,
  });
}

function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = crc & 1 ? (crc >>> 1) ^ CRC32_POLYNOMIAL : crc >>> 1;
    }
  }
  return ~crc;
}

function encodeChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(utf8ToBytes(type), data);
  return concatBytes(encodeUint32(data.length), body, encodeUint32(computeCrc32(body)));
}

/** A black-on-white PNG file of the QR code of `text`. */
export function encodeQrPng(text: string): Uint8Array {
  const matrix = createQrMatrix(text);
  const scanlines = matrix.flatMap((row) => {
    const pixelBytes = row.flatMap((isDark) => (isDark ? DARK_MODULE_BYTES : LIGHT_MODULE_BYTES));
    return new Array<Uint8Array>(MODULE_SIZE_PX).fill(
      Uint8Array.of(FILTER_TYPE_NONE, ...pixelBytes),
    );
  });
  const sizeBytes = encodeUint32(scanlines.length);
  return concatBytes(
    Uint8Array.from(PNG_SIGNATURE),
    encodeChunk('IHDR', concatBytes(sizeBytes, sizeBytes, Uint8Array.from(PIXEL_FORMAT_FIELDS))),
    encodeChunk('IDAT', zlibSync(concatBytes(...scanlines))),
    encodeChunk('IEND', new Uint8Array(0)),
  );
}

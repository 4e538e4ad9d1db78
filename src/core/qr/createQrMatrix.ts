import { encodeQR } from 'qr';

/** ISO/IEC 18004 requires a light border of this width. */
const QUIET_ZONE_MODULE_COUNT = 4;
/** `qr` writes no ECI designator. Without this mark, ZBar takes some UTF-8 for Shift JIS. */
const BYTE_ORDER_MARK = '\uFEFF';
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/;

/** Rows of modules, quiet zone included. `true` is dark. */
export type QrMatrix = readonly (readonly boolean[])[];

/** Throws when `text` exceeds the capacity of a QR code, about 2,300 bytes of UTF-8. */
export function createQrMatrix(text: string): QrMatrix {
  const payload = NON_ASCII_CHARACTER.test(text) ? BYTE_ORDER_MARK + text : text;
  return encodeQR(payload, 'raw', {
    ecc: 'medium',
    encoding: 'byte',
    border: QUIET_ZONE_MODULE_COUNT,
  });
}

import { encodeQR } from 'qr';

/** ISO/IEC 18004 requires a light border of this width. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** Rows of modules, quiet zone included. `true` is dark. */
export type QrMatrix = readonly (readonly boolean[])[];

/** Throws when `text` exceeds the capacity of a QR code, 2,331 bytes of UTF-8. */
export function createQrMatrix(text: string): QrMatrix {
  return encodeQR(text, 'raw', { ecc: 'medium', border: QUIET_ZONE_MODULE_COUNT });
}

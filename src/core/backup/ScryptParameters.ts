/** N, r and p of RFC 7914. A derivation needs 128 × `cost` × `blockSize` bytes of memory. */
export interface ScryptParameters {
  readonly cost: number;
  readonly blockSize: number;
  readonly parallelization: number;
}

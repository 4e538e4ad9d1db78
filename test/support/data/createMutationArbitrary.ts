import fc from 'fast-check';

const SYNTAX_FRAGMENTS = [
  ...'<>/"\'&,;[]{}:-.\r\n\0',
  '<![CDATA[',
  '<!--',
  '1e999',
  'null',
  '__proto__',
];

const mutationArbitrary = fc.record({
  index: fc.nat(),
  deletedByteCount: fc.oneof(fc.constant(1), fc.nat(30)),
  insertedBytes: fc.oneof(
    fc.uint8Array({ maxLength: 1, max: 127 }),
    fc.constantFrom(...SYNTAX_FRAGMENTS.map((text) => Buffer.from(text))),
  ),
});

/** One of `samples`, with one to three ranges of bytes deleted, inserted or replaced. */
export function createMutationArbitrary(samples: readonly (string | Uint8Array)[]) {
  return fc
    .tuple(fc.constantFrom(...samples), fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }))
    .map(([sample, mutations]) =>
      mutations.reduce((bytes, { index, deletedByteCount, insertedBytes }) => {
        const startIndex = index % (bytes.length + 1);
        const suffix = bytes.subarray(startIndex + deletedByteCount);
        return Buffer.concat([bytes.subarray(0, startIndex), insertedBytes, suffix]);
      }, Buffer.from(sample)),
    );
}

import fc from 'fast-check';

import { decodeQrCode } from './decodeQrCode';
import { createQrMatrix } from './encodeQrCode';

const IMAGE_SIZE_PX = 400;

function renderCode(text: string, { rotationRad = 0, dark = 40, light = 210 } = {}) {
  const matrix = createQrMatrix(text);
  const modulesPerPx = matrix.length / (0.65 * IMAGE_SIZE_PX);
  const [cosine, sine] = [Math.cos(rotationRad), Math.sin(rotationRad)];
  const { floor } = Math;
  const data = new Uint8Array(IMAGE_SIZE_PX ** 2).map((_, index) => {
    const x = ((index % IMAGE_SIZE_PX) - IMAGE_SIZE_PX / 2) * modulesPerPx;
    const y = (floor(index / IMAGE_SIZE_PX) - IMAGE_SIZE_PX / 2) * modulesPerPx;
    const row = matrix[floor(x * sine + y * cosine + matrix.length / 2)];
    return row?.[floor(x * cosine - y * sine + matrix.length / 2)] ? dark : light;
  });
  return { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX, data };
}

test.each(['geo:40.0,-3.0', 'Café de l’Opéra', 'الكعبة المشرفة', '富士山 🗻'])(
  'decodes %s',
  (text) => {
    expect(decodeQrCode(renderCode(text), 'picture')).toBe(text);
  },
);

test('decodes any text at any rotation', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.nat(628),
      (text, centiradians) => {
        expect(decodeQrCode(renderCode(text, { rotationRad: centiradians / 100 }), 'picture')).toBe(
          text,
        );
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('decodes a light code on a dark background', () => {
  expect(decodeQrCode(renderCode('geo:1,2', { dark: 230, light: 20 }), 'picture')).toBe('geo:1,2');
});

test('returns null for a frame without a code', () => {
  expect(
    decodeQrCode({ width: 64, height: 64, data: new Uint8Array(64 * 64) }, 'frame'),
  ).toBeNull();
});

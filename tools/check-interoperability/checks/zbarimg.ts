import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encodeQrPng } from '../../../src/core/qr/encodeQrCode';
import { runProgram } from '../../check-native/runProgram';

const TEXTS = [
  'geo:48.8584,2.2945',
  `geo:21.4225,39.8262?q=21.4225,39.8262(${encodeURIComponent('الكعبة المشرفة '.repeat(4))})`,
  'Café de l’Opéra 48.8710, 2.3318',
  'Café',
  'Peñón de Ifach',
  'الكعبة المشرفة',
  '富士山 ⛰',
];

/** ZBar must read each shared PNG file as exactly its text. */
export function runCheck(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'zbarimg-'));
  const imagePath = path.join(outputDirectory, 'code.png');
  try {
    for (const text of TEXTS) {
      writeFileSync(imagePath, encodeQrPng(text));
      assert.equal(runProgram('zbarimg', ['--quiet', '--raw', '--nodbus', imagePath]), `${text}\n`);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { readGnssText } from '../../gnss/readGnssText';

/** Smaller than most frames and sentences, so that they arrive in pieces as on a socket. */
const PACKET_BYTE_COUNT = 47;

/** Returns the path of `fileName`, or of its gzipped form, in `directory`. */
export function findDataFile(directory: string, fileName: string): string | undefined {
  return [fileName, `${fileName}.gz`].map((name) => path.join(directory, name)).find(existsSync);
}

export function listFiles(directoryPath: string): string[] {
  const names = existsSync(directoryPath) ? readdirSync(directoryPath) : [];
  return names.map((name) => path.join(directoryPath, name));
}

export function readPackets(filePath: string): Uint8Array[] {
  const bytes = readGnssText(filePath, (text) => Buffer.from(text, 'latin1'));
  return Array.from({ length: Math.ceil(bytes.length / PACKET_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * PACKET_BYTE_COUNT, (index + 1) * PACKET_BYTE_COUNT),
  );
}

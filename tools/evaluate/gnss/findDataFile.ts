import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of `fileName`, or of its gzipped form, in `directory`. */
export function findDataFile(directory: string, fileName: string): string | undefined {
  return [fileName, `${fileName}.gz`].map((name) => path.join(directory, name)).find(existsSync);
}

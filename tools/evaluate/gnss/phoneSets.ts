import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findDataFile } from './dataFiles';
import { type PhoneReference, readPhoneReference } from './phoneReferences';

/** A phone recording that has a truth. */
export interface PhoneSet {
  readonly name: string;
  readonly directory: string;
  readonly roverPath: string;
  /** Absent for a log that has navigation messages. */
  readonly navigationPath?: string;
  readonly reference: PhoneReference;
}

export function findPhoneSets(dataDirectory: string): PhoneSet[] {
  return readdirSync(dataDirectory)
    .sort()
    .flatMap((name) => {
      const directory = path.join(dataDirectory, name);
      const roverPath =
        findDataFile(directory, 'gnss_log.txt') ?? findDataFile(directory, 'rover.obs');
      const navigationPath = findDataFile(directory, 'broadcast.nav');
      const reference = readPhoneReference(directory);
      return roverPath === undefined || reference === null
        ? []
        : { name, directory, roverPath, navigationPath, reference };
    });
}

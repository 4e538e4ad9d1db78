import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES, type TranslatedName } from '../../../src/core/locale/Language';

/** Keyed by GeoNames ID ("2643743") or region code ("US.IL"). */
export type Translations = ReadonlyMap<string, Partial<TranslatedName>>;

const MO_MAGIC_NUMBER = 0x950412de;
const MESSAGE_COUNT_OFFSET = 8;
const KEY_TABLE_POINTER_OFFSET = 12;
const VALUE_TABLE_POINTER_OFFSET = 16;
/** A string descriptor is a 32-bit byte count followed by a 32-bit file offset. */
const DESCRIPTOR_BYTE_COUNT = 8;

function readCatalogString(catalog: Buffer, tablePointerOffset: number, index: number): string {
  const descriptorOffset = catalog.readUInt32LE(tablePointerOffset) + index * DESCRIPTOR_BYTE_COUNT;
  const byteCount = catalog.readUInt32LE(descriptorOffset);
  const stringOffset = catalog.readUInt32LE(descriptorOffset + 4);
  return catalog.toString('utf8', stringOffset, stringOffset + byteCount);
}

/** The key and value of each message in a gettext MO file. */
function readCatalog(catalogPath: string): [string, string][] {
  const catalog = readFileSync(catalogPath);
  if (catalog.readUInt32LE(0) !== MO_MAGIC_NUMBER) {
    throw new Error(`${catalogPath} is not a little-endian MO file`);
  }
  return Array.from({ length: catalog.readUInt32LE(MESSAGE_COUNT_OFFSET) }, (_, index) => [
    readCatalogString(catalog, KEY_TABLE_POINTER_OFFSET, index),
    readCatalogString(catalog, VALUE_TABLE_POINTER_OFFSET, index),
  ]);
}

/** `packageDirectory` holds the extracted Debian package libgeonames-common. */
export function readTranslations(packageDirectory: string): Translations {
  const translations = new Map<string, Partial<TranslatedName>>();
  for (const language of LANGUAGES) {
    const relativePath = `usr/share/locale/${language}/LC_MESSAGES/geonames.mo`;
    for (const [key, name] of readCatalog(path.join(packageDirectory, relativePath))) {
      translations.set(key, { ...translations.get(key), [language]: name.trim() });
    }
  }
  return translations;
}

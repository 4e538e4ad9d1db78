import {
  GALACTIC_CENTER,
  getConstellations,
  getMessierObjects,
  getNamedStars,
} from '../../../core/astronomy/catalogs';
import { FEATURED_SATELLITES, type Satellite } from '../../../core/astronomy/satellites/Satellite';
import { type SkyObject, SOLAR_SYSTEM_BODIES } from '../../../core/astronomy/SkyObject';
import { completeWork, type SlicedWork } from '../../../core/state/SlicedWork';
import { LEADING_ARTICLE, normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { Localization } from '../../../i18n/Localization';
import type { EnglishResources } from '../../../i18n/resources';
import { formatSkyObjectName, formatSkyObjectType } from './skyNames';

interface SearchEntry {
  readonly object: SkyObject;
  /** Each normalized name between two `|`, the displayed one first. */
  readonly nameKey: string;
  readonly typeKey: string;
}

export type SkySearchIndex = readonly SearchEntry[];

type AliasKey = keyof EnglishResources['skyObjects']['aliases'];

const ALIAS_KEYS: Partial<Record<string, AliasKey>> = {
  moon: 'moon',
  venus: 'venus',
  mars: 'mars',
  galacticCenter: 'milkyWay',
  'satellite:25544': 'iss',
  'satellite:48274': 'tiangong',
  'satellite:20580': 'hubble',
  'star:32349': 'sirius',
  'star:26311': 'alnilam',
  'star:11767': 'polaris',
  'messier:45': 'pleiades',
  'constellation:UMa': 'ursaMajor',
  'constellation:UMi': 'ursaMinor',
  'constellation:Cyg': 'cygnus',
  'constellation:Sgr': 'sagittarius',
  'constellation:Cru': 'crux',
};

/** Drops spaces too, so that "M 31" matches "M31". */
function normalizeName(name: string): string {
  return normalizeSearchText(name).replace(/ /g, '');
}

function listCatalogNames(object: SkyObject): string[] {
  switch (object.kind) {
    case 'body':
      return [object.id];
    case 'satellite':
      return [object.elements.OBJECT_NAME, String(object.elements.NORAD_CAT_ID)];
    case 'deepSky':
      return [
        object.id,
        object.designation,
        object.alternateDesignation ?? '',
        object.names?.en ?? '',
      ];
    default:
      return [object.designation, object.names?.en ?? ''];
  }
}

function createEntry(object: SkyObject, localization: Localization): SearchEntry {
  const aliasKey = ALIAS_KEYS[object.id];
  const aliases = aliasKey ? localization.t(`skyObjects.aliases.${aliasKey}`).split(',') : [];
  const names = [
    formatSkyObjectName(object, localization),
    ...listCatalogNames(object),
    ...aliases,
  ];
  return {
    object,
    nameKey: `|${names.map(normalizeName).join('|')}|`,
    typeKey: normalizeName(formatSkyObjectType(object, localization)),
  };
}

/** Normalizes one name and translates nothing, because an import can hold thousands of these. */
function createUntranslatedEntry(satellite: Satellite, typeKey: string): SearchEntry {
  const { OBJECT_NAME, NORAD_CAT_ID } = satellite.elements;
  return { object: satellite, nameKey: `|${normalizeName(OBJECT_NAME)}|${NORAD_CAT_ID}|`, typeKey };
}

/** Returns a copy of `index` that also covers `satellites`. */
export function* addSatellitesToIndex(
  index: SkySearchIndex,
  satellites: readonly Satellite[],
  localization: Localization,
): SlicedWork<SkySearchIndex> {
  const typeKey = normalizeName(localization.t('skyObjects.types.satellite'));
  const entries: SearchEntry[] = [];
  for (const satellite of satellites) {
    entries.push(
      satellite.id in FEATURED_SATELLITES
        ? createEntry(satellite, localization)
        : createUntranslatedEntry(satellite, typeKey),
    );
    yield entries.length / satellites.length;
  }
  return index.concat(entries);
}

/** Covers the solar system, named stars, Messier objects, constellations and `satellites`. */
export function createSkySearchIndex(
  satellites: readonly Satellite[],
  localization: Localization,
): SkySearchIndex {
  const naturalObjects = [
    ...SOLAR_SYSTEM_BODIES,
    ...getNamedStars(),
    ...getMessierObjects(),
    GALACTIC_CENTER,
    ...getConstellations(),
  ];
  const naturalIndex = naturalObjects.map((object) => createEntry(object, localization));
  return completeWork(addSatellitesToIndex(naturalIndex, satellites, localization));
}

/** Whether `text` is part of the type, or is the type with a name, as in "planet Mars". */
function matchesType({ nameKey, typeKey }: SearchEntry, text: string): boolean {
  return (
    typeKey.includes(text) ||
    (text.includes(typeKey) && nameKey.includes(`|${text.replace(typeKey, '')}|`))
  );
}

/**
 * Exact names first, then prefixes of the displayed name, other prefixes, substrings and types.
 * An empty `query` matches every object.
 */
export function searchSkyObjects(index: SkySearchIndex, query: string): SkyObject[] {
  const text = normalizeName(query);
  if (text === '') {
    return index.map(({ object }) => object);
  }
  const bareText = normalizeName(normalizeSearchText(query).replace(LEADING_ARTICLE, ''));
  const findMatches = (patterns: readonly string[]): SearchEntry[] =>
    Array.from(new Set(patterns)).flatMap((pattern) =>
      index.filter(({ nameKey }) => nameKey.includes(pattern)),
    );
  const nameMatches = [
    ...findMatches([`|${text}|`, `|${bareText}|`]),
    ...index.filter(({ nameKey }) => nameKey.startsWith(`|${text}`)),
    ...findMatches([`|${text}`, `|${bareText}`, text]),
  ];
  const typeMatches = index.filter((entry) => matchesType(entry, bareText));
  return Array.from(new Set(nameMatches.concat(typeMatches)), ({ object }) => object);
}

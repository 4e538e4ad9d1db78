import { createTerm, type NameTier } from '../search/terms';
import { splitWords } from '../text/splitWords';
import type { CopyValue } from './copyRows';
import { MAJOR_PLACE_IMPORTANCE } from './importance';
import type { Place } from './Place';

/** The columns of `places`, in the order of `createPlaceRow`. */
export const PLACE_COPY_COLUMNS = `dataset_id, importance, lat, lon, primary_name_count, extent_m,
  country_code, is_country_in_label, label_areas, area_words, names, search_names,
  localized_names, terms`;

function selectNameTier(place: Place): NameTier {
  if (place.isAddress) {
    return 'addressWord';
  }
  return place.importance >= MAJOR_PLACE_IMPORTANCE ? 'majorWord' : 'minorWord';
}

/** Keeps the first spelling of each normalized name. */
function addNames(nameBySearchName: Map<string, string>, names: readonly string[]): void {
  for (const name of names) {
    const searchName = splitWords(name).join(' ');
    if (!nameBySearchName.has(searchName)) {
      nameBySearchName.set(searchName, name);
    }
  }
}

function listTerms(place: Place, searchNames: string[], areaWords: string[]): string[] {
  const tier = selectNameTier(place);
  const terms = new Set(areaWords.map((word) => createTerm('areaWord', word)));
  for (const searchName of searchNames.filter(Boolean)) {
    const words = searchName.split(' ');
    terms.add(createTerm('fullName', words.join('')));
    words.forEach((word) => terms.add(createTerm(tier, word)));
  }
  if (place.countryCode !== null) {
    terms.add(createTerm('countryCode', place.countryCode));
  }
  return [...terms];
}

export function createPlaceRow(datasetId: number, place: Place): CopyValue[] {
  const localizedNames = Object.values(place.localizedNames);
  const nameBySearchName = new Map<string, string>();
  addNames(nameBySearchName, [...place.primaryNames, ...localizedNames]);
  const primaryNameCount = nameBySearchName.size;
  addNames(nameBySearchName, place.alternateNames);
  const searchNames = [...nameBySearchName.keys()];
  const areaWords = [...new Set(splitWords([...place.labelAreas, ...place.qualifiers].join(' ')))];
  return [
    datasetId,
    place.importance,
    place.lat,
    place.lon,
    primaryNameCount,
    place.extentM,
    place.countryCode,
    place.isCountryInLabel,
    place.labelAreas.filter((area) => !place.primaryNames.includes(area)),
    areaWords.join(' '),
    [...nameBySearchName.values()],
    searchNames,
    localizedNames.length > 0 ? JSON.stringify(place.localizedNames) : null,
    listTerms(place, searchNames, areaWords).join(' '),
  ];
}

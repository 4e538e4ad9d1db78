import { HEMISPHERE_WORDS } from '../../coordinates/degrees/vocabulary';
import { normalizeSearchText } from '../../text/normalizeSearchText';

const MAXIMUM_HEADER_LENGTH = 60;

/** Header names, separated by `|`. Where a file has several for one field, the earliest is used. */
const HEADER_NAMES = {
  latitude: 'latitude|lat|latitud|breitengrad|breite|خط العرض|دائرة العرض|y',
  longitude: 'longitude|lon|lng|long|longitud|längengrad|länge|خط الطول|x',
  latitudeHemisphere:
    'n s|ns|latitude ref|lat ref|latitude hemisphere|lat hemisphere|lat dir|latitude n s|lat n s',
  longitudeHemisphere:
    'e w|ew|e o|longitude ref|lon ref|longitude hemisphere|lon hemisphere|lon dir|longitude e w|lon e w',
  easting: 'easting|utm easting|utm east|utm e|utm x|x utm|utmx|utm este|east|este|est|ostwert',
  northing:
    'northing|utm northing|utm north|utm n|utm y|y utm|utmy|utm norte|north|norte|nord|nordwert',
  zone: 'utm zone|zone utm|zona utm|zone number|zone|huso|fuseau|zona',
  band: 'utm ch|utm band|zone letter|latitude band|band|banda|bande',
  hemisphere: 'utm hemisphere|hemisphere|hemisferio',
  datum: 'map datum|geodetic datum|datum',
  location:
    'coordinates|coords|lat lon|lat long|lat lng|latitude longitude|latlng|latlon|coordonnées|coordenadas|الإحداثيات|إحداثيات|geo point|geo point 2d|wkt|geometry|gps|mgrs|utm|plus code|position|location|ubicación|الموقع|url|link',
  altitude:
    'altitude|elevation|alt|ele|elev|altitud|elevación|höhe|الارتفاع|ارتفاع|height|altura|hauteur|cota|z',
  name: 'name|title|nom|titre|nombre|título|الاسم|اسم|label|waypoint|place|site|lieu|lugar|المكان|point|station|city|ville|ciudad|location|id',
  note: 'note|notes|description|desc|comment|comments|cmt|remarks|commentaire|remarque|remarques|nota|notas|descripción|comentario|commentaires|comentarios|descriptions|remark|observation|observations|observación|observaciones|beschreibung|bemerkung|bemerkungen|kommentar|تعليق|تعليقات|ملاحظة|ملاحظات|الوصف|address|adresse|dirección|العنوان',
  group:
    'collection|group|folder|category|groupe|dossier|catégorie|colección|grupo|carpeta|categoría|المجموعة|الفئة',
  time: 'time|timestamp|date time|datetime|utc time|time utc|heure|hora|الوقت|date',
  date: 'date|utc date|fecha|التاريخ',
  accuracyM: 'accuracy',
  fixType: 'fix type',
  measuredAt: 'measured at',
  readingCount: 'readings',
  poleHeightM: 'pole length',
} as const;

export type CsvField = keyof typeof HEADER_NAMES;

const NORMALIZED_HEADER_NAMES = Object.entries(HEADER_NAMES).map(([field, names]) => ({
  field,
  names: names.split('|').map(normalizeSearchText),
}));

/** Words that state a unit, a datum or a source, as in "GPS Latitude (decimal degrees)". */
const QUALIFIER =
  /^(?:gps|geo|point|wgs|wgs84|84|decimal|dec|dd|dms|deg|degrees|degres|grados|in|en|m|meters|metres|metros|ft|feet|pieds|pies|م|متر|قدم)$/;
const FEET = /(?:^| )(?:ft|feet|pieds|pies|قدم)(?: |$)/;
const AXIS_WITH_SUFFIX = /^((?:lat|lon|lng)[a-z]*) ([a-z]+)$/;
/** As in "xcoord" and "Coordenada Y". */
const CARTESIAN_AXIS = /^(?:coord[a-z]* )?([xy])(?: ?coord[a-z]*)?$/;
const NAME_WORD = /(?:^| )(?:name|nom|nombre|اسم)(?: |$)/;
/** Survey tools put the question before the axis: "location-Latitude", "_well_longitude". */
const PREFIXED_FIELD = /^(.+) (lat|latitude?|lon|lng|long|longitude?|alt|altitude?)$/;
/** As in a logger's "LATITUDE N/S". */
const HEMISPHERES_SUFFIX = / (?:n s|e w|e o)$/;

export type ColumnIndices = Record<CsvField, number>;

interface Header {
  /** Normalized words without qualifiers, such as "latitude". */
  readonly key: string;
  readonly isInFeet: boolean;
  readonly isSouthOrWest: boolean;
}

export function parseHeader(cell: string): Header {
  const spacedText = cell.slice(0, MAXIMUM_HEADER_LENGTH).replace(/([a-z]|GPS)(?=[A-Z])/g, '$1 ');
  const words = normalizeSearchText(spacedText).match(/[a-z0-9\u0621-\u064a]+/g) ?? [];
  const key = words.filter((word) => !QUALIFIER.test(word)).join(' ') || words.join(' ');
  const [, axisKey = '', suffix = ''] = AXIS_WITH_SUFFIX.exec(key) ?? [];
  const hemisphere = HEMISPHERE_WORDS.get(suffix);
  return {
    key: hemisphere === undefined ? key.replace(CARTESIAN_AXIS, '$1') : axisKey,
    isInFeet: FEET.test(words.join(' ')),
    isSouthOrWest: hemisphere === 'S' || hemisphere === 'W',
  };
}

export function hasAxisColumns({ latitude, longitude }: ColumnIndices): boolean {
  return latitude !== -1 && longitude !== -1;
}

export function hasGridColumns({ easting, northing }: ColumnIndices): boolean {
  return easting !== -1 && northing !== -1;
}

/** -1 for a field that `keys` lacks. Degrees take precedence over UTM, and UTM over `location`. */
export function findColumnIndices(keys: readonly string[]): ColumnIndices {
  const entries = NORMALIZED_HEADER_NAMES.map(({ field, names }) => {
    const key = names.find((name) => keys.includes(name));
    return [field, key === undefined ? -1 : keys.indexOf(key)];
  });
  const indices: ColumnIndices = Object.fromEntries(entries);
  // Beside X and Y, a single "Longitud", "Länge" or "Breite" is a length.
  const hasCartesianAxis = keys[indices.latitude] === 'y' || keys[indices.longitude] === 'x';
  if (hasCartesianAxis && keys.includes('x') && keys.includes('y')) {
    indices.latitude = keys.indexOf('y');
    indices.longitude = keys.indexOf('x');
  }
  if (hasAxisColumns(indices)) {
    // X and Y are degrees or UTM, as their values show.
    const isCartesian = keys[indices.longitude] === 'x';
    indices.easting = isCartesian ? indices.longitude : -1;
    indices.northing = isCartesian ? indices.latitude : -1;
  }
  if (hasAxisColumns(indices) || (hasGridColumns(indices) && indices.zone !== -1)) {
    indices.location = -1;
  }
  if (indices.name === indices.location) {
    indices.name = -1;
  }
  // "Site name" is a better name than "City" or "ID".
  const compoundNameIndex = keys.findIndex((key) => NAME_WORD.test(key));
  if (compoundNameIndex !== -1 && !NAME_WORD.test(keys[indices.name] ?? '')) {
    indices.name = compoundNameIndex;
  }
  return indices;
}

/** Removes each prefix that both axes have. A title such as "Latitude, longitude of wells" has none. */
function removeSurveyPrefixes(keys: readonly string[]): string[] {
  const matches = keys.map((key) => PREFIXED_FIELD.exec(key));
  const listPrefixes = (axisPattern: RegExp): string[] =>
    matches.flatMap((match) => (match !== null && axisPattern.test(match[2]) ? [match[1]] : []));
  const longitudePrefixes = new Set(listPrefixes(/^l[on]/));
  const prefixes = new Set(listPrefixes(/^lat/).filter((prefix) => longitudePrefixes.has(prefix)));
  return matches.map((match, index) => {
    if (match !== null && prefixes.has(match[1])) {
      return match[2];
    }
    // KoboToolbox repeats the position in a column with the name of the question.
    return keys[index] === 'location' && prefixes.has('location') ? 'coordinates' : keys[index];
  });
}

/** The key of each header. Longer forms of the axes apply only when the plain ones are absent. */
export function listHeaderKeys(headers: readonly Header[]): string[] {
  const keys = headers.map(({ key }) => key);
  return hasAxisColumns(findColumnIndices(keys))
    ? keys
    : removeSurveyPrefixes(keys.map((key) => key.replace(HEMISPHERES_SUFFIX, '')));
}

export function isNoteKey(key: string): boolean {
  return NORMALIZED_HEADER_NAMES.some(
    ({ field, names }) => field === 'note' && names.includes(key),
  );
}

import { computeSphericalDistanceM } from '../../geodesy/distance';
import type { LatLon } from '../../geodesy/LatLon';
import type { Language } from '../../locale/Language';
import { toRadians } from '../../math/angles';
import { normalizeSearchText } from '../../text/normalizeSearchText';
import type { MapPlace, PlaceKind } from './MapPlace';

/** A step is about 0.1 m. */
const STEPS_PER_DEGREE = 1e6;
/** A shorter term matches only the start of a word. A longer one also finds "spitze" in a compound. */
const MINIMUM_INFIX_LENGTH = 4;
/** Chinese, Japanese and Korean, whose names have no spaces between words. */
const UNSPACED_SCRIPT = /[\u3040-\ud7af]/;
/** Overlapping areas contain the same place, and a coarse tile rounds its position. */
const DUPLICATE_DISTANCE_M = 100;

export interface IndexedPlace extends MapPlace {
  /** The names that differ from `name`, by property key, such as `name:fr`. */
  readonly translations?: Readonly<Partial<Record<string, string>>>;
}

/** The places of one area as parallel arrays, which are stored as JSON. */
export interface PlaceIndex {
  readonly names: readonly string[];
  /** Every name of the place, normalized, with a space before each word. */
  readonly searchTexts: readonly string[];
  readonly kinds: readonly PlaceKind[];
  readonly latitudesDeg: readonly number[];
  readonly longitudesDeg: readonly number[];
  readonly altitudesM: readonly (number | null)[];
  readonly translations: readonly (IndexedPlace['translations'] | null)[];
}

export interface PlaceQuery {
  /** Empty text matches every place. */
  readonly text: string;
  /** Null matches every kind. */
  readonly kinds: readonly PlaceKind[] | null;
  readonly origin: LatLon;
  readonly language: Language;
  readonly limit: number;
}

export function createPlaceIndex(places: readonly IndexedPlace[]): PlaceIndex {
  return {
    names: places.map(({ name }) => name),
    searchTexts: places.map(({ name, translations }) => {
      const allNames = translations ? [name, ...Object.values(translations)].join(' ') : name;
      return ` ${normalizeSearchText(allNames)}`;
    }),
    kinds: places.map(({ kind }) => kind),
    latitudesDeg: places.map(({ lat }) => Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE),
    longitudesDeg: places.map(({ lon }) => Math.round(lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE),
    altitudesM: places.map(({ altitudeM }) => altitudeM),
    translations: places.map(({ translations }) => translations ?? null),
  };
}

export function concatenatePlaceIndexes(indexes: readonly PlaceIndex[]): PlaceIndex {
  return {
    names: indexes.flatMap(({ names }) => names),
    searchTexts: indexes.flatMap(({ searchTexts }) => searchTexts),
    kinds: indexes.flatMap(({ kinds }) => kinds),
    latitudesDeg: indexes.flatMap(({ latitudesDeg }) => latitudesDeg),
    longitudesDeg: indexes.flatMap(({ longitudesDeg }) => longitudesDeg),
    altitudesM: indexes.flatMap(({ altitudesM }) => altitudesM),
    translations: indexes.flatMap(({ translations }) => translations),
  };
}

function listSearchTerms(text: string): string[] {
  return normalizeSearchText(text)
    .split(' ')
    .map((word) =>
      word.length >= MINIMUM_INFIX_LENGTH || UNSPACED_SCRIPT.test(word) ? word : ` ${word}`,
    );
}

/** The `limit` nearest matching rows, by equirectangular distance, which needs no trigonometry per row. */
function findNearestRows(index: PlaceIndex, { text, kinds, origin, limit }: PlaceQuery): number[] {
  const { searchTexts, kinds: rowKinds, latitudesDeg, longitudesDeg } = index;
  const { lat, lon } = origin;
  const [firstTerm, ...otherTerms] = listSearchTerms(text);
  const longitudeScale = Math.cos(toRadians(lat));
  const hasOtherTerms = (row: number): boolean =>
    otherTerms.every((term) => searchTexts[row].includes(term));
  let candidates: { row: number; squaredDistance: number }[] = [];
  let cutoff = Infinity;

  function keepNearest(): void {
    candidates = candidates
      .sort((first, second) => first.squaredDistance - second.squaredDistance)
      .slice(0, limit);
  }

  for (let row = 0, rowCount = searchTexts.length; row < rowCount; row++) {
    const northDeg = latitudesDeg[row] - lat;
    const eastDeg = (longitudesDeg[row] - lon) * longitudeScale;
    const squaredDistance = northDeg * northDeg + eastDeg * eastDeg;
    if (
      squaredDistance < cutoff &&
      (kinds === null || kinds.includes(rowKinds[row])) &&
      searchTexts[row].includes(firstTerm) &&
      hasOtherTerms(row)
    ) {
      candidates.push({ row, squaredDistance });
      if (candidates.length >= 2 * limit) {
        keepNearest();
        cutoff = candidates[limit - 1].squaredDistance;
      }
    }
  }
  keepNearest();
  return candidates.map(({ row }) => row);
}

function readPlace(index: PlaceIndex, row: number, language: Language): MapPlace {
  return {
    name: index.translations[row]?.[`name:${language}`] ?? index.names[row],
    kind: index.kinds[row],
    lat: index.latitudesDeg[row],
    lon: index.longitudesDeg[row],
    altitudeM: index.altitudesM[row],
  };
}

/** The matches of all `indexes`, nearest to `query.origin` first. */
export function searchPlaces(indexes: readonly PlaceIndex[], query: PlaceQuery): MapPlace[] {
  const placesByName = new Map<string, MapPlace[]>();
  for (const index of indexes) {
    const newPlaces = findNearestRows(index, query)
      .map((row) => readPlace(index, row, query.language))
      .filter(
        (place) =>
          !placesByName
            .get(place.name)
            ?.some(
              (other) =>
                other.kind === place.kind &&
                computeSphericalDistanceM(place, other) < DUPLICATE_DISTANCE_M,
            ),
      );
    for (const place of newPlaces) {
      placesByName.set(place.name, (placesByName.get(place.name) ?? []).concat(place));
    }
  }
  return Array.from(placesByName.values())
    .flat()
    .map((place) => ({ place, distanceM: computeSphericalDistanceM(query.origin, place) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, query.limit)
    .map(({ place }) => place);
}

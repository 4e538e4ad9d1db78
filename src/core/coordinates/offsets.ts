import { Geodesic } from 'geographiclib-geodesic';

import { METRES_PER_FOOT, METRES_PER_KILOMETRE, METRES_PER_MILE } from '../units/length';
import { HEMISPHERE_WORDS } from './degrees/vocabulary';
import type { LocationParseResult, ParsedLocation } from './LocationParseResult';

/** An uncertain offset may be prose: "200 m north of the lake". */
type Certainty = 'certain' | 'uncertain' | 'unsupported';

/** A distance and a direction beside coordinates, such as "120 m 245°". */
interface TextOffset {
  readonly text: string;
  /** NaN when the decimal mark is ambiguous. */
  readonly distanceM: number;
  /** NaN above 360°, and for a magnetic or grid bearing. */
  readonly trueBearingDeg: number;
  readonly certainty: Certainty;
}

const METRES_PER_NAUTICAL_MILE = 1852;
const UNITS = [
  { source: 'km|kil[oó]m[eè]t(?:er|re|ro)s?|كم', lengthM: METRES_PER_KILOMETRE },
  { source: 'miles?|mi', lengthM: METRES_PER_MILE },
  { source: 'nmi?', lengthM: METRES_PER_NAUTICAL_MILE },
  { source: 'm[eè]t(?:er|re|ro)s?|m|مترا?|م', lengthM: 1 },
  { source: 'ft|feet|pieds|pies|قدم', lengthM: METRES_PER_FOOT },
  { source: 'yards?|yds?', lengthM: 3 * METRES_PER_FOOT },
];
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

const WORD_END = String.raw`(?![a-z\u00c0-\u024f\u0621-\u064a])`;
/** Not inside a word, a number with a decimal comma, or a Plus Code such as "8FW4V75V+2M". */
const NUMBER_START = String.raw`(?<![\w.°'±-]|[^\d.]\d{1,6},|[\dA-Z]{8}\+)`;
/** The labels of lengths that are no offset. */
const OTHER_LENGTH_LABEL = String.raw`(?:±|\+/-|(?:\balt|[eé]l[eé]v|\bacc|pr[eé]cis|height)[a-zó]{0,8})[.:= ]{0,3}`;
const UNIT = UNITS.map(({ source }) => source).join('|');
const DISTANCE = String.raw`(?=\d)${NUMBER_START}(?<!${OTHER_LENGTH_LABEL})(\d{1,5}(?:[.,]\d+)?) ?(${UNIT})${WORD_END}(?!/[hs])`;

const BEARING_LABEL = '(?:bearing|brg|azimuth?|az|cap|rumbo|باتجاه)';
const DEGREE_UNIT = ' ?(?:°|deg(?:rees|r[eé]s)?|grad(?:os)?|درجة)';
/** Minutes after the degrees make them a coordinate; C or F, a temperature. */
const BEARING_END = String.raw`(?![.,]?\d| ?[\d.,]+ ?'| ?[cf]\b)`;
const NORTH_REFERENCE = String.raw` ?\(?(?:true|t|(mag[a-zé]*|m|grid|g))${WORD_END}\)?`;
const BEARING = String.raw`${NUMBER_START}(\d{1,3}(?:[.,]\d+)?)(?:${DEGREE_UNIT}|(?<=(?:${BEARING_LABEL}|@)[:= ]{0,3}[\d.,]+))${BEARING_END}(?:${NORTH_REFERENCE})?`;

const HEMISPHERE = `(?:${[...HEMISPHERE_WORDS.keys()]
  .filter((word) => word.length > 1)
  .sort((first, second) => second.length - first.length)
  .join('|')})`;
const DIRECTION_WORD = `(${HEMISPHERE}(?:[ -]?${HEMISPHERE})?|${COMPASS_POINTS.join('|')})${WORD_END}`;
const CONNECTOR = String.raw`(?:[\s,;:=/@]|${BEARING_LABEL}|dist(?:ance|ancia)?|to the|at|on|for|due|au|al|[aà]){0,8}`;

const DISTANCE_PATTERN = new RegExp(DISTANCE, 'i');
const BEARING_PATTERN = new RegExp(BEARING, 'i');
const DIRECTION_WORD_PATTERN = new RegExp(` ${DIRECTION_WORD}$`, 'i');
const HEMISPHERE_PATTERN = new RegExp(HEMISPHERE, 'g');
function createNotation(
  certainty: Certainty,
  source: string,
): { certainty: Certainty; pattern: RegExp } {
  return { certainty, pattern: new RegExp(source, 'gi') };
}

/** In order of precedence: in "2.29° 120 m 245°", the first angle is a longitude. */
const OFFSET_NOTATIONS = [
  createNotation('certain', DISTANCE + CONNECTOR + BEARING),
  createNotation('certain', `(?:${BEARING_LABEL}[:= ]{0,3})?${BEARING}${CONNECTOR}${DISTANCE}`),
  // Mils, gons, or a quadrant bearing such as "S65°W".
  createNotation(
    'unsupported',
    String.raw`${DISTANCE}${CONNECTOR}(?:[\d.]+ ?(?:mils?|gon)|[NS] ?\d[\d.°'" ]{0,15}[EW])\b`,
  ),
  createNotation('uncertain', String.raw`${DISTANCE}[^\d\n]{1,30}${BEARING}`),
  createNotation(
    'uncertain',
    String.raw`${DISTANCE}${CONNECTOR}(?: ${DIRECTION_WORD}(?! ?\d)|\d{1,3}$)`,
  ),
];

/** Either 1200 or 1.2, depending on the locale. */
const AMBIGUOUS_DISTANCE = /^[1-9]\d?[.,]\d{3}$/;

function parseDistanceM(offsetText: string): number {
  const [, numberText = '', unitText = ''] = DISTANCE_PATTERN.exec(offsetText) ?? [];
  const unit = UNITS.find(({ source }) => new RegExp(`^(?:${source})$`, 'i').test(unitText));
  return unit === undefined || AMBIGUOUS_DISTANCE.test(numberText)
    ? NaN
    : Number(numberText.replace(',', '.')) * unit.lengthM;
}

/** Reads the bare number or the direction word at the end of `offsetText`. NaN for anything else. */
function parseUnmarkedDirectionDeg(offsetText: string): number {
  const bearingDeg = Number(/\d+$/.exec(offsetText)?.[0]);
  if (bearingDeg <= 360) {
    return bearingDeg;
  }
  const compassPoint = (DIRECTION_WORD_PATTERN.exec(offsetText)?.[1] ?? '')
    .toLowerCase()
    .replace(HEMISPHERE_PATTERN, (word) => HEMISPHERE_WORDS.get(word) ?? '')
    .replace(/[ -]/, '');
  const index = COMPASS_POINTS.indexOf(compassPoint.toUpperCase());
  return index === -1 ? NaN : (index * 360) / COMPASS_POINTS.length;
}

function parseTrueBearingDeg(offsetText: string): number {
  const bearingMatch = BEARING_PATTERN.exec(offsetText);
  if (bearingMatch === null) {
    return parseUnmarkedDirectionDeg(offsetText);
  }
  const [, bearingText, otherNorthReference] = bearingMatch;
  const bearingDeg = Number(bearingText.replace(',', '.'));
  return otherNorthReference === undefined && bearingDeg <= 360 ? bearingDeg : NaN;
}

function parseOffset(text: string, certainty: Certainty): TextOffset {
  return {
    text,
    certainty,
    distanceM: parseDistanceM(text),
    trueBearingDeg: parseTrueBearingDeg(text),
  };
}

/** Solves the direct geodesic problem on WGS 84. The origin's name and altitude do not carry over. */
export function projectLocation(
  { lat, lon, isMapCenter }: ParsedLocation,
  { distanceM, trueBearingDeg }: Pick<TextOffset, 'distanceM' | 'trueBearingDeg'>,
): ParsedLocation {
  const { lat2 = NaN, lon2 = NaN } = Geodesic.WGS84.Direct(lat, lon, trueBearingDeg, distanceM);
  const offset = { origin: { lat, lon }, distanceM, trueBearingDeg };
  return { lat: lat2, lon: lon2, isMapCenter, offset };
}

/** Returns null when `origin` has no position to project from. */
function applyOffsets(
  origin: LocationParseResult,
  offsets: readonly TextOffset[],
): LocationParseResult | null {
  if ('error' in origin && !origin.candidates && !origin.suggestion && !origin.shortPlusCode) {
    return null;
  }
  const [offset] = offsets;
  if (
    offsets.length > 1 ||
    offset.certainty === 'unsupported' ||
    Number.isNaN(offset.distanceM + offset.trueBearingDeg)
  ) {
    return { error: 'invalid_offset' };
  }
  if ('error' in origin) {
    return {
      ...origin,
      candidates: origin.candidates?.map((candidate) => projectLocation(candidate, offset)),
      suggestion: origin.suggestion && projectLocation(origin.suggestion, offset),
      shortPlusCode: origin.shortPlusCode && `${origin.shortPlusCode} ${offset.text}`,
    };
  }
  const location = projectLocation(origin.location, offset);
  return offset.certainty === 'uncertain'
    ? { error: 'ambiguous', candidates: [location, origin.location] }
    : { location };
}

/**
 * Reads normalised `text` with `parseOrigin`, and applies the offset in it, if any. A match without
 * which the text has no position, such as "2° 120 m" in "48° 2° 120 m", is not an offset.
 */
export function parseWithOffset(
  text: string,
  parseOrigin: (text: string) => LocationParseResult,
): LocationParseResult {
  // Most texts have no length, and one search is cheaper than one per notation.
  if (!DISTANCE_PATTERN.test(text)) {
    return parseOrigin(text);
  }
  for (const { certainty, pattern } of OFFSET_NOTATIONS) {
    const offsets = text.match(pattern)?.map((offsetText) => parseOffset(offsetText, certainty));
    const result = offsets && applyOffsets(parseOrigin(text.replace(pattern, ' ')), offsets);
    if (result) {
      return result;
    }
  }
  return parseOrigin(text);
}

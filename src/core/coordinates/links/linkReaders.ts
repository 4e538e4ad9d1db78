import { attachName } from '../combineResults';
import { type Axis, type LocationParseResult, validateLocation } from '../LocationParseResult';
import { parseCoordinateText } from '../parseCoordinateText';
import { parsePlaceQuery } from './parsePlaceQuery';
import type { Link } from './splitLink';

/** Returns null when `link` lacks the part that the reader handles. */
export type LinkReader = (link: Link) => LocationParseResult | null;

/** A capturing group for decimal degrees. */
export const DEGREES = String.raw`([+-]?\d{1,3}(?:\.\d+)?)(?!\.?\d)`;

export function findParameter(link: Link, names: readonly string[]): string | undefined {
  return names.map((name) => link.parameters.get(name)).find((value) => value !== undefined);
}

/** Reads the first of the parameters `names`: coordinates, latitude first, or search text. */
export function createQueryReader(...names: string[]): LinkReader {
  return (link) => {
    const query = findParameter(link, names);
    return query === undefined ? null : parsePlaceQuery(query);
  };
}

/** Reads one parameter for each axis. */
export function createAxisReader(latitudeNames: string[], longitudeNames: string[]): LinkReader {
  return (link) => {
    const latitudeText = findParameter(link, latitudeNames);
    const longitudeText = findParameter(link, longitudeNames);
    if (latitudeText === undefined && longitudeText === undefined) {
      return null;
    }
    return latitudeText === undefined || longitudeText === undefined
      ? { error: 'incomplete' }
      : parseCoordinateText(`lat ${latitudeText}; lon ${longitudeText}`);
  };
}

/** `source` is matched against `Link.resource`. It captures two values and, optionally, a name. */
export function createPatternReader(source: string, firstAxis: Axis = 'lat'): LinkReader {
  return (link) => {
    const match = new RegExp(source, 'i').exec(link.resource);
    if (match === null) {
      return null;
    }
    const [first, second] = [Number(match[1]), Number(match[2])];
    const location =
      firstAxis === 'lat' ? { lat: first, lon: second } : { lat: second, lon: first };
    return attachName(validateLocation(location), match[3]?.replaceAll('+', ' '));
  };
}

/** For a link that matches `pattern` and that only its site's server can resolve. */
export function createNetworkOnlyReader(pattern: RegExp): LinkReader {
  return (link) => (pattern.test(link.resource) ? { error: 'needs_network' } : null);
}

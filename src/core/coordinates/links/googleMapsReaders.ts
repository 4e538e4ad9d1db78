import { attachName } from '../combineResults';
import { type LocationParseResult, validateLocation } from '../LocationParseResult';
import { createPatternReader, DEGREES, findParameter } from './linkReaders';
import { isSearchText, parsePlaceQuery } from './parsePlaceQuery';
import { decodeFormValue, type Link } from './splitLink';

const PLACE_PIN = new RegExp(`!3d${DEGREES}!4d${DEGREES}`, 'g');
/** Longitude first. Only a stop that the path gives by name has such an entry. */
const NAMED_STOP_PIN = new RegExp(`!2m2!1d${DEGREES}!2d${DEGREES}`, 'g');
const MAXIMUM_STOP_COUNT = 50;

export const readPathViewport = createPatternReader(`/@${DEGREES},${DEGREES}`);

/** The decoded path segments between `/action/` and the viewport or the data segment. */
function listActionSegments(link: Link, action: string): string[] {
  const actionPath = link.path.split(`/${action}/`)[1] ?? '';
  return actionPath
    .split(/(?:^|\/)(?:@|data=|am=)/)[0]
    .split('/')
    .map(decodeFormValue);
}

/** `destination=`, or the last stop of `daddr=A to:B`. */
export function readDestinationParameter(link: Link): LocationParseResult | null {
  const destination = findParameter(link, ['destination', 'daddr'])?.split(' to:').pop();
  return destination === undefined ? null : parsePlaceQuery(destination);
}

/** The last stop of `/maps/dir/ORIGIN/…/DESTINATION`. */
export function readDirectionsPath(link: Link): LocationParseResult | null {
  const segments = listActionSegments(link, 'dir');
  const hasDestination = segments.slice(1).some(Boolean);
  if (!hasDestination) {
    return null;
  }
  if (segments.length > MAXIMUM_STOP_COUNT) {
    return { error: 'no_location' };
  }
  const stops = segments.filter(Boolean).map(parsePlaceQuery);
  const destination = stops[stops.length - 1];
  const pins = Array.from(link.resource.matchAll(NAMED_STOP_PIN));
  if (!isSearchText(destination) || pins.length !== stops.filter(isSearchText).length) {
    return destination;
  }
  const [, lon, lat] = pins[pins.length - 1].map(Number);
  return validateLocation({ lat, lon });
}

/** `/maps/place/NAME_OR_COORDINATES`. Of several pins, the earlier are places viewed before. */
export function readPlacePath(link: Link): LocationParseResult | null {
  const [placeText] = listActionSegments(link, 'place');
  const place = placeText === '' ? null : parsePlaceQuery(placeText);
  const name = place !== null && isSearchText(place) ? placeText : undefined;
  const pin = Array.from(link.resource.matchAll(PLACE_PIN)).pop();
  if (pin !== undefined) {
    return attachName(validateLocation({ lat: Number(pin[1]), lon: Number(pin[2]) }), name);
  }
  return place;
}

/** `/maps/search/TEXT_OR_COORDINATES`. */
export function readSearchPath(link: Link): LocationParseResult | null {
  const [searchText] = listActionSegments(link, 'search');
  return searchText === '' ? null : parsePlaceQuery(searchText);
}

import { toByteArray } from 'base64-js';

import type { LatLon } from '../../geodesy/LatLon';
import { decodeUtf8 } from '../../text/unicode';
import { attachName } from '../combineResults';
import type { Axis, LocationParseResult } from '../LocationParseResult';
import { createAxisReader } from './linkReaders';
import { decodeFormValue, type Link, splitLink } from './splitLink';

const ALPHANUMERIC_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const GE0_DIGITS = `${ALPHANUMERIC_DIGITS}-_`;
const OSM_DIGITS = `${ALPHANUMERIC_DIGITS}_~`;
const GEOHASH_DIGITS = '0123456789bcdefghjkmnpqrstuvwxyz';

/** The cell centre of a Z-order `code`: each bit halves one axis, and the axes alternate. */
function decodeZOrderCode(code: string, digits: string, firstAxis: Axis): LatLon {
  const center = { lat: 0, lon: 0 };
  const stepDeg = { lat: 45, lon: 90 };
  let axis = firstAxis;
  for (const digit of code) {
    const bits = digits.indexOf(digit).toString(2).padStart(Math.log2(digits.length), '0');
    for (const bit of bits) {
      center[axis] += bit === '1' ? stepDeg[axis] : -stepDeg[axis];
      stepDeg[axis] /= 2;
      axis = axis === 'lat' ? 'lon' : 'lat';
    }
  }
  return center;
}

/** `/ZCCCCCCCCC/Name` of Organic Maps, CoMaps and MAPS.ME: a zoom digit, then the position. */
export function readGe0Path(link: Link): LocationParseResult | null {
  const match = /^\/{1,2}[\w-]([\w-]{9})(?:\/(.*))?$/.exec(link.path);
  if (match === null) {
    return null;
  }
  const name = decodeFormValue((match[2] ?? '').replaceAll('_', ' '));
  return attachName({ location: decodeZOrderCode(match[1], GE0_DIGITS, 'lat') }, name);
}

/** `/go/CODE` of OpenStreetMap. Older codes have `@` for `~`; trailing hyphens refine the zoom. */
export function readOsmShortCode(link: Link): LocationParseResult | null {
  const code = /^\/go\/([\w~@]{2,12})[-=]{0,2}(?:[?#]|$)/.exec(link.resource)?.[1];
  return code === undefined
    ? null
    : { location: decodeZOrderCode(code.replaceAll('@', '~'), OSM_DIGITS, 'lon') };
}

/** The parameter `m` puts a marker at the position of the short code. */
export function readOsmShortCodeMarker(link: Link): LocationParseResult | null {
  return /[?&]m(?:[=&]|$)/.test(link.resource) ? readOsmShortCode(link) : null;
}

/** `/ul/hGEOHASH` or `?h=GEOHASH`. */
export function readWazeGeohash(link: Link): LocationParseResult | null {
  const code = /(?:^\/ul\/h|[?&]h=)([\db-hjkmnp-z]{7,12})(?!\w)/.exec(link.resource)?.[1];
  return code === undefined ? null : { location: decodeZOrderCode(code, GEOHASH_DIGITS, 'lon') };
}

/** Empty unless `code` is UTF-8 in Base64 without padding, in either alphabet. */
function decodeBase64Text(code: string): string {
  try {
    return decodeUtf8(toByteArray(code.padEnd(4 * Math.ceil(code.length / 4), '=')));
  } catch {
    return '';
  }
}

/** `/p/s-BASE64` of HERE, which encodes `id=…;lat=…;lon=…;n=NAME`. */
export function readHerePlacePath(link: Link): LocationParseResult | null {
  const code = /^\/p\/s-([\w+/-]+)/.exec(link.resource)?.[1] ?? '';
  const fields = splitLink(`?${decodeBase64Text(code).replaceAll(';', '&')}`);
  const result = createAxisReader(['lat'], ['lon'])(fields);
  return result && attachName(result, fields.parameters.get('n'));
}

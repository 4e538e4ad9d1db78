import type { LatLon } from '../geodesy/LatLon';
import { attachName, combineOccurrences, CROSS_NOTATION_TOLERANCE_M } from './combineResults';
import { extractLinks } from './links/extractLinks';
import { parseGeoUri } from './links/parseGeoUri';
import type { LocationParseResult } from './LocationParseResult';
import { normalizeCoordinateText, removeFormatControls } from './normalizeCoordinateText';
import { parseWithOffset } from './offsets';
import { parseCoordinateText } from './parseCoordinateText';

/** `GEO:lat;lon` in vCard 3 and iCalendar; `GEO:geo:lat,lon` in vCard 4. */
const GEO_PROPERTY = /^(?:\w+\.)?GEO(?:;[^:\r\n]*)?:(?:geo:)?(.*)$/gim;
const NAME_PROPERTY = /^(?:FN|SUMMARY)(?:;[^:\r\n]*)?:(.*)$/im;

/** In UTF-16 code units. It exceeds the 7,089 characters that the largest QR code holds. */
export const MAXIMUM_LOCATION_TEXT_LENGTH = 10_000;

const CONTACT_CARD = /^BEGIN:V(?:CARD|CALENDAR|EVENT)\b/i;
/** QR code payloads of other kinds, whose fields can contain any numbers. */
const OTHER_PAYLOAD = /^(?:wifi|tel|sms|smsto|mms|mailto|matmsg|mecard|otpauth|bitcoin):\S/i;

/** Reads the GEO property of a vCard or iCalendar object or, without one, a map link in it. */
function parseContactCard(text: string): LocationParseResult {
  const unfoldedText = text.replace(/\r?\n[ \t]/g, '').replace(/\\([,;:\\])/g, '$1');
  const geoResults = Array.from(unfoldedText.matchAll(GEO_PROPERTY), ([, value]) =>
    parseGeoUri(`geo:${value}`),
  );
  const result =
    geoResults.length > 0 ? combineOccurrences(geoResults) : extractLinks(unfoldedText).result;
  return attachName(result, NAME_PROPERTY.exec(unfoldedText)?.[1]);
}

/**
 * Reads one position from typed, pasted or scanned `text`, and never throws. `reference` is the
 * current position, for a short Plus Code and the letter O. See docs/formats/location-text.md.
 */
export function parseLocation(text: string, reference?: LatLon): LocationParseResult {
  if (text.length > MAXIMUM_LOCATION_TEXT_LENGTH) {
    return { error: 'no_location' };
  }
  const visibleText = removeFormatControls(text).trim();
  if (OTHER_PAYLOAD.test(visibleText)) {
    return { error: 'no_location' };
  }
  if (CONTACT_CARD.test(visibleText)) {
    return parseContactCard(visibleText);
  }
  const links = extractLinks(visibleText);
  return parseWithOffset(normalizeCoordinateText(links.remainingText), (originText) =>
    combineOccurrences(
      [links.result, parseCoordinateText(originText, reference)],
      CROSS_NOTATION_TOLERANCE_M,
    ),
  );
}
